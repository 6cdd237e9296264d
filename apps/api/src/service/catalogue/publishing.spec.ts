import { expect, it } from 'vitest';
import { checkLink } from './domains';
import { buildFictionalOffers } from './fictional/offers';
import { checkPublishable } from './publishing';

const today = '2027-01-06';
const offers = buildFictionalOffers(today);

function findProblems(code: string, change = {}) {
  const offer = offers.find(each => each.code === code)!;
  const fields = { ...offer, url: 'https://bank.example/offer', ...change };
  return checkPublishable(fields, { domains: ['bank.example'], today });
}

it('finds nothing wrong with the fictional offers', () => {
  expect(offers.flatMap(offer => findProblems(offer.code))).toEqual([]);
});

it('allows a link on a subdomain', () => {
  expect(findProblems('loan-02', { url: 'https://Apply.Bank.example/a?b=c' })).toEqual([]);
});

it.each([
  ['loan-05', { summary: 'Representative 11.9% APR. Repay days early, 100% online.' }],
  ['loan-01', { summary: 'From 6.1% APR, or 7.4% APR under £7,500.' }],
  ['mortgage-01', { summary: '3.89% for two years, with 40% down. Overpay up to 10% a year.' }],
  ['savings-03', { summary: '5.10% AER, then 2.75%. Tax free if ISA rules allow.' }],
  ['savings-10', { summary: 'A guaranteed return.', laterRate: '0.05' }],
  ['insurance-05', { summary: 'Guaranteed acceptance, and 100% of the sum is paid.' }],
  ['mortgage-04', { summary: 'Not a 100% mortgage: you need a deposit of just 5%.' }],
  ['loan-02', { summary: 'From a £3,100 loan. Your rate is guaranteed once approved.' }],
  ['loan-02', { summary: 'A quote does not guarantee approval. 100% online approval.' }],
  ['investment-01', { summary: 'Investing is not risk-free. We can’t guarantee growth.' }],
  ['loan-06', { summary: 'A year’s guarantee at certain approved dealers.' }],
  ['investment-05', { summary: 'Never lose track of a pension.' }],
])('allows %s with %j', (code, change) => {
  expect(findProblems(code, change)).toEqual([]);
});

