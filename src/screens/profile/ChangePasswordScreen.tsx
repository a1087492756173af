import type { PasswordChange } from '../../api/generated';
import { Banner, FormInput, Screen, ScreenHeader, showToast } from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { changePassword } from '../../store/session/credentialThunks';
import { CURRENT_PASSWORD_FIELD, NEW_PASSWORD_FIELD, NEXT_FIELD_KEY } from '../auth/fieldProps';
import { FormFooter } from '../auth/FormFooter';
import { useServerForm } from '../auth/useServerForm';
import { useMemberOrLeave } from './useMemberOrLeave';

export function ChangePasswordScreen({ navigation }: RootScreenProps<'ChangePassword'>) {
  useMemberOrLeave();
  const dispatch = useAppDispatch();
  const form = useServerForm<PasswordChange>(
    { currentPassword: '', newPassword: '' },
    async passwordChange => {
      await dispatch(changePassword(passwordChange));
      showToast({ tone: 'success', message: 'Password changed' });
      if (navigation.isFocused()) navigation.goBack();
    },
  );

  return (
    <Screen
      header={<ScreenHeader title="Change password" onBack={() => navigation.goBack()} />}
      footer={<FormFooter label="Save password" form={form} />}>
      <FormInput
        control={form.control}
        name="currentPassword"
        {...CURRENT_PASSWORD_FIELD}
        {...NEXT_FIELD_KEY}
        label="Current password"
        hint="Forgotten it? Sign out, then choose “Forgot password?”."
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormInput
        control={form.control}
        name="newPassword"
        {...NEW_PASSWORD_FIELD}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <Banner tone="info" message="This phone stays signed in. Any others are signed out." />
    </Screen>
  );
}
