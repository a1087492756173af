import { OutletDetailScreen } from '../../screens/explore/OutletDetailScreen';
import { Stack } from '../Stack';

export type ExploreParamList = {
  OutletDetail: { outletId: string; flightId?: string };
};

export const exploreScreens = (
  <Stack.Group>
    <Stack.Screen name="OutletDetail" component={OutletDetailScreen} />
  </Stack.Group>
);
