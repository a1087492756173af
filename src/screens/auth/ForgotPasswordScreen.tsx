import { FormInput, Screen, ScreenHeader } from '../../components';
import { useAppDispatch } from '../../store/hooks';
import { requestPasswordResetCode } from '../../store/session/credentialThunks';
import type { AuthScreenProps } from './authFlow';
import { AuthHero } from './AuthHero';
import { EMAIL_FIELD } from './fieldProps';
import { FormFooter } from './FormFooter';
import { useServerForm } from './useServerForm';

export function ForgotPasswordScreen({ navigation, route }: AuthScreenProps<'ForgotPassword'>) {
  const dispatch = useAppDispatch();
  const form = useServerForm<{ email: string }>(
    { email: route.params?.email ?? '' },
    async ({ email }) => {
      await dispatch(requestPasswordResetCode(email));
      navigation.navigate('ResetPassword', { email: email.trim() });
    },
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title="Reset password"
          subtitle="step 1 of 2"
          onBack={() => navigation.goBack()}
        />
      }
      footer={<FormFooter label="Email me a code" form={form} />}>
      <AuthHero
        icon="key-outline"
        title="Let’s get you back in"
        message="We’ll email you a code, then you can choose a new password."
      />
      <FormInput
        control={form.control}
        name="email"
        {...EMAIL_FIELD}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
    </Screen>
  );
}
