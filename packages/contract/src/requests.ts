import { Type, type Static } from '@sinclair/typebox';
import { Transaction } from './activity';
import { endpoint } from './endpoint';
import { Amount, AssetCode, ById, Id, Instant, Page, PageQuery, nullable, oneOf } from './shapes';

export const MAX_SPLIT_SHARES = 30;

const Handle = Type.String({ maxLength: 200 });
const ByHandle = Type.Object({ handle: Handle });
const ByToken = Type.Object({ token: Type.String() });
const Customer = Type.Object({ handle: Type.String(), name: Type.String() });

const RequestStatus = oneOf(['open', 'paid', 'declined', 'cancelled']);
const Direction = oneOf(['incoming', 'outgoing']);

export const MoneyRequest = Type.Object({
  id: Id,
  status: RequestStatus,
  /** `incoming` asks the caller to pay. `outgoing` is one that the caller made. */
  direction: Direction,
  amount: Amount,
  currency: AssetCode,
  reference: Type.String(),
  asker: Customer,
  payer: nullable(
    Type.Object(
      { handle: nullable(Type.String()), name: Type.String() },
      { description: 'Null for a link that names nobody and has not been paid' },
    ),
  ),
  link: nullable(Type.String({ description: "The public page's address, given to the asker" })),
  bankReference: nullable(Type.String()),
  splitId: nullable(Id),
  paidVia: nullable(oneOf(['florin', 'bank', 'elsewhere'])),
  paymentInReview: nullable(
    Type.String({ ...Id, description: "The caller's payment of it, while that is in review" }),
  ),
  otherAmounts: Type.Array(Type.Object({ amount: Amount, currency: AssetCode }), {
    description: 'Money that arrived with its bank reference and was not the amount asked for',
  }),
  canRemind: Type.Boolean(),
  remindedAt: nullable(Instant),
  createdAt: Instant,
  closedAt: nullable(Instant),
});
export type MoneyRequest = Static<typeof MoneyRequest>;

const AskedFor = {
  amount: Amount,
  currency: AssetCode,
  reference: Type.Optional(Type.String({ maxLength: 1000 })),
};

export const NewRequest = Type.Object({ ...AskedFor, from: Type.Optional(ByHandle) });
export type NewRequest = Static<typeof NewRequest>;

export const RequestQuery = PageQuery({
  direction: Type.Optional(Direction),
  status: Type.Optional(RequestStatus),
  /** Only those between the caller and this person. */
  handle: Type.Optional(Handle),
});
export type RequestQuery = Static<typeof RequestQuery>;

const oneRequest = { access: 'verified', params: ById, response: MoneyRequest } as const;

export const requestsApi = {
  create: endpoint({
    method: 'POST',
    path: '/payment-requests',
    access: 'verified',
    summary: 'Ask a Florin user for money or, without `from`, whoever gets the link',
    body: NewRequest,
    response: MoneyRequest,
  }),
  list: endpoint({
    method: 'GET',
    path: '/payment-requests',
    access: 'verified',
    summary: 'The requests made by you or to you',
    query: RequestQuery,
    response: Page(MoneyRequest),
  }),
  get: endpoint({
    ...oneRequest,
    method: 'GET',
    path: '/payment-requests/:id',
    summary: 'A request made by you or to you',
  }),
  decline: endpoint({
    ...oneRequest,
    method: 'POST',
    path: '/payment-requests/:id/decline',
    summary: 'Decline a request made to you',
  }),
  remind: endpoint({
    ...oneRequest,
    method: 'POST',
    path: '/payment-requests/:id/remind',
    summary: 'Remind the person whom you asked, at most once in 24 hours',
  }),
  cancel: endpoint({
    ...oneRequest,
    method: 'POST',
    path: '/payment-requests/:id/cancel',
    summary: 'Cancel a request that you made',
  }),
  settle: endpoint({
    ...oneRequest,
    method: 'POST',
    path: '/payment-requests/:id/settle',
    summary: 'Mark a request that you made as paid some other way',
  }),
  getByLink: endpoint({
    ...oneRequest,
    method: 'GET',
    path: '/request-links/:token',
    summary: 'The request behind a link that you were given',
    params: ByToken,
  }),
  page: endpoint({
    method: 'GET',
    path: '/ask/:token',
    access: 'public',
    summary: 'The page that a request link opens',
    params: ByToken,
    produces: ['text/html'],
  }),
  handlePage: endpoint({
    method: 'GET',
    path: '/pay/:reference',
    access: 'public',
    summary:
      "The page that a link to a handle opens, if it holds that customer's personal reference",
    params: Type.Object({ reference: Type.String() }),
    query: Type.Object({
      to: Type.Optional(Handle),
      currency: Type.Optional(Type.String({ maxLength: 20 })),
    }),
    produces: ['text/html'],
  }),
};

export const NewSplit = Type.Object({
  ...AskedFor,
  shares: Type.Array(
    Type.Object(
      {
        handle: Type.Optional(Handle),
        name: Type.Optional(Type.String({ maxLength: 200 })),
        amount: Type.Optional(Amount),
      },
      { description: 'A handle, or the name of someone who will get a link' },
    ),
    { minItems: 1, maxItems: MAX_SPLIT_SHARES },
  ),
  includeSelf: Type.Optional(Type.Boolean({ description: 'False if you have no share' })),
});
export type NewSplit = Static<typeof NewSplit>;

export const Split = Type.Object({
  id: Id,
  amount: Amount,
  currency: AssetCode,
  reference: Type.String(),
  ownShare: Amount,
  /** The sum of the requests that are open. */
  outstanding: Amount,
  requests: Type.Array(MoneyRequest),
  createdAt: Instant,
});
export type Split = Static<typeof Split>;

export const splitsApi = {
  create: endpoint({
    method: 'POST',
    path: '/splits',
    access: 'verified',
    summary: 'Split an amount, and ask each of the others for their share',
    body: NewSplit,
    response: Split,
  }),
  get: endpoint({
    method: 'GET',
    path: '/splits/:id',
    access: 'verified',
    summary: 'A split that you made, and who has paid',
    params: ById,
    response: Split,
  }),
};

export const Person = Type.Object({ ...Customer.properties, blocked: Type.Boolean() });
export type Person = Static<typeof Person>;

export const peopleApi = {
  get: endpoint({
    method: 'GET',
    path: '/people/:handle',
    access: 'verified',
    summary: 'A Florin user, and whether you have blocked them. Counts as a payee look-up',
    params: ByHandle,
    response: Person,
  }),
  transactions: endpoint({
    method: 'GET',
    path: '/people/:handle/transactions',
    access: 'verified',
    summary: 'The payments between you and a Florin user',
    params: ByHandle,
    query: PageQuery({}),
    response: Page(Transaction),
  }),
};

export const blocksApi = {
  block: endpoint({
    method: 'POST',
    path: '/blocks',
    access: 'verified',
    summary: "Stop seeing a person's requests, notifications and references. They are not told",
    body: ByHandle,
  }),
  list: endpoint({
    method: 'GET',
    path: '/blocks',
    access: 'verified',
    summary: 'The people whom you have blocked',
    query: PageQuery({}),
    response: Page(Customer),
  }),
  unblock: endpoint({
    method: 'DELETE',
    path: '/blocks/:handle',
    access: 'verified',
    summary: 'Unblock a person',
    params: ByHandle,
  }),
};
