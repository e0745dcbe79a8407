import { ConfirmIconButton } from '../../components/common/ConfirmButton';

export function ForgetButton({ name, onConfirm }) {
  return (
    <ConfirmIconButton
      icon="link-variant-off"
      label={`Forget ${name}`}
      title={`Forget ${name}?`}
      message="Your gauges and saved data are kept. You can add the adapter again at any time."
      confirmTitle="Forget"
      onConfirm={onConfirm}
    />
  );
}
