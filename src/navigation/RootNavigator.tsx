import { useReducedMotion } from 'react-native-reanimated';

import { createAuthScreens } from './groups/authScreens';
import { exploreScreens } from './groups/exploreScreens';
import { flightsScreens } from './groups/flightsScreens';
import { journeyScreens } from './groups/journeyScreens';
import { notificationsScreens } from './groups/notificationsScreens';
import { parkingScreens } from './groups/parkingScreens';
import { profileScreens } from './groups/profileScreens';
import { rewardsScreens } from './groups/rewardsScreens';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';
import { useDeepLinks } from './useDeepLinks';

export function RootNavigator() {
  const isMotionReduced = useReducedMotion();
  useDeepLinks();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {createAuthScreens(isMotionReduced)}
      {exploreScreens}
      {flightsScreens}
      {journeyScreens}
      {notificationsScreens}
      {parkingScreens}
      {profileScreens}
      {rewardsScreens}
    </Stack.Navigator>
  );
}
