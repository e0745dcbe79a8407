import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { RADIUS, SCREEN_MARGIN, TAB_BAR } from '../constants/theme';
import { usePalette } from '../contexts/PaletteContext';
import { useLayout } from '../hooks/useLayout';

const MAX_WIDTH = 540;
/** Blur over live gauges is expensive on Android. */
const HAS_BLUR = Platform.OS !== 'android';

export function FloatingTabBar({ state, descriptors, navigation }) {
  const palette = usePalette();
  const { fullWidth, isCompact, isNarrow, tabBarHeight, tabBarBottom } = useLayout();
  const frameStyle = {
    width: Math.min(
      isNarrow ? fullWidth : fullWidth - 2 * (TAB_BAR.inset - SCREEN_MARGIN),
      MAX_WIDTH,
    ),
    height: tabBarHeight,
    bottom: tabBarBottom,
    borderColor: palette.border,
  };

  return (
    <View role="tablist" style={[styles.bar, frameStyle]}>
      {HAS_BLUR && (
        <BlurView
          intensity={60}
          tint={palette.isDark ? 'dark' : 'light'}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: palette.tabBar },
          HAS_BLUR && styles.translucent,
        ]}
      />
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const tone = isSelected ? 'accent' : 'secondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={route.name}
            aria-selected={isSelected}
            style={[styles.tab, isCompact && styles.compactTab]}
            onPress={() => navigation.navigate(route.name)}
          >
            <Icon name={descriptors[route.key].options.iconName} tone={tone} size={24} />
            <AppText variant="caption" tone={tone} allowFontScaling={false} style={styles.label}>
              {route.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  translucent: { opacity: 0.75 },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  compactTab: { flexDirection: 'row', gap: 6 },
  label: { fontSize: 11, fontWeight: '500' },
});
