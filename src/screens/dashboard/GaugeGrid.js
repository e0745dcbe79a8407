import { StyleSheet, View } from 'react-native';
import { GaugeCard } from '../../components/gauges/GaugeCard';
import { GAP } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';

const MIN_TILE_WIDTH = 150;
const LANDSCAPE_HERO_SHARE = 0.38;
const MAX_HERO_DIAL_SIZE = 340;
const TILE_DIAL_SIZE = 172;
/** Lets two rows of tiles fit above the tab bar on a phone in landscape. */
const COMPACT_TILE_DIAL_SIZE = 108;

/** Lays out gauges as tiles. A leading dial is the hero: above them, or beside them in landscape. */
export function GaugeGrid({ displays, ...callbacks }) {
  const { fullWidth, isLandscape, isCompact, height, tabBarHeight } = useLayout();
  const hero = displays[0].config.gaugeStyle === 'analog' ? displays[0] : null;
  const isSideBySide = isLandscape && hero !== null;
  const heroWidth = isSideBySide ? Math.floor(fullWidth * LANDSCAPE_HERO_SHARE) : fullWidth;
  const heroDialSize = Math.min(
    isSideBySide ? height * 0.62 : Math.max(fullWidth * 0.63, 200),
    MAX_HERO_DIAL_SIZE,
  );
  const gridWidth = isSideBySide ? fullWidth - heroWidth - GAP : fullWidth;
  const columnCount = Math.max(2, Math.floor((gridWidth + GAP) / (MIN_TILE_WIDTH + GAP)));
  const tileWidth = Math.floor((gridWidth + GAP) / columnCount - GAP);

  // On a dash mount only gauges show, so the controls that follow start below the tab bar.
  const marginBottom = isCompact ? tabBarHeight + GAP : 0;

  return (
    <View style={[styles.layout, isSideBySide && styles.sideBySide, { marginBottom }]}>
      {hero && (
        <GaugeCard
          key={hero.item.id}
          display={hero}
          width={heroWidth}
          maxDialSize={heroDialSize}
          isHero
          {...callbacks}
        />
      )}
      <View style={[styles.grid, { width: gridWidth }]}>
        {displays.slice(hero ? 1 : 0).map((display) => (
          <GaugeCard
            key={display.item.id}
            display={display}
            width={tileWidth}
            maxDialSize={isCompact ? COMPACT_TILE_DIAL_SIZE : TILE_DIAL_SIZE}
            isCompact={isCompact}
            {...callbacks}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { gap: GAP },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
});
