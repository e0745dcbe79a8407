import { IconButton } from '../../components/common/Button';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { useDisclosure } from '../../hooks/useDisclosure';

export function ForgetButton({ name, onConfirm }) {
  const dialog = useDisclosure();
  return (
    <>
      <IconButton
        icon="link-variant-off"
        tone="neutral"
        size={22}
        label={`Forget ${name}`}
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <ConfirmDialog
          title={`Forget ${name}?`}
          message="Your gauges and saved data are kept. You can add the adapter again at any time."
          confirmTitle="Forget"
          onConfirm={onConfirm}
          onClose={dialog.close}
        />
      )}
    </>
  );
}
