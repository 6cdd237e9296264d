export * from './bulk';
export * from './connect';
export * from './in-memory';
export * from './migrate';
export type * from './tables';
