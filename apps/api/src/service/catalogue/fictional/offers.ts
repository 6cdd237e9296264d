import type { OfferCategory, OfferFields, OfferKind } from '@florin/contract';
import { calculateAprc, formatRate, repayLoan, repayMortgage } from '@florin/offers';
import { inLondon } from '#lib/time/clock';
import { formatPence, parseMortgageTerms, parseStatedExample } from '#service/catalogue/figures';
import { FICTIONAL_PARTNERS } from './partners';

type Brand = keyof typeof FICTIONAL_PARTNERS;
type Terms = Partial<OfferFields>;
type Row = [Brand, OfferKind, title: string, summary: string, Terms];

// prettier-ignore
const SAVINGS: Row[] = [
  ['quill', 'regular', 'Monthly Habit Saver', 'Pay in up to £300 a month for a year.', { aer: '7', maxMonthlyDeposit: '300', fixedMonths: 12, laterRate: '1.5', commission: '25' }],
  ['tarn', 'regular', 'Steady Saver', 'Pay in up to £500 a month for a year.', { aer: '5.75', maxMonthlyDeposit: '500', fixedMonths: 12, laterRate: '2.75' }],
  ['pip', 'easy_access', 'Welcome Boost Saver', 'A bonus for the first six months. Withdraw at any time.', { aer: '5.1', interestPaid: 'monthly', bonusRate: '2.35', bonusMonths: 6, commission: '40' }],
  ['osk', 'easy_access', 'Small Pot Saver', 'A high rate on the first £3,000.', { aer: '6', interestPaid: 'monthly', balanceCap: '3000', rateAboveCap: '1.5', commission: '15' }],
  ['fen', 'easy_access', 'Everyday Access', 'One rate on everything, with no bonus to run out.', { aer: '4.1', interestPaid: 'monthly' }],
  ['quill', 'easy_access', 'Step Up Saver', 'The rate rises with your balance.', { aer: '3.2', tier1From: '10000', tier1Rate: '4', tier2From: '50000', tier2Rate: '4.6', commission: '20' }],
  ['pip', 'easy_access', 'Members Plus Saver', 'A higher rate for a monthly membership fee.', { aer: '4.85', interestPaid: 'monthly', monthlyFee: '5', commission: '30' }],
  ['tarn', 'notice', '95 Day Notice Account', 'Give 95 days’ notice to withdraw.', { aer: '4.35', noticeDays: 95, minAmount: '1000' }],
  ['osk', 'notice', '30 Day Notice Account', 'Give 30 days’ notice to withdraw.', { aer: '4.2', interestPaid: 'monthly', noticeDays: 30, minAmount: '500', commission: '10' }],
  ['osk', 'fixed', 'One Year Fixed Bond', 'No withdrawals for a year.', { aer: '4.65', fixedMonths: 12, laterRate: '2', minAmount: '1000', commission: '20' }],
  ['fen', 'fixed', 'Two Year Fixed Bond', 'No withdrawals for two years.', { aer: '4.45', fixedMonths: 24, laterRate: '2', minAmount: '1000' }],
  ['tarn', 'fixed', 'Five Year Fixed Bond', 'No withdrawals for five years.', { aer: '4.3', fixedMonths: 60, laterRate: '2', minAmount: '2000', commission: '35' }],
  ['pip', 'easy_access', 'Easy Access Cash ISA', 'Free of tax. Withdraw at any time.', { isa: true, aer: '4.15', interestPaid: 'monthly', commission: '25' }],
  ['tarn', 'fixed', 'One Year Fixed Cash ISA', 'Free of tax, and fixed for a year.', { isa: true, aer: '4.4', fixedMonths: 12, laterRate: '2', minAmount: '500' }],
  ['fen', 'fixed', 'Two Year Fixed Cash ISA', 'Free of tax, and fixed for two years.', { isa: true, aer: '4.25', fixedMonths: 24, laterRate: '2', minAmount: '1000', commission: '15' }],
];

