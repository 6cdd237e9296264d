import {
  formatIban,
  parseModulusTables,
  passesModulus,
  selectDefaultRail,
  readRecipient,
} from '@florin/banking';
import { expect, it } from 'vitest';
import { referenceRows, referenceText } from './reference-file';

it.each(referenceRows('iban-examples.csv'))('reads the IBAN of $name', ({ iban, sepa }) => {
  for (const text of [iban, `IBAN: ${formatIban(iban).toLowerCase()}, thanks.`]) {
    expect(readRecipient(text)._unsafeUnwrap().to).toEqual({ iban });
  }
  expect(selectDefaultRail({ iban }, 'EUR')).toBe(sepa === 'yes' ? 'sepa' : 'international');
  const mistyped = `${iban.slice(0, 3)}${(Number(iban[3]) + 1) % 10}${iban.slice(4)}`;
  expect(readRecipient(mistyped).isErr()).toBe(true);
});

const tables = parseModulusTables(referenceText('valacdos.txt'), referenceText('scsubtab.txt'));

it.each(referenceRows('modulus-cases.csv'))('agrees with modulus case $case_no', row =>
  expect(passesModulus(tables._unsafeUnwrap(), row.sort_code, row.account)).toBe(
    row.valid === 'yes',
  ),
);
