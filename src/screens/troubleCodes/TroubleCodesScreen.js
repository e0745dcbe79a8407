import { useState } from 'react';
import { Hint } from '../../components/common/AppText';
import { Button, IconButton } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { ListCard } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { ExportProgress } from '../../components/common/ExportProgress';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ConnectionNotice } from '../../components/connection/ConnectionNotice';
import { ConnectPrompt } from '../../components/connection/ConnectPrompt';
import { ReaderStatus } from '../../components/connection/ReaderStatus';
import { useServices } from '../../contexts/ServicesContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useVehicleReader } from '../../hooks/useVehicleReader';
import { describeMechanicReport } from '../../services/troubleCodes/mechanicReport';
import { formatDateTime } from '../../utils/dates';
import { formatCount } from '../../utils/formatting';
import { ClearCodesDialog } from './ClearCodesDialog';
import { ScanResults } from './ScanResults';

const hasFindings = ({ codes, unlistedCount, readiness }) =>
  codes.length + unlistedCount > 0 || readiness.isMilOn;

function ScanSummary({ scan }) {
  const scanTime = formatDateTime(scan.createdAt);
  if (!hasFindings(scan)) {
    return (
      <EmptyState
        icon="check-circle"
        tone="success"
        title="No trouble codes"
        message={`Nothing stored, pending or permanent, and the check-engine light is off.\n${scanTime}`}
      />
    );
  }
  return (
    <>
      <ListCard>
        <ListRow
          icon="engine"
          tone={scan.readiness.isMilOn ? 'warning' : 'neutral'}
          title={`Check-engine light is ${scan.readiness.isMilOn ? 'on' : 'off'}`}
          subtitle={`${formatCount(scan.codes.length, 'code')} · ${scanTime}`}
        />
      </ListCard>
      <ScanResults scan={scan} />
      <Hint>
        A pending code has not been confirmed yet. A permanent code goes away by itself after a
        repair.
      </Hint>
    </>
  );
}

export function TroubleCodesScreen({ navigation }) {
  const services = useServices();
  const { troubleCodes, exporter } = services;
  const { result: scan, canRead } = useVehicleReader(troubleCodes);
  const clearDialog = useDisclosure();
  const [isClearing, setIsClearing] = useState(false);
  const [clearResult, setClearResult] = useState(null);

  async function clearCodes() {
    setIsClearing(true);
    setClearResult(await troubleCodes.clearCodes());
    setIsClearing(false);
  }

  const footer = (
    <>
      {clearResult && !isClearing && (
        <Callout
          tone={clearResult.outcome === 'cleared' ? 'success' : 'warning'}
          message={clearResult.message}
        />
      )}
      <ExportProgress />
      {scan && hasFindings(scan) && (
        <Button
          title="Clear codes"
          tone="error"
          isSecondary
          isBusy={isClearing}
          isDisabled={!canRead}
          onPress={clearDialog.open}
        />
      )}
    </>
  );

  return (
    <Screen
      title="Trouble codes"
      right={
        <IconButton
          icon="refresh"
          label="Scan again"
          isDisabled={!canRead}
          onPress={troubleCodes.refresh}
        />
      }
      footer={footer}
    >
      {scan ? (
        <ConnectionNotice purpose="scan again" />
      ) : (
        <ConnectPrompt
          icon="engine"
          tone="warning"
          title="Why is the light on?"
          message="Connect to read the codes from every module that answers."
        />
      )}
      <ReaderStatus reader={troubleCodes} subject="trouble codes" />
      {scan && <ScanSummary scan={scan} />}
      <ListCard>
        {scan && (
          <ListRow
            icon="export-variant"
            title="Share a report"
            subtitle="For your mechanic. Includes the VIN."
            onPress={() => exporter.exportFile(describeMechanicReport(services))}
          />
        )}
        <ListRow
          icon="history"
          tone="teal"
          title="History"
          subtitle="Scans saved before clearing"
          onPress={() => navigation.navigate('CodeHistory')}
        />
      </ListCard>
      {clearDialog.isOpen && (
        <ClearCodesDialog onConfirm={clearCodes} onClose={clearDialog.close} />
      )}
    </Screen>
  );
}
