import { expect, it } from 'vitest';
import { fictionalOffers } from './fictional/offers';
import { publishingProblems, shapeProblems } from './publishing';

const today = '2027-01-06';
const offers = fictionalOffers(today);

function problemsOf(code: string, change = {}) {
  const offer = offers.find(each => each.code === code)!;
  const fields = { ...offer, url: 'https://bank.example/offer', ...change };
  return [
    ...shapeProblems(fields),
    ...publishingProblems(fields, { domains: ['bank.example'], today }),
  ];
}

it('finds nothing wrong with the fictional offers', () => {
  expect(offers.flatMap(offer => problemsOf(offer.code))).toEqual([]);
});

it('allows a link on a subdomain', () => {
  expect(problemsOf('loan-02', { url: 'https://Apply.Bank.example/a?b=c' })).toEqual([]);
});

it.each([
  ['loan-02', { url: 'http://bank.example/' }, 'url', /https/],
  ['loan-02', { url: 'https://notbank.example/' }, 'url', /domain/],
  ['loan-02', { url: 'https://bank.example.other.example/' }, 'url', /domain/],
  ['loan-02', { url: 'https://bank.example@other.example/' }, 'url', /domain/],
  ['loan-02', { apr: '5.9' }, 'exampleMonthly', /5.9% APR is £233.\d\d a month, not £238.03/],
  ['loan-02', { exampleTotal: '11400.00' }, 'exampleTotal', /£11,425.44/],
  ['loan-02', { exampleMonthly: undefined }, 'exampleMonthly', /needed/],
  ['loan-02', { exampleAmount: '100.00' }, 'exampleAmount', /on offer/],
  ['loan-01', { tier3Rate: '6.5' }, 'apr', /tiers give that 6.5%/],
  ['loan-01', { tier3From: '4000.00' }, 'tier3From', /above the one before/],
  ['loan-01', { tier1Rate: '1250' }, 'tier1Rate', /payday/],
  ['loan-02', { title: 'Payday helper' }, 'title', /payday/],
  ['loan-02', { aer: '4.00' }, 'aer', /does not apply/],
  ['loan-02', { kind: 'tracker' }, 'kind', /personal/],
  ['loan-02', { endsOn: '2027-01-05' }, 'endsOn', /has passed/],
  ['loan-02', { termsCheckedOn: '2027-01-07' }, 'termsCheckedOn', /future/],
  ['mortgage-01', { warning: undefined }, 'warning', /home_at_risk/],
  ['mortgage-01', { apr: '3.9' }, 'apr', /APRC of 7\.\d%/],
  ['investment-01', { warning: 'home_at_risk' }, 'warning', /capital_at_risk/],
  ['investment-01', { summary: 'Peer-to-peer lending' }, 'summary', /peer-to-peer/],
  ['savings-03', { bonusMonths: undefined }, 'bonusMonths', /needed/],
  ['savings-03', { bonusRate: '9.00' }, 'bonusRate', /more than aer/],
  ['savings-05', { fixedMonths: 12 }, 'fixedMonths', /fixed or regular/],
  ['savings-08', { noticeDays: undefined }, 'noticeDays', /needed/],
])('refuses %s with %j', (code, change, field, message) => {
  expect(problemsOf(code, change)).toEqual([{ field, message: expect.stringMatching(message) }]);
});
