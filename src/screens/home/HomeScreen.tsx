import { Text } from '../../components';

export function HomeScreen() {
  return <Text>Home</Text>;
}
