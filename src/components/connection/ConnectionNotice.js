import { useNavigation } from '@react-navigation/native';
import { CONNECTION_ERRORS } from '../../constants/connectionErrors';
import { useServices } from '../../contexts/ServicesContext';
import { useServiceState } from '../../hooks/useServiceState';
import { Callout } from '../common/Callout';

/** Explains why there is no vehicle data. `purpose` completes "Connect to your vehicle to …". */
export function ConnectionNotice({ purpose }) {
  const navigation = useNavigation();
  const { connection } = useServices();
  const status = useServiceState(connection, (state) => state.status);
  const errorCode = useServiceState(connection, (state) => state.errorCode);

  if (status === 'connected') return null;
  if (status === 'connecting')
    return <Callout icon="progress-clock" title="Connecting to your vehicle…" />;
  if (status === 'reconnecting') {
    return (
      <Callout
        tone="warning"
        title={CONNECTION_ERRORS[errorCode].title}
        message="Trying again every 5 seconds."
      />
    );
  }
  return (
    <Callout
      icon="power-plug-off-outline"
      title="Not connected"
      message={`Connect to your vehicle to ${purpose}.`}
      actions={[{ title: 'Connect', onPress: () => navigation.navigate('Connect') }]}
    />
  );
}

export function RateLimitNotice() {
  const { limitedRateHz } = useServiceState(useServices().scheduler);
  if (limitedRateHz === null) return null;
  return (
    <Callout
      tone="warning"
      icon="speedometer-slow"
      message={`Rates limited to ${limitedRateHz} Hz total`}
    />
  );
}
