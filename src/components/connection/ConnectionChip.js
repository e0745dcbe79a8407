import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatVehicleName } from '../../constants/engineProfiles';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { useServices } from '../../contexts/ServicesContext';
import { useLayout } from '../../hooks/useLayout';
import { useLiveValue } from '../../hooks/useLiveValue';
import { useServiceState } from '../../hooks/useServiceState';
import { selectVehicle } from '../../store/vehiclesSlice';
import { AppText } from '../common/AppText';
import { FixedSizeText } from '../common/FixedSizeText';
import { Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';

const LINE_HEIGHT = 18;
const STATUSES = {
  disconnected: { text: 'Connect', tone: 'neutral' },
  failed: { text: 'Not connected', tone: 'warning' },
  connecting: { text: 'Connecting…', tone: 'accent' },
  reconnecting: { text: 'Reconnecting…', tone: 'warning' },
  connected: { tone: 'success' },
};

export function ConnectionChip() {
  const navigation = useNavigation();
  const palette = usePalette();
  const { isNarrow } = useLayout();
  const { connection, bus } = useServices();
  const { text: statusText, tone } = STATUSES[useServiceState(connection, ({ status }) => status)];
  const vehicle = useSelector(selectVehicle);
  const voltage = useLiveValue(() => bus.getFreshSample('adapterVoltage')?.value.toFixed(1), 1000);
  const text = statusText ?? formatVehicleName(vehicle);
  const voltageText = voltage && !statusText && !isNarrow ? `· ${voltage} V` : '';

  return (
    <Touchable
      label={`Connection: ${text} ${voltageText}`.trim()}
      style={styles.target}
      onPress={() => navigation.navigate('Connect')}
    >
      <Row
        gap={0}
        style={[
          styles.chip,
          { backgroundColor: palette.card, borderColor: palette.tones.accent.color },
        ]}
      >
        <View style={[styles.dot, { backgroundColor: palette.tones[tone].color }]} />
        <AppText
          variant="control"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.text}
        >
          {text}
        </AppText>
        {Boolean(voltageText) && (
          <FixedSizeText
            variant="control"
            isCentered
            allowFontScaling
            width={55}
            height={LINE_HEIGHT}
          >
            {voltageText}
          </FixedSizeText>
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: 10,
    boxShadow: '0 0 6px #007AFF55',
  },
  dot: { width: 8, height: 8, marginRight: 7, borderRadius: 4 },
  text: { flexShrink: 1, lineHeight: LINE_HEIGHT },
});
