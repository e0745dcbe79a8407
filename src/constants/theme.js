export const SCREEN_MARGIN = 16;
export const GAP = 12;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 680;
export const RADIUS = { control: 12, tile: 16, card: 20, sheet: 28 };
export const TAB_BAR = { height: 65, compactHeight: 46, inset: 20 };
export const ENTRY_SPRING = { damping: 24, stiffness: 260, mass: 1 };
export const TRACE_TONES = ['accent', 'warning', 'purple', 'success'];

/**
 * `color` is for arcs, bars and icons; `text` is the hue as readable text; `tint` is a background
 * for either; `solid` is a background for white text.
 */
function createTone(color, text, tint, solid = color) {
  return { color, text, tint, solid };
}

export const PALETTES = {
  dark: {
    isDark: true,
    background: '#000000',
    card: '#1C1C1E',
    cardBorder: '#1C1C1E',
    text: '#FFFFFF',
    secondaryText: '#AEAEB2',
    border: '#38383A',
    track: '#38383A',
    control: '#2C2C2E',
    selectedControl: '#636366',
    tabBar: '#262628',
    backdrop: '#000000B3',
    onSolid: '#FFFFFF',
    tones: {
      accent: createTone('#007AFF', '#409CFF', '#10263F', '#0A6FE8'),
      success: createTone('#34C759', '#34C759', '#17301F'),
      warning: createTone('#FF9500', '#FF9F0A', '#36260F'),
      error: createTone('#FF3B30', '#FF6961', '#3A1917', '#DC2B20'),
      purple: createTone('#AF52DE', '#CC84F2', '#2E1D38'),
      teal: createTone('#30B0C7', '#40C8E0', '#152E33'),
      neutral: createTone('#8E8E93', '#AEAEB2', '#2C2C2E'),
    },
  },
  light: {
    isDark: false,
    background: '#FFFFFF',
    card: '#FFFFFF',
    cardBorder: '#EEEEEE',
    cardShadow: '0 2px 6px #00000012',
    text: '#333333',
    secondaryText: '#666666',
    border: '#EEEEEE',
    track: '#E5E5EA',
    control: '#F0F0F3',
    selectedControl: '#FFFFFF',
    tabBar: '#F2F2F5',
    backdrop: '#00000066',
    onSolid: '#FFFFFF',
    tones: {
      accent: createTone('#007AFF', '#0062CC', '#E0EFFF', '#0A6FE8'),
      success: createTone('#34C759', '#1B7533', '#E4F8E9'),
      warning: createTone('#FF9500', '#9A5200', '#FFF2DF'),
      error: createTone('#FF3B30', '#C81E14', '#FFE9E7', '#DC2B20'),
      purple: createTone('#AF52DE', '#8432AD', '#F5E9FB'),
      teal: createTone('#30B0C7', '#146C7C', '#E2F4F7'),
      neutral: createTone('#8E8E93', '#666666', '#F0F0F3'),
    },
  },
};
