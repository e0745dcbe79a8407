import { G, Line, Rect, Svg, Text } from 'react-native-svg';
import { Hint } from '../../../components/common/AppText';
import { Column } from '../../../components/common/Stack';
import { usePalette } from '../../../contexts/PaletteContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useLayout } from '../../../hooks/useLayout';
import { useLiveValue } from '../../../hooks/useLiveValue';
import {
  BALANCE_ITEM_IDS,
  BALANCE_LIMIT_MM3,
} from '../../../services/procedures/tasks/injectorBalance';
import { formatDateTime } from '../../../utils/dates';
import { formatSignedNumber } from '../../../utils/formatting';
import { PanelCard } from '../PanelCard';
import { useCompletedRuns } from '../useProcedures';

const PLOT_HEIGHT = 150;
const AXIS_WIDTH = 22;
const MIN_EXTENT_MM3 = 6;

function BalanceChart({ ratesMm3, previousRatesMm3 = [] }) {
  const { tones, text, secondaryText, track } = usePalette();
  const width = useLayout().cardContentWidth;
  const extentMm3 = Math.max(
    MIN_EXTENT_MM3,
    ...[...ratesMm3, ...previousRatesMm3].filter(Number.isFinite).map(Math.abs),
  );
  const getY = (rateMm3) => ((1 - rateMm3 / extentMm3) * PLOT_HEIGHT) / 2;
  const columnWidth = (width - AXIS_WIDTH) / BALANCE_ITEM_IDS.length;
  const halfBarWidth = Math.min(columnWidth * 0.32, 16);

  function renderCylinder(itemId, index) {
    const rateMm3 = ratesMm3[index] ?? 0;
    const x = AXIS_WIDTH + (index + 0.5) * columnWidth;
    const isOutside = Math.abs(rateMm3) > BALANCE_LIMIT_MM3;
    const previousY = getY(previousRatesMm3[index]);
    return (
      <G key={itemId}>
        <Rect
          x={x - halfBarWidth}
          y={getY(Math.max(rateMm3, 0))}
          width={2 * halfBarWidth}
          height={Math.abs(getY(rateMm3) - getY(0))}
          rx={3}
          fill={tones[isOutside ? 'warning' : 'accent'].color}
        />
        {Number.isFinite(previousY) && (
          <Line
            x1={x - halfBarWidth - 2}
            x2={x + halfBarWidth + 2}
            y1={previousY}
            y2={previousY}
            stroke={text}
            strokeWidth={2}
          />
        )}
        <Text
          x={x}
          y={PLOT_HEIGHT + 14}
          fontSize={15}
          fontWeight="700"
          fill={text}
          textAnchor="middle"
        >
          {index + 1}
        </Text>
        <Text
          x={x}
          y={PLOT_HEIGHT + 31}
          fontSize={11}
          fill={isOutside ? tones.warning.text : secondaryText}
          textAnchor="middle"
        >
          {formatSignedNumber(ratesMm3[index], 1)}
        </Text>
      </G>
    );
  }

  const description = ratesMm3
    .map((rateMm3, index) => `cylinder ${index + 1}: ${formatSignedNumber(rateMm3, 1)}`)
    .join(', ');
  return (
    <Column accessible role="img" aria-label={`Balance rates. ${description}`}>
      <Svg width={width} height={PLOT_HEIGHT + 34}>
        {[BALANCE_LIMIT_MM3, 0, -BALANCE_LIMIT_MM3].map((level) => (
          <G key={level}>
            <Line
              x1={AXIS_WIDTH}
              x2={width}
              y1={getY(level)}
              y2={getY(level)}
              stroke={level ? tones.warning.color : track}
              strokeDasharray={level ? [4, 4] : undefined}
            />
            <Text
              x={AXIS_WIDTH - 6}
              y={getY(level) + 4}
              fontSize={11}
              fill={secondaryText}
              textAnchor="end"
            >
              {formatSignedNumber(level, 0)}
            </Text>
          </G>
        ))}
        {BALANCE_ITEM_IDS.map(renderCylinder)}
      </Svg>
    </Column>
  );
}

export function InjectorBalancePanel({ procedure, run }) {
  const { bus } = useServices();
  const isRunning = run.status === 'running';
  const liveRatesMm3 = useLiveValue(
    () => BALANCE_ITEM_IDS.map((itemId) => bus.getFreshSample(itemId)?.value),
    isRunning ? 500 : null,
  );
  const completedRuns = useCompletedRuns(procedure.id);
  const [shownRun, previousRun] = isRunning
    ? [{ result: { ratesMm3: liveRatesMm3 } }, ...completedRuns]
    : completedRuns;

  return (
    <PanelCard title="Balance rates, mm³" run={run}>
      <BalanceChart
        ratesMm3={shownRun?.result.ratesMm3 ?? []}
        previousRatesMm3={previousRun?.result.ratesMm3}
      />
      <Hint>
        {shownRun?.createdAt
          ? `Tested: ${formatDateTime(shownRun.createdAt)}.`
          : 'Each rate is averaged over 30 seconds.'}
        {previousRun
          ? ` The lines mark the test before (${formatDateTime(previousRun.createdAt)}).`
          : ' Healthy injectors stay between the dashed lines.'}
      </Hint>
    </PanelCard>
  );
}
