import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ASSETS, formatAmount, formatMoney, readTypedAmount } from './index';

const read = (text, asset = 'GBP', locale = 'en-GB') => readTypedAmount(text, { asset, locale });

describe('readTypedAmount', () => {
  it.each([
    ['12,50', 1250n],
    ['2,345.00', 234500n],
    ['2.345,00', 234500n],
    ['1,250', 125000n],
    ['£45.10', 4510n],
    ['45.10 GBP', 4510n],
    ['gbp45.1', 4510n],
    ['3\u202F400,00', 340000n],
    ['٤٥٫٥٠', 4550n],
    ['١٬٢٥٠٫٥٠', 125050n],
    ['४५.५०', 4550n],
    ['４５．５０', 4550n],
    ['1’250.50', 125050n],
    ['1.234.567', 123456700n],
    ['.5', 50n],
    ['12.', 1200n],
    [' \u200E£ 7\n', 700n],
    ['+£40.00', 4000n],
    ['￡４５', 4500n],
    ['GBP £10', 1000n],
    ['1\u2E41250.50', 125050n],
  ])('reads %j', (text, minor) => expect(read(text)._unsafeUnwrap()).toBe(minor));

  it.each([
    ['1.250', 'too_many_decimals'],
    ['0,250', 'too_many_decimals'],
    ['€45.10', 'other_currency'],
    ['45 usd', 'other_currency'],
    ['$5', 'other_currency'],
    ['+', 'not_a_number'],
    ['.', 'not_a_number'],
    ['', 'not_a_number'],
    ['1e3', 'not_a_number'],
    ['5k', 'not_a_number'],
    ['1,2,3', 'not_a_number'],
    ['12 50', 'not_a_number'],
    ['0,250.00', 'not_a_number'],
    ['1,234,56', 'not_a_number'],
    ['1.250,', 'not_a_number'],
    ['GBP €10', 'other_currency'],
    ['5²', 'not_a_number'],
    ['-5', 'not_positive'],
    ['£-5', 'not_positive'],
    ['0.00', 'not_positive'],
    ['9'.repeat(40), 'too_large'],
  ])('refuses %j', (text, reason) => expect(read(text)._unsafeUnwrapErr().reason).toBe(reason));

  it('lets the locale settle a lone mark', () => {
    expect(read('1.250', 'GBP', 'de-DE')._unsafeUnwrap()).toBe(125000n);
    expect(read('1.250', 'BTC')._unsafeUnwrap()).toBe(125000000n);
    expect(read('0,250', 'BTC')._unsafeUnwrap()).toBe(25000000n);
  });

  it.each([
    ['AU$10', 'AUD', 1000n],
    ['SG$ 10', 'SGD', 1000n],
    ['$10 USD', 'USD', 1000n],
    ['₿0.5', 'BTC', 50000000n],
  ])('reads %j in %s', (text, asset, minor) =>
    expect(read(text, asset)._unsafeUnwrap()).toBe(minor),
  );

  it('names both readings of an ambiguous amount', () => {
    expect(read('1,250', 'BTC')._unsafeUnwrapErr()).toEqual({
      reason: 'ambiguous',
      message: expect.stringContaining('1250 or 1.25 BTC'),
    });
  });

  it('reads back whatever the app shows, in any locale', () => {
    const locales =
      'en-GB de-DE de-CH de-AT fr-FR fr-CH es-ES pt-PT pt-CV hi-IN ar-EG fa-IR he-IL ru-RU ja-JP bn-BD';
    const amounts = fc.oneof(
      fc.bigInt(1n, 10n ** 16n),
      fc.bigInt(1n, 10n ** 7n).map(round => round * 100_000n),
    );
    fc.assert(
      fc.property(
        amounts,
        fc.constantFrom(...ASSETS),
        fc.constantFrom(...locales.split(' ')),
        (minor, asset, locale) => {
          for (const shown of [
            formatAmount(minor, asset, locale),
            formatMoney(minor, asset, { locale, signed: true }),
          ]) {
            expect(read(shown, asset, locale)._unsafeUnwrap()).toBe(minor);
          }
        },
      ),
      { seed: 1, numRuns: 2000 },
    );
  });
});

it('gives any text a positive amount or a reason', () => {
  const piece = fc.oneof(
    fc.constantFrom(..."0123456789.,' £$+-e٤٫", 'GBP'),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  fc.assert(
    fc.property(fc.array(piece), fc.constantFrom(...ASSETS), (pieces, asset) => {
      expect(
        read(pieces.join(''), asset).match(
          minor => minor > 0n,
          ({ message }) => message !== '',
        ),
      ).toBe(true);
    }),
    { seed: 2, numRuns: 5000 },
  );
});
