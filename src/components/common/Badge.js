import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { AppText } from './AppText';

export function Badge({ text, tone = 'accent' }) {
  return (
    <View style={[styles.badge, { backgroundColor: usePalette().tones[tone].tint }]}>
      <AppText variant="caption" tone={tone} maxFontSizeMultiplier={1.3} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 9, paddingVertical: 3, borderRadius: 12 },
  text: { fontWeight: '700' },
});
