import { Text } from '../../components';

export function FlightsScreen() {
  return <Text>Flights</Text>;
}
