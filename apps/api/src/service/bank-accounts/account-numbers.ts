import { randomInt } from 'node:crypto';
import { makeIban } from '@florin/banking';
import { Type } from '@sinclair/typebox';
import { Result } from 'neverthrow';
import { readSettings } from '#lib/settings/config';
import { perContext, type Context } from '#lib/context';
import { couldExist } from './modulus';

const MAX_DRAWS = 500;

/**
 * Each range is `COUNTRY:PREFIX:FIRST-LAST`. The prefix is the fixed part of the IBAN after its
 * check digits, and the account number follows it.
 */
const RANGES = {
  ACCOUNT_RANGE_GBP: Type.Optional(Type.String({ pattern: '^GB:[A-Z]{4}\\d{6}:\\d{8}-\\d{8}$' })),
  ACCOUNT_RANGE_EUR: Type.Optional(
    Type.String({ pattern: '^(?!GB)[A-Z]{2}:[A-Z\\d]+:\\d{1,14}-\\d{1,14}$' }),
  ),
};

const SANDBOX_RANGES = {
  ACCOUNT_RANGE_GBP: 'GB:FLRN990001:20000000-89999999',
  ACCOUNT_RANGE_EUR: 'IE:FLRN990002:20000000-89999999',
};

function readRange(setting?: string) {
  if (!setting) return undefined;
  const [country = '', prefix = '', first = '', last = ''] = setting.split(/[:-]/);
  if (first.length !== last.length || first > last) {
    throw new Error(`Check the settings: the range ${setting} must rise, with ends of one length.`);
  }
  return { country, prefix, first: Number(first), last: Number(last), digits: first.length };
}

export const accountRanges = perContext(({ config }) => {
  const settings = config.sandbox ? SANDBOX_RANGES : readSettings(RANGES, config.env);
  return { GBP: readRange(settings.ACCOUNT_RANGE_GBP), EUR: readRange(settings.ACCOUNT_RANGE_EUR) };
});

const tryIban = Result.fromThrowable(makeIban);

/**
 * Yields valid IBANs from the operator's range. They are random, so that a mistyped digit rarely
 * gives another customer's account.
 */
export function* drawIbans(context: Context, currency: 'GBP' | 'EUR') {
  const range = accountRanges(context)[currency];
  for (let draws = 0; range && draws < MAX_DRAWS; draws += 1) {
    const number = String(randomInt(range.first, range.last + 1)).padStart(range.digits, '0');
    const iban = tryIban(range.country, range.prefix + number).unwrapOr(undefined);
    if (iban && couldExist(context, { iban })) yield iban;
  }
}
