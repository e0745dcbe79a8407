import { StyleSheet, View } from 'react-native';
import { AppText, Hint } from '../../../components/common/AppText';
import { FigureRow } from '../../../components/common/FigureRow';
import { Row } from '../../../components/common/Stack';
import { Touchable } from '../../../components/common/Touchable';
import { usePalette } from '../../../contexts/PaletteContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useLayout } from '../../../hooks/useLayout';
import { listIndexes } from '../../../utils/collections';
import { appendUnit, formatNumber, formatSignedNumber } from '../../../utils/formatting';
import { PanelCard } from '../PanelCard';
import { useCompletedRuns } from '../useProcedures';

const CYLINDERS = listIndexes(8).map((index) => index + 1);
/** In less width than this, eight columns are too narrow to press. */
const MIN_SINGLE_ROW_WIDTH = 320;
const SINGLE_ROW_LAYOUT = { width: '12%', maxBarHeight: 72 };
const DOUBLE_ROW_LAYOUT = { width: '24%', maxBarHeight: 30 };
/** The height of a column without its bar. */
const COLUMN_BASE_HEIGHT = 64;
/** Older results were measured under other conditions, so they are not compared. */
const COMPARISON_PERIOD_MS = 2 * 3600000;

function CylinderColumn({ cylinder, valueText, fraction, isSelected, ...touchProps }) {
  const palette = usePalette();
  const { width, maxBarHeight } =
    useLayout().cardContentWidth >= MIN_SINGLE_ROW_WIDTH ? SINGLE_ROW_LAYOUT : DOUBLE_ROW_LAYOUT;
  const barColor =
    fraction > 0 ? palette.tones[isSelected ? 'warning' : 'accent'].color : palette.track;
  return (
    <Touchable
      role="radio"
      label={`Cylinder ${cylinder}`}
      aria-checked={isSelected}
      style={[styles.column, { width, height: COLUMN_BASE_HEIGHT + maxBarHeight }]}
      {...touchProps}
    >
      <AppText variant="caption" tone="secondary" allowFontScaling={false}>
        {valueText}
      </AppText>
      <View
        style={[
          styles.bar,
          { height: Math.max(3, fraction * maxBarHeight), backgroundColor: barColor },
        ]}
      />
      <View
        style={[
          styles.number,
          { backgroundColor: isSelected ? palette.tones.accent.solid : palette.control },
        ]}
      >
        <AppText
          variant="heading"
          allowFontScaling={false}
          style={isSelected && { color: palette.onSolid }}
        >
          {cylinder}
        </AppText>
      </View>
    </Touchable>
  );
}

function getTitle(cylinder, { status, progress }) {
  if (status !== 'running') return `Cylinder ${cylinder}`;
  return progress.isCut ? `Cylinder ${cylinder} is off` : 'Measuring the idle';
}

export function CylinderDropPanel({ procedure, run, cylinder, onSelectCylinder }) {
  const { clock } = useServices().platform;
  const recentRuns = useCompletedRuns(procedure.id).filter(
    ({ createdAt }) => clock.getEpochMs() - createdAt < COMPARISON_PERIOD_MS,
  );
  const results = CYLINDERS.map(
    (number) => recentRuns.find(({ result }) => result.cylinder === number)?.result,
  );
  const isRunning = run.status === 'running';
  const { beforeRpm, afterRpm, fuelChangeMm3 } =
    (isRunning ? run.progress : results[cylinder - 1]) ?? {};

  const comparesFuel = results.every((result) => result?.fuelChangeMm3 !== null);
  const values = results.map(
    (result) =>
      result && (comparesFuel ? result.fuelChangeMm3 : result.beforeRpm - result.afterRpm),
  );
  const maxValue = Math.max(1, ...values.filter(Number.isFinite));

  return (
    <PanelCard title={getTitle(cylinder, run)} run={run}>
      <FigureRow
        figures={[
          { label: 'Before', value: appendUnit(formatNumber(beforeRpm), 'rpm') },
          { label: 'After', value: appendUnit(formatNumber(afterRpm), 'rpm') },
          { label: 'Fuel change', value: appendUnit(formatSignedNumber(fuelChangeMm3, 1), 'mm³') },
        ]}
      />
      <Row role="radiogroup" aria-label="Cylinder" gap={0} style={styles.columns}>
        {CYLINDERS.map((number, index) => (
          <CylinderColumn
            key={number}
            cylinder={number}
            valueText={formatNumber(values[index], comparesFuel ? 1 : 0)}
            fraction={(values[index] ?? 0) / maxValue}
            isSelected={number === cylinder}
            disabled={isRunning}
            onPress={() => onSelectCylinder(number)}
          />
        ))}
      </Row>
      <Hint>
        {comparesFuel
          ? 'Bars show the extra fuel needed without each cylinder. A short bar points to a weak one.'
          : 'Bars show the drop in rpm. The engine computer holds the idle, so also go by feel.'}
      </Hint>
    </PanelCard>
  );
}

const styles = StyleSheet.create({
  columns: { flexWrap: 'wrap', rowGap: 6 },
  column: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 5,
    paddingHorizontal: 2,
  },
  bar: { width: '72%', borderRadius: 6 },
  number: {
    alignSelf: 'stretch',
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
});
