import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { useServices } from '../../contexts/ServicesContext';
import { useLiveValue } from '../../hooks/useLiveValue';
import { useReadingState } from '../../hooks/useReadout';
import { useServiceState } from '../../hooks/useServiceState';
import { formatMultiplier, formatRate } from '../../utils/formatting';
import { Hint } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { FixedSizeText } from '../common/FixedSizeText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { Gauge } from './Gauge';

const PADDING = 12;
const BORDER_WIDTH = 1.5;
/** The longest label that clears the arc of a hero dial beside it. */
const MAX_CORNER_LABEL_LENGTH = 13;
const MIN_CORNER_SPACE = 110;

function MeasuredRate({ itemId }) {
  const { bus } = useServices();
  const rateHz = useLiveValue(() => bus.getMeasuredRateHz(itemId), 1000);
  if (rateHz === null) return null;
  return (
    <FixedSizeText
      variant="detail"
      tone="secondary"
      allowFontScaling
      width={46}
      height={19}
      style={styles.rate}
    >
      {formatRate(rateHz >= 3 ? Math.round(rateHz) : rateHz)}
    </FixedSizeText>
  );
}

function GaugeStatus({ display, alarmSide, readingState, isHero }) {
  if (readingState === 'paused') return <Icon name="play-circle-outline" tone="accent" size={20} />;
  if (readingState === 'stale') return <Icon name="clock-alert-outline" size={18} />;
  if (alarmSide) return <Badge tone="error" text={alarmSide.toUpperCase()} />;
  return (
    <Row gap={4}>
      {display.item.isEstimate && <Hint>est.</Hint>}
      {display.config.alarmLimits.length > 0 && <Icon name="bell-outline" size={18} />}
      {display.config.gaugeStyle === 'bar' && (
        <Hint>{formatMultiplier(display.scaleExponent)}</Hint>
      )}
      {isHero && <MeasuredRate itemId={display.item.id} />}
    </Row>
  );
}

/**
 * A Dashboard tile, or the large first card when `isHero`. The callbacks receive the item id.
 * Pressing a paused gauge resumes it instead.
 */
export const GaugeCard = memo(function GaugeCard({
  display,
  width,
  maxDialSize,
  isHero,
  isCompact,
  onPress,
  onLongPress,
}) {
  const palette = usePalette();
  const { alarms, scheduler } = useServices();
  const { id: itemId, label } = display.item;
  const alarmSide = useServiceState(alarms, ({ activeSides }) => activeSides[itemId]);
  const readingState = useReadingState(itemId);
  const isPaused = readingState === 'paused';
  const hasCornerLabel =
    isHero && label.length <= MAX_CORNER_LABEL_LENGTH && width - maxDialSize >= MIN_CORNER_SPACE;

  return (
    <Touchable
      testID={`gauge-${itemId}`}
      accessibilityHint={
        isPaused ? 'Resumes this gauge' : 'Opens its settings. Hold to add it to the plot.'
      }
      style={{ width }}
      onPress={isPaused ? scheduler.resumePausedItems : () => onPress(itemId)}
      onLongPress={() => onLongPress(itemId)}
    >
      <Card
        style={[
          styles.card,
          !isHero && styles.tile,
          isCompact && styles.compactTile,
          alarmSide && { borderColor: palette.tones.error.color },
        ]}
      >
        <Row gap={4} style={[styles.header, hasCornerLabel && styles.cornerHeader]}>
          <Hint numberOfLines={2} maxFontSizeMultiplier={1.2} style={styles.label}>
            {label}
          </Hint>
          <GaugeStatus
            display={display}
            alarmSide={alarmSide}
            readingState={readingState}
            isHero={isHero}
          />
        </Row>
        <View style={styles.body}>
          <Gauge
            display={display}
            width={width - 2 * (PADDING + BORDER_WIDTH)}
            maxDialSize={maxDialSize}
            isAlarmActive={Boolean(alarmSide)}
          />
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 5, padding: PADDING, borderWidth: BORDER_WIDTH, overflow: 'hidden' },
  tile: { borderRadius: RADIUS.tile },
  compactTile: { paddingVertical: 9 },
  header: { minHeight: 21 },
  cornerHeader: { marginBottom: -14 },
  label: { flex: 1 },
  rate: { textAlign: 'right' },
  body: { flexGrow: 1, justifyContent: 'center' },
});
