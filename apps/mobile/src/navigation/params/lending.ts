export type LendingParams = {
  Borrow: undefined;
  Apply: undefined;
  Loan: { id: string };
};
