import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { QueryStatus } from '../../components/common/QueryStatus';
import { ListScreen } from '../../components/common/Screen';
import { useServices } from '../../contexts/ServicesContext';
import { useRecords } from '../../hooks/useQuery';
import { useRecorder } from '../../hooks/useRecorder';
import { formatDateTime } from '../../utils/dates';
import { formatDuration } from '../../utils/formatting';
import { formatRecordingSize } from './recordingSize';

function RecordButton() {
  const { isRecording, elapsedText, toggleRecording } = useRecorder();
  return isRecording ? (
    <Button
      title={`Stop recording · ${elapsedText}`}
      icon="stop"
      tone="error"
      onPress={toggleRecording}
    />
  ) : (
    <Button title="Start recording" icon="record-circle" onPress={toggleRecording} />
  );
}

export function RecordingsScreen({ navigation }) {
  const query = useRecords(useServices().recordings);

  const renderRecording = (recording) => (
    <ListRow
      icon="chart-timeline-variant"
      title={formatDateTime(recording.startedAt)}
      subtitle={`${formatDuration(recording.durationMs)} · ${formatRecordingSize(recording)}`}
      onPress={() => navigation.navigate('Recording', { recordingId: recording.id })}
    />
  );

  return (
    <ListScreen
      title="Recordings"
      entries={query.data}
      renderEntry={renderRecording}
      footer={<RecordButton />}
    >
      <QueryStatus query={query}>
        <EmptyState
          icon="record-circle-outline"
          title="No recordings yet"
          message="Record your gauges on a drive, then replay them here or export them as CSV."
        />
      </QueryStatus>
    </ListScreen>
  );
}
