import { Button, FormInput, showToast } from '../../components';
import { useAppDispatch } from '../../store/hooks';
import { deleteAccount } from '../../store/session/credentialThunks';
import { CURRENT_PASSWORD_FIELD } from '../auth/fieldProps';
import { FormFooter } from '../auth/FormFooter';
import { useServerForm } from '../auth/useServerForm';

export function DeletionPasswordForm({ onCancel }: { onCancel: () => void }) {
  const dispatch = useAppDispatch();
  const form = useServerForm<{ password: string }>({ password: '' }, async ({ password }) => {
    await dispatch(deleteAccount(password));
    showToast({
      tone: 'success',
      message: 'Your account has been deleted',
      description: 'We’ve emailed you a confirmation.',
    });
  });

  return (
    <>
      <FormInput control={form.control} name="password" {...CURRENT_PASSWORD_FIELD} />
      <FormFooter variant="destructive" label="Delete account" form={form} />
      <Button
        variant="secondary"
        label="Keep my account"
        isDisabled={form.isSubmitting}
        onPress={onCancel}
      />
    </>
  );
}
