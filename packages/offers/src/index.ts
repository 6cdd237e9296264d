export * from './costs';
export * from './credit';
export * from './savings';
export * from './units';
export * from './wording';
