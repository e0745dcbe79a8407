import { CheckRow } from '../../components/common/CheckRow';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { Column } from '../../components/common/Stack';
import { useServices } from '../../contexts/ServicesContext';
import { useLiveItemDisplays } from '../../hooks/useItems';
import { useLiveValue } from '../../hooks/useLiveValue';

const CONDITION_TITLES = {
  vehicleSpeed: 'Vehicle is stopped',
  engineSpeed: 'Engine is off, key in Run',
};
const CONDITION_ITEM_IDS = Object.keys(CONDITION_TITLES);

export function ClearCodesDialog(props) {
  const { bus } = useServices();
  useLiveItemDisplays(CONDITION_ITEM_IDS);
  const results = useLiveValue(() =>
    CONDITION_ITEM_IDS.map((itemId) => bus.getFreshSample(itemId)?.value === 0),
  );

  return (
    <ConfirmDialog
      title="Clear the codes?"
      message="This also resets the readiness monitors, so the vehicle can fail an inspection until it has been driven for days. It repairs nothing. The scan is saved to your history first."
      confirmTitle="Clear now"
      isConfirmDisabled={results.includes(false)}
      {...props}
    >
      <Column>
        {CONDITION_ITEM_IDS.map((itemId, index) => (
          <CheckRow
            key={itemId}
            title={CONDITION_TITLES[itemId]}
            status={results[index] ? 'passed' : 'failed'}
          />
        ))}
      </Column>
    </ConfirmDialog>
  );
}
