import type { FieldProblem, OfferFields } from '@florin/contract';
import {
  aprcOf,
  paymentFollowsFromApr,
  pounds,
  rateFor,
  rateText,
  repayLoan,
  repayMortgage,
  roundPounds,
  totalsAgree,
  type Pence,
} from '@florin/offers';
import { limitsOf, takesAmountAndTerm } from './criteria';
import { mortgageTermsOf, statedExample, tiersOf } from './figures';

type Example = ReturnType<typeof statedExample>;

/** The first way in which a credit offer's representative example fails to follow from its rates. */
export function exampleProblems(fields: OfferFields): FieldProblem[] {
  if (fields.category !== 'loan' && fields.category !== 'mortgage') return [];
  const example = statedExample(fields);
  const check = fields.category === 'loan' ? checkLoan : checkMortgage;
  const problem = checkRange(fields, example) ?? check(fields, example);
  return problem ? [problem] : [];
}

function checkRange(fields: OfferFields, { amount, months }: Example): FieldProblem | undefined {
  const limits = limitsOf(fields);
  if (amount === 0 || !takesAmountAndTerm(limits, { amount })) {
    return { field: 'exampleAmount', message: 'The example must use an amount that is on offer.' };
  }
  if (!takesAmountAndTerm(limits, { months })) {
    return { field: 'exampleMonths', message: 'The example must use a term that is on offer.' };
  }
}

function checkLoan(fields: OfferFields, example: Example): FieldProblem | undefined {
  const { amount, months, apr, monthlyPayment } = example;
  const tierApr = rateFor(amount, apr, tiersOf(fields));
  if (tierApr !== apr) {
    const message = `The representative example borrows ${roundPounds(amount)}, and the tiers give that ${rateText(tierApr, 1)}% APR.`;
    return { field: 'apr', message };
  }
  return paymentFollowsFromApr(example)
    ? checkTotal(example, monthlyPayment * months)
    : wrongPayment(example, `${rateText(apr, 1)}% APR`, repayLoan(amount, apr, months));
}

function checkMortgage(fields: OfferFields, example: Example): FieldProblem | undefined {
  const terms = mortgageTermsOf(fields);
  const worked = repayMortgage(example.amount, terms, example.months);
  if (Math.abs(worked.monthlyPayment - example.monthlyPayment) > 1) {
    return wrongPayment(example, `${fields.initialRate}%`, worked);
  }
  const aprc = aprcOf(example.amount - terms.upfrontFee, worked.stages);
  if (aprc !== example.apr) {
    const message = `The representative example’s payments and fee give an APRC of ${rateText(aprc, 1)}%.`;
    return { field: 'apr', message };
  }
  return checkTotal(example, worked.total);
}

const wrongPayment = (
  { amount, months, monthlyPayment }: Example,
  rate: string,
  worked: { monthlyPayment: Pence },
): FieldProblem => ({
  field: 'exampleMonthly',
  message: `The representative example does not follow from its rate: ${roundPounds(amount)} over ${months} months at ${rate} is ${pounds(worked.monthlyPayment)} a month, not ${pounds(monthlyPayment)}.`,
});

function checkTotal({ total, months }: Example, worked: Pence): FieldProblem | undefined {
  if (totalsAgree(total, worked, months)) return undefined;
  const message = `The representative example adds up to ${pounds(worked)}, not ${pounds(total)}.`;
  return { field: 'exampleTotal', message };
}
