import { StyleSheet, View } from 'react-native';
import { formatMultiplier } from '../../utils/formatting';
import { AppText } from '../common/AppText';
import { useReadout } from '../items/ValueText';
import { DialFace } from './DialFace';
import { DIAL_HEIGHT_RATIO } from './dialGeometry';
import { DialIndicator } from './DialIndicator';
import { fitFontSize } from '../../utils/gaugeLabels';

function DialReadout({ display, size, isAlarmActive }) {
  const { text, state } = useReadout(display);
  const liveTone = isAlarmActive ? 'error' : undefined;
  const fontSize = fitFontSize(text, size * 0.44, size * 0.2);
  const unitFontSize = Math.max(12, size * 0.068);
  const hasUnit = ['live', 'stale', 'waiting'].includes(state);
  return (
    <View style={[styles.overlay, { top: size * 0.37 }]}>
      <AppText
        variant="value"
        tone={state === 'live' ? liveTone : 'secondary'}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: size * 0.23 }}
      >
        {text}
      </AppText>
      <AppText
        variant="caption"
        tone="secondary"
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
    <View style={[styles.dial, { width: size, height: size * DIAL_HEIGHT_RATIO }]}>
      <View style={styles.face}>
        <DialFace display={display} size={size} />
      </View>
      {hasValue && (
        <DialIndicator display={display} size={size} tone={isAlarmActive ? 'error' : 'accent'} />
      )}
      <DialReadout display={display} size={size} isAlarmActive={isAlarmActive} />
      <View style={[styles.overlay, styles.multiplier]}>
        <AppText variant="caption" tone="secondary" allowFontScaling={false}>
          dial {formatMultiplier(display.scaleExponent)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center' },
  face: { position: 'absolute' },
  overlay: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
  multiplier: { bottom: -3 },
});
