import { useDisclosure } from '../../hooks/useDisclosure';
import { IconButton, TextButton } from './Button';
import { ConfirmDialog } from './ConfirmDialog';

/** A destructive text button that asks first. The other props are ConfirmDialog's. */
export function ConfirmButton({ buttonTitle, buttonTone = 'error', ...dialogProps }) {
  const dialog = useDisclosure();
  return (
    <>
      <TextButton title={buttonTitle} tone={buttonTone} onPress={dialog.open} />
      {dialog.isOpen && <ConfirmDialog onClose={dialog.close} {...dialogProps} />}
    </>
  );
}

/** A trash button that asks first. `subject` names what is deleted, such as "trip". */
export function DeleteButton({ subject, message = 'This cannot be undone.', onConfirm }) {
  const dialog = useDisclosure();
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        tone="neutral"
        size={22}
        label={`Delete ${subject}`}
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <ConfirmDialog
          title={`Delete this ${subject}?`}
          message={message}
          confirmTitle="Delete"
          onConfirm={onConfirm}
          onClose={dialog.close}
        />
      )}
    </>
  );
}