// prettier-ignore
const LOANS: Row[] = [
  ['quill', 'personal', 'Quillmere Personal Loan', 'Fixed payments, with the lowest rate from £7,500.', { apr: '6.1', tier1From: '1000', tier1Rate: '13.9', tier2From: '5000', tier2Rate: '7.4', tier3From: '7500', tier3Rate: '6.1', minIncome: '15000', commission: '90' }],
  ['osk', 'personal', 'Oskerby Clear Loan', 'One rate for every amount.', { apr: '6.9', minAmount: '3000', minIncome: '12000' }],
  ['bram', 'personal', 'Bramblewick Flex Loan', 'Overpay whenever you like, at no charge.', { apr: '8.4', minAge: 21, commission: '140' }],
  ['lark', 'personal', 'Larkhithe Prime Loan', 'A low rate for higher incomes.', { apr: '5.8', minAmount: '7500', maxAmount: '35000', maxMonths: 60, minIncome: '35000', commission: '60' }],
  ['fen', 'personal', 'Fenlarrow Community Loan', 'Smaller loans with no minimum income.', { apr: '11.9', minAmount: '500', maxAmount: '15000', maxMonths: 60 }],
  ['pip', 'car', 'Pipwhistle Car Loan', 'Buy from any seller and own the car from the start.', { apr: '6.4', tier1From: '3000', tier1Rate: '8.9', tier2From: '7000', tier2Rate: '6.4', minAmount: '3000', minAge: 21, minIncome: '18000', commission: '110' }],
  ['bram', 'car', 'Bramblewick Electric Car Loan', 'For new and used electric cars.', { apr: '6.6', minAmount: '5000', maxAmount: '50000', minIncome: '22000', commission: '120' }],
  ['tarn', 'home_improvement', 'Tarnwold Home Improvement Loan', 'For homeowners, and not secured on your home.', { apr: '6.3', minAmount: '5000', maxAmount: '40000', maxMonths: 120, homeownersOnly: true, commission: '75' }],
];

// prettier-ignore
const MORTGAGES: Row[] = [
  ['wend', 'fixed', 'Two Year Fix, Low Rate', 'A low first rate with a larger fee.', { initialRate: '3.89', fixedMonths: 24, laterRate: '7.74', upfrontFee: '1499', earlyRepaymentCharge: '2', maxLtv: '60', commission: '450' }],
  ['tarn', 'fixed', 'Two Year Fix, No Fee', 'Nothing to pay up front.', { initialRate: '4.44', fixedMonths: 24, laterRate: '6.49', earlyRepaymentCharge: '2', maxLtv: '75' }],
  ['quill', 'fixed', 'Five Year Fix', 'The same payment for five years.', { initialRate: '4.19', fixedMonths: 60, laterRate: '6.99', upfrontFee: '999', earlyRepaymentCharge: '5', maxLtv: '75', commission: '400' }],
  ['fen', 'fixed', 'First Home Five Year Fix', 'For a deposit of 5% or more.', { initialRate: '5.09', fixedMonths: 60, laterRate: '6.74', cashback: '500', earlyRepaymentCharge: '5', maxLtv: '95', maxAmount: '500000', commission: '300' }],
  ['osk', 'fixed', 'Ten Year Fix', 'The same payment for ten years.', { initialRate: '4.69', fixedMonths: 120, laterRate: '7.24', upfrontFee: '995', earlyRepaymentCharge: '6', maxLtv: '80', minMonths: 120 }],
  ['wend', 'tracker', 'Two Year Tracker', 'Follows the Bank Rate for two years.', { initialRate: '4.35', fixedMonths: 24, laterRate: '7.74', upfrontFee: '499', cashback: '250', earlyRepaymentCharge: '0', maxLtv: '85', commission: '380' }],
  ['tarn', 'tracker', 'Stepped Tracker', 'Tracks for two years, then three at a discount.', { initialRate: '4.55', fixedMonths: 24, secondRate: '5.74', secondMonths: 36, laterRate: '6.49', upfrontFee: '799', earlyRepaymentCharge: '1', maxLtv: '90' }],
];

// prettier-ignore
const INVESTMENTS: Row[] = [
  ['marl', 'isa', 'Global Index ISA', 'One fund that follows world shares.', { platformFee: '0.15', platformFeeCap: '375', fundFee: '0.22', minAmount: '500' }],
  ['yarr', 'isa', 'Managed Portfolio ISA', 'Chosen and rebalanced for you.', { platformFee: '0.65', fundFee: '0.2', minAmount: '100', commission: '80' }],
  ['osk', 'isa', 'Flat Fee ISA', 'One monthly fee, however much you hold.', { platformFee: '0', fundFee: '0.12', monthlyFee: '4.99', commission: '50' }],
  ['marl', 'general', 'General Investment Account', 'Index funds with no yearly allowance.', { platformFee: '0.25', fundFee: '0.14', commission: '30' }],
  ['yarr', 'pension', 'Personal Pension', 'You cannot take the money until the minimum pension age.', { platformFee: '0.45', platformFeeCap: '600', fundFee: '0.18', maxAge: 74, commission: '100' }],
  ['pip', 'pension', 'Flat Fee Pension', 'One monthly fee. Locked until the minimum pension age.', { platformFee: '0', fundFee: '0.15', monthlyFee: '9.99', maxAge: 74 }],
];

