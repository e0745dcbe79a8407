import { StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { AppText } from './AppText';
import { TextButton } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Stack';

export const TONE_ICONS = {
  accent: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/** An inline message. `actions` is a list of `{ title, onPress }`. */
export function Callout({
  tone = 'accent',
  icon = TONE_ICONS[tone],
  title,
  message,
  actions = [],
}) {
  const backgroundColor = usePalette().tones[tone].tint;
  return (
    <Row aria-live="polite" style={[styles.callout, { backgroundColor }]}>
      <Icon name={icon} tone={tone} />
      <Column isFlexible gap={2} style={styles.text}>
        {Boolean(title) && <AppText variant="label">{title}</AppText>}
        {Boolean(message) && <AppText variant="detail">{message}</AppText>}
        {actions.length > 0 && (
          <Row gap={20} style={styles.actions}>
            {actions.map((action) => (
              <TextButton key={action.title} {...action} />
            ))}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  callout: { alignItems: 'flex-start', padding: 14, borderRadius: RADIUS.tile },
  text: { alignSelf: 'center' },
  actions: { flexWrap: 'wrap', rowGap: 0, marginBottom: -10 },
});
