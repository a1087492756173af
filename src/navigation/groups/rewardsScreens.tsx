import { Stack } from '../Stack';

export type RewardsParamList = {
  Convert: undefined;
};

export const rewardsScreens = <Stack.Group>{null}</Stack.Group>;
