import { useServices } from '../contexts/ServicesContext';
import { formatDuration } from '../utils/formatting';
import { useLiveValue } from './useLiveValue';
import { useServiceState } from './useServiceState';

export function useRecorder() {
  const { recorder, platform } = useServices();
  const { startMs } = useServiceState(recorder);
  const isRecording = startMs !== null;
  const readElapsedText = () =>
    isRecording ? formatDuration(platform.clock.getMonotonicMs() - startMs) : null;
  return {
    isRecording,
    elapsedText: useLiveValue(readElapsedText, isRecording ? 500 : null),
    toggleRecording: isRecording ? recorder.stopRecording : recorder.startRecording,
  };
}
