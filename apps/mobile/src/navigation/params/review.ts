export type ReviewParams = {
  ReviewCheck: { id: string };
  ReviewTransfer: { id: string };
  ReviewSender: { userId: string };
  ReviewLog: { caseId?: string } | undefined;
  ReviewBooks: undefined;
};
