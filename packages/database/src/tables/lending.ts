export type LendingTables = unknown;
