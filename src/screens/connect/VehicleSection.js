import { useSelector } from 'react-redux';
import { ListCard } from '../../components/common/Card';
import { NumberSettingRow } from '../../components/common/FormSheet';
import { OptionRow } from '../../components/common/OptionSheet';
import { SectionHeader } from '../../components/common/SectionHeader';
import { ENGINE_PROFILES } from '../../constants/engineProfiles';
import { useVehicleDispatch } from '../../hooks/useVehicleDispatch';
import { decodeProfile } from '../../services/obd/vin';
import { selectVehicle, setEngineProfile, updateVehicle } from '../../store/vehiclesSlice';

const MODEL_YEAR_LIMITS = { min: 1996, max: 2039, isInteger: true };
const PROFILE_OPTIONS = Object.entries(ENGINE_PROFILES).map(
  ([value, { pickerName, description }]) => ({
    value,
    label: pickerName,
    subtitle: description,
  }),
);

function describeProfileSource({ vin, profile }) {
  if (!vin) return 'No VIN, so pick it yourself';
  return decodeProfile(vin) === profile ? 'From the VIN' : 'Differs from the VIN';
}

export function VehicleSection() {
  const dispatchForVehicle = useVehicleDispatch();
  const vehicle = useSelector(selectVehicle);

  return (
    <>
      <SectionHeader title="Vehicle" />
      <ListCard>
        <OptionRow
          title="Engine"
          subtitle={describeProfileSource(vehicle)}
          options={PROFILE_OPTIONS}
          value={vehicle.profile}
          onSelect={(profile) => dispatchForVehicle(setEngineProfile, { profile })}
        />
        <NumberSettingRow
          title="Model year"
          value={vehicle.modelYear}
          limits={MODEL_YEAR_LIMITS}
          onChange={(modelYear) => dispatchForVehicle(updateVehicle, { modelYear })}
        />
      </ListCard>
    </>
  );
}
