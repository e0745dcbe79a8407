import { ScrollView, StyleSheet } from 'react-native';
import { GAP } from '../../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Overlay } from './Sheet';

/** Asks before an action, and is open while it is mounted. Either answer calls `onClose`. */
export function ConfirmDialog({
  title,
  message,
  confirmTitle,
  cancelTitle = 'Cancel',
  tone = 'error',
  isConfirmDisabled,
  onConfirm,
  onClose,
  children,
}) {
  function handleConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <Overlay onClose={onClose} onBackdropPress={onClose} style={styles.overlay}>
      <Card role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView style={styles.scroller} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          <AppText tone="secondary">{message}</AppText>
          {children}
        </ScrollView>
        <Button
          title={confirmTitle}
          tone={tone}
          isDisabled={isConfirmDisabled}
          onPress={handleConfirm}
        />
        <Button title={cancelTitle} isSecondary onPress={onClose} />
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'center', paddingHorizontal: 20 },
  dialog: { width: '100%', maxWidth: 380, maxHeight: '88%', padding: 20 },
  scroller: { flexGrow: 0 },
  content: { gap: GAP, paddingBottom: 4 },
});
