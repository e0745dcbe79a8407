import { useState } from 'react';
import { Badge } from '../../components/common/Badge';
import { Button, IconButton } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { Card, ListCard } from '../../components/common/Card';
import { DeleteButton } from '../../components/common/ConfirmButton';
import { FigureRow } from '../../components/common/FigureRow';
import { ListRow } from '../../components/common/ListRow';
import { QueryStatus } from '../../components/common/QueryStatus';
import { ListScreen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { ConnectionNotice } from '../../components/connection/ConnectionNotice';
import { useServices } from '../../contexts/ServicesContext';
import { useItemDisplay } from '../../hooks/useItems';
import { useRecords } from '../../hooks/useQuery';
import { useIsConnected, useServiceState } from '../../hooks/useServiceState';
import { isVehicleItem } from '../../services/telemetry/itemCatalog';
import { summarizeRuns } from '../../services/timers/timerConfigs';
import { formatDateTime } from '../../utils/dates';
import { appendUnit, formatNumber } from '../../utils/formatting';
import { formatValueWithUnit } from '../../utils/itemDisplay';
import { TimerDial } from './TimerDial';
import { useTimerConfigs } from './useTimerConfigs';

const ABORT_MESSAGES = {
  gap: 'The data stopped, so this run was not saved.',
  disconnected: 'This run was interrupted, so it was not saved.',
};
const RECORD_LABELS = { lastMs: 'Last', minMs: 'Min', averageMs: 'Average', maxMs: 'Max' };

const formatSeconds = (durationMs) => appendUnit(formatNumber(durationMs / 1000, 2), 's');

function RunRow({ run, isBest }) {
  const { timers } = useServices();
  const speedDisplay = useItemDisplay('vehicleSpeed');
  const trapText = run.trapSpeedKmh
    ? ` at ${formatValueWithUnit(run.trapSpeedKmh, speedDisplay)}`
    : '';
  return (
    <ListRow
      icon={isBest ? 'trophy' : 'timer-outline'}
      tone={isBest ? 'warning' : 'accent'}
      title={`${formatSeconds(run.elapsedMs)}${trapText} · ${run.name}`}
      subtitle={formatDateTime(run.createdAt)}
      trailing={isBest && <Badge text="Best" tone="warning" />}
      actions={<DeleteButton subject="run" onConfirm={() => timers.runs.remove(run.id)} />}
    />
  );
}

export function TimersScreen({ navigation }) {
  const { timers } = useServices();
  const [channel, setChannel] = useState(1);
  const configs = useTimerConfigs();
  const config = configs[channel];
  const timer = timers.channels[channel];
  const { status, abortReason } = useServiceState(timer);
  const display = useItemDisplay(config.itemId);
  const isConnected = useIsConnected();
  const query = useRecords(timers.runs);
  const runs = query.data?.filter((run) => run.channel === channel);
  const summary = summarizeRuns(runs ?? [], config);
  const { item } = display;
  const canArm = item.isAvailable && (isConnected || !isVehicleItem(item));
  const openSetup = () => navigation.navigate('TimerSetup', { channel });

  const footer = ['armed', 'running'].includes(status) ? (
    <Button title="Cancel run" tone="error" isSecondary onPress={timer.reset} />
  ) : (
    <Button title="Arm timer" isDisabled={!canArm} onPress={() => timer.arm(config)} />
  );

  return (
    <ListScreen
      title="Timers"
      right={<IconButton icon="tune" label="Set up timer" onPress={openSetup} />}
      footer={footer}
      entries={runs}
      renderEntry={(run) => <RunRow run={run} isBest={run.id === summary.bestRunId} />}
    >
      <SegmentedControl
        label="Timer"
        options={[1, 2].map((value) => ({
          value,
          label: `Timer ${value} · ${configs[value].name}`,
        }))}
        value={channel}
        onChange={setChannel}
      />
      {isVehicleItem(item) && <ConnectionNotice purpose="time a run" />}
      {isConnected && !item.isAvailable && (
        <Callout
          message={`This vehicle does not report ${item.label}.`}
          actions={[{ title: 'Choose another timer', onPress: openSetup }]}
        />
      )}
      {abortReason !== null && <Callout tone="warning" message={ABORT_MESSAGES[abortReason]} />}
      <Card>
        <TimerDial timer={timer} config={config} display={display} />
        <FigureRow
          figures={Object.entries(RECORD_LABELS).map(([key, label]) => ({
            label,
            value: formatSeconds(summary[key]),
          }))}
        />
      </Card>
      <SectionHeader title="Saved runs" />
      <QueryStatus query={{ ...query, data: runs }}>
        <ListCard>
          <ListRow
            icon="flag-checkered"
            tone="neutral"
            title="No runs yet"
            subtitle="Arm the timer. It starts and stops by itself."
          />
        </ListCard>
      </QueryStatus>
    </ListScreen>
  );
}
