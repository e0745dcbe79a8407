import { ListCard } from '../components/common/Card';
import { ListRow } from '../components/common/ListRow';
import { Screen } from '../components/common/Screen';
import { ConnectionChip } from '../components/connection/ConnectionChip';

const LINK_GROUPS = [
  [
    {
      route: 'Connect',
      title: 'Connect',
      subtitle: 'Adapters and vehicle',
      icon: 'connection',
      tone: 'accent',
    },
    {
      route: 'TroubleCodes',
      title: 'Trouble codes',
      subtitle: 'Read, clear and share',
      icon: 'engine',
      tone: 'warning',
    },
    {
      route: 'Recordings',
      title: 'Recordings',
      subtitle: 'Replay and export',
      icon: 'chart-timeline-variant',
      tone: 'teal',
    },
  ],
  [
    {
      route: 'Sensors',
      title: 'GPS & Motion',
      subtitle: 'Compass and g-forces',
      icon: 'compass',
      tone: 'success',
    },
    {
      route: 'Headset',
      title: 'Headset',
      subtitle: 'Attention and meditation',
      icon: 'head-lightbulb',
      tone: 'purple',
    },
    {
      route: 'WebView',
      title: 'Web View',
      subtitle: 'Gauges in a browser',
      icon: 'web',
      tone: 'accent',
    },
  ],
  [
    {
      route: 'CustomItems',
      title: 'Custom items',
      subtitle: 'Your own PIDs and Torque lists',
      icon: 'function-variant',
      tone: 'purple',
    },
    {
      route: 'Settings',
      title: 'Settings',
      subtitle: 'Units and timeouts',
      icon: 'cog',
      tone: 'neutral',
    },
  ],
];

export function MoreScreen({ navigation }) {
  return (
    <Screen title="More" isTab right={<ConnectionChip />}>
      {LINK_GROUPS.map((links) => (
        <ListCard key={links[0].route}>
          {links.map(({ route, ...rowProps }) => (
            <ListRow
              key={route}
              label={rowProps.title}
              onPress={() => navigation.navigate(route)}
              {...rowProps}
            />
          ))}
        </ListCard>
      ))}
    </Screen>
  );
}
