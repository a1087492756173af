import { ConvertScreen } from '../../screens/rewards/ConvertScreen';
import { PointsHistoryScreen } from '../../screens/rewards/PointsHistoryScreen';
import { TiersScreen } from '../../screens/rewards/TiersScreen';
import { VouchersScreen } from '../../screens/rewards/VouchersScreen';
import { Stack } from '../Stack';

export type RewardsParamList = {
  Convert: undefined;
  PointsHistory: undefined;
  Tiers: undefined;
  Vouchers: undefined;
};

export const rewardsScreens = (
  <Stack.Group>
    <Stack.Screen name="Convert" component={ConvertScreen} />
    <Stack.Screen name="PointsHistory" component={PointsHistoryScreen} />
    <Stack.Screen name="Tiers" component={TiersScreen} />
    <Stack.Screen name="Vouchers" component={VouchersScreen} />
  </Stack.Group>
);
