import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { NumberRow } from '../../components/common/Fields';
import { Icon } from '../../components/common/Icon';
import { FormExit } from '../../components/common/LeaveGuard';
import { ListRow } from '../../components/common/ListRow';
import { OptionRow } from '../../components/common/OptionSheet';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { ItemPickerSheet } from '../../components/items/ItemPickerSheet';
import { EDGE_OPTIONS } from '../../components/plots/ScopeControls';
import { useServices } from '../../contexts/ServicesContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useAvailableItems, useItemDisplay } from '../../hooks/useItems';
import { useVehicleDispatch } from '../../hooks/useVehicleDispatch';
import { parseTimerForm, TIMER_PRESETS } from '../../services/timers/timerConfigs';
import { setTimerConfig } from '../../store/dashboardsSlice';
import { useTimerConfigs } from './useTimerConfigs';

const PRESET_ROWS = {
  zeroToSixty: { icon: 'speedometer' },
  zeroToHundred: { icon: 'speedometer' },
  sixtyToZero: { icon: 'car-brake-alert', value: 'Braking' },
  boostSpool: { icon: 'car-turbocharger', value: '5 to 20 psi' },
  eighthMile: { icon: 'flag-checkered', value: 'With trap speed' },
  quarterMile: { icon: 'flag-checkered', value: 'With trap speed' },
};

export function TimerSetupScreen({ route }) {
  const { channel } = route.params;
  const { timers } = useServices();
  const dispatchForVehicle = useVehicleDispatch();
  const currentConfig = useTimerConfigs()[channel];
  const [form, setForm] = useState({
    itemId: currentConfig.itemId,
    startText: '',
    stopText: '',
    direction: 'rising',
  });
  const [isFinished, setIsFinished] = useState(false);
  const updateForm = (changes) => setForm({ ...form, ...changes });
  const display = useItemDisplay(form.itemId);
  const availableItems = useAvailableItems();
  const picker = useDisclosure();
  const { config: customConfig, errors } = parseTimerForm(form, display);

  function applyConfig(config) {
    timers.channels[channel].reset();
    dispatchForVehicle(setTimerConfig, { channel, config });
    setIsFinished(true);
  }

  const renderValueRow = (label, field, error) => (
    <NumberRow
      label={label}
      kind="signed"
      suffix={display.unit.label}
      value={form[field]}
      error={form[field] === '' ? undefined : error}
      onChangeText={(text) => updateForm({ [field]: text })}
    />
  );

  return (
    <Screen title={`Set up timer ${channel}`}>
      <ListCard>
        {Object.entries(TIMER_PRESETS).map(([key, preset]) => (
          <ListRow
            key={key}
            title={preset.name}
            label={preset.name}
            trailing={
              preset.name === currentConfig.name &&
              preset.itemId === currentConfig.itemId && <Icon name="check" tone="accent" />
            }
            onPress={() => applyConfig(preset)}
            {...PRESET_ROWS[key]}
          />
        ))}
      </ListCard>
      <SectionHeader title="Your own" />
      <ListCard>
        <ListRow title="Item" value={display.item.label} onPress={picker.open} />
        {renderValueRow('Start at', 'startText', errors.start)}
        <OptionRow
          title="Start direction"
          options={EDGE_OPTIONS}
          value={form.direction}
          onSelect={(direction) => updateForm({ direction })}
        />
        {renderValueRow('Stop at', 'stopText', errors.stop)}
      </ListCard>
      <Button
        title="Use these values"
        isDisabled={!customConfig}
        onPress={() => applyConfig(customConfig)}
      />
      {picker.isOpen && (
        <ItemPickerSheet
          title="Choose an item"
          items={availableItems}
          usedItemIds={[form.itemId]}
          onSelect={(itemId) => updateForm({ itemId })}
          onClose={picker.close}
        />
      )}
      <FormExit hasChanges={form.startText + form.stopText !== ''} isFinished={isFinished} />
    </Screen>
  );
}
