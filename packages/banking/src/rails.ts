import { isSEPACountry } from 'ibantools';
import { ok } from 'neverthrow';
import { isAbroad, type BankFields } from './bank-details';
import { hasUnprintable, oneLine, problem, withoutInvisibles, type Checked } from './text';

type Rail = 'florin' | 'faster_payments' | 'sepa' | 'international';

interface RailLimits {
  referenceLength: number;
  /** In minor units of the currency that arrives. Absent where the rail sets no limit. */
  largestPayment?: bigint;
}

export const RAIL_LIMITS: Record<Rail, RailLimits> = {
  florin: { referenceLength: 140 },
  faster_payments: { referenceLength: 18, largestPayment: 1_000_000_00n },
  sepa: { referenceLength: 140 },
  international: { referenceLength: 140 },
};

const SWIFT_PUNCTUATION = "/-?:().,'+";

const PUNCTUATION = {
  faster_payments: `${SWIFT_PUNCTUATION}#=!"%&*<>;{@`,
  sepa: SWIFT_PUNCTUATION,
  international: SWIFT_PUNCTUATION,
};

export function selectDefaultRail(
  to: BankFields & { handle?: string },
  currencyReceived: string,
): Rail {
  if (to.handle !== undefined) return 'florin';
  // Faster Payments carries only pounds. Euros returned to a GB IBAN go by SEPA.
  if (!isAbroad(to) && (currencyReceived === 'GBP' || !to.iban)) return 'faster_payments';
  return currencyReceived === 'EUR' && to.iban && isSEPACountry(to.iban.slice(0, 2))
    ? 'sepa'
    : 'international';
}

/** Phones curl quotes and lengthen dashes as people type; banks take only the plain ones. */
const straighten = (text: string) =>
  oneLine(withoutInvisibles(text))
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\p{Pd}/gu, '-');

/** The reference as it will be sent. One that does not fit its rail is refused, never cut. */
export function checkReference(rail: Rail, text: string): Checked<string> {
  const reference = rail === 'florin' ? oneLine(text) : straighten(text);
  if (hasUnprintable(reference)) {
    return problem('The reference has a character that cannot be shown.');
  }
  const characters = [...reference];
  const limit = RAIL_LIMITS[rail].referenceLength;
  if (characters.length > limit) {
    return problem(`This reference can have ${limit} characters, and has ${characters.length}.`);
  }
  if (rail === 'florin') return ok(reference);
  const refused = characters.find(
    character => !/[A-Za-z\d ]/.test(character) && !PUNCTUATION[rail].includes(character),
  );
  return refused ? problem(`The bank does not take “${refused}” in a reference.`) : ok(reference);
}
