import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readRecipient } from '../index';

const account = { sortCode: '089999', accountNumber: '66374958' };
/** The ways in which people write one account. `…` in a message stands for each in turn. */
const SPELLINGS = [
  '08-99-99 66374958',
  'Sort code 08-99-99 account 66374958',
  'Sort code: 089999\nAccount number: 66374958',
  'acc no 6637 4958, s/c 08 99 99',
];
const readAll = (message: string) =>
  SPELLINGS.map(spelling => {
    const text = message.replace('…', spelling);
    return readRecipient(text).match(
      reading => reading,
      ({ message }) => expect.fail(`${JSON.stringify(text)}: ${message}`),
    );
  });

describe('the account in a message', () => {
  it.each([
    'Rent £850 due 01/02/27, …',
    'Rent due 01-02-27 …',
    '…\nCall me on 07700 900461',
    '… or ring +44 7700 900461',
    'Customer account no: 85012345\nPay to: Northmoor Water …',
    'Your account number 85012345\n…',
    'Invoice 270104, order 55120938\n…\nCompany no 09482716. VAT GB123456789',
    'Please use FLAT2 as the reference when you pay to …',
    'Meter reading 042817 on 04.01.27. …',
    '…\nRef: 20270312',
    'Thanks for the call, …',
    'Hiya 😀 it was 12 of us at 19:30! …, ta',
  ])('is found among the other numbers of %j', message => {
    for (const { to } of readAll(message)) expect(to).toMatchObject(account);
  });

  it('is the IBAN, beside a company number and a date', () =>
    expect(
      readRecipient('IBAN GB33BUKB20201555555555. Company no 09482716. Due 31.01.27'),
    ).toMatchObject({ value: { to: { iban: 'GB33BUKB20201555555555' } } }));

  it('is the handle, beside an invoice number', () =>
    expect(readRecipient('@sam £20 invoice 20270312')).toMatchObject({
      value: { to: { handle: 'sam' }, amount: '20.00' },
    }));

  it.each([
    ['Invoice date 04-01-27\nAccount number 18426035', /sort code is missing/],
    ['04-01-27\nAccount number 18426035', /sort code is missing/],
    ['Sent 04/01/27 18426035', /sort code is missing/],
    ['Receipt 483920 account 18426035', /sort code is missing/],
    ['Sort code 20-51-O8 account 43918276 invoice 270104', /sort code has the letter O/],
    ['Sort code 20-51-08 account 439l8276 order 55120938', /account number has the letter l/],
    ["sort code is 30-96-74, I'll send the account no later. Order 55120938", /number is missing/],
    ['Voucher 55120938, sort code 30-96-74', /account number is missing/],
    ['Sort code 30-96-74. Parcel 55120938', /account number is missing/],
    ['Call 07700 900461 55120938', /sort code is missing/],
    ['Transit 123456, account 12345678', /outside the UK/],
    ['A$200 to 062000 12345678', /outside the UK/],
    ['062000 12345678, SWIFT CTBAAU2S', /outside the UK/],
    ['BSB first, then the rest: 062000 12345678', /outside the UK/],
    ['062 000 1234 5678', /outside the UK/],
    ['Broadband account 85012345. Pay 57-17-57 31926044', /more than one account/],
    ['Lot 483920 went for less than lot 55120938', /not clear which/],
  ])('is refused in %j', (message, cause) =>
    expect(readRecipient(message)._unsafeUnwrapErr().message).toMatch(cause),
  );

  it('is never another account, whatever lines stand around it', () => {
    const digits = (length: number) => fc.stringMatching(new RegExp(`^\\d{${length}}$`));
    const word = fc.constantFrom('Invoice', 'Parcel', 'Customer account', 'Due', 'Tel', 'Seat', '');
    const number = fc.oneof(digits(6), digits(8), fc.constantFrom('04-01-27', '07700 900461'));
    const lines = fc.array(
      fc.tuple(word, number).map(parts => parts.join(' ')),
      { maxLength: 3 },
    );
    fc.assert(
      fc.property(lines, fc.constantFrom(...SPELLINGS), lines, (above, spelling, below) => {
        const found = readRecipient([...above, spelling, ...below].join('\n'));
        expect(found.map(({ to }) => to).unwrapOr(account)).toEqual(account);
      }),
      { seed: 11, numRuns: 2000 },
    );
  });
});

