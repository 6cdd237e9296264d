export type AccountParams = {
  YourDetails: undefined;
  ChangeDetails: undefined;
  ChangeEmail: undefined;
  CloseAccount: undefined;
};
