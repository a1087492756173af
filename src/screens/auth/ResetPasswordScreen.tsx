import { FormInput, Screen, ScreenHeader, showToast } from '../../components';
import { useAppDispatch } from '../../store/hooks';
import { requestPasswordResetCode, resetPassword } from '../../store/session/credentialThunks';
import type { AuthScreenProps } from './authFlow';
import { AuthHero } from './AuthHero';
import { CodeInput } from './CodeInput';
import { NEW_PASSWORD_FIELD } from './fieldProps';
import { FormFooter } from './FormFooter';
import { ResendCodeRow } from './ResendCodeRow';
import { useServerForm } from './useServerForm';

export function ResetPasswordScreen({ navigation, route }: AuthScreenProps<'ResetPassword'>) {
  const dispatch = useAppDispatch();
  const { email } = route.params;
  const form = useServerForm<{ code: string; password: string }>(
    { code: '', password: '' },
    async values => {
      await dispatch(resetPassword({ ...values, email }));
      showToast({ tone: 'success', message: 'Password changed', description: 'You’re signed in.' });
    },
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title="Choose a password"
          subtitle="step 2 of 2"
          onBack={() => navigation.goBack()}
        />
      }
      footer={<FormFooter label="Save and sign in" form={form} />}>
      <AuthHero
        icon="email-fast-outline"
        title="Check your email"
        message={`If ${email} has an account, a code is on its way.`}
      />
      <CodeInput control={form.control} name="code" onComplete={() => form.setFocus('password')} />
      <FormInput
        control={form.control}
        name="password"
        {...NEW_PASSWORD_FIELD}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <ResendCodeRow onResend={() => dispatch(requestPasswordResetCode(email))} />
    </Screen>
  );
}
