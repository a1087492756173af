import { Stack } from '../Stack';

export type JourneyParamList = {
  JourneySetup: { flightId: string };
  Journey: { flightId: string };
};

export const journeyScreens = <Stack.Group>{null}</Stack.Group>;