// prettier-ignore
const INSURANCE: Row[] = [
  ['hob', 'home', 'Contents Cover', 'Your belongings against fire, flood and theft.', { monthlyPremium: '4.5', premiumPerThousand: '0.08', excess: '200', maxAmount: '100000', commission: '22' }],
  ['sel', 'home', 'Buildings and Contents', 'Your home and what is in it.', { monthlyPremium: '11', premiumPerThousand: '0.03', excess: '250', upfrontFee: '25', maxAmount: '750000', homeownersOnly: true, commission: '35' }],
  ['hob', 'travel', 'Worldwide Travel', 'Trips of up to 31 days, with medical costs.', { monthlyPremium: '6.25', excess: '75', maxAmount: '5000000', maxAge: 69, commission: '12' }],
  ['sel', 'travel', 'Europe Travel', 'Trips in Europe of up to 45 days.', { monthlyPremium: '3.4', excess: '100', maxAmount: '2000000', maxAge: 79 }],
  ['sel', 'life', 'Level Term Life', 'A fixed sum for your family if you die during the term.', { monthlyPremium: '2.5', premiumPerThousand: '0.05', minAmount: '25000', maxAmount: '1000000', maxAge: 60, commission: '120' }],
  ['fen', 'life', 'Family Life Cover', 'No medical for smaller sums.', { monthlyPremium: '1', premiumPerThousand: '0.07', minAmount: '10000', maxAmount: '300000', maxAge: 55 }],
  ['hob', 'pet', 'Lifetime Pet Cover', 'Vets’ bills for a cat or a dog, renewed each year.', { monthlyPremium: '9', premiumPerThousand: '1.6', excess: '99', maxAmount: '12000', commission: '18' }],
];

// prettier-ignore
const CATALOGUE: [OfferCategory, Row[], usualTerms: Terms][] = [
  ['savings', SAVINGS, { interestPaid: 'yearly', protection: 'fscs', minAmount: '1', maxAmount: '1000000' }],
  ['loan', LOANS, { minAmount: '1000', maxAmount: '25000', minMonths: 12, maxMonths: 84, exampleAmount: '10000', exampleMonths: 48 }],
  ['mortgage', MORTGAGES, { minAmount: '25000', maxAmount: '1500000', minMonths: 60, maxMonths: 480, maxAge: 70, minIncome: '20000', warning: 'home_at_risk', exampleAmount: '200000', exampleMonths: 300 }],
  ['investment', INVESTMENTS, { warning: 'capital_at_risk', protection: 'fscs' }],
  ['insurance', INSURANCE, { protection: 'fscs' }],
];

/** Completes a credit offer's representative example from its own rates. */
export function withWorkedExample(fields: OfferFields): OfferFields {
  if (!fields.exampleAmount) return fields;
  const { amount, months, apr } = parseStatedExample(fields);
  const terms = parseMortgageTerms(fields);
  const { monthlyPayment, total, stages } =
    fields.category === 'loan'
      ? repayLoan(amount, apr, months)
      : repayMortgage(amount, terms, months);
  return {
    ...fields,
    apr: fields.apr ?? formatRate(calculateAprc(amount - terms.upfrontFee, stages), 1),
    exampleMonthly: formatPence(monthlyPayment),
    exampleTotal: formatPence(total),
  };
}

/** The sandbox's offers. Every firm and figure is invented. */
export const buildFictionalOffers = (today: string): OfferFields[] =>
  CATALOGUE.flatMap(([category, rows, usualTerms]) =>
    rows.map(([brand, kind, title, summary, terms], index) => {
      const { name, domains } = FICTIONAL_PARTNERS[brand];
      const code = `${category}-${String(index + 1).padStart(2, '0')}`;
      const url = `https://${domains[0]}/${code}`;
      const termsCheckedOn = inLondon(today)
        .minus({ days: index * 2 })
        .toFormat('yyyy-MM-dd');
      const listing = { code, partner: name, title, category, kind, summary, url, termsCheckedOn };
      return withWorkedExample({ ...listing, status: 'published', ...usualTerms, ...terms });
    }),
  );
