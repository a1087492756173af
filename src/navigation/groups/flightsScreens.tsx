import { FlightDetailScreen } from '../../screens/flights/FlightDetailScreen';
import { Stack } from '../Stack';

export type FlightsParamList = {
  FlightDetail: { flightId: string };
};

export const flightsScreens = (
  <Stack.Group>
    <Stack.Screen name="FlightDetail" component={FlightDetailScreen} />
  </Stack.Group>
);
