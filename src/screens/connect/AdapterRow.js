import { Badge } from '../../components/common/Badge';
import { ListRow } from '../../components/common/ListRow';
import { useServices } from '../../contexts/ServicesContext';
import { useServiceState } from '../../hooks/useServiceState';

export const ADAPTER_ICONS = {
  bt: { name: 'bluetooth', tone: 'accent' },
  wifi: { name: 'wifi', tone: 'teal' },
};

const BADGES = {
  connecting: { text: 'Connecting', tone: 'accent' },
  reconnecting: { text: 'Retrying', tone: 'warning' },
  connected: { text: 'In use', tone: 'success' },
};

/** Connects on press. `actions` are hidden while the adapter is in use. */
export function AdapterRow({ adapter, subtitle, actions }) {
  const { connection, scanner, platform } = useServices();
  const badge = useServiceState(connection, (state) =>
    state.adapter?.address === adapter.address ? BADGES[state.status] : undefined,
  );

  function connectAdapter() {
    scanner.stopScan();
    connection.connect({ id: platform.random.createUuid(), ...adapter });
  }

  const { name: icon, tone } = ADAPTER_ICONS[adapter.kind];
  const interaction = badge
    ? { trailing: <Badge {...badge} /> }
    : { actions, onPress: connectAdapter };
  return (
    <ListRow title={adapter.name} subtitle={subtitle} icon={icon} tone={tone} {...interaction} />
  );
}
