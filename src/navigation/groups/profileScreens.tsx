import { Stack } from '../Stack';

export type ProfileParamList = {
  Profile: undefined;
};

export const profileScreens = <Stack.Group>{null}</Stack.Group>;
