import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { Screen } from '../../components/common/Screen';
import { useServices } from '../../contexts/ServicesContext';
import { useIsConnected, useServiceState } from '../../hooks/useServiceState';
import { selectAdapters } from '../../store/adaptersSlice';
import { BluetoothSection } from './BluetoothSection';
import { ConnectionCard } from './ConnectionCard';
import { VehicleSection } from './VehicleSection';
import { WifiSection } from './WifiSection';

export function ConnectScreen({ navigation }) {
  const { scanner, connection } = useServices();
  const adapters = useSelector(selectAdapters);
  const activeAddress = useServiceState(connection, ({ adapter }) => adapter?.address);
  const isConnected = useIsConnected();
  useEffect(() => scanner.stopScan, [scanner]);

  // The key returns the scroll position to the top, where the chosen adapter's progress appears.
  return (
    <Screen key={activeAddress} title="Connect">
      <ConnectionCard onOpenDashboard={() => navigation.popTo('Tabs', { screen: 'Dashboard' })} />
      {isConnected && <VehicleSection />}
      <BluetoothSection savedAdapters={adapters.filter(({ kind }) => kind === 'bt')} />
      <WifiSection savedAdapters={adapters.filter(({ kind }) => kind === 'wifi')} />
    </Screen>
  );
}
