import type { NavigatorScreenParams } from '@react-navigation/native';

import type { AuthFlowParamList } from '../../screens/auth/authFlow';
import { AuthNavigator } from '../../screens/auth/AuthNavigator';
import { Stack } from '../Stack';

export type AuthParamList = {
  Auth: NavigatorScreenParams<AuthFlowParamList> | undefined;
};

// A native modal would cover sheets and toasts on iOS, so a card slides up in its place.
export const authScreens = (
  <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
    <Stack.Screen name="Auth" component={AuthNavigator} />
  </Stack.Group>
);
