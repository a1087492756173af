import type { SignUpRequest } from '../../api/generated';
import { Button, FormInput, Screen, ScreenHeader } from '../../components';
import { useAppDispatch } from '../../store/hooks';
import { requestSignUpCode } from '../../store/session/credentialThunks';
import type { AuthScreenProps } from './authFlow';
import { AuthHero } from './AuthHero';
import { EMAIL_FIELD, NAME_FIELD, NEW_PASSWORD_FIELD, NEXT_FIELD_KEY } from './fieldProps';
import { FormFooter } from './FormFooter';
import { useServerForm } from './useServerForm';

interface SignUpScreenProps extends AuthScreenProps<'SignUp'> {
  onCodeRequested: (request: SignUpRequest) => void;
}

export function SignUpScreen({ navigation, route, onCodeRequested }: SignUpScreenProps) {
  const dispatch = useAppDispatch();
  const form = useServerForm<SignUpRequest>(
    { name: '', email: route.params?.email ?? '', password: '' },
    async request => {
      await dispatch(requestSignUpCode(request));
      onCodeRequested(request);
      navigation.navigate('VerifyEmail');
    },
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title="Create account"
          subtitle="step 1 of 2"
          onClose={() => navigation.getParent()?.goBack()}
        />
      }
      footer={<FormFooter label="Email me a code" form={form} />}>
      <AuthHero
        icon="star-four-points-outline"
        title="Join Godwit Rewards"
        message="Book parking, earn points and keep your trips on any phone."
      />
      <FormInput
        control={form.control}
        name="name"
        {...NAME_FIELD}
        {...NEXT_FIELD_KEY}
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormInput
        control={form.control}
        name="email"
        {...EMAIL_FIELD}
        {...NEXT_FIELD_KEY}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormInput
        control={form.control}
        name="password"
        {...NEW_PASSWORD_FIELD}
        label="Password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <Button
        variant="text"
        size="medium"
        label="Already a member? Sign in"
        onPress={() => navigation.replace('SignIn', { email: form.getValues('email') })}
      />
    </Screen>
  );
}
