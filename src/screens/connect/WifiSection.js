import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { IconButton } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { FormSheet } from '../../components/common/FormSheet';
import { AddRow } from '../../components/common/ListRow';
import { SectionHeader } from '../../components/common/SectionHeader';
import { useServices } from '../../contexts/ServicesContext';
import { forgetAdapter, saveAdapter } from '../../store/adaptersSlice';
import {
  DEFAULT_ADAPTER_ADDRESS,
  parseWifiAdapterForm,
  splitAddress,
} from '../../utils/networkAddress';
import { AdapterRow } from './AdapterRow';
import { ForgetButton } from './ForgetButton';

const NEW_ADAPTER = { kind: 'wifi', name: '', address: DEFAULT_ADAPTER_ADDRESS };

function WifiAdapterSheet({ adapter, onClose }) {
  const dispatch = useDispatch();
  const { platform } = useServices();
  const initialAddress = splitAddress(adapter.address);

  function saveForm({ name, host, port }) {
    dispatch(
      saveAdapter({
        id: platform.random.createUuid(),
        ...adapter,
        name,
        address: `${host}:${port}`,
      }),
    );
  }

  return (
    <FormSheet
      title={adapter.id ? 'Edit Wi-Fi adapter' : 'New Wi-Fi adapter'}
      message="Join the adapter’s network in your phone’s Wi-Fi settings. Its manual gives the address."
      fields={{
        name: {
          label: 'Name',
          initialText: adapter.name,
          placeholder: 'Wi-Fi adapter',
          maxLength: 40,
        },
        host: { label: 'Address', kind: 'address', initialText: initialAddress.host },
        port: { label: 'Port', kind: 'integer', initialText: String(initialAddress.port) },
      }}
      parse={parseWifiAdapterForm}
      onSubmit={saveForm}
      onClose={onClose}
    />
  );
}

export function WifiSection({ savedAdapters }) {
  const dispatch = useDispatch();
  const [editedAdapter, setEditedAdapter] = useState(null);

  const renderActions = (adapter) => (
    <>
      <IconButton
        icon="pencil-outline"
        size={22}
        label={`Edit ${adapter.name}`}
        onPress={() => setEditedAdapter(adapter)}
      />
      <ForgetButton name={adapter.name} onConfirm={() => dispatch(forgetAdapter(adapter.id))} />
    </>
  );

  return (
    <>
      <SectionHeader title="Wi-Fi" />
      <ListCard>
        {savedAdapters.map((adapter) => (
          <AdapterRow
            key={adapter.id}
            adapter={adapter}
            subtitle={adapter.address}
            actions={renderActions(adapter)}
          />
        ))}
        <AddRow title="Add a Wi-Fi adapter" onPress={() => setEditedAdapter(NEW_ADAPTER)} />
      </ListCard>
      {editedAdapter && (
        <WifiAdapterSheet adapter={editedAdapter} onClose={() => setEditedAdapter(null)} />
      )}
    </>
  );
}
