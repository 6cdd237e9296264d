import fc from 'fast-check';
import { expect, it } from 'vitest';
import { describeRecipient, normaliseRecipient, readRecipient, toAccountKey } from '../index';

const US = { routingNumber: '322070381', accountNumber: '12345678' };
const AU = { bsb: '062000', accountNumber: '12345678' };
const SG = { bic: 'DBSSSGSG', accountNumber: '0123456789' };
const read = (text: string) =>
  readRecipient(text).match(
    found => found,
    ({ message }) => message,
  );

it.each([
  ['322070381 12345678', US],
  ['Routing 322070381 account 12345678, zip 902101', US],
  ['ABA: 3220-7038-1\nChecking: 1234 5678', US],
  ['Acct # 12345678\nACH routing number: 322070381\nSWIFT: CHASUS33\nCall 412-555-0123', US],
  ['my routing and account numbers: ask me. RTN 322070381 12345678', US],
  ['Routing number (ACH or ABA)\n322070381\nAccount number\n12345678', US],
  ['BSB 062-000 Account 12345678', AU],
  ['BSB: 062000, acc 12345678', AU],
  ['062-000 12345678', AU],
  ['B.S.B. 062000 12345678', AU],
  ['bsb 062 000 1234 5678', AU],
  ['BSB and account number are 062000 12345678', AU],
  ['ABN 51 824 753 556\nBSB 062-000\nAccount 1234 5678\nYour account no 555123', AU],
  ['dbsssgsg 012-345678-9', SG],
  ['0123456789 DBSSSGSG', SG],
  ['SWIFT/BIC: DBSSSGSG\nBank code 7171, branch code 081\nAccount no. 012-3-456789 SGD', SG],
])('finds the account in %j', (text, to) => expect(read(text)).toEqual({ to }));

it.each([
  ['Routing 382070381 account 12345678', /routing number has a typing mistake/],
  ['382070381 12345678', /routing number has a typing mistake/],
  ['Routing 32207038, account 12345678', /9 digits/],
  ['BSB 06200, account 12345678', /6 digits/],
  ['BSB 062-000', /account number is missing/],
  ['BSB 062-000. Invoice 12345678', /account number is missing/],
  ['BSB 062-000 01-02-2027', /account number is missing/],
  ['BSB 062-000 account 1234567890', /up to 9 digits/],
  ['DBSSSGSG account 123456', /7 to 18 digits/],
  ['BSB 062-000 account 1234 5678 200 AUD', /account number is not clear/],
  ['BSB 062-000 account 123456 78', /account number is not clear/],
  ['BSB 062-000 account 1234O678', /account number is not clear/],
  ['Routing 322070381 account ****5678', /account number is not clear/],
  ['Routing 322070381 account ...345678', /account number is not clear/],
  ['Jo Reyes 322070381 12345678', /say which number is which/],
  ['BIC CHASUS33 account 12345678', /outside the UK/],
  ['ACH 322070381, wire routing 011103093, account 12345678', /more than one account/],
  ['BSB 062-000 account 12345678 or sort code 08-99-99', /more than one account/],
  ['DE89370400440532013000 or BSB 062-000 account 12345678', /both an IBAN and another/],
])('refuses %j, naming the cause', (text, cause) => expect(read(text)).toMatch(cause));

it.each([
  'Name: Jo Reyes Routing 322070381 Account 12345678 $200 City: Austin Ref: INV20417',
  'Account name: Jo Reyes\nBank city: New York\nTown/City: Austin\nRouting: 322070381\nAccount: 12345678 200 USD\nRef: INV20417',
])('takes the name, town, amount and reference from %j', text =>
  expect(read(text)).toEqual({
    to: { ...US, name: 'Jo Reyes', town: 'Austin' },
    amount: '200.00',
    currency: 'USD',
    reference: 'INV20417',
  }),
);

it('still finds a UK account beside a number or a name that looks foreign', () =>
  expect(
    read('322070381\nAccount 66374958\nSort code 08-99-99\nMr Wolfsgruber, back from Australia'),
  ).toEqual({
    to: { sortCode: '089999', accountNumber: '66374958' },
  }));

it('reads back every account as it is shown', () => {
  const digits = (least: number, most: number) =>
    fc.stringMatching(new RegExp(`^\\d{${least},${most}}$`));
  const account = fc.oneof(
    fc.record({ routingNumber: fc.constant('011103093'), accountNumber: digits(1, 17) }),
    fc.record({ bsb: digits(6, 6), accountNumber: digits(1, 9) }),
    fc.record({ bic: fc.stringMatching(/^[A-Z]{4}SG[A-Z\d]{2}$/), accountNumber: digits(7, 18) }),
  );
  fc.assert(
    fc.property(account, to => void expect(read(describeRecipient(to))).toEqual({ to })),
    { seed: 5, numRuns: 500 },
  );
});

it('needs a town, and one bank code', () => {
  const refusal = (to: object) =>
    normaliseRecipient({ name: 'Jo', ...to })._unsafeUnwrapErr().message;
  expect(refusal(US)).toMatch(/town/);
  expect(refusal({ ...US, ...AU, town: 'Austin' })).toMatch(/just one/);
  expect(refusal({ ...AU, sortCode: '062000', town: 'Perth' })).toMatch(/just one/);
  expect(refusal({ ...SG, bic: 'CHASUS33', town: 'Austin' })).toMatch(/Singapore BIC/);
  const german = { iban: 'DE89370400440532013000', name: 'Jo' };
  expect(normaliseRecipient({ ...german, bic: 'COBADEFF' })._unsafeUnwrap()).toEqual(german);
});

it('tells a BSB from the same sort code, and knows a head office by either BIC', () => {
  expect(toAccountKey(AU)).not.toBe(
    toAccountKey({ sortCode: AU.bsb, accountNumber: AU.accountNumber }),
  );
  expect(toAccountKey(SG)).toBe(toAccountKey({ ...SG, bic: 'DBSSSGSGXXX' }));
});
