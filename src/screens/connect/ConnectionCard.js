import { StyleSheet } from 'react-native';
import { AppText, Hint } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { Card } from '../../components/common/Card';
import { CheckRow } from '../../components/common/CheckRow';
import { IconTile } from '../../components/common/Icon';
import { ProgressBar } from '../../components/common/Progress';
import { Column, Row } from '../../components/common/Stack';
import { CONNECTION_ERRORS } from '../../constants/connectionErrors';
import { useServices } from '../../contexts/ServicesContext';
import { useAvailableItems } from '../../hooks/useItems';
import { useLiveValue } from '../../hooks/useLiveValue';
import { useServiceState } from '../../hooks/useServiceState';
import { ADAPTER_ICONS } from './AdapterRow';

const STATUSES = {
  connecting: { text: 'Connecting to your vehicle…', endTitle: 'Cancel' },
  connected: { text: 'Connected', endTitle: 'Disconnect' },
  reconnecting: { text: 'Trying again every 5 seconds…', endTitle: 'Stop trying' },
  failed: { text: 'Not connected', endTitle: 'Dismiss' },
};

/** A step's `result` is undefined until it finishes, and null when the vehicle has none. */
function ConnectionSteps({ progress, isConnected }) {
  const { bus } = useServices();
  const itemCount = useAvailableItems().filter(({ request }) => request).length;
  const voltage =
    useLiveValue(() => bus.getFreshSample('adapterVoltage')?.value, 1000) ?? progress.voltage;
  const steps = [
    { title: 'Adapter', result: progress.version },
    { title: 'Battery', result: typeof voltage === 'number' ? `${voltage.toFixed(1)} V` : voltage },
    { title: 'Protocol', result: progress.protocolName },
    { title: 'VIN', result: progress.vin },
    { title: 'Available data', result: isConnected ? `${itemCount} found` : undefined },
  ];
  const activeIndex = steps.findIndex(({ result }) => result === undefined);

  return (
    <>
      <Column>
        {steps.map(({ title, result }, index) => {
          const unfinishedStatus = index === activeIndex ? 'active' : 'pending';
          return (
            <CheckRow
              key={title}
              title={title}
              status={result === undefined ? unfinishedStatus : 'passed'}
              value={result === null ? 'Not reported' : result}
              style={styles.step}
            />
          );
        })}
      </Column>
      {!isConnected && (
        <ProgressBar label="Connection progress" fraction={(activeIndex + 0.5) / steps.length} />
      )}
    </>
  );
}

export function ConnectionCard({ onOpenDashboard }) {
  const { connection } = useServices();
  const { status, adapter, progress, errorCode } = useServiceState(connection);
  if (!adapter) return null;
  const error = CONNECTION_ERRORS[errorCode];

  return (
    <Card>
      <Row>
        <IconTile {...ADAPTER_ICONS[adapter.kind]} size={48} />
        <Column isFlexible>
          <AppText variant="heading">{adapter.name}</AppText>
          <Hint>{STATUSES[status].text}</Hint>
        </Column>
      </Row>
      {error ? (
        <Callout
          tone="warning"
          title={error.title}
          message={(adapter.kind === 'wifi' && error.wifiRemedy) || error.remedy}
        />
      ) : (
        <ConnectionSteps progress={progress} isConnected={status === 'connected'} />
      )}
      {status === 'connected' && <Button title="Open Dashboard" onPress={onOpenDashboard} />}
      {status === 'failed' && (
        <Button title="Try again" onPress={() => connection.connect(adapter)} />
      )}
      <Button title={STATUSES[status].endTitle} isSecondary onPress={connection.disconnect} />
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { minHeight: 38, paddingVertical: 4 },
});
