import { ActivityIndicator, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A full-height button: solid in its tone, or on a neutral background with `isSecondary`. */
export function Button({
  title,
  icon,
  tone = 'accent',
  isSecondary,
  isBusy,
  isDisabled,
  style,
  ...props
}) {
  const palette = usePalette();
  const backgroundColor = isSecondary ? palette.control : palette.tones[tone].solid;
  const color = isSecondary ? palette.tones[tone].text : palette.onSolid;
  return (
    <Touchable
      label={title}
      isDisabled={isDisabled || isBusy}
      style={[styles.button, { backgroundColor }, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-label="Working" color={color} />}
      {!isBusy && Boolean(icon) && <Icon name={icon} color={color} size={20} />}
      <AppText variant="heading" isCentered style={[styles.title, { color }]}>
        {title}
      </AppText>
    </Touchable>
  );
}

export function TextButton({ title, tone = 'accent', isBold, ...props }) {
  return (
    <Touchable label={title} style={styles.target} {...props}>
      <AppText variant={isBold ? 'heading' : 'label'} tone={tone}>
        {title}
      </AppText>
    </Touchable>
  );
}

export function IconButton({ icon, tone = 'accent', size = 26, ...props }) {
  return (
    <Touchable style={styles.target} {...props}>
      <Icon name={icon} tone={tone} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
  },
  title: { flexShrink: 1 },
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
