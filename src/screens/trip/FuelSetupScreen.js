import { useSelector } from 'react-redux';
import { Hint } from '../../components/common/AppText';
import { Button, TextButton } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { FormSheet, NumberSettingRow } from '../../components/common/FormSheet';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { isDuramax } from '../../constants/engineProfiles';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useAvailableItems, useItemDisplay } from '../../hooks/useItems';
import { useVehicleDispatch } from '../../hooks/useVehicleDispatch';
import { parseFillUpForm } from '../../services/trips/fillUpForm';
import { findFuelMethod } from '../../services/trips/fuelRate';
import { selectVehicle, updateVehicle } from '../../store/vehiclesSlice';
import { formatSignedNumber } from '../../utils/formatting';

const FUEL_TYPES = [
  { value: 'gasoline', label: 'Gasoline' },
  { value: 'diesel', label: 'Diesel' },
];
const DISPLACEMENT_LIMITS = { min: 0.5, max: 16 };
const METHOD_DESCRIPTIONS = {
  reported: 'Reported by the engine computer.',
  injectionQuantity: 'Estimated from injection quantity and engine speed.',
  airFlowAndLambda: 'Estimated from air flow and exhaust oxygen.',
  airFlowAndLoad: 'Roughly estimated from air flow and engine load.',
  airFlow: 'Estimated from air flow.',
  speedDensity: 'Estimated from manifold pressure and engine speed. It needs the engine size.',
};

export function FuelSetupScreen() {
  const dispatchForVehicle = useVehicleDispatch();
  const vehicle = useSelector(selectVehicle);
  const { fuelType, displacementL, fuelCorrection } = vehicle;
  const method = findFuelMethod(new Set(useAvailableItems().map(({ id }) => id)), fuelType);
  const volumeField = { kind: 'decimal', suffix: useItemDisplay('tripFuel').unit.label };
  const fillUpSheet = useDisclosure();
  const applyChanges = (changes) => dispatchForVehicle(updateVehicle, changes);

  return (
    <Screen title="Fuel setup">
      <SectionHeader title="Fuel" />
      <SegmentedControl
        label="Fuel type"
        options={FUEL_TYPES}
        value={fuelType}
        onChange={(value) => applyChanges({ fuelType: value })}
      />
      {isDuramax(vehicle) && fuelType !== 'diesel' && (
        <Hint>A Duramax is a diesel. The gasoline estimate reads far too high on it.</Hint>
      )}
      <ListCard>
        <ListRow
          icon="gas-station"
          tone="success"
          title="Fuel rate"
          subtitle={
            METHOD_DESCRIPTIONS[method?.id] ?? 'This vehicle reports nothing to estimate it from.'
          }
        />
        {method?.needsDisplacement && (
          <NumberSettingRow
            title="Engine size"
            suffix="L"
            value={displacementL}
            limits={DISPLACEMENT_LIMITS}
            onChange={(value) => applyChanges({ displacementL: value })}
          />
        )}
      </ListCard>

      <SectionHeader title="Correction" />
      <ListCard>
        <ListRow
          title="Applied to fuel rate"
          value={
            fuelCorrection === 1 ? 'None' : `${formatSignedNumber((fuelCorrection - 1) * 100, 1)}%`
          }
        />
      </ListCard>
      <Hint>
        Fill the tank, record trips until the next fill-up, then enter both amounts. Saved trips
        stay as they are.
      </Hint>
      <Button title="Enter a fill-up" onPress={fillUpSheet.open} />
      {fuelCorrection !== 1 && (
        <TextButton
          title="Remove the correction"
          onPress={() => applyChanges({ fuelCorrection: 1 })}
        />
      )}
      {fillUpSheet.isOpen && (
        <FormSheet
          title="Fill-up"
          fields={{
            counted: { label: 'Fuel that Glowplug counted', ...volumeField },
            pumped: { label: 'Fuel that you pumped', ...volumeField },
          }}
          parse={(texts) => parseFillUpForm(texts, fuelCorrection)}
          onSubmit={applyChanges}
          onClose={fillUpSheet.close}
        />
      )}
    </Screen>
  );
}
