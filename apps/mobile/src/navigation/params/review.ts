export type ReviewParams = {
  ReviewCheck: { id: string };
  ReviewTransfer: { id: string };
  ReviewSender: { userId: string };
  ReviewLog: { caseId?: string } | undefined;
  ReviewPrices: undefined;
  ReviewBooks: undefined;
  ReviewSignOffs: undefined;
  ReviewCorrections: undefined;
  ReviewCorrection: { id: string };
  ReverseCredit: { transactionId?: string } | undefined;
  PayOutFees: undefined;
};
