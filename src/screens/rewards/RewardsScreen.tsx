import { Text } from '../../components';

export function RewardsScreen() {
  return <Text>Rewards</Text>;
}
