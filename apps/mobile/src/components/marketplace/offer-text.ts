import { formatCell, getFieldType, type Illustration, type MarketOffer } from '@florin/contract';
import { toDecimal, toMinor } from '@florin/money';
import { showChoice } from '@/components/catalogue/offer-fields';
import { i18n } from '@/locales';
import { showDate, showTerm } from '@/locales/dates';
import { showMoney, showNumber, showPounds } from '@/locales/numbers';

const t = i18n.getFixedT(null, 'marketplace');

/** Offers of one category list the same facts in order. One that does not apply has no value. */
export interface Fact {
  label: string;
  value: string | undefined;
}

export const showGbp = (amount: string) => showMoney(amount, 'GBP');

/** Keeps the decimals that the rate is quoted with. */
const showRate = (rate: string) =>
  `${showNumber(rate, { minimumFractionDigits: rate.split('.')[1]?.length ?? 0 })}%`;

/** Rounded up, so that a loan just over a lender's limit never looks as if it were within it. */
export function showLoanToValue(amount: string, price: string) {
  const [loan, value] = [toMinor(amount, 'GBP'), toMinor(price, 'GBP')];
  const tenths = (loan * 1000n + value - 1n) / value;
  return t('plan.loanToValue', {
    ratio: `${showNumber(Number(tenths) / 10)}%`,
    price: showPounds(price),
  });
}

const RANKING_FIGURES = [
  'afterTax',
  'earnings',
  'dealCost',
  'totalRepayable',
  'yearlyCost',
  'totalCost',
] as const;

/**
 * Finds the amount that an offer is ranked by. A higher `worth` is better: it is in pence, with costs
 * negated, and for each month of the deal if the offer is a mortgage.
 */
export function findRankingFigure({ illustration, category }: MarketOffer) {
  const name = RANKING_FIGURES.find(figure => illustration?.[figure] !== undefined);
  const amount = name && illustration?.[name];
  if (!name || !amount) return undefined;
  const pence = Number(toMinor(amount, 'GBP')) / (illustration?.dealMonths ?? 1);
  return {
    label: t(`leads.${name}`),
    value: showGbp(amount),
    worth: category === 'savings' ? pence : -pence,
  };
}

/** Formats the offer's advertised figure: its rate, its charges or its excess. */
export function formatHeadline(offer: MarketOffer) {
  const { aer, apr, initialRate, fixedMonths = 0, platformFee, fundFee, excess } = offer;
  if (aer) return t('headline.aer', { rate: showRate(aer) });
  if (initialRate)
    return t(offer.kind === 'tracker' ? 'headline.tracker' : 'headline.initialRate', {
      rate: showRate(initialRate),
      term: showTerm(fixedMonths),
    });
  if (apr) return t('headline.apr', { rate: showRate(apr) });
  if (platformFee)
    return t('headline.charges', { rate: `${showNumber(Number(platformFee) + Number(fundFee))}%` });
  return excess && t('headline.excess', { amount: showPounds(excess) });
}

