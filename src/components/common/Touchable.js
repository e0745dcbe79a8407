import { Pressable, StyleSheet } from 'react-native';

/** A button without a look of its own, which dims while it is pressed or disabled. */
export function Touchable({ label, isDisabled, style, ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
