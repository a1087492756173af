import { useState } from 'react';

import { Button, FormInput, Sheet, showToast } from '../../components';
import { useAppDispatch } from '../../store/hooks';
import { deleteAccount } from '../../store/session/credentialThunks';
import { CURRENT_PASSWORD_FIELD } from '../auth/fieldProps';
import { FormFooter } from '../auth/FormFooter';
import { useServerForm } from '../auth/useServerForm';

export function DeletionSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const dispatch = useAppDispatch();
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmDeletion(password: string) {
    setIsDeleting(true);
    await dispatch(deleteAccount(password)).finally(() => setIsDeleting(false));
    showToast({
      message: 'Your account has been deleted',
      description: 'We’ve emailed you a confirmation.',
    });
  }

  return (
    <Sheet
      isOpen={isOpen}
      isDismissible={!isDeleting}
      onClose={onClose}
      title="Delete for good?"
      message="Enter your password to delete your account. This can’t be undone.">
      <PasswordForm onConfirm={confirmDeletion} />
      <Button
        variant="secondary"
        label="Keep my account"
        isDisabled={isDeleting}
        onPress={onClose}
      />
    </Sheet>
  );
}

function PasswordForm({ onConfirm }: { onConfirm: (password: string) => Promise<void> }) {
  const form = useServerForm<{ password: string }>({ password: '' }, ({ password }) =>
    onConfirm(password),
  );
  return (
    <>
      <FormInput control={form.control} name="password" {...CURRENT_PASSWORD_FIELD} />
      <FormFooter variant="destructive" label="Delete account" form={form} />
    </>
  );
}
