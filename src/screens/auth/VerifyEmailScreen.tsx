import type { SignUpRequest } from '../../api/generated';
import { Screen, ScreenHeader, showToast, Text } from '../../components';
import { useAppDispatch } from '../../store/hooks';
import { requestSignUpCode, verifySignUp } from '../../store/session/credentialThunks';
import type { AuthScreenProps } from './authFlow';
import { AuthHero } from './AuthHero';
import { CodeInput } from './CodeInput';
import { FormFooter } from './FormFooter';
import { ResendCodeRow } from './ResendCodeRow';
import { useServerForm } from './useServerForm';

interface VerifyEmailScreenProps extends AuthScreenProps<'VerifyEmail'> {
  signUpRequest: SignUpRequest;
}

export function VerifyEmailScreen({ navigation, signUpRequest }: VerifyEmailScreenProps) {
  const dispatch = useAppDispatch();
  const email = signUpRequest.email.trim();
  const form = useServerForm<{ code: string }>({ code: '' }, async ({ code }) => {
    await dispatch(verifySignUp({ email, code }));
    showToast({ tone: 'success', message: 'Welcome to Godwit', description: 'You’re signed in.' });
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title="Check your email"
          subtitle="step 2 of 2"
          onBack={() => navigation.goBack()}
        />
      }
      footer={<FormFooter label="Confirm email" form={form} />}>
      <AuthHero
        icon="email-fast-outline"
        title="Your code is on its way"
        message={`We sent it to ${email}. It works for 15 minutes.`}
      />
      <CodeInput control={form.control} name="code" onComplete={form.submit} />
      <ResendCodeRow onResend={() => dispatch(requestSignUpCode(signUpRequest))} />
      <Text variant="caption" align="center">
        If this address already has an account, the email explains how to sign in instead.
      </Text>
    </Screen>
  );
}
