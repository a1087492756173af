import { Stack } from '../Stack';

export type ExploreParamList = {
  OutletDetail: { outletId: string; flightId?: string };
};

export const exploreScreens = <Stack.Group>{null}</Stack.Group>;
