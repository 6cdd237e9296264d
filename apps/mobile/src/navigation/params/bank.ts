export type BankParams = {
  BankAccount: { currency?: 'GBP' | 'EUR'; accountId?: string } | undefined;
  BankExceptions: { status?: 'open' | 'resolved'; id?: string } | undefined;
};
