import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AccessParams = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  Recover: undefined;
};

export type AccessProps<Name extends keyof AccessParams> = NativeStackScreenProps<
  AccessParams,
  Name
>;
