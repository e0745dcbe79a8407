import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Badge } from '../../components/common/Badge';
import { Callout } from '../../components/common/Callout';
import { ListCard } from '../../components/common/Card';
import { ConfirmButton } from '../../components/common/ConfirmButton';
import { EmptyState } from '../../components/common/EmptyState';
import { AddRow, ListRow } from '../../components/common/ListRow';
import { ListScreen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { useServices } from '../../contexts/ServicesContext';
import { useIsConnected } from '../../hooks/useServiceState';
import { planImport } from '../../services/customItems/planImport';
import { formatTorqueCsv, TORQUE_FILE_LIMIT } from '../../services/customItems/torqueCsv';
import { pickAndParseFile } from '../../services/files/pickTextFile';
import { addCustomItems, deleteCustomItems, selectCustomItems } from '../../store/customItemsSlice';
import { formatExportFileName } from '../../utils/dates';
import { formatCount } from '../../utils/formatting';
import { ImportPreview } from './ImportPreview';

export function CustomItemsScreen({ navigation }) {
  const dispatch = useDispatch();
  const { platform, exporter, notices, catalog } = useServices();
  const definitions = useSelector(selectCustomItems);
  const isConnected = useIsConnected();
  const [selection, setSelection] = useState(null);

  async function chooseFile() {
    const parse = (text) =>
      planImport(text, { existingItems: definitions, createId: platform.random.createUuid });
    setSelection(await pickAndParseFile(platform.files, TORQUE_FILE_LIMIT, parse));
  }

  function importItems(newDefinitions) {
    dispatch(addCustomItems(newDefinitions));
    setSelection(null);
    notices.emit({
      tone: 'success',
      message: `${formatCount(newDefinitions.length, 'item')} imported`,
    });
  }

  function exportItems() {
    const fileName = formatExportFileName('items', platform.clock.getEpochMs(), 'csv');
    exporter.exportFile({
      fileName,
      mimeType: 'text/csv',
      getChunk: () => formatTorqueCsv(definitions),
    });
  }

  const renderDefinition = ({ id, name, header, request, unit }) => (
    <ListRow
      title={name}
      subtitle={[header, request || 'Computed', unit].filter(Boolean).join(' · ')}
      trailing={
        isConnected && !catalog.getAvailableItem(id) ? (
          <Badge text="Other vehicle" tone="neutral" />
        ) : undefined
      }
      onPress={() => navigation.navigate('CustomItem', { itemId: id })}
    />
  );

  if (selection?.value) {
    return (
      <ImportPreview
        fileName={selection.fileName}
        entries={selection.value}
        onImport={importItems}
        onCancel={() => setSelection(null)}
      />
    );
  }

  return (
    <ListScreen title="Custom items" entries={definitions} renderEntry={renderDefinition}>
      {selection && (
        <Callout
          tone="warning"
          title={`${selection.fileName} was not imported`}
          message={selection.error}
        />
      )}
      {definitions.length === 0 && (
        <EmptyState
          icon="function-variant"
          tone="purple"
          title="Read more of your truck"
          message="Add a value that Glowplug does not list, or import a PID list made for Torque Pro."
        />
      )}
      <ListCard>
        <AddRow
          title="Add an item"
          onPress={() =>
            navigation.navigate('CustomItem', { itemId: platform.random.createUuid() })
          }
        />
        <AddRow icon="import" title="Import Torque CSV" onPress={chooseFile} />
        {definitions.length > 0 && (
          <AddRow icon="export-variant" title="Export Torque CSV" onPress={exportItems} />
        )}
      </ListCard>
      {definitions.length > 0 && (
        <SectionHeader title={formatCount(definitions.length, 'item')}>
          <ConfirmButton
            buttonTitle="Delete all"
            title="Delete all custom items?"
            message="Their gauges and alarms go too. Recordings stay readable."
            confirmTitle="Delete"
            onConfirm={() => dispatch(deleteCustomItems(definitions.map(({ id }) => id)))}
          />
        </SectionHeader>
      )}
    </ListScreen>
  );
}
