import { Type, type Static } from '@sinclair/typebox';
import { endpoint } from './endpoint';
import { Amount, Day, FiatCode, Id, Instant, Page, PageQuery, nullable } from './shapes';

const figure = (description: string) => ({ ...Amount, description });

/** One currency's money at the bank, against the ledger's account of whose it is. */
export const Position = Type.Object({
  currency: FiatCode,
  bankBalance: nullable(figure("The bank's latest closing balance. Null before any statement")),
  bankDate: nullable(Day),
  stale: Type.Boolean({ description: 'A newer statement should have been imported by now' }),
  owedToCustomers: Amount,
  inFlight: Amount,
  suspense: Amount,
  operatorFunds: Amount,
  feesEarned: figure('The part of operatorFunds that may be paid out'),
  ledgerBalance: figure('What the ledger says is at the bank'),
  difference: figure('bankBalance less ledgerBalance, so a shortfall is negative'),
  unbookedOpening: figure('The part of difference that was at the bank before its first statement'),
});
export type Position = Static<typeof Position>;

export const SignOff = Type.Object({
  id: Id,
  day: Day,
  items: Type.Array(Position),
  note: nullable(Type.String()),
  signedBy: Type.String({ description: "The reviewer's handle" }),
  signedAt: Instant,
});
export type SignOff = Static<typeof SignOff>;

const Version = Type.String({
  maxLength: 200,
  description: 'Changes with the day, a difference or a statement',
});

export const Reconciliation = Type.Object({
  day: Day,
  items: Type.Array(Position),
  nextCursor: Type.Null(),
  version: Version,
  signOff: nullable(SignOff),
});
export type Reconciliation = Static<typeof Reconciliation>;

const SignOffRequest = Type.Object({
  version: Type.Optional(Version),
  note: Type.Optional(
    Type.String({ maxLength: 2000, description: 'Needed for a difference or a stale statement' }),
  ),
});
export type SignOffRequest = Static<typeof SignOffRequest>;

const reading = { method: 'GET', access: 'reviewer' } as const;

export const reconciliationApi = {
  read: endpoint({
    ...reading,
    path: '/admin/reconciliation',
    summary: "The bank's balance against the ledger, for each currency",
    response: Reconciliation,
  }),
  signOff: endpoint({
    method: 'POST',
    path: '/admin/reconciliation/sign-offs',
    access: 'reviewer',
    summary: "Sign today off, which keeps today's figures for good",
    body: SignOffRequest,
    response: SignOff,
  }),
  signOffs: endpoint({
    ...reading,
    path: '/admin/reconciliation/sign-offs',
    summary: 'The days that were signed off, newest first',
    query: PageQuery({}),
    response: Page(SignOff),
  }),
  export: endpoint({
    ...reading,
    path: '/admin/reconciliation/sign-offs/:day/export',
    summary: 'A day that was signed off, as CSV',
    params: Type.Object({ day: Day }),
    produces: ['text/csv'],
  }),
};
