import { ListCard } from '../../components/common/Card';
import { NumberRow } from '../../components/common/Fields';
import { SectionHeader } from '../../components/common/SectionHeader';
import { SwitchRow } from '../../components/common/SwitchRow';
import { computeRearmValue } from '../../services/alarms/alarm';
import { appendUnit, formatSignificant } from '../../utils/formatting';
import { convertUnit, getUnit } from '../../utils/units';

const SIDE_LABELS = { low: 'Below', high: 'Above' };

function describeRearm(limit, { item, unit }) {
  const rearmValue = convertUnit(computeRearmValue(limit, item), getUnit(limit.unitId), unit);
  return `Sounds again after ${appendUnit(formatSignificant(rearmValue, 4), unit.label)}`;
}

export function AlarmSection({ display, form, limits, errors, onChange }) {
  return (
    <>
      <SectionHeader title="Alarm" />
      <ListCard>
        {Object.entries(SIDE_LABELS).map(([side, label]) => (
          <NumberRow
            key={side}
            label={label}
            kind="signed"
            subtitle={limits[side] && describeRearm(limits[side], display)}
            placeholder="Off"
            suffix={form[side].text === '' ? '' : display.unit.label}
            value={form[side].text}
            error={errors[side]}
            onChangeText={(text) => onChange({ [side]: { text, limit: null } })}
          />
        ))}
        <SwitchRow
          title="Sound"
          isOn={form.isSoundEnabled}
          onChange={(isSoundEnabled) => onChange({ isSoundEnabled })}
        />
      </ListCard>
    </>
  );
}
