export type LendingParams = {
  Borrow: undefined;
  Apply: undefined;
  Loans: undefined;
  Applications: undefined;
  Loan: { id: string };
  Repay: { id: string };
};
