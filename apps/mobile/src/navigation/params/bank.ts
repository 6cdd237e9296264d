export type BankParams = {
  BankAccount: undefined;
};
