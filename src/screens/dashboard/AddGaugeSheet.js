import { useSelector } from 'react-redux';
import { ItemPickerSheet } from '../../components/items/ItemPickerSheet';
import { useAvailableItems } from '../../hooks/useItems';
import { useVehicleDispatch } from '../../hooks/useVehicleDispatch';
import { addGauges, selectActivePage } from '../../store/dashboardsSlice';

export function AddGaugeSheet({ onClose }) {
  const dispatchForVehicle = useVehicleDispatch();
  return (
    <ItemPickerSheet
      title="Add a gauge"
      items={useAvailableItems()}
      usedItemIds={useSelector(selectActivePage).itemIds}
      onSelect={(itemId) => dispatchForVehicle(addGauges, { gauges: [{ itemId }] })}
      onClose={onClose}
    />
  );
}
