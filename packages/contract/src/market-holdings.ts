import { Type, type Static } from '@sinclair/typebox';
import { endpoint } from './endpoint';
import { Amount, ById, Day, Id, NonBlankText, Page, nullable, oneOf } from './shapes';

export const MAX_HOLDINGS = 10;
export const HOLDING_CATEGORIES = ['savings', 'mortgage'] as const;
export type HoldingCategory = (typeof HOLDING_CATEGORIES)[number];

const Rate = Type.String({ maxLength: 20, description: 'Per cent: "4.5"' });

export const HoldingFields = Type.Object({
  category: oneOf(HOLDING_CATEGORIES),
  name: NonBlankText(60),
  amount: Type.String({ ...Amount, description: 'The balance, or what is still owed, in GBP' }),
  rate: Rate,
  endsOn: Type.Optional(Type.String({ ...Day, description: 'When the bonus or fix ends' })),
  laterRate: Type.Optional(Type.String({ ...Rate, description: 'The rate after that, if known' })),
  isa: Type.Optional(Type.Boolean({ description: 'Savings: a cash ISA' })),
});
export type HoldingFields = Static<typeof HoldingFields>;

/** A savings account or a mortgage that the customer has elsewhere. */
export const Holding = Type.Object({
  id: Id,
  ...HoldingFields.properties,
  remindOn: nullable(Type.String({ ...Day, description: 'Null once sent, or with no end ahead' })),
  version: Type.Integer(),
});
export type Holding = Static<typeof Holding>;

/** An offer against a holding's rates, for the amount and term that the offer was priced for. */
export const HoldingComparison = Type.Object({
  holdingId: Id,
  name: Type.String(),
  gain: Type.String({ ...Amount, description: 'Negative when the offer is worse' }),
  months: Type.Integer({ description: 'The term for savings, and the deal for a mortgage' }),
});
export type HoldingComparison = Static<typeof HoldingComparison>;

export const holdingsApi = {
  list: endpoint({
    method: 'GET',
    path: '/market-holdings',
    access: 'uk',
    summary: 'The accounts and mortgages that you have noted',
    response: Page(Holding),
  }),
  add: endpoint({
    method: 'POST',
    path: '/market-holdings',
    access: 'uk',
    summary: 'Note one, to compare offers with it and be reminded before its rate ends',
    body: HoldingFields,
    response: Holding,
  }),
  edit: endpoint({
    method: 'PUT',
    path: '/market-holdings/:id',
    access: 'uk',
    summary: 'Replace its details',
    params: ById,
    body: Type.Object({
      ...HoldingFields.properties,
      version: Type.Optional(
        Type.Integer({ description: 'The one that was edited. If since changed: terms_changed' }),
      ),
    }),
    response: Holding,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/market-holdings/:id',
    access: 'uk',
    summary: 'Forget it, and its reminder',
    params: ById,
  }),
};
