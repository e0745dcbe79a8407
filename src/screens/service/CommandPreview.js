import { AppText, Hint } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Card, DividedList } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Column, Row } from '../../components/common/Stack';
import { ENGINE_PROFILES } from '../../constants/engineProfiles';
import { GM_BUS_NAMES, GM_MODULES } from '../../constants/gmModules';
import buses from '../../constants/procedures/buses.json';
import { getDefinition } from '../../services/procedures/procedureCatalog';
import { formatDuration } from '../../utils/formatting';

const formatBytes = (text) => text.match(/\{\w+\}|../g).join(' ');

function describeStep({ send, expect, timeoutMs, repeatEveryMs, waitMs }) {
  if (waitMs) return `Wait ${waitMs / 1000} s`;
  if (repeatEveryMs)
    return `Send ${formatBytes(send)} every ${repeatEveryMs / 1000} s until ${formatBytes(expect)}`;
  return `Send ${formatBytes(send)}, expect ${formatBytes(expect)} within ${timeoutMs / 1000} s`;
}

/** Everything that one entry of a command file makes the app send. */
export function CommandPreview({ entry }) {
  const definition = getDefinition(entry.id);
  const module = GM_MODULES[definition.module];
  const { keepAlive, stopRequests } = buses[entry.protocol];
  const sequences = entry.actions
    ? Object.entries(entry.actions).map(([actionId, steps]) => [
        definition.actions[actionId],
        steps,
      ])
    : [['Steps', entry.steps]];
  const exhaustLimit = entry.maxExhaustTempC ? `, or exhaust at ${entry.maxExhaustTempC} °C` : '';

  return (
    <Card>
      <Row>
        <Column isFlexible>
          <AppText variant="heading">{definition.title}</AppText>
          <Hint>
            {module.name}, header {module[entry.protocol].header}
          </Hint>
        </Column>
        <Badge text={`${ENGINE_PROFILES[entry.profile].name} · ${GM_BUS_NAMES[entry.protocol]}`} />
      </Row>
      <DividedList>
        {sequences.map(([title, steps]) => (
          <ListRow key={title} title={title} subtitle={steps.map(describeStep).join('\n')} />
        ))}
        {entry.cylinderBytes && (
          <ListRow
            title="Bytes for cylinders 1 to 8"
            subtitle={entry.cylinderBytes.map(formatBytes).join(', ')}
          />
        )}
        <ListRow
          title="Added by Glowplug"
          subtitle={`Keep-alive ${keepAlive.send} every ${keepAlive.intervalMs / 1000} s\nStop with ${stopRequests.map(formatBytes).join(', then ')}\nAbort after ${formatDuration(entry.timeLimitMs ?? definition.timeLimitMs)}${exhaustLimit}`}
        />
      </DividedList>
    </Card>
  );
}
