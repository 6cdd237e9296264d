export type BankTables = unknown;
