import { Type, type Static } from '@sinclair/typebox';

/** How much of each kind of work waits for this reviewer. */
const Waiting = Type.Object({
  transfers: Type.Integer(),
  kyc: Type.Integer(),
  reports: Type.Integer({ description: "Customers' reports, questions and complaints" }),
  sanctionsMatches: Type.Integer(),
  bankExceptions: Type.Integer(),
  heldPrices: Type.Integer(),
  corrections: Type.Integer(),
  differences: Type.Integer({ description: 'Currencies in which the bank and the ledger differ' }),
  staleStatements: Type.Integer({ description: 'Currencies without a recent bank statement' }),
  offerReports: Type.Integer({ description: 'Offers that have an unresolved report' }),
});
export type WaitingKind = keyof Static<typeof Waiting>;

export const WAITING_KINDS = Object.keys(Waiting.properties) as WaitingKind[];

export const QueueCounts = Type.Object({
  ...Waiting.properties,
  replied: Type.Integer({ description: 'Of the payments, those whose sender wrote last' }),
  overdue: Type.Integer({ description: 'Of the payments, checks, reports and matches' }),
});
export type QueueCounts = Static<typeof QueueCounts>;
