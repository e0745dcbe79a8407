import { StyleSheet, Text } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';

const LARGE_VARIANTS = ['title', 'value', 'hero'];

/** Themed text. `tone` is `secondary` or the name of a palette tone. */
export function AppText({ variant = 'body', tone, isCentered, style, ...props }) {
  const palette = usePalette();
  const color =
    tone === 'secondary' ? palette.secondaryText : (palette.tones[tone] ?? palette).text;
  return (
    <Text
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? 1.2 : 1.6}
      style={[styles.base, styles[variant], { color }, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

/** Secondary text that explains what is beside it. */
export function Hint(props) {
  return <AppText variant="detail" tone="secondary" {...props} />;
}

const styles = StyleSheet.create({
  base: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
  hero: { fontSize: 48, fontWeight: '700' },
  title: { fontSize: 28, fontWeight: '700' },
  value: { fontSize: 24, fontWeight: '700' },
  section: { fontSize: 20, fontWeight: '600' },
  heading: { fontSize: 17, fontWeight: '700' },
  label: { fontSize: 16, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 22 },
  control: { fontSize: 14, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 12 },
});
