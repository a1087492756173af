import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';

import type { SignUpRequest } from '../../api/generated';
import { useSignInPrompt } from '../../hooks/useRequireMember';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectIsSignedIn } from '../../store/session/sessionSelectors';
import type { AuthFlowParamList } from './authFlow';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { VerifyEmailScreen } from './VerifyEmailScreen';

const AuthStack = createNativeStackNavigator<AuthFlowParamList>();

/** The sign-in flow. It closes itself once a session starts. */
export function AuthNavigator({ navigation }: RootScreenProps<'Auth'>) {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const { discardPendingAction } = useSignInPrompt();
  // Resending the code repeats the request. It has the password, so it is not a route parameter.
  const [signUpRequest, setSignUpRequest] = useState<SignUpRequest | null>(null);

  useEffect(() => {
    if (!isSignedIn) return navigation.addListener('beforeRemove', discardPendingAction);
    navigation.goBack();
    return undefined;
  }, [isSignedIn, navigation, discardPendingAction]);

  return (
    <AuthStack.Navigator screenOptions={{ headerShown: false }}>
      <AuthStack.Screen name="SignIn" component={SignInScreen} />
      <AuthStack.Screen name="SignUp">
        {props => <SignUpScreen {...props} onCodeRequested={setSignUpRequest} />}
      </AuthStack.Screen>
      <AuthStack.Screen name="VerifyEmail">
        {props => signUpRequest && <VerifyEmailScreen {...props} signUpRequest={signUpRequest} />}
      </AuthStack.Screen>
      <AuthStack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <AuthStack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </AuthStack.Navigator>
  );
}
