import { useEffect } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ENTRY_SPRING, GAP, RADIUS } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Column, Row } from './Stack';

const SLIDE_DISTANCE = 240;
const EXIT_TIMING = { duration: 200, easing: Easing.in(Easing.quad) };
export const SHEET_PADDING = 20;

/** A dimmed modal layer. Android's back button calls `onClose`. */
export function Overlay({ onClose, onBackdropPress, backdropStyle, style, children }) {
  const backgroundColor = usePalette().backdrop;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor }, backdropStyle]}>
        <Pressable aria-hidden tabIndex={-1} style={styles.fullHeight} onPress={onBackdropPress} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={[styles.overlay, style]}>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

/**
 * A bottom sheet, open while it is mounted. With `hasOwnList` it takes the full height and leaves
 * scrolling to its children. With `ignoresBackdrop` a stray tap outside does not close it.
 */
export function Sheet({ title, onClose, hasOwnList, ignoresBackdrop, footer, children }) {
  const palette = usePalette();
  const { insets, height: windowHeight } = useLayout();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / windowHeight }));
  useEffect(
    () => offset.set(withSpring(0, { ...ENTRY_SPRING, overshootClamping: true })),
    [offset],
  );

  function dismissSheet() {
    offset.set(
      withTiming(windowHeight, EXIT_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(onClose);
      }),
    );
  }

  const frameStyle = {
    backgroundColor: palette.card,
    marginTop: insets.top + 24,
    paddingBottom: Math.max(insets.bottom, GAP),
  };
  return (
    <Overlay
      onClose={dismissSheet}
      onBackdropPress={ignoresBackdrop ? undefined : dismissSheet}
      backdropStyle={backdropStyle}
      style={styles.bottomAligned}
    >
      <Animated.View
        style={[styles.sheet, frameStyle, hasOwnList && styles.fullHeight, slideStyle]}
      >
        {Boolean(title) && (
          <Row style={styles.header}>
            <AppText role="heading" variant="section" style={styles.fullHeight}>
              {title}
            </AppText>
            <IconButton icon="close" tone="neutral" label="Close" onPress={dismissSheet} />
          </Row>
        )}
        {hasOwnList ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {Boolean(footer) && <Column style={styles.content}>{footer}</Column>}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  bottomAligned: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  fullHeight: { flex: 1 },
  header: { paddingTop: 14, paddingLeft: SHEET_PADDING, paddingRight: 10 },
  scroller: { flexGrow: 0 },
  content: { gap: GAP, paddingHorizontal: SHEET_PADDING, paddingVertical: 8 },
});
