export type ReceiptsTables = unknown;
