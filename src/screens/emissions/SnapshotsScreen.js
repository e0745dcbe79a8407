import { DeleteButton } from '../../components/common/ConfirmButton';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { QueryStatus } from '../../components/common/QueryStatus';
import { ListScreen } from '../../components/common/Screen';
import { useServices } from '../../contexts/ServicesContext';
import { useRecords } from '../../hooks/useQuery';
import { formatDateTime } from '../../utils/dates';
import { formatCount } from '../../utils/formatting';

export const NO_SNAPSHOTS_MESSAGE = 'Take a snapshot on each drive to build a trend.';

export function SnapshotsScreen() {
  const { snapshots } = useServices().emissions;
  const query = useRecords(snapshots);

  const renderSnapshot = ({ id, createdAt, testCount, failedTestCount }) => (
    <ListRow
      icon="camera-timer"
      tone={failedTestCount > 0 ? 'warning' : 'accent'}
      title={formatDateTime(createdAt)}
      subtitle={`${formatCount(testCount, 'test')} · ${failedTestCount || 'none'} failing`}
      actions={<DeleteButton subject="snapshot" onConfirm={() => snapshots.remove(id)} />}
    />
  );

  return (
    <ListScreen title="Snapshots" entries={query.data} renderEntry={renderSnapshot}>
      <QueryStatus query={query}>
        <EmptyState icon="camera-timer" title="No snapshots yet" message={NO_SNAPSHOTS_MESSAGE} />
      </QueryStatus>
    </ListScreen>
  );
}
