import { ListCard } from '../common/Card';
import { NumberRow } from '../common/Fields';
import { OptionRow } from '../common/OptionSheet';
import { formatDivision } from './ScopeChart';

const DIVISION_OPTIONS = [100, 200, 500, 1000, 2000, 5000, 10000].map((value) => ({
  value,
  label: formatDivision(value),
}));
export const EDGE_OPTIONS = [
  { value: 'rising', label: 'Rising' },
  { value: 'falling', label: 'Falling' },
];

export function ScopeControls({ displays, scope }) {
  const { display, updateSettings } = scope;
  const itemOptions = displays.map(({ item }) => ({ value: item.id, label: item.label }));
  return (
    <ListCard>
      <OptionRow
        title="Time per division"
        options={DIVISION_OPTIONS}
        value={scope.divisionMs}
        onSelect={(divisionMs) => updateSettings({ divisionMs })}
      />
      <OptionRow
        title="Trigger item"
        options={itemOptions}
        value={display.item.id}
        onSelect={scope.selectItem}
      />
      <NumberRow
        label="Trigger level"
        kind="signed"
        suffix={display.unit.label}
        value={scope.levelText}
        error={scope.levelError}
        onChangeText={(levelText) => updateSettings({ levelText })}
      />
      <OptionRow
        title="Trigger edge"
        options={EDGE_OPTIONS}
        value={scope.edge}
        onSelect={(edge) => updateSettings({ edge })}
      />
    </ListCard>
  );
}
