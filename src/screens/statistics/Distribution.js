import { StyleSheet, View } from 'react-native';
import { AppText, Hint } from '../../components/common/AppText';
import { Card, ListCard } from '../../components/common/Card';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Row } from '../../components/common/Stack';
import { usePalette } from '../../contexts/PaletteContext';
import { appendUnit, formatCount, formatNumber } from '../../utils/formatting';
import { clamp } from '../../utils/math';

const formatShare = (share) => `${(share * 100).toFixed(1)}%`;

function TableRow({ cells: [range, ...shares], ...textProps }) {
  return (
    <Row accessible gap={4} style={styles.tableRow}>
      <AppText style={styles.rangeCell} {...textProps}>
        {range}
      </AppText>
      {shares.map((share, index) => (
        <AppText key={index} style={styles.shareCell} {...textProps}>
          {share}
        </AppText>
      ))}
    </Row>
  );
}

/** The histogram and probability table of a statistics summary. */
export function Distribution({
  summary: { bins, min, max, sampleCount },
  display: { unit, decimalCount },
}) {
  const backgroundColor = usePalette().tones.accent.color;
  const maxShare = Math.max(...bins.map(({ share }) => share));
  const isConstant = min === max;
  // Narrow bins need more decimals than the item's values, or neighboring edges would look equal.
  const edgeDecimalCount = isConstant
    ? decimalCount
    : clamp(Math.ceil(-Math.log10(bins[0].end - min)), decimalCount, 8);
  const formatEdge = (value) => formatNumber(value, edgeDecimalCount);
  const axisValues = isConstant ? [min] : [min, (min + max) / 2, max];

  return (
    <>
      <Card>
        <Row isSpread>
          <AppText variant="label">Histogram</AppText>
          <Hint>{formatCount(sampleCount, 'sample')}</Hint>
        </Row>
        <Row aria-hidden gap={2} style={styles.histogram}>
          {bins.map(({ share }, index) => (
            <View
              key={index}
              style={[
                styles.bar,
                { height: `${(share / maxShare) * 100}%`, backgroundColor },
                share < maxShare && styles.faded,
              ]}
            />
          ))}
        </Row>
        <Row isSpread style={styles.axis}>
          {axisValues.map((value, index) => (
            <AppText key={index} variant="caption" tone="secondary">
              {appendUnit(formatEdge(value), value === max ? unit.label : '')}
            </AppText>
          ))}
        </Row>
      </Card>
      <SectionHeader title="Probability" />
      <ListCard>
        <TableRow
          variant="detail"
          tone="secondary"
          cells={[unit.label ? `Range (${unit.label})` : 'Range', 'Share', 'Cumulative']}
        />
        {bins
          .slice(0, isConstant ? 1 : bins.length)
          .map(({ start, end, share, cumulativeShare }, index) => (
            <TableRow
              key={index}
              variant={share === maxShare ? 'control' : 'detail'}
              tone={share === maxShare ? 'accent' : undefined}
              cells={[
                isConstant ? formatEdge(start) : `${formatEdge(start)} – ${formatEdge(end)}`,
                formatShare(share),
                formatShare(cumulativeShare),
              ]}
            />
          ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  histogram: { height: 150, alignItems: 'flex-end' },
  bar: { flex: 1, minHeight: 1, borderTopLeftRadius: 4, borderTopRightRadius: 4 },
  faded: { opacity: 0.5 },
  axis: { marginTop: -6 },
  tableRow: { paddingVertical: 9 },
  rangeCell: { flex: 3 },
  shareCell: { flex: 2, textAlign: 'right' },
});
