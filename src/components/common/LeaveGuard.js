import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ConfirmDialog } from './ConfirmDialog';

/** Asks before the screen is left while `isActive`. The other props are ConfirmDialog's. */
export function LeaveGuard({ isActive, onLeave, ...dialogProps }) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);
  usePreventRemove(isActive, ({ data }) => setPendingAction(data.action));

  function leaveScreen() {
    onLeave?.();
    navigation.dispatch(pendingAction);
  }

  return (
    pendingAction && (
      <ConfirmDialog
        onConfirm={leaveScreen}
        onClose={() => setPendingAction(null)}
        {...dialogProps}
      />
    )
  );
}

/** Guards a form's unsaved changes, and leaves the screen once `isFinished`. */
export function FormExit({ hasChanges, isFinished }) {
  const navigation = useNavigation();
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return (
    <LeaveGuard
      isActive={hasChanges && !isFinished}
      title="Discard your changes?"
      message="They have not been saved."
      confirmTitle="Discard"
      cancelTitle="Keep editing"
    />
  );
}
