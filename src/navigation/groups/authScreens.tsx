import type { NavigatorScreenParams } from '@react-navigation/native';

import type { AuthFlowParamList } from '../../screens/auth/authFlow';
import { AuthNavigator } from '../../screens/auth/AuthNavigator';
import { durations } from '../../theme';
import { Stack } from '../Stack';

export type AuthParamList = {
  Auth: NavigatorScreenParams<AuthFlowParamList> | undefined;
};

// A native modal would cover sheets and toasts on iOS, so a card slides up in its place.
// Unlike the default push, iOS does not adapt that animation to the reduced-motion setting.
export function createAuthScreens(isMotionReduced: boolean) {
  const animation = isMotionReduced ? 'fade' : 'slide_from_bottom';
  return (
    <Stack.Group screenOptions={{ animation, animationDuration: durations.slow }}>
      <Stack.Screen name="Auth" component={AuthNavigator} />
    </Stack.Group>
  );
}
