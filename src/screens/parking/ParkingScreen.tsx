import { Text } from '../../components';

export function ParkingScreen() {
  return <Text>Parking</Text>;
}
