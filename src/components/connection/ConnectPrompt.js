import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../contexts/ServicesContext';
import { useServiceState } from '../../hooks/useServiceState';
import { EmptyState } from '../common/EmptyState';
import { ConnectionNotice } from './ConnectionNotice';

/** The empty state of a screen that has nothing to show until a vehicle is connected. */
export function ConnectPrompt(props) {
  const navigation = useNavigation();
  const status = useServiceState(useServices().connection, (state) => state.status);
  if (!['disconnected', 'failed'].includes(status)) return <ConnectionNotice />;
  return (
    <EmptyState
      action={{ title: 'Connect an adapter', onPress: () => navigation.navigate('Connect') }}
      {...props}
    />
  );
}