describe('the amount in a message', () => {
  it.each([
    ['Rent £850 due 01/02/27, …', '850.00'],
    ['Rent for Flat 12 is £850.00, by 1 February 2027 please. …', '850.00'],
    ['Can you send me 20 quid? …', '20.00'],
    ['… £1,250.50', '1250.50'],
    ['Amount: 1 250,50 GBP\n…', '1250.50'],
    ['3 doors, 2 hinges\nAmount: £30\n…', '30.00'],
    ['Total £850.00\nDeposit received £200.00\nBalance due: £650.00\n…', '650.00'],
    ['£40 for the tickets. Send the £40 to …', '40.00'],
    ['…\nRef: Flat 2, 14 Elm Rd\n£850', '850.00'],
    ['Rent for Flat 12 850.00 GBP …', undefined],
    ['Rent £850 123 High Street …', undefined],
    ['Deposit of £200 already received. Balance 650.00 …', undefined],
    ['£45 each so 90 in total …', undefined],
    ['Tickets are £45 x 2 …', undefined],
    ['£12 50p …', undefined],
    ['Balance £20.00 CR …', undefined],
    ['Minimum payment £25 …', undefined],
    ['Dinner came to £90. You owe 30. …', undefined],
    ['It was £120, split three ways. …', undefined],
    ['£100 + VAT …', undefined],
    ['About £20-30 …', undefined],
    ['£2k to …', undefined],
    ['$50 to …', undefined],
    ['£40 or €45 …', undefined],
    ['Total: £850\nLess 200.00\n…', undefined],
  ])('of %j is %s', (message, amount) => {
    for (const reading of readAll(message)) expect(reading.amount).toBe(amount);
  });
});

describe('the reference in a message', () => {
  it.each([
    ['… ref FLAT2. Thanks!', 'FLAT2'],
    ['… ref FLAT2 £850', 'FLAT2'],
    ['… ref Flat 2, cheers', 'Flat 2'],
    ['… reference "March rent" if you can', 'March rent'],
    ['Please use FLAT2 as the reference when you pay to …', 'FLAT2'],
    ['Your ref: PO-7741\n…\nPayment reference: INV20417', 'INV20417'],
    ['…\nRef: Flat 2, 14 Elm Rd', 'Flat 2, 14 Elm Rd'],
    ['…\nReference:\nINV20417', 'INV20417'],
    ['…\nRef: INV20417. Pay within 30 days', 'INV20417'],
    ['… with reference FLAT2 by Friday', undefined],
    ['… ref FLAT2 mate', undefined],
    ['…\nRef: FLAT2 by Friday', undefined],
    ['… reference: FLAT2 and let me know', undefined],
    ['…\nRef: Rent £850 Jan', undefined],
    ['…\nReference:\nAmount: £30', undefined],
    ['…\nReference:\nThanks', undefined],
    ['…\nReference: please quote your invoice number', undefined],
    ['…\nReference: your surname', undefined],
    ['…\nReference: <invoice number>', undefined],
    ['…\nRef: [Surname]', undefined],
    ['…\nRef: Sept. rent', undefined],
    ['No reference needed. …', undefined],
    ['With reference to our call, …', undefined],
    ['Your ref: PO-7741\n…', undefined],
    ['Ref: A100\n…\nRef: B200', undefined],
    ['Please use FLAT 2 as the reference, and pay …', undefined],
  ])('of %j is %s', (message, reference) => {
    for (const reading of readAll(message)) expect(reading.reference).toBe(reference);
  });
});

describe('the name in a message', () => {
  it.each([
    ['Account name: Smith, Jones & Co\n…', 'Smith, Jones & Co'],
    ['Customer name: Alex Moore\nAccount name: Harlow Joinery Ltd\n…', 'Harlow Joinery Ltd'],
    ['Name: Alex Moore\nPayee: Harlow Joinery (UK)\n…', 'Harlow Joinery (UK)'],
    ['Account holder: Mr J. R. Harlow, …', 'Mr J. R. Harlow'],
    ['Account name\nHarlow Joinery Ltd\n…', 'Harlow Joinery Ltd'],
    ['Pay to: Northmoor Water …', 'Northmoor Water'],
    ['Customer name: Alex Moore\n…', undefined],
    ['Bank name: Example Bank\n…', undefined],
    ['Account name:\n…', undefined],
    ['Account name: as it is on your bill\n…', undefined],
  ])('of %j is %s', (message, name) => {
    for (const { to } of readAll(message)) expect(to).toEqual({ ...account, name });
  });
});
