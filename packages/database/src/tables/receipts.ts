export interface ReceiptsTables {
  /** The token is found by its hash, and kept encrypted so that its owner can show it again. */
  receiptLinks: {
    transferId: string;
    tokenHash: string;
    sealedToken: Buffer;
    /** The sender chose to show their full name and the reference. */
    showsDetails: boolean;
  };
}
