import { StyleSheet, View } from 'react-native';
import { useReadout } from '../../hooks/useReadout';
import { formatMultiplier } from '../../utils/formatting';
import { formatLongestValue } from '../../utils/itemDisplay';
import { fitFontSize } from '../../utils/textSize';
import { AppText } from '../common/AppText';
import { FixedSizeText } from '../common/FixedSizeText';
import { DialFace } from './DialFace';
import { DialIndicator } from './DialIndicator';

function DialReadout({ display, size, isAlarmActive }) {
  const { text, state } = useReadout(display);
  const liveTone = isAlarmActive ? 'error' : undefined;
  // Every value on the axis gets one font size, so the figure does not resize as it gains a digit.
  const paddedText = text.padStart(formatLongestValue(display).length);
  const fontSize = fitFontSize(paddedText, size * 0.49, size * 0.2);
  const unitFontSize = Math.max(12, size * 0.068);
  const hasUnit = ['live', 'stale', 'waiting'].includes(state);
  return (
    <View style={[styles.readout, { top: size * 0.37 }]}>
      <FixedSizeText
        variant="value"
        tone={state === 'live' ? liveTone : 'secondary'}
        isCentered
        width={size}
        height={size * 0.23}
        style={{ fontSize }}
      >
        {text}
      </FixedSizeText>
      <AppText
        variant="caption"
        tone="secondary"
        isCentered
        allowFontScaling={false}
        style={{ fontSize: unitFontSize }}
      >
        {hasUnit ? ` ${display.unit.label} ` : ''}
      </AppText>
    </View>
  );
}

export function AnalogGauge({ display, width, maxDialSize, hasValue, isAlarmActive }) {
  const size = 2 * Math.floor(Math.min(width, maxDialSize) / 2);
  return (
    <View style={styles.dial}>
      <DialFace display={display} size={size} />
      {hasValue && (
        <DialIndicator display={display} size={size} tone={isAlarmActive ? 'error' : 'accent'} />
      )}
      <DialReadout display={display} size={size} isAlarmActive={isAlarmActive} />
      <AppText
        variant="caption"
        tone="secondary"
        allowFontScaling={false}
        style={styles.multiplier}
      >
        dial {formatMultiplier(display.scaleExponent)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center' },
  readout: { position: 'absolute', left: 0, right: 0 },
  multiplier: { position: 'absolute', bottom: -3, alignSelf: 'center' },
});