it('refuses a link to a stranger’s site under the partner’s domain', () => {
  expect(checkLink('https://stranger.github.io/', ['github.io'])).toHaveLength(1);
  expect(checkLink('https://stranger.s3.amazonaws.com/', ['amazonaws.com'])).toHaveLength(1);
  expect(checkLink('https://bank.github.io/a', ['bank.github.io'])).toEqual([]);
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
  ['loan-02', { title: 'Pay Day Loan' }, 'title', /mentions “Pay Day”/],
  ['loan-02', { title: 'Ｐáy–day\u200Dloans' }, 'title', /payday/],
  ['loan-02', { partner: 'Peer 2 Peer Ltd' }, 'partner', /peer-to-peer/],
  ['savings-05', { title: 'IFISA' }, 'title', /mentions “IFISA”/],
  ['savings-05', { title: 'Our IF-ISA' }, 'title', /peer-to-peer/],
  ['savings-05', { title: 'BTC Saver' }, 'title', /crypto/],
  ['loan-02', { summary: 'Guaranteed approval!' }, 'summary', /promise/],
  ['loan-02', { summary: 'Approval is guaranteed' }, 'summary', /promise/],
  ['loan-02', { summary: 'No credit checks.' }, 'summary', /promise/],
  ['investment-01', { summary: 'Risk-free growth' }, 'summary', /promise/],
  ['loan-05', { summary: 'Only 1.9% APR' }, 'summary', /1.9% APR, but the offer’s APR is 11.9%/],
  ['loan-05', { summary: 'An APR of just 1,9 per cent' }, 'summary', /APR is 11.9%/],
  ['loan-05', { title: 'Interest-free loan' }, 'title', /APR is 11.9%/],
  ['savings-05', { title: 'The 9% Saver' }, 'title', /not one of the offer’s rates/],
  ['mortgage-01', { summary: 'Just 3.89% APRC' }, 'summary', /APR is 7/],
  ['loan-02', { title: 'QuickPayday' }, 'title', /payday/],
  ['loan-02', { summary: 'Cash until your next pay cheque' }, 'summary', /payday/],
  ['savings-05', { title: 'BTCSaver' }, 'title', /crypto/],
  ['savings-05', { title: 'DeFi Saver' }, 'title', /crypto/],
  ['savings-05', { summary: 'Earn on digital assets' }, 'summary', /crypto/],
  ['savings-05', { title: 'Peer2PeerSaver' }, 'title', /peer-to-peer/],
  ['savings-05', { title: 'Peer Lending Account' }, 'title', /peer-to-peer/],
  ['loan-02', { summary: 'Guaranteed same-day approval' }, 'summary', /promise/],
  ['loan-02', { summary: 'Guaranteed to be approved' }, 'summary', /promise/],
  ['loan-02', { summary: '100% acceptance' }, 'summary', /promise/],
  ['loan-02', { summary: 'Everyone gets approved' }, 'summary', /promise/],
  ['loan-02', { summary: 'All applications accepted' }, 'summary', /promise/],
  ['loan-02', { summary: 'Nobody is turned down' }, 'summary', /promise/],
  ['loan-02', { summary: 'You can’t be refused' }, 'summary', /promise/],
  ['loan-02', { summary: 'Borrow without a credit search' }, 'summary', /promise/],
  ['loan-05', { summary: 'Pay no interest' }, 'summary', /APR is 11.9%/],
  ['loan-05', { summary: 'Only 1.9% online' }, 'summary', /not one of/],
  ['loan-05', { summary: 'Only 1.9% AER' }, 'summary', /not one of/],
  ['savings-05', { summary: 'Deposit today and earn 9%' }, 'summary', /not one of/],
  ['savings-05', { aer: '460.00' }, 'aer', /too high.*mean 4.6%/],
  ['savings-05', { aer: '46.00' }, 'aer', /mean 4.6%/],
  ['savings-03', { aer: '0.046', bonusRate: '0.01' }, 'aer', /too low.*mean 4.6%/],
  ['mortgage-01', { maxLtv: '0.6' }, 'maxLtv', /mean 60%/],
  ['mortgage-01', { maxLtv: '950' }, 'maxLtv', /mean 95%/],
  ['mortgage-01', { initialRate: '389.00' }, 'initialRate', /mean 3.89%/],
  ['investment-01', { fundFee: '22.00' }, 'fundFee', /mean 0.22%/],
  ['loan-02', { aer: '4.00' }, 'aer', /does not apply/],
  ['loan-02', { kind: 'tracker' }, 'kind', /personal/],
  ['loan-02', { endsOn: '2027-01-05' }, 'endsOn', /has passed/],
  ['loan-02', { termsCheckedOn: '2027-01-07' }, 'termsCheckedOn', /future/],
  ['mortgage-01', { warning: undefined }, 'warning', /home at risk/],
  ['mortgage-01', { apr: '3.9' }, 'apr', /APRC of 7\.\d%/],
  ['investment-01', { warning: 'home_at_risk' }, 'warning', /capital at risk/],
  ['investment-01', { summary: 'Peer-to-peer lending' }, 'summary', /peer-to-peer/],
  ['savings-03', { bonusMonths: undefined }, 'bonusMonths', /needed/],
  ['savings-03', { bonusRate: '9.00' }, 'bonusRate', /more than the AER/],
  ['savings-05', { fixedMonths: 12 }, 'fixedMonths', /fixed or regular/],
  ['savings-08', { noticeDays: undefined }, 'noticeDays', /needed/],
])('refuses %s with %j', (code, change, field, message) => {
  expect(findProblems(code, change)).toEqual([{ field, message: expect.stringMatching(message) }]);
});
