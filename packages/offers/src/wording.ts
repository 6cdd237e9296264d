import { formatMoney } from '@florin/money';
import type { Repayment } from './credit';
import type { Pence, Percent } from './units';

/** For each person and banking licence, which brands can share. */
export const FSCS_DEPOSIT_LIMIT: Pence = 120_000_00;

export const pounds = (pence: Pence) => formatMoney(BigInt(pence), 'GBP');

/** For limits and other round figures: `£120,000`. */
export const roundPounds = (pence: Pence) => pounds(pence).replace(/\.00$/, '');

/** An APR has at least one decimal and every other rate at least two: `6.9`, `4.10`, `0.125`. */
export const rateText = (rate: Percent, decimals = 2) =>
  Number(rate.toFixed(decimals)) === rate ? rate.toFixed(decimals) : String(rate);

const limit = roundPounds(FSCS_DEPOSIT_LIMIT);

export const WARNINGS = {
  home_at_risk: 'Your home may be repossessed if you do not keep up repayments on your mortgage.',
  capital_at_risk:
    'The value of investments can fall as well as rise, and you may get back less than you put in.',
  above_fscs_limit: `With its interest, this amount would pass the ${limit} that the FSCS covers for each banking licence. The rest would not be protected.`,
};

export const NOTICES = {
  not_whole_market: 'This is not the whole market, and it is not advice.',
  illustration:
    'Figures are illustrations, before tax, and assume that variable rates stay as they are. The partner decides whether to accept you, and on what terms.',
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

export const loanExampleText = ({ amount, months, apr, monthlyPayment, total }: Example) =>
  `Borrow ${roundPounds(amount)} over ${months} months at ${rateText(apr, 1)}% a year (fixed), with no fees. ` +
  `Representative ${rateText(apr, 1)}% APR. ${months} monthly payments of ${pounds(monthlyPayment)}. ` +
  `Total amount payable ${pounds(total)}.`;

export function mortgageExampleText(
  { amount, months, apr, total }: Example,
  { stages }: Repayment,
  { upfrontFee, startsFixed }: { upfrontFee: Pence; startsFixed: boolean },
) {
  const payments = stages.map(
    (stage, index) =>
      `${stage.months} monthly payments of ${pounds(stage.payment)} at ${rateText(stage.rate)}% ` +
      (index === 0 && startsFixed ? '(fixed)' : '(variable)'),
  );
  return (
    `A repayment mortgage of ${roundPounds(amount)} over ${months} months: ${payments.join(', then ')}. ` +
    `Total amount payable ${pounds(total)}, including ${pounds(total - amount - upfrontFee)} of interest and ` +
    `${upfrontFee ? `a ${roundPounds(upfrontFee)} fee` : 'no fee'}. ` +
    `The overall cost for comparison is ${rateText(apr, 1)}% APRC representative.`
  );
}
