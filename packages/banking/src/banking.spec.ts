import { describe, expect, it } from 'vitest';
import {
  checkReference,
  normaliseRecipient,
  parseModulusTables,
  passesModulus,
  selectDefaultRail,
  extractUkAccount,
} from './index';

const german = { iban: 'DE89370400440532013000' };
const british = { iban: 'GB29NWBK60161331926819' };

describe('a recipient given in fields', () => {
  it.each([
    [{ handle: ' @Flat_Two\u200B' }, { handle: 'flat_two' }],
    [
      { sortCode: '08\u201399\u201399', accountNumber: '6637 4958', name: ' Żółć  Тест <b>& ' },
      { sortCode: '089999', accountNumber: '66374958', name: 'Żółć Тест <b>&' },
    ],
    [
      { iban: 'de89\u00A03704 0044 0532 0130 00\n', name: 'Jo' },
      { ...german, name: 'Jo' },
    ],
  ])('is normalised from %j', (to, expected) =>
    expect(normaliseRecipient(to)._unsafeUnwrap()).toEqual(expected),
  );

  it.each([
    [{}, /one of these/],
    [{ handle: 'sam', ...german }, /one of these/],
    [{ ...german, sortCode: '089999', name: 'Jo' }, /not both/],
    [german, /name on the account/],
    [{ ...german, name: 'Jo\u0000' }, /cannot be shown/],
    [{ ...german, name: 'J'.repeat(141) }, /at most 140/],
    [{ iban: 'ZZ89370400440532013000', name: 'Jo' }, /country/],
    [{ sortCode: '08#9999', accountNumber: '66374958', name: 'Jo' }, /6 digits/],
  ])('is refused in case %#', (to, cause) =>
    expect(normaliseRecipient(to)._unsafeUnwrapErr().message).toMatch(cause),
  );
});

describe('rails', () => {
  it.each([
    [{ handle: 'sam' }, 'BTC', 'florin'],
    [{ sortCode: '089999', accountNumber: '66374958' }, 'GBP', 'faster_payments'],
    [british, 'GBP', 'faster_payments'],
    [german, 'EUR', 'sepa'],
    [german, 'GBP', 'international'],
    [{ iban: 'TR330006100519786457841326' }, 'EUR', 'international'],
  ])('sends to %j in %s by %s', (to, currency, rail) =>
    expect(selectDefaultRail(to, currency)).toBe(rail),
  );

  it('finds the UK account inside a GB IBAN only', () => {
    expect(extractUkAccount(british)).toEqual({ sortCode: '601613', accountNumber: '31926819' });
    expect(extractUkAccount(german)).toBeUndefined();
  });

  it('keeps a reference that fits, and straightens what a phone curled', () => {
    expect(checkReference('florin', 'Żółć Тест <b>& 🏠')._unsafeUnwrap()).toBe('Żółć Тест <b>& 🏠');
    expect(checkReference('faster_payments', ' Sam’s rent – #2 ')._unsafeUnwrap()).toBe(
      "Sam's rent - #2",
    );
  });

  it.each([
    ['faster_payments', 'x'.repeat(19), /18 characters, and has 19/],
    ['florin', 'x'.repeat(141), /140 characters/],
    ['florin', 'a\u0000b', /cannot be shown/],
    ['sepa', 'rent #2', /“#”/],
    ['faster_payments', 'café', /“é”/],
  ] as const)('refuses a reference that %s cannot carry', (rail, text, cause) =>
    expect(checkReference(rail, text)._unsafeUnwrapErr().message).toMatch(cause),
  );
});

describe('modulus tables', () => {
  const weights = '\uFEFF100000 100099 MOD10 0 0 0 0 0 0 1 1 1 1 1 1 1 1\r\n\r\n';

  it('checks the sort codes that it lists, and accepts the rest', () => {
    const tables = parseModulusTables(weights, '100001 100002')._unsafeUnwrap();
    expect(passesModulus(tables, '100099', '00000019')).toBe(true);
    expect(passesModulus(tables, '100099', '00000018')).toBe(false);
    expect(passesModulus(tables, '100100', '00000018')).toBe(true);
  });

  it('names the line that it cannot read', () =>
    expect(parseModulusTables(`${weights}oops`, '')._unsafeUnwrapErr().message).toMatch(/Line 3/));
});
