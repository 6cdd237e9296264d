import { createDraft, reduceDraft, selectPayment } from './draft';

const sam = { to: { handle: 'sam' }, name: 'Sam E.', result: 'florin', accountName: null };
const lena = { ...sam, to: { iban: 'DE89370400440532013000', name: 'Lena' }, result: 'match' };
const RENT = { amount: '850', currency: 'GBP', reference: 'Rent' };

const choose = (payee: object, prefill = {}) => ({ type: 'payeeChosen', payee, prefill });
const typeAmount = (text: string) => ({ type: 'amountTyped', text });
const after = (...actions: any[]) =>
  selectPayment(actions.reduce(reduceDraft, createDraft('GBP')), 500_00n);

it.each([
  ['another payee', lena, { amount: '900', currency: 'GBP', reference: 'May' }, '900.00', 'May'],
  ['the same payee', sam, { amount: '20', currency: 'GBP' }, '20.00', ''],
  ['no amount', lena, {}, undefined, ''],
])('takes all of a second message with %s', (_, payee, prefill, amount, reference) => {
  const typed = { type: 'referenceTyped', reference: 'For the first' };
  const payment = after(choose(sam, RENT), typed, choose(payee, prefill));
  expect([payment.amount.decimal, payment.reference]).toEqual([amount, reference]);
  expect(payment.asked).toBeUndefined();
});

it('forgets the currency of the message before', () => {
  const euros = choose(sam, { amount: '20', currency: 'EUR' });
  expect(after(euros).currency).toBe('EUR');
  expect(after(euros, choose(lena)).currency).toBe('GBP');
  expect(after(euros, typeAmount('25')).request).toMatchObject({
    currency: 'EUR',
    amount: '25.00',
  });
});

it('keeps a typed amount, and offers the one that was asked for', () => {
  const steps = [typeAmount('10'), choose(sam, RENT)];
  expect(after(...steps)).toMatchObject({ amount: { text: '10' }, reference: 'Rent' });
  expect(after(...steps).asked?.minor).toBe(850_00n);
  expect(after(...steps, { type: 'askedAmountChosen' }).amount.decimal).toBe('850.00');
});

it('lets a message fill an amount that was typed and deleted', () => {
  expect(after(typeAmount('1'), typeAmount(''), choose(sam, RENT)).amount.decimal).toBe('850.00');
});

it('loses nothing when the same payee is confirmed again', () => {
  const typed = { type: 'referenceTyped', reference: 'Mine' };
  expect(after(choose(sam, RENT), typed, choose(sam, RENT)).reference).toBe('Mine');
});

it('leaves room in everything for the fee of whoever is paid', () => {
  const everything = { type: 'everythingChosen' };
  const doubted = { ...lena, result: 'no_match', onFlorin: true };
  expect(after(everything, choose(lena)).amount.decimal).toBe('497.51');
  expect(after(everything, choose(doubted)).amount.decimal).toBe('500.00');
  expect(after(everything, choose(doubted)).canConvert).toBe(false);
});

it('never carries a figure in one payee’s currency over to the next', () => {
  const fixed = [
    choose(lena),
    { type: 'recipientCurrencyChosen', currency: 'EUR' },
    { type: 'sideFixed', side: 'received', text: '300' },
  ];
  expect(after(...fixed).amount.asset).toBe('EUR');
  expect(after(...fixed, choose(sam))).toMatchObject({ amountIs: 'sent', hasAmount: false });
});

it('keeps what was asked for when the wallet changes, but not a typed figure', () => {
  const invoice = choose(lena, { amount: '200', currency: 'EUR' });
  const wallet = (currency: string) => ({ type: 'currencyChosen', currency, text: '200' });
  const owed = { amountIs: 'received', amount: '200.00', recipientCurrency: 'EUR' };
  expect(after(invoice, wallet('GBP')).request).toMatchObject({ ...owed, currency: 'GBP' });
  expect(after(invoice, wallet('GBP'), wallet('USD')).request).toMatchObject(owed);
  expect(after(typeAmount('200'), choose(sam), wallet('EUR')).request).toMatchObject({
    amountIs: 'sent',
    recipientCurrency: 'EUR',
  });
});
