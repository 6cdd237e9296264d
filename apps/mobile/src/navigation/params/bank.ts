export type BankParams = {
  BankAccount: { currency?: 'GBP' | 'EUR' } | undefined;
  NewStandingOrder: { bankAccountId: string; currency: 'GBP' | 'EUR' };
  BankExceptions: { status: 'open' | 'resolved' } | undefined;
};
