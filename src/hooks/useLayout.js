import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, TAB_BAR } from '../constants/theme';

const MAX_COMPACT_HEIGHT = 500;
const MAX_NARROW_WIDTH = 360;
/** The padding and border on both sides of a card. */
export const CARD_INSET = 34;

/** Returns the measurements that screens derive from the window and its safe area. */
export function useLayout() {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLandscape = width > height;
  const isCompact = isLandscape && height < MAX_COMPACT_HEIGHT;
  const fullWidth = width - insets.left - insets.right - 2 * SCREEN_MARGIN;
  const contentWidth = Math.min(fullWidth, MAX_CONTENT_WIDTH);
  return {
    insets,
    height,
    isLandscape,
    isCompact,
    isNarrow: width < MAX_NARROW_WIDTH,
    fullWidth,
    contentWidth,
    cardContentWidth: contentWidth - CARD_INSET,
    tabBarHeight: isCompact ? TAB_BAR.compactHeight : TAB_BAR.height,
    tabBarBottom: Math.max(insets.bottom, isCompact ? 8 : TAB_BAR.inset),
  };
}
