import { describe, expect, it } from 'vitest';
import {
  grossFromAer,
  paymentFollowsFromApr,
  repayLoan,
  repayMortgage,
  roundRate,
  createSavingsCalculator,
  solveAprc,
  totalsAgree,
} from '@florin/offers';
import { referenceText } from './reference-file';

const { vectors } = JSON.parse(referenceText('finance-vectors.json'));
const ofKind = (kind: string): any[] => vectors.filter((vector: any) => vector.kind === kind);
const pence = (decimal: string) => Math.round(Number(decimal) * 100);

describe('published figures', () => {
  it.each(ofKind('loan'))('$id', ({ input, published, reproduces }) => {
    const [amount, apr, months] = [pence(input.amount), Number(input.aprPct), input.months];
    const monthlyPayment = pence(published.monthly);
    const loan = repayLoan(amount, apr, months);
    const solved = solveAprc(amount, [{ months, payment: monthlyPayment }]);

    expect({
      monthly: loan.monthlyPayment === monthlyPayment,
      total: loan.total === pence(published.total),
      apr: roundRate(solved, 1) === Number(published.aprPct),
    }).toEqual(reproduces);
    expect(paymentFollowsFromApr({ amount, months, apr, monthlyPayment })).toBe(reproduces.monthly);
    expect(totalsAgree(pence(published.total), loan.total, months)).toBe(reproduces.monthly);
  });

  it.each(ofKind('aprc'))('$id', ({ input, published }) => {
    const schedule = input.payments.map((run: any) => ({
      months: run.count,
      payment: pence(run.amount),
    }));
    const last = schedule.at(-1);
    last.months -= 1;
    schedule.push({ months: 1, payment: last.payment + pence(input.extraWithLastPayment) });
    const aprc = solveAprc(pence(input.amount) - pence(input.upfrontFee), schedule);

    expect(aprc.toFixed(6)).toBe(published.aprExactPct);
    expect(roundRate(aprc, 1)).toBe(Number(published.aprPct));
  });

  it.each(ofKind('aprc').filter(vector => vector.reproduces.monthly))(
    '$id, first payment',
    ({ input: { firstPaymentFrom: from, payments } }) => {
      const rates = [{ rate: Number(from.nominalRatePct), months: from.months }];
      const mortgage = repayMortgage(pence(from.principal), { rates, upfrontFee: 0 }, from.months);
      expect(mortgage.monthlyPayment).toBe(pence(payments[0].amount));
    },
  );

  it.each(ofKind('mortgage'))('$id', ({ input, published }) => {
    const [amount, upfrontFee] = [pence(input.amount), pence(input.upfrontFee)];
    const rates = input.stages.map((stage: any) => ({
      rate: Number(stage.nominalRatePct),
      months: stage.months,
    }));
    const worked = repayMortgage(amount, { rates, upfrontFee }, input.months).stages;
    const stated = worked.map((stage, at) => ({
      ...stage,
      payment: pence(published.payments[at]),
    }));

    for (const schedule of [worked, stated]) {
      expect(roundRate(solveAprc(amount - upfrontFee, schedule), 1)).toBe(Number(published.aprPct));
    }
  });

  it.each(ofKind('aer'))('$id', ({ input, published }) => {
    const gross = grossFromAer(Number(published.aerPct), input.paymentsPerYear);
    expect(roundRate(gross, 2)).toBe(Number(input.grossPct));
  });

  it.each(ofKind('regularSaver'))('$id', ({ input, published }) => {
    const deposit = pence(input.monthlyDeposit);
    const run = createSavingsCalculator({
      aer: Number(input.grossPct),
      paymentsPerYear: 1,
      maxMonthlyDeposit: deposit,
      maturity: { months: input.months, laterRate: 0 },
    });
    expect(run(deposit * input.months, input.months).interest).toBe(pence(published.interest));
  });
});
