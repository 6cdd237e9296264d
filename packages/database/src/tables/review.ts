export type ReviewTables = unknown;
