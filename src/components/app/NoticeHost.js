import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { ENTRY_SPRING, SCREEN_MARGIN } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { useServices } from '../../contexts/ServicesContext';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../common/AppText';
import { TONE_ICONS } from '../common/Callout';
import { Icon } from '../common/Icon';

const DURATIONS_MS = { success: 2500, accent: 4000, warning: 6000, error: 6000 };
const HIDDEN_OFFSET = -120;

function NoticePill({ tone, message }) {
  const { color, tint } = usePalette().tones[tone];
  const offset = useSharedValue(HIDDEN_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withSpring(0, ENTRY_SPRING)), [offset]);

  return (
    <Animated.View
      role="alert"
      style={[styles.pill, { backgroundColor: tint, borderColor: color }, slideStyle]}
    >
      <Icon name={TONE_ICONS[tone]} tone={tone} />
      <AppText variant="control" style={styles.message}>
        {message}
      </AppText>
    </Animated.View>
  );
}

/** Shows the latest notice above every screen. Touches pass through it. */
export function NoticeHost() {
  const { notices, platform } = useServices();
  const { insets } = useLayout();
  const [notice, setNotice] = useState(null);

  useEffect(() => notices.subscribe(setNotice), [notices]);
  useEffect(() => {
    if (!notice) return undefined;
    AccessibilityInfo.announceForAccessibility(notice.message);
    return platform.clock.startTimeout(() => setNotice(null), DURATIONS_MS[notice.tone]);
  }, [notice, platform]);

  return (
    <View style={[styles.host, { top: insets.top + 6 }]}>
      {notice && <NoticePill key={notice.message} {...notice} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: 24,
    boxShadow: '0 6px 18px #00000040',
  },
  message: { flexShrink: 1 },
});
