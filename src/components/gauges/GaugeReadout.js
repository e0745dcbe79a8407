import { useReadout, ValueText } from '../items/ValueText';
import { fitFontSize } from '../../utils/gaugeLabels';

const MAX_FONT_SIZE = 30;
const UNIT_CHARACTER_WIDTH = 7.5;

/** The large figure of a digital or bar gauge, sized to fit `width` together with its unit. */
export function GaugeReadout({ display, width, isAlarmActive }) {
  const { text, state } = useReadout(display);
  const unitLabel = display.unit.label;
  const unitWidth = /\d/.test(text) ? (unitLabel.length + 1) * UNIT_CHARACTER_WIDTH : 0;
  const liveTone = isAlarmActive ? 'error' : undefined;
  return (
    <ValueText
      text={text}
      unitLabel={unitLabel}
      fontSize={fitFontSize(text, Math.max(width - unitWidth, width / 2), MAX_FONT_SIZE)}
      lineHeight={MAX_FONT_SIZE * 1.2}
      allowFontScaling={false}
      tone={state === 'live' ? liveTone : 'secondary'}
    />
  );
}
