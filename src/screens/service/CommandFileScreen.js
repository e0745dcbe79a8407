import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { ListCard } from '../../components/common/Card';
import { DeleteButton } from '../../components/common/ConfirmButton';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { ListScreen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { useServices } from '../../contexts/ServicesContext';
import { pickAndParseFile } from '../../services/files/pickTextFile';
import { COMMAND_FILE_LIMIT, parseCommandFile } from '../../services/procedures/commandFile';
import { selectCommandFile, setCommandFile } from '../../store/commandFileSlice';
import { CommandPreview } from './CommandPreview';

function FileSummary({ fileName, source, vins }) {
  return (
    <>
      <ListCard>
        <ListRow icon="file-cog" tone="purple" title={fileName} />
        <ListRow title="Source" subtitle={source} />
        <ListRow
          title="Vehicles"
          subtitle={vins?.join('\n') ?? 'Any truck with a matching engine and network'}
        />
      </ListCard>
      <SectionHeader title="What will be sent" />
    </>
  );
}

export function CommandFileScreen() {
  const dispatch = useDispatch();
  const { platform, notices } = useServices();
  const storedFile = useSelector(selectCommandFile);
  const [selection, setSelection] = useState(null);
  const pendingFile = selection?.value && { ...selection.value, fileName: selection.fileName };
  const shownFile = pendingFile ?? storedFile;

  const chooseFile = async () =>
    setSelection(await pickAndParseFile(platform.files, COMMAND_FILE_LIMIT, parseCommandFile));

  function importFile() {
    dispatch(setCommandFile(pendingFile));
    setSelection(null);
    notices.emit({ tone: 'success', message: 'Command file imported' });
  }

  const footer = pendingFile ? (
    <>
      <Button
        title={storedFile ? 'Replace the current file' : 'Import these commands'}
        onPress={importFile}
      />
      <Button title="Cancel" isSecondary onPress={() => setSelection(null)} />
    </>
  ) : (
    <Button
      title={storedFile ? 'Choose another file' : 'Choose a file'}
      isSecondary={Boolean(storedFile)}
      onPress={chooseFile}
    />
  );

  return (
    <ListScreen
      title="Command file"
      right={
        storedFile &&
        !pendingFile && (
          <DeleteButton
            subject="command file"
            message="Its procedures cannot run until you import it again."
            onConfirm={() => dispatch(setCommandFile(null))}
          />
        )
      }
      footer={footer}
      hasSeparateCards
      entries={shownFile?.procedures.map((entry, index) => ({ id: index, entry }))}
      renderEntry={({ entry }) => <CommandPreview entry={entry} />}
    >
      {Boolean(selection?.error) && (
        <Callout
          tone="warning"
          title={`${selection.fileName} was not imported`}
          message={selection.error}
        />
      )}
      {pendingFile && (
        <Callout
          tone="warning"
          message="Check every byte against your service information. Glowplug cannot tell what a command does."
        />
      )}
      {shownFile ? (
        <FileSummary {...shownFile} />
      ) : (
        <EmptyState
          icon="file-cog"
          tone="purple"
          title="Bring your own commands"
          message="The control commands for these trucks are not public, so Glowplug has none built in. A command file supplies them from your service information. You see every byte before it is imported."
        />
      )}
    </ListScreen>
  );
}
