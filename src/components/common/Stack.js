import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/theme';

/** Lays children out horizontally. `isSpread` pushes them to both ends. */
export function Row({ gap = GAP, isSpread, style, ...props }) {
  return <View style={[styles.row, { gap }, isSpread && styles.spread, style]} {...props} />;
}

/** Lays children out vertically. `isFlexible` takes the remaining width of a row. */
export function Column({ gap = 0, isFlexible, isCentered, style, ...props }) {
  return (
    <View
      style={[{ gap }, isFlexible && styles.flexible, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  flexible: { flex: 1, minWidth: 0 },
  centered: { alignItems: 'center' },
});
