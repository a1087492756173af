import { ConfirmSheet } from '../../components';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';

/** Asks before the user leaves the screen while `hasUnsavedChanges`. */
export function DiscardChangesSheet({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const guard = useDiscardGuard(hasUnsavedChanges);

  return (
    <ConfirmSheet
      isOpen={guard.isConfirming}
      onClose={guard.cancelDiscard}
      title="Discard changes?"
      message="What you’ve typed hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={guard.confirmDiscard}
    />
  );
}
