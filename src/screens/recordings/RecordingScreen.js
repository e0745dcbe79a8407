import { useState } from 'react';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card, ListCard } from '../../components/common/Card';
import { DeleteButton } from '../../components/common/ConfirmButton';
import { LoadingState } from '../../components/common/EmptyState';
import { ExportProgress } from '../../components/common/ExportProgress';
import { FigureRow } from '../../components/common/FigureRow';
import { ListRow } from '../../components/common/ListRow';
import { QueryStatus } from '../../components/common/QueryStatus';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { ITEM_CATEGORIES } from '../../constants/itemCategories';
import { useServices } from '../../contexts/ServicesContext';
import { useDisplaysOf } from '../../hooks/useItems';
import { useQuery } from '../../hooks/useQuery';
import { describeRecordingCsv } from '../../services/recordings/recordingCsv';
import { formatDateTime } from '../../utils/dates';
import { formatDuration, formatInteger } from '../../utils/formatting';
import { formatRecordingSize } from './recordingSize';

function RecordingDetails({ recording, onReplay }) {
  const { recordings, exporter } = useServices();
  const displays = useDisplaysOf(recording.items);
  const figures = [
    { label: 'Duration', value: formatDuration(recording.durationMs) },
    { label: 'Samples', value: formatInteger(recording.sampleCount) },
    { label: 'Size', value: formatRecordingSize(recording) },
  ];

  return (
    <>
      <Card>
        <AppText variant="section" isCentered>
          {formatDateTime(recording.startedAt)}
        </AppText>
        <FigureRow figures={figures} />
        <Button
          title="Replay in Plot"
          icon="play"
          isDisabled={displays.length === 0}
          onPress={onReplay}
        />
        <Button
          title="Export CSV"
          icon="export-variant"
          isSecondary
          onPress={() =>
            exporter.exportFile(describeRecordingCsv({ recordings, recording, displays }))
          }
        />
      </Card>
      <ExportProgress />
      <SectionHeader title="Recorded items" />
      <ListCard>
        {displays.map(({ item, unit }) => {
          const { icon, tone } = ITEM_CATEGORIES[item.category];
          return (
            <ListRow key={item.key} icon={icon} tone={tone} title={item.label} value={unit.label} />
          );
        })}
        {displays.length === 0 && (
          <ListRow title="None" subtitle="There was no live data during this recording." />
        )}
      </ListCard>
    </>
  );
}

export function RecordingScreen({ navigation, route }) {
  const { recordingId } = route.params;
  const { recordings, writes } = useServices();
  const [isDeleting, setIsDeleting] = useState(false);
  const query = useQuery(recordingId, () => recordings.get(recordingId));
  const recording = isDeleting ? null : query.data;

  async function deleteRecording() {
    setIsDeleting(true);
    await writes.runWrite(`recordings:${recordingId}`, () => recordings.remove(recordingId));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      title="Recording"
      right={recording && <DeleteButton subject="recording" onConfirm={deleteRecording} />}
    >
      <QueryStatus query={query} />
      {isDeleting && <LoadingState message="Deleting…" />}
      {recording && (
        <RecordingDetails
          recording={recording}
          onReplay={() => navigation.navigate('Replay', { recording })}
        />
      )}
    </Screen>
  );
}
