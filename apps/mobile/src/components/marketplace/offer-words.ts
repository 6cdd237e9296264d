import { cellText, typeOfField, type Illustration, type MarketOffer } from '@florin/contract';
import { toMinor } from '@florin/money';
import { showChoice } from '@/components/catalogue/offer-fields';
import { i18n } from '@/locales';
import { showDate, showTerm } from '@/locales/dates';
import { showMoney, showNumber } from '@/locales/numbers';

const t = i18n.getFixedT(null, 'marketplace');

export interface Fact {
  label: string;
  value: string;
}

const money = (amount: string) => showMoney(amount, 'GBP');

/** For round figures, such as limits: `£8,000`. */
export const showPounds = (amount: string | bigint) =>
  showMoney(amount, 'GBP').replace(/[.,]00(?!\d)/, '');

/** Keeps the decimals that the rate is quoted with. */
const showRate = (rate: string) =>
  `${showNumber(rate, { minimumFractionDigits: rate.split('.')[1]?.length ?? 0 })}%`;

const LEADS = ['earnings', 'totalRepayable', 'yearlyCost', 'totalCost'] as const;

/** The figure in pounds that an offer is ranked by. `worth` is higher the better it is. */
export function leadOf({ illustration }: MarketOffer) {
  const name = LEADS.find(lead => illustration?.[lead] !== undefined);
  const amount = name && illustration?.[name];
  if (!name || !amount) return undefined;
  const worth = toMinor(amount, 'GBP') * (name === 'earnings' ? 1n : -1n);
  return { label: t(`leads.${name}`), value: money(amount), worth };
}

/** What an advert would shout. */
export function headlineOf(offer: MarketOffer) {
  const { aer, apr, initialRate, fixedMonths = 0, platformFee, fundFee, excess } = offer;
  if (aer) return t('headline.aer', { rate: showRate(aer) });
  if (initialRate)
    return t('headline.initialRate', { rate: showRate(initialRate), term: showTerm(fixedMonths) });
  if (apr) return t('headline.apr', { rate: showRate(apr) });
  if (platformFee)
    return t('headline.charges', { rate: `${showNumber(Number(platformFee) + Number(fundFee))}%` });
  return excess && t('headline.excess', { amount: showPounds(excess) });
}

/** What the advert would leave to the small print. */
export function catchesOf(offer: MarketOffer) {
  const { bonusRate, bonusMonths, balanceCap, maxMonthlyDeposit, noticeDays, fixedMonths } = offer;
  const { laterRate, secondRate, monthlyFee, upfrontFee, category, kind, tiers } = offer;
  return [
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
    ...[secondRate, laterRate].map(rate => rate && t('catches.later', { rate: showRate(rate) })),
    monthlyFee && Number(monthlyFee) && t('catches.monthlyFee', { amount: showPounds(monthlyFee) }),
    upfrontFee && Number(upfrontFee) && t('catches.upfrontFee', { amount: showPounds(upfrontFee) }),
    tiers.length && t('catches.tiers'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export const perMonth = (amount: string) => t('figures.perMonth', { amount: money(amount) });

const FIGURES = ['monthlyPayment', 'monthlyDeposit', 'interest', 'fees', 'finalBalance'] as const;

export function figuresOf(illustration: Illustration | null): Fact[] {
  if (!illustration) return [];
  const { aprc } = illustration;
  return [
    ...FIGURES.flatMap(name => {
      const amount = illustration[name];
      const saysNothingNew = amount === '0.00' || amount === illustration.earnings;
      return amount && !saysNothingNew
        ? [{ label: t(`figures.${name}`), value: money(amount) }]
        : [];
    }),
    ...(aprc ? [{ label: t('figures.aprc'), value: showRate(aprc) }] : []),
  ];
}

export const stagesOf = (illustration: Illustration | null): Fact[] =>
  (illustration?.stages ?? []).map(({ months, rate, monthlyPayment }) => ({
    label: t('figures.stage', { term: showTerm(months), rate: showRate(rate) }),
    value: perMonth(monthlyPayment),
  }));

// prettier-ignore
const TERMS = [
  'kind', 'aer', 'grossRate', 'interestPaid', 'bonusRate', 'bonusMonths', 'balanceCap',
  'rateAboveCap', 'noticeDays', 'maxMonthlyDeposit', 'initialRate', 'fixedMonths', 'secondRate',
  'secondMonths', 'laterRate', 'apr', 'platformFee', 'platformFeeCap', 'fundFee', 'monthlyPremium',
  'premiumPerThousand', 'excess', 'upfrontFee', 'monthlyFee', 'endsOn',
] as const;

function showTermOfOffer(name: (typeof TERMS)[number], value: string) {
  if (name === 'noticeDays') return t('days', { count: Number(value) });
  const type = name === 'grossRate' ? 'rate' : typeOfField(name);
  if (type === 'whole') return showTerm(Number(value));
  if (type === 'day') return showDate(value);
  return type === 'rate'
    ? showRate(value)
    : type === 'pounds'
      ? showPounds(value)
      : showChoice(value);
}

export const termsOf = (offer: MarketOffer): Fact[] =>
  TERMS.flatMap(name => {
    const value = cellText(offer[name] ?? undefined);
    const label = t(`facts.${name === 'apr' && offer.category === 'mortgage' ? 'aprc' : name}`);
    return value === null ? [] : [{ label, value: showTermOfOffer(name, value) }];
  });

export const tiersOf = ({ tiers }: MarketOffer): Fact[] =>
  tiers.map(({ from, rate }) => ({
    label: t('facts.tier', { amount: showPounds(from) }),
    value: showRate(rate),
  }));

export const commissionOf = ({ commission }: MarketOffer): Fact => ({
  label: t('offer.commission'),
  value: commission ? t('offer.paid', { amount: showPounds(commission) }) : t('offer.unpaid'),
});

export function verdictOf({ criteria: { outcome, checks } }: MarketOffer) {
  const criteria = checks
    .filter(check => check.outcome === outcome)
    .map(check => check.text)
    .join('; ');
  return t(`criteria.${outcome}`, { criteria });
}

/** Says so when the highest savings rate on show is not the one that earns most. */
export function rateTrapIn(offers: readonly MarketOffer[]) {
  const [first] = offers;
  if (!first?.aer) return undefined;
  const loudest = offers.reduce((a, b) => (Number(b.aer) > Number(a.aer) ? b : a));
  const gap = (leadOf(first)?.worth ?? 0n) - (leadOf(loudest)?.worth ?? 0n);
  return gap > 0n && loudest.aer
    ? t('list.rateTrap', { rate: showRate(loudest.aer), gap: showMoney(gap, 'GBP') })
    : undefined;
}
