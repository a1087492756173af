import { JourneyScreen } from '../../screens/journey/JourneyScreen';
import { JourneySetupScreen } from '../../screens/journey/setup/JourneySetupScreen';
import { Stack } from '../Stack';

export type JourneyParamList = {
  JourneySetup: { flightId: string };
  Journey: { flightId: string };
};

export const journeyScreens = (
  <Stack.Group>
    <Stack.Screen name="JourneySetup" component={JourneySetupScreen} />
    <Stack.Screen name="Journey" component={JourneyScreen} />
  </Stack.Group>
);
