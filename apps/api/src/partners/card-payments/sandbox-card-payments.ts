import { TEST_CARDS, type CardDetails, type CardToken } from '@florin/contract';
import { toLatinDigits } from '@florin/money';
import validate from 'card-validator';
import { sql } from 'kysely';
import { err, ok } from 'neverthrow';
import { perContext } from '#lib/context';
import { invalidField, type Outcome } from '#lib/refusal';
import type { CardPayments } from './card-payments';

const CARDS = Object.entries(TEST_CARDS).map(([token, { number, brand, outcome }]) => ({
  token,
  brand,
  outcome,
  digits: number.replaceAll(' ', ''),
  last4: number.slice(-4),
}));

const stripSeparators = (typed: string) => toLatinDigits(typed).replace(/[\s\p{Cf}\p{Pd}]/gu, '');

/**
 * Exchanges card details for a token, as the partner would. It stores nothing, and no refusal
 * contains the card's number.
 */
export function tokenise({ number, expiry, securityCode }: CardDetails): Outcome<CardToken> {
  const digits = stripSeparators(number);
  const { card, isValid } = validate.number(digits);
  if (card && card.type !== 'visa' && card.type !== 'mastercard') {
    return invalidField('number', 'We take Visa and Mastercard only.');
  }
  if (!isValid) return invalidField('number', 'That is not a card number. Check each digit.');
  const known = CARDS.find(test => test.digits === digits);
  if (!known)
    return invalidField('number', 'The sandbox takes only its test cards, never a real one.');
  if (!validate.expirationDate(stripSeparators(expiry).replace('.', '/')).isValid) {
    return invalidField('expiry', 'Enter a month and year that have not passed, as MM/YY.');
  }
  if (!validate.cvv(stripSeparators(securityCode), 3).isValid) {
    return invalidField('securityCode', 'Enter the three digits on the back of the card.');
  }
  return ok({ token: known.token, brand: known.brand, last4: known.last4 });
}

export const sandboxCardPayments = perContext(({ db }): CardPayments => ({
  async charge({ key, token, asset, amount }) {
    const card = CARDS.find(test => test.token === token);
    if (!card) return err('unknown_card');
    if (card.outcome === 'declined' || card.outcome === 'no_funds') return err(card.outcome);
    const { status } = await db
      .insertInto('sandboxCardCharges')
      .values({ key, asset, amount, status: 'charged' })
      .onConflict(conflict => conflict.column('key').doUpdateSet({ key }))
      .returning('status')
      .executeTakeFirstOrThrow();
    if (card.outcome === 'no_answer') throw new Error('The card network gave no answer');
    return status === 'charged' ? ok({ brand: card.brand, last4: card.last4 }) : err('reversed');
  },

  async reverse(key) {
    const { status } = await db
      .insertInto('sandboxCardCharges')
      .values({ key, status: 'void' })
      .onConflict(conflict =>
        conflict.column('key').doUpdateSet({
          status: sql`case sandbox_card_charges.status when 'void' then 'void' else 'refunded' end`,
        }),
      )
      .returning('status')
      .executeTakeFirstOrThrow();
    return { refunded: status === 'refunded' };
  },
}));
