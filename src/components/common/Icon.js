import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';

export const ICON_FONT = MaterialCommunityIcons.font;

/** A decorative icon. The control or text beside it carries the accessible label. */
export function Icon({ name, size = 22, tone, color }) {
  const palette = usePalette();
  const toneColor = palette.tones[tone]?.color ?? palette.secondaryText;
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? toneColor} />;
}

/** An icon on a rounded square in its own tint. */
export function IconTile({ name, tone = 'accent', size = 40 }) {
  const backgroundColor = usePalette().tones[tone].tint;
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} tone={tone} size={size * 0.56} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
