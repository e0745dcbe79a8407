import { useSelector } from 'react-redux';
import { Hint } from '../../components/common/AppText';
import { IconButton } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { ConfirmButton } from '../../components/common/ConfirmButton';
import { AddRow, ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useItemDisplays } from '../../hooks/useItems';
import { useVehicleDispatch } from '../../hooks/useVehicleDispatch';
import {
  deletePage,
  moveGauge,
  removeGauge,
  renamePage,
  selectActivePage,
  selectPages,
} from '../../store/dashboardsSlice';
import { AddGaugeSheet } from './AddGaugeSheet';
import { PageNameSheet } from './PageNameSheet';

function GaugeRow({ item: { id: itemId, label }, index, gaugeCount }) {
  const dispatchForVehicle = useVehicleDispatch();
  const moveTo = (toIndex) => dispatchForVehicle(moveGauge, { itemId, toIndex });
  const actions = (
    <>
      <IconButton
        icon="arrow-up"
        size={22}
        label={`Move ${label} up`}
        isDisabled={index === 0}
        onPress={() => moveTo(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        size={22}
        label={`Move ${label} down`}
        isDisabled={index === gaugeCount - 1}
        onPress={() => moveTo(index + 1)}
      />
      <IconButton
        icon="minus-circle-outline"
        size={22}
        tone="error"
        label={`Remove ${label}`}
        onPress={() => dispatchForVehicle(removeGauge, { itemId })}
      />
    </>
  );
  return <ListRow title={label} actions={actions} />;
}

export function EditPageScreen({ navigation }) {
  const dispatchForVehicle = useVehicleDispatch();
  const pageCount = useSelector(selectPages).length;
  const page = useSelector(selectActivePage);
  const displays = useItemDisplays(page.itemIds);
  const gaugePicker = useDisclosure();

  const nameSheet = useDisclosure();

  function deleteActivePage() {
    dispatchForVehicle(deletePage);
    navigation.goBack();
  }

  return (
    <Screen title="Edit page">
      <ListCard>
        <ListRow title="Name" value={page.name} onPress={nameSheet.open} />
      </ListCard>
      <SectionHeader title="Gauges" />
      <ListCard>
        {displays.map(({ item }, index) => (
          <GaugeRow key={item.id} item={item} index={index} gaugeCount={displays.length} />
        ))}
        <AddRow title="Add a gauge" onPress={gaugePicker.open} />
      </ListCard>
      <Hint>
        An analog gauge at the top of the list is shown large. A removed gauge keeps its settings.
      </Hint>
      {pageCount > 1 && (
        <ConfirmButton
          buttonTitle="Delete page"
          title={`Delete ${page.name}?`}
          message="Alarms stop for gauges that are on no other page."
          confirmTitle="Delete"
          onConfirm={deleteActivePage}
        />
      )}
      {nameSheet.isOpen && (
        <PageNameSheet
          title="Rename page"
          initialName={page.name}
          onSubmit={({ name }) => dispatchForVehicle(renamePage, { name })}
          onClose={nameSheet.close}
        />
      )}
      {gaugePicker.isOpen && <AddGaugeSheet onClose={gaugePicker.close} />}
    </Screen>
  );
}
