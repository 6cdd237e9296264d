import type { FieldProblem, OfferFields } from '@florin/contract';
import {
  calculateAprc,
  paymentFollowsFromApr,
  pounds,
  selectTierRate,
  formatRate,
  repayLoan,
  repayMortgage,
  roundPounds,
  totalsAgree,
  type Pence,
} from '@florin/offers';
import { parseLimits, acceptsAmountAndTerm } from './limits';
import { parseMortgageTerms, parseStatedExample, parseTiers } from './figures';

type Example = ReturnType<typeof parseStatedExample>;

/** Checks a credit offer's representative example against its rates. */
export function checkExample(fields: OfferFields): FieldProblem[] {
  if (fields.category !== 'loan' && fields.category !== 'mortgage') return [];
  const example = parseStatedExample(fields);
  const outOfRange = checkRange(fields, example);
  if (outOfRange.length > 0) return outOfRange;
  return fields.category === 'loan' ? checkLoan(fields, example) : checkMortgage(fields, example);
}

function checkRange(fields: OfferFields, { amount, months }: Example) {
  const limits = parseLimits(fields);
  const problems: FieldProblem[] = [];
  if (amount === 0 || !acceptsAmountAndTerm(limits, { amount })) {
    const message = 'The example must use an amount that is on offer.';
    problems.push({ field: 'exampleAmount', message });
  }
  if (!acceptsAmountAndTerm(limits, { months })) {
    const message = 'The example must use a term that is on offer.';
    problems.push({ field: 'exampleMonths', message });
  }
  return problems;
}

function checkLoan(fields: OfferFields, example: Example): FieldProblem[] {
  const { amount, months, apr, monthlyPayment, total } = example;
  const tierApr = selectTierRate(amount, apr, parseTiers(fields));
  if (tierApr !== apr) {
    const message = `The representative example borrows ${roundPounds(amount)}, and the tiers give that ${formatRate(tierApr, 1)}% APR.`;
    return [{ field: 'apr', message }];
  }
  if (paymentFollowsFromApr(example)) return checkTotal(example, monthlyPayment * months);
  const worked = repayLoan(amount, apr, months);
  // If the payment and the total agree with each other, it may be the rate that is wrong.
  const isConsistent = totalsAgree(total, monthlyPayment * months, months);
  return [
    wrongPayment(example, `${formatRate(apr, 1)}% APR`, worked),
    ...(isConsistent ? [] : checkTotal(example, worked.total)),
  ];
}

function checkMortgage(fields: OfferFields, example: Example) {
  const terms = parseMortgageTerms(fields);
  const worked = repayMortgage(example.amount, terms, example.months);
  const problems: FieldProblem[] = [];
  if (Math.abs(worked.monthlyPayment - example.monthlyPayment) > 1) {
    problems.push(wrongPayment(example, `${fields.initialRate}%`, worked));
  }
  const aprc = calculateAprc(example.amount - terms.upfrontFee, worked.stages);
  if (aprc !== example.apr) {
    const message = `The representative example’s payments and fee give an APRC of ${formatRate(aprc, 1)}%.`;
    problems.push({ field: 'apr', message });
  }
  return [...problems, ...checkTotal(example, worked.total)];
}

const wrongPayment = (
  { amount, months, monthlyPayment }: Example,
  rate: string,
  worked: { monthlyPayment: Pence },
): FieldProblem => ({
  field: 'exampleMonthly',
  message: `The representative example does not follow from its rate: ${roundPounds(amount)} over ${months} months at ${rate} is ${pounds(worked.monthlyPayment)} a month, not ${pounds(monthlyPayment)}.`,
});

function checkTotal({ total, months }: Example, worked: Pence): FieldProblem[] {
  if (totalsAgree(total, worked, months)) return [];
  const message = `The representative example adds up to ${pounds(worked)}, not ${pounds(total)}.`;
  return [{ field: 'exampleTotal', message }];
}
