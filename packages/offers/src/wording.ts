import { formatMoney } from '@florin/money';
import type { Repayment } from './credit';
import { TAX_RULES } from './tax';
import type { Pence, Percent } from './units';

/** The limit is per person and per banking licence. Several brands can share one licence. */
export const FSCS_DEPOSIT_LIMIT: Pence = 120_000_00;

export const pounds = (pence: Pence) => formatMoney(BigInt(pence), 'GBP');

/** For limits and other round figures: `£120,000`. */
export const roundPounds = (pence: Pence) => pounds(pence).replace(/\.00$/, '');

/** An APR has at least one decimal and every other rate at least two: `6.9`, `4.10`, `0.125`. */
export const formatRate = (rate: Percent, decimals = 2) =>
  Number(rate.toFixed(decimals)) === rate ? rate.toFixed(decimals) : String(rate);

const limit = roundPounds(FSCS_DEPOSIT_LIMIT);

export const WARNINGS = {
  home_at_risk: 'Your home may be repossessed if you do not keep up repayments on your mortgage.',
  capital_at_risk:
    'The value of investments can fall as well as rise, and you may get back less than you put in.',
  above_fscs_limit: `With its interest, this amount would pass the ${limit} that the FSCS covers for each banking licence. The rest would not be protected.`,
  unprotected: 'Not protected by the FSCS. If this firm fails, you could lose all of your money.',
};

export const NOTICES = {
  not_whole_market: 'This is not the whole market, and it is not advice.',
  illustration:
    'Figures are illustrations, before tax unless they say otherwise, and assume that variable rates stay as they are. The partner decides whether to accept you, and on what terms.',
  tax: `Tax follows gov.uk’s figures of ${TAX_RULES.published}. It assumes that you have no other interest and stay in your tax band.`,
  plan: 'This plan is an illustration, not advice. It assumes that you hold nothing else with these firms.',
};

export interface Operator {
  name: string;
  address: string;
}

export const creditBrokerNotice = (operator: Operator) =>
  `For loans and mortgages listed here, Florin is a credit broker, not the lender. Florin is run by ${operator.name}, ${operator.address}.`;

export const PROTECTION = {
  savings: `Eligible deposits are protected by the FSCS up to ${limit} for each person and banking licence.`,
  investment:
    'The FSCS may pay compensation if the firm fails. It does not cover a fall in the value of your investments.',
  insurance: 'The FSCS may pay valid claims if the insurer fails.',
  unprotected: 'Not protected by the FSCS.',
};

interface Example {
  amount: Pence;
  months: number;
  apr: Percent;
  monthlyPayment: Pence;
  total: Pence;
}

function formatLoanPayments({ amount, months, monthlyPayment, total }: Example) {
  const last = total === amount ? total - monthlyPayment * (months - 1) : monthlyPayment;
  return last === monthlyPayment
    ? `${months} monthly payments of ${pounds(monthlyPayment)}`
    : `${months - 1} monthly payments of ${pounds(monthlyPayment)} and a last one of ${pounds(last)}`;
}

export const formatLoanExample = ({ amount, months, apr, monthlyPayment, total }: Example) =>
  `Borrow ${roundPounds(amount)} over ${months} months at ${formatRate(apr, 1)}% a year (fixed), with no fees. ` +
  `Representative ${formatRate(apr, 1)}% APR. ${formatLoanPayments({ amount, months, apr, monthlyPayment, total })}. ` +
  `Total amount payable ${pounds(total)}.`;

export function formatMortgageExample(
  { amount, months, apr, total }: Example,
  { stages }: Repayment,
  { upfrontFee, startsFixed }: { upfrontFee: Pence; startsFixed: boolean },
) {
  const payments = stages.map(
    (stage, index) =>
      `${stage.months} monthly payments of ${pounds(stage.payment)} at ${formatRate(stage.rate)}% ` +
      (index === 0 && startsFixed ? '(fixed)' : '(variable)'),
  );
  return (
    `A repayment mortgage of ${roundPounds(amount)} over ${months} months: ${payments.join(', then ')}. ` +
    `Total amount payable ${pounds(total)}, including ${pounds(total - amount - upfrontFee)} of interest and ` +
    `${upfrontFee ? `a ${roundPounds(upfrontFee)} fee` : 'no fee'}. ` +
    `The overall cost for comparison is ${formatRate(apr, 1)}% APRC representative.`
  );
}
