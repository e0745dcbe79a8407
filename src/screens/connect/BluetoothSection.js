import { useDispatch } from 'react-redux';
import { Hint } from '../../components/common/AppText';
import { ListCard } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { SectionHeader } from '../../components/common/SectionHeader';
import { ScanButton, ScanError } from '../../components/connection/ScanStatus';
import { useServices } from '../../contexts/ServicesContext';
import { useServiceState } from '../../hooks/useServiceState';
import { forgetAdapter } from '../../store/adaptersSlice';
import { formatRecentDate } from '../../utils/dates';
import { AdapterRow } from './AdapterRow';
import { ForgetButton } from './ForgetButton';

const LIKELY_ADAPTER_NAME = /obd|elm|link|veepeak|vgate|icar|bafx/i;
const PAIRING_ADVICE = {
  android: 'Not listed? Pair it in your phone’s Bluetooth settings first, then scan again.',
  ios: 'An iPhone works with Bluetooth LE (4.0) and Wi-Fi adapters. Do not pair them in the iPhone’s settings.',
};

function listNewDevices(devices, savedAdapters) {
  return devices
    .filter(({ isHeadset }) => !isHeadset)
    .filter((device) => !savedAdapters.some(({ address }) => address === device.address))
    .sort(
      (first, second) =>
        LIKELY_ADAPTER_NAME.test(second.name) - LIKELY_ADAPTER_NAME.test(first.name),
    );
}

export function BluetoothSection({ savedAdapters }) {
  const dispatch = useDispatch();
  const { scanner, platform } = useServices();
  const { status, devices } = useServiceState(scanner);
  const newDevices = listNewDevices(devices, savedAdapters);
  const isEmpty = savedAdapters.length + newDevices.length === 0;

  if (status === 'denied' || (isEmpty && ['off', 'failed'].includes(status))) return <ScanError />;
  if (isEmpty && status === 'idle') {
    return (
      <EmptyState
        icon="bluetooth-connect"
        title="Pair an adapter"
        message="Plug your ELM327 adapter into the port under the dash and turn the key to Run."
        action={{ title: 'Scan for adapters', onPress: scanner.startScan }}
      />
    );
  }

  return (
    <>
      <SectionHeader title="Bluetooth">
        <ScanButton />
      </SectionHeader>
      <ScanError />
      <ListCard>
        {savedAdapters.map((adapter) => (
          <AdapterRow
            key={adapter.id}
            adapter={adapter}
            subtitle={`Last used: ${formatRecentDate(adapter.lastUsedAt)}`}
            actions={
              <ForgetButton
                name={adapter.name}
                onConfirm={() => dispatch(forgetAdapter(adapter.id))}
              />
            }
          />
        ))}
        {newDevices.map(({ address, name, radio }) => (
          <AdapterRow
            key={address}
            adapter={{ kind: 'bt', address, name, radio }}
            subtitle={radio === 'classic' ? 'Paired' : 'Nearby'}
          />
        ))}
        {isEmpty && (
          <ListRow
            icon="magnify"
            tone="neutral"
            title={status === 'scanning' ? 'Looking for adapters…' : 'No adapters found'}
            subtitle="The adapter’s light should be on."
          />
        )}
      </ListCard>
      {status !== 'idle' && <Hint>{PAIRING_ADVICE[platform.os]}</Hint>}
    </>
  );
}
