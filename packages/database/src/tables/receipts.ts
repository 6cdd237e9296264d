export interface ReceiptsTables {
  /** The token is found by its hash, and kept encrypted so that its owner can show it again. */
  receiptLinks: { transferId: string; tokenHash: string; sealedToken: Buffer };
}
