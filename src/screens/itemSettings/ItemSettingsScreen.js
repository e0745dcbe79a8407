import { useState } from 'react';
import { useSelector } from 'react-redux';
import { TextButton } from '../../components/common/Button';
import { Card, ListCard } from '../../components/common/Card';
import { ConfirmButton } from '../../components/common/ConfirmButton';
import { FormExit } from '../../components/common/LeaveGuard';
import { OptionRow } from '../../components/common/OptionSheet';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { SwitchRow } from '../../components/common/SwitchRow';
import { Gauge } from '../../components/gauges/Gauge';
import { useItemDisplay } from '../../hooks/useItems';
import { useLayout } from '../../hooks/useLayout';
import { useVehicleDispatch } from '../../hooks/useVehicleDispatch';
import {
  changeFormUnit,
  createItemSettingsForm,
  parseItemSettingsForm,
} from '../../services/dashboard/itemSettingsForm';
import { removeGauge, setItemConfig } from '../../store/dashboardsSlice';
import { selectUnitSystem } from '../../store/settingsSlice';
import { listIndexes } from '../../utils/collections';
import { formatMultiplier } from '../../utils/formatting';
import { buildItemDisplay } from '../../utils/itemDisplay';
import { MAX_SCALE_EXPONENT, MIN_SCALE_EXPONENT } from '../../utils/scales';
import { listUnits } from '../../utils/units';
import { AlarmSection } from './AlarmSection';
import { RateRow } from './RateRow';

const PREVIEW_DIAL_SIZE = 184;
const STYLE_OPTIONS = [
  { value: 'analog', label: 'Analog' },
  { value: 'digital', label: 'Digital' },
  { value: 'bar', label: 'Bar' },
];
const SCALE_OPTIONS = listIndexes(MAX_SCALE_EXPONENT - MIN_SCALE_EXPONENT + 1)
  .map((index) => MIN_SCALE_EXPONENT + index)
  .map((exponent) => ({ value: exponent, label: formatMultiplier(exponent) }));

export function ItemSettingsScreen({ navigation, route }) {
  const { itemId } = route.params;
  const dispatchForVehicle = useVehicleDispatch();
  const unitSystem = useSelector(selectUnitSystem);
  const { cardContentWidth } = useLayout();
  const savedDisplay = useItemDisplay(itemId);
  const [initialForm] = useState(() => createItemSettingsForm(savedDisplay));
  const [form, setForm] = useState(initialForm);
  const [isFinished, setIsFinished] = useState(false);

  const { item } = savedDisplay;
  const { unit } = buildItemDisplay(item, { unitId: form.unitId }, unitSystem);
  const { config, limits, errors, isValid } = parseItemSettingsForm(form, unit);
  const display = buildItemDisplay(item, config, unitSystem);
  const unitOptions = listUnits(unit.quantity).map(({ id, label, name }) => ({
    value: id,
    label,
    subtitle: name,
  }));
  const updateForm = (changes) => setForm({ ...form, ...changes });

  function finishWith(createAction) {
    dispatchForVehicle(createAction, { itemId, config });
    setIsFinished(true);
  }

  return (
    <Screen
      title={item.label}
      left={<TextButton title="Cancel" onPress={navigation.goBack} />}
      right={
        <TextButton
          title="Save"
          isBold
          isDisabled={!isValid}
          onPress={() => finishWith(setItemConfig)}
        />
      }
    >
      <Card>
        <Gauge display={display} width={cardContentWidth} maxDialSize={PREVIEW_DIAL_SIZE} />
      </Card>
      <SegmentedControl
        label="Gauge style"
        options={STYLE_OPTIONS}
        value={form.gaugeStyle}
        onChange={(gaugeStyle) => updateForm({ gaugeStyle })}
      />
      <ListCard>
        {unitOptions.length > 1 && (
          <OptionRow
            title="Unit"
            options={unitOptions}
            value={unit.id}
            onSelect={(unitId) => setForm(changeFormUnit(form, unit, unitId))}
          />
        )}
        <RateRow
          display={display}
          text={form.rateText}
          error={errors.rateHz}
          onChange={(rateText) => updateForm({ rateText })}
        />
        <SwitchRow
          title="Automatic scale"
          isOn={form.scaleMode === 'auto'}
          onChange={(isAuto) =>
            updateForm({
              scaleMode: isAuto ? 'auto' : 'manual',
              scaleExponent: display.scaleExponent,
            })
          }
        />
        {form.scaleMode === 'manual' && (
          <OptionRow
            title="Scale"
            options={SCALE_OPTIONS}
            value={form.scaleExponent}
            onSelect={(scaleExponent) => updateForm({ scaleExponent })}
          />
        )}
      </ListCard>
      <AlarmSection
        display={display}
        form={form}
        limits={limits}
        errors={errors}
        onChange={updateForm}
      />
      <ConfirmButton
        buttonTitle="Remove from Dashboard"
        title={`Remove ${item.label}?`}
        message="Its alarm stops unless it is also on another page. Its settings are kept."
        confirmTitle="Remove"
        onConfirm={() => finishWith(removeGauge)}
      />
      <FormExit hasChanges={form !== initialForm} isFinished={isFinished} />
    </Screen>
  );
}
