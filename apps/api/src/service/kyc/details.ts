import type { KycDetails } from '@florin/contract';
import type { FiatAsset } from '@florin/money';
import countries from 'i18n-iso-countries';
import { ok } from 'neverthrow';
import { invalidField, type Outcome } from '#lib/refusal';

const ADULT_AGE = 18;
const EARLIEST_BIRTH = '1900-01-01';
const EURO_AREA = 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK'.split(' ');
const OWN_CURRENCIES: Record<string, FiatAsset> = { US: 'USD', AU: 'AUD', SG: 'SGD' };

export function readCountry(typed: string): Outcome<string> {
  const country = typed.toUpperCase().replace(/^UK$/, 'GB');
  return countries.isValid(country)
    ? ok(country)
    : invalidField('country', `${typed} is not a country code.`);
}

export function readDetails(details: KycDetails, today: string): Outcome<KycDetails> {
  if (details.dob > today || details.dob < EARLIEST_BIRTH)
    return invalidField('dob', 'Check the year of the date of birth.');
  // A direction mark would reorder the text around the name in other people's logs.
  const legalName = details.legalName
    .replace(/(?![\u200C\u200D])\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  if (!/\p{L}/u.test(legalName))
    return invalidField('legalName', 'Enter your name as it is on your document.');
  return readCountry(details.country).map(country => ({
    legalName,
    dob: details.dob,
    country,
    address: details.address.trim(),
  }));
}

/** Compared as written, since a birthday has no time zone. One on 29 February falls on 1 March. */
export const calculateAge = (dob: string, day: string) =>
  parseInt(day) - parseInt(dob) - Number(day.slice(5) < dob.slice(5));

export const isAdult = (dob: string, today: string) => calculateAge(dob, today) >= ADULT_AGE;

export const chooseHomeCurrency = (country: string): FiatAsset =>
  OWN_CURRENCIES[country] ?? (EURO_AREA.includes(country) ? 'EUR' : 'GBP');
