import { Stack } from '../Stack';

export type FlightsParamList = {
  FlightDetail: { flightId: string };
};

export const flightsScreens = <Stack.Group>{null}</Stack.Group>;
