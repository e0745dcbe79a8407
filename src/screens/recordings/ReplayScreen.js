import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { Hint } from '../../components/common/AppText';
import { TextButton } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { ListCard } from '../../components/common/Card';
import { LoadingState } from '../../components/common/EmptyState';
import { ExportProgress } from '../../components/common/ExportProgress';
import { Screen } from '../../components/common/Screen';
import { Slider } from '../../components/common/Slider';
import { Column, Row } from '../../components/common/Stack';
import { ExportWindowButton, PauseButton } from '../../components/plots/PlotButtons';
import { PlotPanel } from '../../components/plots/PlotPanel';
import { usePlotFrames } from '../../components/plots/usePlotFrames';
import { usePlotView } from '../../components/plots/usePlotView';
import { useServices } from '../../contexts/ServicesContext';
import { useDisplaysOf } from '../../hooks/useItems';
import { useServiceState } from '../../hooks/useServiceState';
import { createReplaySource } from '../../services/plots/replaySource';
import { selectActivePage, selectTraceItemIds } from '../../store/dashboardsSlice';
import { formatDuration } from '../../utils/formatting';

const SPEEDS = [1, 2, 4, 16, 0.5];
const DEFAULT_TRACE_COUNT = 3;
const PLAYBACK_BAR_HEIGHT = 60;

/** Starts with the user's traces, or else with the first gauges or recorded items. */
function selectInitialTraces(recording, traceItemIds, pageItemIds) {
  const recordedIds = recording.items.map(({ id }) => id);
  const keepRecorded = (itemIds) => itemIds.filter((itemId) => recordedIds.includes(itemId));
  const candidates = [
    keepRecorded(traceItemIds),
    keepRecorded(pageItemIds).slice(0, DEFAULT_TRACE_COUNT),
  ];
  return candidates.find(({ length }) => length > 0) ?? recordedIds.slice(0, DEFAULT_TRACE_COUNT);
}

function PlaybackBar({ source, durationMs }) {
  usePlotFrames(source, 200);
  const { speed } = source.state.getState();
  const { endMs } = source.getWindow();
  const nextSpeed = SPEEDS[(SPEEDS.indexOf(speed) + 1) % SPEEDS.length];
  return (
    <ListCard>
      <Row gap={8}>
        <PauseButton source={source} />
        <Column isFlexible>
          <Slider
            label="Position"
            fraction={endMs / durationMs}
            onChange={(fraction) => source.seek(fraction * durationMs)}
          />
        </Column>
        <Hint>{formatDuration(endMs)}</Hint>
        <TextButton
          title={`${speed}×`}
          label={`Playback speed: ${speed}×`}
          isBold
          onPress={() => source.setSpeed(nextSpeed)}
        />
      </Row>
    </ListCard>
  );
}

export function ReplayScreen({ route }) {
  const { recording } = route.params;
  const services = useServices();
  const [source] = useState(() => createReplaySource(services, recording));
  const [itemIds, setItemIds] = useState(
    selectInitialTraces(
      recording,
      useSelector(selectTraceItemIds),
      useSelector(selectActivePage).itemIds,
    ),
  );
  const items = useMemo(
    () => itemIds.map((itemId) => recording.items.find(({ id }) => id === itemId)),
    [itemIds, recording],
  );
  const displays = useDisplaysOf(items);
  const plot = { source, displays, view: usePlotView(source, displays) };
  const isLoaded = useServiceState(source, ({ cache }) => cache !== null);
  const hasFailed = useServiceState(source, (state) => state.hasFailed);

  useEffect(() => {
    source.setItems(items);
  }, [source, items]);
  useEffect(() => source.dispose, [source]);

  return (
    <Screen
      title="Replay"
      isFullWidth
      right={<ExportWindowButton {...plot} />}
      footer={<PlaybackBar source={source} durationMs={recording.durationMs} />}
    >
      <ExportProgress />
      {hasFailed && (
        <Callout
          tone="warning"
          title="This part of the recording could not be read"
          actions={[{ title: 'Try again', onPress: () => source.setItems(items) }]}
        />
      )}
      {isLoaded && (
        <PlotPanel
          items={recording.items}
          reservedHeight={PLAYBACK_BAR_HEIGHT}
          onChangeTraces={setItemIds}
          {...plot}
        />
      )}
      {!isLoaded && !hasFailed && <LoadingState message="Opening the recording…" />}
    </Screen>
  );
}
