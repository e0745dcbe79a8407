import { useServices } from '../../contexts/ServicesContext';
import { useServiceState } from '../../hooks/useServiceState';
import { IconButton } from '../common/Button';

export function PauseButton({ source }) {
  const isPaused = useServiceState(source, (state) => state.isPaused);
  return (
    <IconButton
      icon={isPaused ? 'play' : 'pause'}
      label={isPaused ? 'Play' : 'Pause'}
      size={28}
      onPress={source.togglePause}
    />
  );
}

export function ExportWindowButton({ source, view, displays }) {
  const { exporter } = useServices();
  return (
    <IconButton
      icon="export-variant"
      label="Export the visible window"
      size={24}
      isDisabled={displays.length === 0}
      onPress={() => exporter.exportFile(source.describeCsv(displays, view.getVisibleWindow()))}
    />
  );
}
