export type PayeesTables = unknown;
