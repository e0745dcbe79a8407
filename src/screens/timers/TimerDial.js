import { AppText, Hint } from '../../components/common/AppText';
import { ProgressRing } from '../../components/common/Progress';
import { useLayout } from '../../hooks/useLayout';
import { useLiveValue } from '../../hooks/useLiveValue';
import { useReadout } from '../../hooks/useReadout';
import { useServiceState } from '../../hooks/useServiceState';
import { appendUnit } from '../../utils/formatting';
import { formatValueWithUnit } from '../../utils/itemDisplay';

const STATUSES = {
  idle: { text: 'Not armed', tone: 'secondary' },
  armed: { text: 'Armed', tone: 'warning' },
  running: { text: 'Running', tone: 'success' },
  done: { text: 'Done', tone: 'success' },
  aborted: { text: 'Aborted', tone: 'warning' },
};

function describeProgress({ status, result }, config, display, currentText) {
  if (result?.trapSpeedKmh) return `Trap ${formatValueWithUnit(result.trapSpeedKmh, display)}`;
  if (status === 'done') return config.name;
  if (status !== 'running') return `Starts at ${formatValueWithUnit(config.startValue, display)}`;
  if (config.stopDistanceKm) return appendUnit(currentText, display.unit.label);
  return `${currentText} of ${formatValueWithUnit(config.stopValue, display)}`;
}

export function TimerDial({ timer, config, display }) {
  const state = useServiceState(timer);
  const { status, result } = state;
  const { elapsedMs, fraction } = useLiveValue(
    timer.getLiveProgress,
    status === 'running' ? 50 : null,
  );
  const { text: currentText } = useReadout(display);

  return (
    <ProgressRing
      size={useLayout().isNarrow ? 184 : 212}
      fraction={result ? 1 : fraction}
      tone={result ? 'success' : 'accent'}
    >
      <AppText variant="control" tone={STATUSES[status].tone}>
        {STATUSES[status].text}
      </AppText>
      <AppText variant="hero">{((result?.elapsedMs ?? elapsedMs) / 1000).toFixed(2)}</AppText>
      <Hint isCentered maxFontSizeMultiplier={1.2}>
        {describeProgress(state, config, display, currentText)}
      </Hint>
    </ProgressRing>
  );
}
