import { Hint } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Button, TextButton } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { FigureRow } from '../../components/common/FigureRow';
import { ListRow } from '../../components/common/ListRow';
import { ListScreen } from '../../components/common/Screen';
import { formatCount } from '../../utils/formatting';

/** In the order of the list, which starts with the rows that need attention. */
const BADGES = {
  skipped: { text: 'Skipped', tone: 'warning' },
  ready: { text: 'Ready', tone: 'success' },
  duplicate: { text: 'Duplicate', tone: 'neutral' },
};

function renderEntry({ line, name, status, reason }) {
  return (
    <ListRow
      title={name || 'No name'}
      subtitle={reason ? `Line ${line}: ${reason}` : `Line ${line}`}
      trailing={<Badge {...BADGES[status]} />}
    />
  );
}

export function ImportPreview({ fileName, entries, onImport, onCancel }) {
  const selectEntries = (status) => entries.filter((entry) => entry.status === status);
  const definitions = selectEntries('ready').map(({ definition }) => definition);
  const figures = Object.entries(BADGES).map(([status, { text }]) => ({
    label: text,
    value: selectEntries(status).length,
  }));

  return (
    <ListScreen
      title="Import"
      left={<TextButton title="Cancel" onPress={onCancel} />}
      footer={
        <Button
          title={`Import ${formatCount(definitions.length, 'item')}`}
          isDisabled={definitions.length === 0}
          onPress={() => onImport(definitions)}
        />
      }
      entries={Object.keys(BADGES)
        .flatMap(selectEntries)
        .map((entry) => ({ id: entry.line, ...entry }))}
      renderEntry={renderEntry}
    >
      <Card>
        <Hint isCentered>{fileName}</Hint>
        <FigureRow figures={figures} />
      </Card>
    </ListScreen>
  );
}
