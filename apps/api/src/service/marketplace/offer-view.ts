import {
  PublicTerms,
  type Illustration,
  type MarketNotice,
  type MarketOffer,
  type OfferDetail,
  type OfferFields,
  type RepresentativeExample,
} from '@florin/contract';
import {
  FSCS_DEPOSIT_LIMIT,
  NOTICES,
  PROTECTION,
  WARNINGS,
  creditBrokerNotice,
  grossFromAer,
  loanExampleText,
  mortgageExampleText,
  rateFor,
  rateText,
  repayLoan,
  repayMortgage,
  roundRate,
  type Operator,
} from '@florin/offers';
import { checkCriteria, takesAmountAndTerm, type Applicant } from './criteria';
import {
  amountText,
  mortgageTermsOf,
  paymentsPerYear,
  penceOf,
  percentOf,
  statedExample,
  statedTiers,
  tiersOf,
} from './figures';
import type { Listing, Partner } from './listing';
import type { Plan } from './pricing';
import { planFor } from './ranking';

const PUBLIC_TERMS = Object.keys(PublicTerms.properties) as (keyof OfferFields)[];
const MAX_CHART_STEPS = 60;

export interface Setting {
  applicant: Applicant;
  partner: Partner;
  sharesLicenceWith: string[];
  availability: MarketOffer['availability'];
  link: string;
  saved: boolean;
}

const pricedPlan = (listing: Listing, applicant: Applicant) =>
  takesAmountAndTerm(listing.limits, applicant) ? planFor(listing, applicant) : undefined;

/** An offer as one customer sees it. Publishing has made sure of every fact that it needs. */
export function viewOffer(listing: Listing, setting: Setting): MarketOffer {
  const { id, fields, limits, pricing } = listing;
  const { applicant, partner, sharesLicenceWith, availability, link, saved } = setting;
  const published = fields as Required<OfferFields>;
  const plan = pricedPlan(listing, applicant);
  const illustration = plan ? pricing.illustrate(plan) : null;
  const amount = takesAmountAndTerm(limits, { amount: applicant.amount })
    ? applicant.amount
    : undefined;
  return {
    id,
    title: fields.title,
    category: fields.category,
    kind: published.kind,
    region: 'GB',
    summary: published.summary,
    availability,
    url: availability === 'open' ? link : null,
    destination: new URL(link).host,
    partner: {
      name: partner.name,
      legalName: partner.legalName,
      firmReference: partner.firmReference,
      fictional: partner.fictional,
      sharesLicenceWith,
    },
    commission: penceOf(fields.commission) > 0 ? published.commission : null,
    termsCheckedOn: published.termsCheckedOn,
    endsOn: fields.endsOn ?? null,
    ...Object.fromEntries(PUBLIC_TERMS.map(term => [term, fields[term]])),
    ...ratesFor(fields, amount),
    tiers: statedTiers(fields),
    protection: protectionOf(fields),
    representativeExample: exampleOf(fields, amount, plan),
    illustration,
    criteria: checkCriteria(limits, applicant),
    warnings: warningsOf(fields, applicant, illustration),
    saved,
  };
}

function tierRate(fields: OfferFields, headline: string | undefined, amount?: number) {
  return amount ? rateFor(amount, percentOf(headline), tiersOf(fields)) : percentOf(headline);
}

function ratesFor(fields: OfferFields, amount?: number) {
  if (fields.category === 'loan') return { apr: rateText(tierRate(fields, fields.apr, amount), 1) };
  if (fields.category !== 'savings') return {};
  const aer = tierRate(fields, fields.aer, amount);
  const gross = roundRate(grossFromAer(aer, paymentsPerYear(fields)), 2);
  return { aer: rateText(aer), grossRate: rateText(gross) };
}

function protectionOf({ category, protection }: OfferFields) {
  if (category === 'loan' || category === 'mortgage') return null;
  return PROTECTION[protection === 'fscs' ? category : 'unprotected'];
}

function warningsOf(fields: OfferFields, { amount = 0 }: Applicant, figures: Illustration | null) {
  const { maxMonthlyDeposit, fixedMonths = 0 } = fields;
  const room = maxMonthlyDeposit ? penceOf(maxMonthlyDeposit) * fixedMonths : Infinity;
  const amountWithInterest = Math.min(amount, room) + penceOf(figures?.interest);
  const insured = fields.category === 'savings' && fields.protection === 'fscs';
  const aboveLimit = insured && amountWithInterest > FSCS_DEPOSIT_LIMIT;
  const kind = aboveLimit ? 'above_fscs_limit' : fields.warning;
  return kind ? [{ kind, text: WARNINGS[kind] } as const] : [];
}

/** The partner's own example, unless the amount falls in a tier with another APR than it has. */
function exampleOf(fields: OfferFields, amount?: number, plan?: Plan) {
  const stated = statedExample(fields);
  if (fields.category === 'mortgage') {
    const terms = mortgageTermsOf(fields);
    const repayment = repayMortgage(stated.amount, terms, stated.months);
    const facts = { upfrontFee: terms.upfrontFee, startsFixed: fields.kind === 'fixed' };
    const worked = { ...stated, monthlyPayment: repayment.monthlyPayment, total: repayment.total };
    return written(worked, mortgageExampleText(worked, repayment, facts));
  }
  if (fields.category !== 'loan') return null;
  const apr = tierRate(fields, fields.apr, amount);
  if (!amount || apr === stated.apr) return written(stated, loanExampleText(stated));
  const months = plan?.months ?? stated.months;
  const worked = { amount, months, apr, ...repayLoan(amount, apr, months) };
  return written(worked, loanExampleText(worked));
}

const written = (
  example: ReturnType<typeof statedExample>,
  text: string,
): RepresentativeExample => ({
  amount: amountText(example.amount),
  termMonths: example.months,
  apr: rateText(example.apr, 1),
  monthlyPayment: amountText(example.monthlyPayment),
  totalRepayable: amountText(example.total),
  text,
});

export function chartOf(listing: Listing, applicant: Applicant): OfferDetail['chart'] {
  const plan = pricedPlan(listing, applicant);
  if (!plan) return [];
  const step = Math.ceil(plan.months / MAX_CHART_STEPS);
  return listing.pricing
    .chart(plan)
    .map((value, month) => ({ month, value: amountText(value) }))
    .filter(({ month }) => month % step === 0 || month === plan.months);
}

export function noticesFor(offers: readonly MarketOffer[], operator: Operator): MarketNotice[] {
  const showsCredit = offers.some(offer => offer.representativeExample);
  return [
    ...(showsCredit
      ? [{ kind: 'credit_broker', text: creditBrokerNotice(operator) } as const]
      : []),
    { kind: 'not_whole_market', text: NOTICES.not_whole_market },
    { kind: 'illustration', text: NOTICES.illustration },
  ];
}
