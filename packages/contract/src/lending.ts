import { Type, type Static } from '@sinclair/typebox';
import { endpoint } from './endpoint';
import {
  Amount,
  ById,
  CryptoCode,
  Day,
  FiatCode,
  Id,
  Instant,
  Page,
  PageQuery,
  NonBlankText,
  nullable,
  oneOf,
} from './shapes';

/** The products that the lending partner decides on. */
export const PARTNER_PRODUCTS = ['loan', 'mortgage', 'savings', 'investment'] as const;
export type PartnerProduct = (typeof PARTNER_PRODUCTS)[number];

export const LoanProduct = oneOf(['crypto_backed', ...PARTNER_PRODUCTS]);
export type LoanProduct = Static<typeof LoanProduct>;

export const LoanKind = oneOf(['crypto_backed', 'partner']);
export type LoanKind = Static<typeof LoanKind>;

export const LONGEST_TERM_MONTHS: Record<LoanProduct, number> = {
  crypto_backed: 60,
  loan: 120,
  mortgage: 480,
  savings: 120,
  investment: 120,
};

export const MAX_PURPOSE_LENGTH = 200;

/** Savings and investments put the customer's money in the lenders' pool. */
export const fundsPool = (product: LoanProduct) =>
  product === 'savings' || product === 'investment';

export const LoanStatus = oneOf([
  'submitted',
  'approved',
  'rejected',
  'active',
  'repaid',
  'liquidated',
]);
export type LoanStatus = Static<typeof LoanStatus>;

const TermMonths = Type.Integer({ minimum: 1, maximum: LONGEST_TERM_MONTHS.mortgage });
const Ratio = Type.String({ description: 'Debt over the worth of the collateral: "0.5000"' });
const CoinPrice = Type.String({ description: 'In GBP, for one coin' });

export const LoanRequest = Type.Object({
  product: LoanProduct,
  amount: Amount,
  currency: Type.Optional(FiatCode),
  termMonths: TermMonths,
  collateralWalletId: Type.Optional(Id),
  collateralAmount: Type.Optional(Amount),
  income: Type.Optional(Amount),
  purpose: Type.Optional(NonBlankText(MAX_PURPOSE_LENGTH)),
});
export type LoanRequest = Static<typeof LoanRequest>;

export const LoanApplication = Type.Object({
  id: Id,
  userId: Id,
  product: LoanProduct,
  amount: Amount,
  currency: FiatCode,
  termMonths: Type.Integer(),
  status: LoanStatus,
  partnerRef: nullable(Type.String()),
  reason: nullable(Type.String({ description: 'Why it was rejected or liquidated' })),
  purpose: nullable(Type.String()),
  collateralWalletId: nullable(Id),
  collateralAsset: nullable(CryptoCode),
  collateralAmount: nullable(Amount),
  ltv: nullable(Ratio),
  liquidationPrice: nullable(CoinPrice),
  price: nullable(CoinPrice),
  atRisk: Type.Boolean({ description: 'An open loan at or above the warning line' }),
  owed: nullable(Amount),
  interest: nullable({ ...Amount, description: 'Charged on a loan so far, or earned by a lender' }),
  dueOn: nullable(Day),
  overdue: Type.Boolean({ description: 'Still open after its term' }),
  transactionId: nullable({ ...Id, description: 'The entry that paid it out or in' }),
  createdAt: Instant,
});
export type LoanApplication = Static<typeof LoanApplication>;

export const LoanEnquiry = Type.Object({
  ...LoanRequest.properties,
  amount: Type.Optional({ ...Amount, description: 'Leave it out for the largest loan on offer' }),
});
export type LoanEnquiry = Static<typeof LoanEnquiry>;

export const LoanPreview = Type.Object({
  largest: Amount,
  ltv: nullable(Ratio),
  liquidationPrice: CoinPrice,
  price: CoinPrice,
  dueOn: Day,
  owedAtTerm: Amount,
});
export type LoanPreview = Static<typeof LoanPreview>;

export const RepaymentRequest = Type.Object({
  amount: Type.Optional({ ...Amount, description: 'In GBP. Leave it out to repay everything' }),
  from: Type.Optional({ ...FiatCode, description: 'The wallet that pays: GBP unless given' }),
  atMost: Type.Optional({ ...Amount, description: 'Refuses if the total has risen above this' }),
});
export type RepaymentRequest = Static<typeof RepaymentRequest>;

export const RepaymentPreview = Type.Object({
  repaid: Amount,
  owedAfter: Amount,
  from: FiatCode,
  cost: Amount,
  fee: Amount,
  total: Amount,
});
export type RepaymentPreview = Static<typeof RepaymentPreview>;

const lending = { access: 'verified', feature: 'lending' } as const;

export const lendingApi = {
  list: endpoint({
    method: 'GET',
    path: '/loan-applications',
    feature: 'lending',
    summary: 'Loans and applications',
    query: PageQuery({ kind: Type.Optional(LoanKind) }),
    response: Page(LoanApplication),
  }),
  get: endpoint({
    method: 'GET',
    path: '/loan-applications/:id',
    feature: 'lending',
    summary: 'A loan or application as it stands now',
    params: ById,
    response: LoanApplication,
  }),
  poolReturn: endpoint({
    ...lending,
    method: 'GET',
    path: '/lending-pool',
    summary: 'What the lenders’ pool has earned lately',
    response: Type.Object({
      days: Type.Integer(),
      yearlyRate: Type.String({
        description: 'The interest collected in those days, as a yearly per cent of today’s pool',
      }),
    }),
  }),
  preview: endpoint({
    ...lending,
    method: 'POST',
    path: '/loan-applications/preview',
    repeatable: true,
    summary: 'The terms of a crypto-backed loan, without taking it',
    body: LoanEnquiry,
    response: LoanPreview,
  }),
  apply: endpoint({
    ...lending,
    method: 'POST',
    path: '/loan-applications',
    money: true,
    confirm: true,
    summary: 'Borrow against crypto, or apply to the lending partner',
    body: LoanRequest,
    response: LoanApplication,
  }),
  previewRepayment: endpoint({
    ...lending,
    method: 'POST',
    path: '/loan-applications/:id/repayments/preview',
    repeatable: true,
    summary: 'What a repayment would cost',
    params: ById,
    body: RepaymentRequest,
    response: RepaymentPreview,
  }),
  repay: endpoint({
    ...lending,
    method: 'POST',
    path: '/loan-applications/:id/repayments',
    money: true,
    summary: 'Repay a crypto-backed loan, in part or whole',
    params: ById,
    body: RepaymentRequest,
    response: Type.Object({ id: Id, status: LoanStatus, owed: Amount, transactionId: Id }),
  }),
};