/** Formats the conditions that qualify the headline, such as bonus periods, caps and fees. */
export function formatCaveats(offer: MarketOffer) {
  const { bonusRate, bonusMonths, balanceCap, maxMonthlyDeposit, noticeDays, fixedMonths } = offer;
  const { monthlyFee, upfrontFee, cashback, earlyRepaymentCharge, category, kind, tiers } = offer;
  const { stages, balanceLeft, largerLoan } = offer.illustration ?? {};
  const laterRates = stages
    ? stages
        .slice(1)
        .map(({ rate, monthlyPayment }) =>
          t('catches.laterPayment', { rate: showRate(rate), amount: showGbp(monthlyPayment) }),
        )
    : [offer.secondRate, offer.laterRate].map(
        rate => rate && t('catches.later', { rate: showRate(rate) }),
      );
  return [
    offer.isa && t('catches.isa'),
    bonusRate &&
      bonusMonths &&
      t('catches.bonus', { rate: showRate(bonusRate), term: showTerm(bonusMonths) }),
    balanceCap && t('catches.cap', { amount: showPounds(balanceCap) }),
    maxMonthlyDeposit && t('catches.regular', { amount: showPounds(maxMonthlyDeposit) }),
    noticeDays && t('catches.notice', { term: t('days', { count: noticeDays }) }),
    category === 'savings' &&
      kind === 'fixed' &&
      fixedMonths &&
      t('catches.fixed', { term: showTerm(fixedMonths) }),
    ...laterRates,
    balanceLeft &&
      Number(balanceLeft) &&
      t('catches.balanceLeft', { amount: showGbp(balanceLeft) }),
    monthlyFee && Number(monthlyFee) && t('catches.monthlyFee', { amount: showPounds(monthlyFee) }),
    upfrontFee && Number(upfrontFee) && t('catches.upfrontFee', { amount: showPounds(upfrontFee) }),
    cashback && Number(cashback) && t('catches.cashback', { amount: showPounds(cashback) }),
    Number(earlyRepaymentCharge) &&
      t('catches.earlyRepayment', { rate: `${showNumber(Number(earlyRepaymentCharge))}%` }),
    largerLoan
      ? t('catches.largerLoan', {
          amount: showPounds(largerLoan.amount),
          saving: showGbp(largerLoan.saving),
        })
      : tiers.length && t('catches.tiers'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export const formatPerMonth = (amount: string) =>
  t('figures.perMonth', { amount: showGbp(amount) });

/** A mortgage's first, middle and last rate, each with its payment. */
function listStageFacts({ stages: [first, ...later] = [] }: Illustration): Fact[] {
  const slots = { first, middle: later.at(-2), last: later.at(-1) };
  return (['first', 'middle', 'last'] as const).map(slot => {
    const stage = slots[slot];
    return {
      label: t(`figures.stages.${slot}`),
      value:
        stage &&
        t('figures.stage', {
          amount: showGbp(stage.monthlyPayment),
          rate: showRate(stage.rate),
          term: showTerm(stage.months),
        }),
    };
  });
}

const buildMoneyFact = (label: string, amount: string | false | undefined): Fact => ({
  label,
  value: amount ? showGbp(amount) : undefined,
});

const hasSeparateInterest = ({ illustration }: MarketOffer) =>
  illustration?.afterTax || illustration?.interest !== illustration?.earnings;

/** Interest is left out where it only repeats the earnings of every offer that is `shown`. */
export function listFigureFacts(offer: MarketOffer, shown = [offer]): Fact[] {
  const figures = offer.illustration ?? {};
  const { aprc, afterTax, interest, monthlyDeposit } = figures;
  const fees = buildMoneyFact(t('figures.fees'), figures.fees !== '0.00' && figures.fees);
  if (offer.category === 'mortgage') {
    const ranking = findRankingFigure(offer);
    return [
      buildMoneyFact(t('figures.dealInterest'), figures.dealInterest),
      fees,
      buildMoneyFact(
        t('figures.monthlyCost'),
        ranking && toDecimal(BigInt(Math.round(-ranking.worth)), 'GBP'),
      ),
      buildMoneyFact(t('figures.balanceLeft'), figures.balanceLeft),
      ...listStageFacts(figures),
      buildMoneyFact(t('figures.lifetimeTotal'), figures.totalRepayable),
      { label: t('figures.aprc'), value: aprc && showRate(aprc) },
    ];
  }
  return [
    buildMoneyFact(t('figures.monthlyPayment'), figures.monthlyPayment),
    buildMoneyFact(t('figures.monthlyDeposit'), monthlyDeposit),
    buildMoneyFact(t('figures.interest'), shown.some(hasSeparateInterest) && interest),
    fees,
    buildMoneyFact(t('figures.tax'), figures.tax),
    // A regular saver may never hold the whole amount, so its chart gives its balance instead.
    buildMoneyFact(
      t(afterTax ? 'figures.balanceBeforeTax' : 'figures.finalBalance'),
      !monthlyDeposit && figures.finalBalance,
    ),
  ];
}

// prettier-ignore
const TERMS = [
  'kind', 'isa', 'aer', 'grossRate', 'interestPaid', 'bonusRate', 'bonusMonths', 'balanceCap',
  'rateAboveCap', 'noticeDays', 'maxMonthlyDeposit', 'initialRate', 'fixedMonths', 'secondRate',
  'secondMonths', 'laterRate', 'apr', 'platformFee', 'platformFeeCap', 'fundFee', 'monthlyPremium',
  'premiumPerThousand', 'excess', 'upfrontFee', 'cashback', 'earlyRepaymentCharge',
  'monthlyFee', 'endsOn',
] as const;

function showTermOfOffer(name: (typeof TERMS)[number], value: string) {
  if (name === 'earlyRepaymentCharge')
    return Number(value) ? t('facts.upTo', { rate: showRate(value) }) : t('facts.none');
  if (name === 'noticeDays') return t('days', { count: Number(value) });
  const type = name === 'grossRate' ? 'rate' : getFieldType(name);
  if (type === 'whole') return showTerm(Number(value));
  if (type === 'day') return showDate(value);
  return type === 'rate'
    ? showRate(value)
    : type === 'pounds'
      ? showPounds(value)
      : showChoice(value);
}

export const listTermFacts = (offer: MarketOffer): Fact[] =>
  TERMS.map(name => {
    const isAbsent = offer[name] === false || (name === 'cashback' && !Number(offer.cashback));
    const value = isAbsent ? null : formatCell(offer[name] ?? undefined);
    const label = t(`facts.${name === 'apr' && offer.category === 'mortgage' ? 'aprc' : name}`);
    if (value !== null) return { label, value: showTermOfOffer(name, value) };
    // A blank would read as no charge.
    const isUnstated = name === 'earlyRepaymentCharge' && offer.category === 'mortgage';
    return { label, value: isUnstated ? t('facts.askLender') : undefined };
  });

export const listTierFacts = ({ tiers }: MarketOffer): Fact[] =>
  tiers.map(({ from, rate }) => ({
    label: t('facts.tier', { amount: showPounds(from) }),
    value: showRate(rate),
  }));

export const buildCommissionFact = ({ commission }: MarketOffer): Fact => ({
  label: t('offer.commission'),
  value: commission ? t('offer.paid', { amount: showPounds(commission) }) : t('offer.unpaid'),
});

export function formatEligibility({ criteria: { outcome, checks } }: MarketOffer) {
  const criteria = checks
    .filter(check => check.outcome === outcome)
    .map(check => check.text)
    .join('; ');
  return t(`criteria.${outcome}`, { criteria });
}

/** Returns a warning if the highest savings rate in the list is not the offer that earns most. */
export function describeMisleadingRate(offers: readonly MarketOffer[]) {
  const [first] = offers;
  if (!first?.aer) return undefined;
  const highestRate = offers.reduce((a, b) => (Number(b.aer) > Number(a.aer) ? b : a));
  const gap = (findRankingFigure(first)?.worth ?? 0) - (findRankingFigure(highestRate)?.worth ?? 0);
  return gap > 0 && highestRate.aer
    ? t(first.illustration?.afterTax ? 'list.rateTrapAfterTax' : 'list.rateTrap', {
        rate: showRate(highestRate.aer),
        gap: showMoney(BigInt(gap), 'GBP'),
      })
    : undefined;
}
