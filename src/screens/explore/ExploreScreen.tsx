import { Text } from '../../components';

export function ExploreScreen() {
  return <Text>Explore</Text>;
}
