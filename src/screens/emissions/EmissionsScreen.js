import { useMemo } from 'react';
import { Hint } from '../../components/common/AppText';
import { IconButton, TextButton } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { QueryStatus } from '../../components/common/QueryStatus';
import { ListScreen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { ConnectionNotice } from '../../components/connection/ConnectionNotice';
import { ConnectPrompt } from '../../components/connection/ConnectPrompt';
import { ReaderStatus } from '../../components/connection/ReaderStatus';
import { useServices } from '../../contexts/ServicesContext';
import { useRecords } from '../../hooks/useQuery';
import { useVehicleReader } from '../../hooks/useVehicleReader';
import { addTrends, selectSnapshotsSinceClear } from '../../services/emissions/trends';
import { formatDateTime } from '../../utils/dates';
import { formatCount } from '../../utils/formatting';
import { MonitorTestCard } from './MonitorTestCard';
import { ReadinessCard } from './ReadinessCard';
import { NO_SNAPSHOTS_MESSAGE } from './SnapshotsScreen';

function describeCodes(report) {
  if (!report) return { tone: 'accent', subtitle: 'Read and clear' };
  const { codeCount } = report.readiness;
  return codeCount === 0
    ? { tone: 'success', subtitle: 'None stored' }
    : { tone: 'warning', subtitle: formatCount(codeCount, 'stored code') };
}

/** Without a live result, the latest snapshot takes its place. */
function buildReport(liveResult, snapshots = [], lastClearAt = 0) {
  const report =
    liveResult ?? (snapshots.length > 0 ? { ...snapshots[0], ...snapshots[0].details } : null);
  if (!report) return null;
  const trendSnapshots = selectSnapshotsSinceClear(
    snapshots,
    lastClearAt,
    report.distanceSinceClearKm,
  );
  return { ...report, tests: addTrends(report.tests, trendSnapshots) };
}

export function EmissionsScreen({ navigation }) {
  const { emissions, troubleCodes } = useServices();
  const { result, canRead } = useVehicleReader(emissions);
  const snapshotQuery = useRecords(emissions.snapshots, emissions.listTrendSnapshots);
  const snapshots = snapshotQuery.data;
  const lastClearAt = useRecords(troubleCodes.history, troubleCodes.getLastClearTime).data;
  const report = useMemo(
    () => buildReport(result, snapshots, lastClearAt),
    [result, snapshots, lastClearAt],
  );

  return (
    <ListScreen
      title="Emissions"
      isTab
      right={
        <TextButton title="Save snapshot" isDisabled={!canRead} onPress={emissions.saveSnapshot} />
      }
      hasSeparateCards
      entries={report?.tests}
      renderEntry={(test) => <MonitorTestCard test={test} />}
    >
      {report ? (
        <ConnectionNotice purpose="update these results" />
      ) : (
        <ConnectPrompt
          icon="leaf"
          tone="success"
          title="Ready for inspection?"
          message="Connect to see which emission self-tests are complete and how close each is to its limit."
        />
      )}
      <ReaderStatus reader={emissions} subject="monitor tests" />
      {snapshotQuery.hasFailed && <QueryStatus query={snapshotQuery} />}
      {report && <ReadinessCard {...report} />}
      <ListCard>
        <ListRow
          icon="engine"
          title="Trouble codes"
          {...describeCodes(report)}
          onPress={() => navigation.navigate('TroubleCodes')}
        />
        <ListRow
          icon="camera-timer"
          title="Snapshots"
          subtitle={
            snapshots?.length > 0
              ? `Latest: ${formatDateTime(snapshots[0].createdAt)}`
              : NO_SNAPSHOTS_MESSAGE
          }
          onPress={() => navigation.navigate('Snapshots')}
        />
      </ListCard>
      {report && (
        <>
          <SectionHeader title="Monitor tests">
            <IconButton
              icon="refresh"
              label="Read again"
              isDisabled={!canRead}
              onPress={emissions.refresh}
            />
          </SectionHeader>
          <Hint>
            {report.tests.length > 0
              ? `Read: ${formatDateTime(report.createdAt)}`
              : 'This vehicle does not report its monitor test results.'}
          </Hint>
        </>
      )}
    </ListScreen>
  );
}
