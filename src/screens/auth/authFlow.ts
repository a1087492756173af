import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthFlowParamList = {
  SignIn: { email?: string } | undefined;
  SignUp: { email?: string } | undefined;
  VerifyEmail: undefined;
  ForgotPassword: { email?: string } | undefined;
  ResetPassword: { email: string };
};

export type AuthScreenProps<RouteName extends keyof AuthFlowParamList> = NativeStackScreenProps<
  AuthFlowParamList,
  RouteName
>;
