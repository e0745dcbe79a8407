import { StyleSheet } from 'react-native';
import { AppText, Hint } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { ProgressRing } from '../../components/common/Progress';
import { Column, Row } from '../../components/common/Stack';
import { MONITOR_NAMES } from '../../constants/monitorNames';
import { useItemDisplay } from '../../hooks/useItems';
import { formatValueWithUnit } from '../../utils/itemDisplay';

function getHeadline(isMilOn, incompleteCount) {
  if (isMilOn) return 'Needs attention';
  if (incompleteCount === 0) return 'All monitors complete';
  return incompleteCount === 1 ? 'One monitor to go' : `${incompleteCount} monitors to go`;
}

export function ReadinessCard({ readiness: { isMilOn, monitors }, distanceSinceClearKm }) {
  const distanceDisplay = useItemDisplay('distanceSinceCodesCleared');
  const completeCount = monitors.filter(({ isComplete }) => isComplete).length;
  const incompleteCount = monitors.length - completeCount;

  return (
    <Card>
      <Row gap={16}>
        <ProgressRing
          size={76}
          fraction={completeCount / monitors.length}
          tone={isMilOn || incompleteCount > 0 ? 'warning' : 'success'}
        >
          <AppText variant="heading" allowFontScaling={false}>
            {completeCount}/{monitors.length}
          </AppText>
        </ProgressRing>
        <Column isFlexible gap={2}>
          <AppText variant="heading">{getHeadline(isMilOn, incompleteCount)}</AppText>
          <Hint>Check-engine light is {isMilOn ? 'on' : 'off'}.</Hint>
          {distanceSinceClearKm !== null && (
            <Hint>
              {formatValueWithUnit(distanceSinceClearKm, distanceDisplay)} since codes were cleared.
            </Hint>
          )}
        </Column>
      </Row>
      <Row gap={0} style={styles.monitors}>
        {monitors.map(({ id, isComplete }) => (
          <Row
            key={id}
            accessible
            role="group"
            aria-label={`${MONITOR_NAMES[id]}: ${isComplete ? 'complete' : 'not complete'}`}
            gap={8}
            style={styles.monitor}
          >
            <Icon
              name={isComplete ? 'check-circle' : 'clock-outline'}
              tone={isComplete ? 'success' : 'warning'}
              size={20}
            />
            <AppText variant="detail" style={styles.monitorName}>
              {MONITOR_NAMES[id]}
            </AppText>
          </Row>
        ))}
      </Row>
      <AppText variant="caption" tone="secondary">
        Inspection rules are local, so this is not a promise of a pass.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  monitors: { flexWrap: 'wrap' },
  monitor: { width: '50%', paddingVertical: 4 },
  monitorName: { flex: 1 },
});
