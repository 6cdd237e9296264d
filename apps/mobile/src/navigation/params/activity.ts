export type ActivityParams = {
  Receipt: { transactionId: string };
  Statement: { currency: 'GBP' | 'EUR' };
};
