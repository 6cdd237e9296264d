export { insertAll, insertsOf, json, rowsOf } from './bulk';
export * from './columns';
export * from './connect';
export type { Db, Work } from './db';
export * from './in-memory';
export * from './migrate';
export type { Statement } from './statement';
export type * from './tables';
