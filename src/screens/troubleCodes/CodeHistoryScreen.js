import { useState } from 'react';
import { Hint } from '../../components/common/AppText';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { QueryStatus } from '../../components/common/QueryStatus';
import { ListScreen } from '../../components/common/Screen';
import { Sheet } from '../../components/common/Sheet';
import { useServices } from '../../contexts/ServicesContext';
import { useRecords } from '../../hooks/useQuery';
import { formatDateTime } from '../../utils/dates';
import { ScanResults } from './ScanResults';

const OUTCOME_NAMES = {
  cleared: 'Cleared',
  partial: 'Partly cleared',
  unconfirmed: 'Clearing not confirmed',
  refused: 'Clearing refused',
};

export function CodeHistoryScreen() {
  const query = useRecords(useServices().troubleCodes.history);
  const [openScan, setOpenScan] = useState(null);

  const renderScan = (scan) => (
    <ListRow
      icon="history"
      tone="teal"
      title={scan.codes.map(({ code }) => code).join(', ') || 'No codes listed'}
      subtitle={`${OUTCOME_NAMES[scan.outcome]} · ${formatDateTime(scan.createdAt)}`}
      onPress={() => setOpenScan(scan)}
    />
  );

  return (
    <ListScreen title="Code history" entries={query.data} renderEntry={renderScan}>
      <QueryStatus query={query}>
        <EmptyState
          icon="history"
          tone="teal"
          title="Nothing cleared yet"
          message="Before codes are cleared, they are saved here with their freeze frame."
        />
      </QueryStatus>
      {openScan && (
        <Sheet title={formatDateTime(openScan.createdAt)} onClose={() => setOpenScan(null)}>
          <Hint>{OUTCOME_NAMES[openScan.outcome]}</Hint>
          <ScanResults scan={openScan} />
        </Sheet>
      )}
    </ListScreen>
  );
}
