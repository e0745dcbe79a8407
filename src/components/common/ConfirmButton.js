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

/** An icon button that asks first. The other props are ConfirmDialog's. */
export function ConfirmIconButton({ icon, label, ...dialogProps }) {
  const dialog = useDisclosure();
  return (
    <>
      <IconButton icon={icon} tone="neutral" size={22} label={label} onPress={dialog.open} />
      {dialog.isOpen && <ConfirmDialog onClose={dialog.close} {...dialogProps} />}
    </>
  );
}

/** `subject` names what is deleted, such as "trip". */
export function DeleteButton({ subject, message = 'This cannot be undone.', onConfirm }) {
  return (
    <ConfirmIconButton
      icon="trash-can-outline"
      label={`Delete ${subject}`}
      title={`Delete this ${subject}?`}
      message={message}
      confirmTitle="Delete"
      onConfirm={onConfirm}
    />
  );
}
