import { StyleSheet } from 'react-native';
import { GAP, RADIUS } from '../../constants/theme';
import { useLiveItemDisplays } from '../../hooks/useItems';
import { useLayout } from '../../hooks/useLayout';
import { Hint } from '../common/AppText';
import { Card } from '../common/Card';
import { Row } from '../common/Stack';
import { GaugeReadout } from '../gauges/GaugeReadout';
import { Sparkline } from '../gauges/Sparkline';

const PADDING = 12;

/** A row of live values with their recent history. `itemIds` must keep its identity. */
export function ValueTiles({ itemIds }) {
  const displays = useLiveItemDisplays(itemIds);
  const width = (useLayout().contentWidth + GAP) / displays.length - GAP - 2 * (PADDING + 1);
  return (
    <Row style={styles.row}>
      {displays.map((display) => (
        <Card
          key={display.item.id}
          accessible
          testID={`tile-${display.item.id}`}
          style={styles.tile}
        >
          <Hint>
            {display.item.isEstimate ? `${display.item.label}, est.` : display.item.label}
          </Hint>
          <GaugeReadout display={display} width={width} />
          <Sparkline display={display} width={width} tone="accent" />
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: {
    flex: 1,
    justifyContent: 'space-between',
    gap: 4,
    padding: PADDING,
    borderRadius: RADIUS.tile,
  },
});
