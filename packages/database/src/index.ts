export { insertAll, buildInserts, json, toRecordset } from './bulk';
export * from './columns';
export * from './connect';
export type { Db, TransactionMode, Work } from './db';
export * from './in-memory';
export * from './migrate';
export type { Statement } from './statement';
export type * from './tables';
