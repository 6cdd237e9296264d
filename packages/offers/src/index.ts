export * from './costs';
export * from './credit';
export type { PlanAccount, PlanGoal } from './plan/accounts';
export * from './plan/plan';
export type { PlanRunner } from './plan/runner';
export * from './savings';
export * from './tax';
export * from './units';
export * from './wording';
