import { ListCard } from '../../components/common/Card';
import { AddRow, ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { useServices } from '../../contexts/ServicesContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useVehicleDispatch } from '../../hooks/useVehicleDispatch';
import { listPageTemplates } from '../../services/dashboard/pageTemplates';
import { addPage } from '../../store/dashboardsSlice';
import { PageNameSheet } from './PageNameSheet';

export function AddPageScreen({ navigation }) {
  const { catalog, platform } = useServices();
  const dispatchForVehicle = useVehicleDispatch();
  const nameSheet = useDisclosure();
  const templates = listPageTemplates(catalog);

  function createPage({ name, gauges = [] }) {
    dispatchForVehicle(addPage, { pageId: platform.random.createUuid(), name, gauges });
    navigation.goBack();
  }

  return (
    <Screen title="Add a page">
      <ListCard>
        <AddRow title="Empty page" onPress={nameSheet.open} />
      </ListCard>
      <SectionHeader title="Ready-made" />
      <ListCard>
        {templates.map((template) => (
          <ListRow
            key={template.name}
            icon={template.icon}
            title={template.name}
            subtitle={template.gauges.map(({ itemId }) => catalog.getItem(itemId).label).join(', ')}
            onPress={() => createPage(template)}
          />
        ))}
        {templates.length === 0 && (
          <ListRow
            icon="connection"
            tone="neutral"
            title="Connect first"
            subtitle="These pages are built from what your vehicle reports."
          />
        )}
      </ListCard>
      {nameSheet.isOpen && (
        <PageNameSheet title="Empty page" onSubmit={createPage} onClose={nameSheet.close} />
      )}
    </Screen>
  );
}
