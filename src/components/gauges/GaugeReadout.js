import { useReadout } from '../../hooks/useReadout';
import { ValueText } from '../items/ValueText';

const MAX_FONT_SIZE = 30;

/** The large figure of a digital or bar gauge. */
export function GaugeReadout({ display, width, isAlarmActive }) {
  const { text, state } = useReadout(display);
  const liveTone = isAlarmActive ? 'error' : undefined;
  return (
    <ValueText
      text={text}
      unitLabel={display.unit.label}
      width={width}
      maxFontSize={MAX_FONT_SIZE}
      tone={state === 'live' ? liveTone : 'secondary'}
    />
  );
}
