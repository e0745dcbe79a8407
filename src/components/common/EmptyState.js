import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { AppText, Hint } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './Icon';

/** Says why there is nothing to show. `action` holds the props of the button for the next step. */
export function EmptyState({ icon, tone, title, message, action, children }) {
  return (
    <Card style={styles.card}>
      <IconTile name={icon} tone={tone} size={60} />
      <AppText role="heading" variant="section" isCentered>
        {title}
      </AppText>
      <AppText tone="secondary" isCentered style={styles.bounded}>
        {message}
      </AppText>
      {Boolean(action) && <Button style={[styles.bounded, styles.button]} {...action} />}
      {children}
    </Card>
  );
}

export function LoadingState({ message = 'Loading…' }) {
  return (
    <Card style={styles.card}>
      <ActivityIndicator
        aria-label={message}
        size="large"
        color={usePalette().tones.accent.color}
      />
      <Hint isCentered>{message}</Hint>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingHorizontal: 20, paddingVertical: 26 },
  bounded: { width: '100%', maxWidth: 340 },
  button: { marginTop: 6 },
});
