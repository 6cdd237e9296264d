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
  formatLoanExample,
  formatMortgageExample,
  selectTierRate,
  formatRate,
  repayLoan,
  repayMortgage,
  roundRate,
  type Operator,
} from '@florin/offers';
import { acceptsAmountAndTerm } from '#service/catalogue/limits';
import { checkCriteria, type Applicant } from './criteria';
import {
  formatPence,
  parseMortgageTerms,
  paymentsPerYear,
  parsePence,
  parsePercent,
  parseStatedExample,
  listStatedTiers,
  parseTiers,
} from '#service/catalogue/figures';
import type { Listing, Partner } from '#service/catalogue/listing';
import type { Scenario } from '#service/catalogue/pricing';
import type { createHoldingComparer } from '#service/holdings/comparison';
import { buildScenario } from './ranking';

const PUBLIC_TERMS = Object.keys(PublicTerms.properties) as (keyof OfferFields)[];
const MAX_CHART_STEPS = 60;

export interface ViewOptions {
  applicant: Applicant;
  partner: Partner;
  sharesLicenceWith: string[];
  availability: MarketOffer['availability'];
  link: string;
  saved: boolean;
  compareWithHoldings: ReturnType<typeof createHoldingComparer>;
}

const findAcceptedScenario = (listing: Listing, applicant: Applicant) =>
  acceptsAmountAndTerm(listing.limits, applicant) ? buildScenario(listing, applicant) : undefined;

/**
 * An offer as one customer sees it. Publishing has checked that its required fields are present.
 */
export function presentOffer(listing: Listing, options: ViewOptions): MarketOffer {
  const { id, fields, limits, pricing } = listing;
  const { applicant, partner, sharesLicenceWith, availability, link, saved } = options;
  const published = fields as Required<OfferFields>;
  const scenario = findAcceptedScenario(listing, applicant);
  const illustration = scenario ? pricing.illustrate(scenario) : null;
  const amount = acceptsAmountAndTerm(limits, { ...applicant, months: undefined })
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
    commission: parsePence(fields.commission) > 0 ? published.commission : null,
    termsCheckedOn: published.termsCheckedOn,
    endsOn: fields.endsOn ?? null,
    ...Object.fromEntries(PUBLIC_TERMS.map(term => [term, fields[term]])),
    ...formatRates(fields, amount),
    ...(fields.category === 'savings' && { isa: limits.isCashIsa }),
    ...(fields.category === 'mortgage' && { cashback: fields.cashback ?? formatPence(0) }),
    tiers: listStatedTiers(fields),
    protection: describeProtection(fields),
    representativeExample: buildExample(fields, amount, scenario),
    illustration,
    pricedFor: applicant.amount
      ? { amount: formatPence(applicant.amount), termMonths: applicant.months }
      : null,
    againstHoldings: options.compareWithHoldings(
      { category: fields.category, illustration },
      scenario,
    ),
    criteria: checkCriteria(limits, applicant),
    warnings: listWarnings(fields, applicant, illustration),
    saved,
  };
}

function findTierRate(fields: OfferFields, headline: string | undefined, amount?: number) {
  return amount
    ? selectTierRate(amount, parsePercent(headline), parseTiers(fields))
    : parsePercent(headline);
}

function formatRates(fields: OfferFields, amount?: number) {
  if (fields.category === 'loan')
    return { apr: formatRate(findTierRate(fields, fields.apr, amount), 1) };
  if (fields.category !== 'savings') return {};
  const aer = findTierRate(fields, fields.aer, amount);
  const gross = roundRate(grossFromAer(aer, paymentsPerYear(fields)), 2);
  return { aer: formatRate(aer), grossRate: formatRate(gross) };
}

function describeProtection({ category, protection }: OfferFields) {
  if (category === 'loan' || category === 'mortgage') return null;
  return PROTECTION[protection === 'fscs' ? category : 'unprotected'];
}

function listWarnings(
  fields: OfferFields,
  { amount = 0 }: Applicant,
  figures: Illustration | null,
) {
  const { maxMonthlyDeposit, fixedMonths = 0 } = fields;
  const room = maxMonthlyDeposit ? parsePence(maxMonthlyDeposit) * fixedMonths : Infinity;
  const amountWithInterest = Math.min(amount, room) + parsePence(figures?.interest);
  const overLimit = amountWithInterest > FSCS_DEPOSIT_LIMIT ? 'above_fscs_limit' : undefined;
  const savingsWarning = fields.protection === 'fscs' ? overLimit : 'unprotected';
  const kind = fields.category === 'savings' ? savingsWarning : fields.warning;
  return kind ? [{ kind, text: WARNINGS[kind] } as const] : [];
}

/**
 * The partner's representative example. If the customer's amount falls in a tier with a different
 * APR, the example is recalculated for that amount.
 */
function buildExample(fields: OfferFields, amount?: number, scenario?: Scenario) {
  const stated = parseStatedExample(fields);
  if (fields.category === 'mortgage') {
    const terms = parseMortgageTerms(fields);
    const repayment = repayMortgage(stated.amount, terms, stated.months);
    const facts = { upfrontFee: terms.upfrontFee, startsFixed: fields.kind === 'fixed' };
    const worked = { ...stated, monthlyPayment: repayment.monthlyPayment, total: repayment.total };
    return formatExample(worked, formatMortgageExample(worked, repayment, facts));
  }
  if (fields.category !== 'loan') return null;
  const apr = findTierRate(fields, fields.apr, amount);
  if (!amount || apr === stated.apr) {
    // A partner may state the total of the rounded payments, but a 0% loan repays just its amount.
    const shown = stated.apr === 0 ? { ...stated, total: stated.amount } : stated;
    return formatExample(shown, formatLoanExample(shown));
  }
  const months = scenario?.months ?? stated.months;
  const worked = { amount, months, apr, ...repayLoan(amount, apr, months) };
  return formatExample(worked, formatLoanExample(worked));
}

const formatExample = (
  example: ReturnType<typeof parseStatedExample>,
  text: string,
): RepresentativeExample => ({
  amount: formatPence(example.amount),
  termMonths: example.months,
  apr: formatRate(example.apr, 1),
  monthlyPayment: formatPence(example.monthlyPayment),
  totalRepayable: formatPence(example.total),
  text,
});

export function buildChart(listing: Listing, applicant: Applicant): OfferDetail['chart'] {
  const scenario = findAcceptedScenario(listing, applicant);
  if (!scenario) return [];
  const step = Math.ceil(scenario.months / MAX_CHART_STEPS);
  return listing.pricing
    .chart(scenario)
    .map((value, month) => ({ month, value: formatPence(value) }))
    .filter(({ month }) => month % step === 0 || month === scenario.months);
}

export const buildNotice = (kind: keyof typeof NOTICES): MarketNotice => ({
  kind,
  text: NOTICES[kind],
});

export function listNotices(offers: readonly MarketOffer[], operator: Operator): MarketNotice[] {
  const showsCredit = offers.some(offer => offer.representativeExample);
  return [
    ...(showsCredit
      ? [{ kind: 'credit_broker', text: creditBrokerNotice(operator) } as const]
      : []),
    buildNotice('not_whole_market'),
    buildNotice('illustration'),
    ...(offers.some(offer => offer.illustration?.tax) ? [buildNotice('tax')] : []),
  ];
}
