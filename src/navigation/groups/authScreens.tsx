import { Stack } from '../Stack';

export type AuthParamList = {
  Auth: undefined;
};

export const authScreens = <Stack.Group>{null}</Stack.Group>;
