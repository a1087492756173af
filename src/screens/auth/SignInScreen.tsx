import { StyleSheet } from 'react-native';

import type { Credentials } from '../../api/generated';
import { Button, FormInput, ListCard, ListRow, Screen, ScreenHeader } from '../../components';
import { useAppDispatch } from '../../store/hooks';
import { signIn } from '../../store/session/sessionThunks';
import { spacing } from '../../theme';
import type { AuthScreenProps } from './authFlow';
import { AuthHero } from './AuthHero';
import { CURRENT_PASSWORD_FIELD, EMAIL_FIELD, NEXT_FIELD_KEY } from './fieldProps';
import { FormFooter } from './FormFooter';
import { useServerForm } from './useServerForm';

export function SignInScreen({ navigation, route }: AuthScreenProps<'SignIn'>) {
  const dispatch = useAppDispatch();
  const form = useServerForm<Credentials>(
    { email: route.params?.email ?? '', password: '' },
    credentials => dispatch(signIn(credentials)),
  );

  return (
    <Screen
      header={<ScreenHeader title="Sign in" onClose={() => navigation.getParent()?.goBack()} />}
      footer={<FormFooter label="Sign in" form={form} />}>
      <AuthHero
        icon="hand-wave-outline"
        title="Welcome back"
        message="The trips on this phone are added to your account."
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
        {...CURRENT_PASSWORD_FIELD}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <Button
        variant="text"
        size="small"
        label="Forgot password?"
        style={styles.forgotPassword}
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
      />
      <ListCard>
        <ListRow
          icon="account-plus-outline"
          title="Create account"
          subtitle="New to Godwit? It’s free to join."
          onPress={() => navigation.replace('SignUp', { email: form.getValues('email') })}
        />
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginTop: -spacing.sm },
});
