import { ActivityIndicator } from 'react-native';
import { CONNECTION_ERRORS } from '../../constants/connectionErrors';
import { usePalette } from '../../contexts/PaletteContext';
import { useServices } from '../../contexts/ServicesContext';
import { useServiceState } from '../../hooks/useServiceState';
import { Hint } from '../common/AppText';
import { TextButton } from '../common/Button';
import { Callout } from '../common/Callout';
import { Row } from '../common/Stack';

const SCAN_ERRORS = {
  denied: CONNECTION_ERRORS.bluetoothDenied,
  off: CONNECTION_ERRORS.bluetoothOff,
  failed: {
    title: 'The scan did not work',
    remedy: 'Check that Bluetooth is on. Android 11 and earlier also need Location on.',
  },
};

/** A button that starts a Bluetooth scan, or its progress indicator. */
export function ScanButton() {
  const { scanner } = useServices();
  const { color } = usePalette().tones.accent;
  if (useServiceState(scanner).status !== 'scanning')
    return <TextButton title="Scan" onPress={scanner.startScan} />;
  return (
    <Row gap={8}>
      <Hint>Scanning</Hint>
      <ActivityIndicator aria-label="Scanning" color={color} />
    </Row>
  );
}

export function ScanError() {
  const { scanner, platform } = useServices();
  const { status } = useServiceState(scanner);
  const error = SCAN_ERRORS[status];
  if (!error) return null;
  const settingsActions =
    status === 'denied' ? [{ title: 'Open settings', onPress: platform.openSystemSettings }] : [];
  const actions = [...settingsActions, { title: 'Try again', onPress: scanner.startScan }];
  return (
    <Callout
      tone="warning"
      icon="bluetooth-off"
      title={error.title}
      message={error.remedy}
      actions={actions}
    />
  );
}
