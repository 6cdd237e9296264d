import { ukAccountOf } from '@florin/banking';
import { HOUR_MS } from '#lib/clock';
import { nameWords, nearlySame } from '#lib/names';
import type { BankRail, NameCheck, Payee, RailNews } from './bank-rail';

type Script = { afterMs: number; outcome: RailNews['outcome'] }[];

const SETTLES: Script = [{ afterMs: 0, outcome: { kind: 'settled' } }];
const SLOW: Script = [{ afterMs: 2 * HOUR_MS, outcome: { kind: 'settled' } }];
const CLOSED: Script = [{ afterMs: 0, outcome: { kind: 'refused', reason: 'AC04' } }];
const NO_SUCH_ACCOUNT: Script = [{ afterMs: 0, outcome: { kind: 'refused', reason: 'AC01' } }];
const RETURNS: Script = [
  ...SETTLES,
  { afterMs: HOUR_MS, outcome: { kind: 'returned', reason: 'MS02' } },
];
const SILENT: Script = [];

/** Fictional people and firms. Any other account settles at once, and its name is unknown. */
const PAYEES: Record<string, { name: string; script: Script }> = {
  '990000 10000001': { name: 'Juniper Lettings Ltd', script: SETTLES },
  '990000 10000002': { name: 'Tomas Reed', script: SLOW },
  '990000 10000003': { name: 'Olive Marsh', script: CLOSED },
  '990000 10000004': { name: 'Felix Hart', script: RETURNS },
  '990000 10000005': { name: 'Katherine Doyle', script: SETTLES },
  '990000 10000006': { name: 'Ivo Lane', script: SILENT },
  DE89370400440532013000: { name: 'Lena Vogel', script: SETTLES },
  FR1420041010050500013M02606: { name: 'Camille Roux', script: RETURNS },
};

function lookUp(payee: Payee) {
  const account = ukAccountOf(payee);
  if (account) return PAYEES[`${account.sortCode} ${account.accountNumber}`];
  return 'iban' in payee ? PAYEES[payee.iban] : undefined;
}

/** A customer's account never reaches the rail, so one at the sandbox's own bank was mistyped. */
const isAtFlorin = (payee: Payee) =>
  'iban' in payee ? payee.iban.slice(4, 8) === 'FLRN' : payee.sortCode === '990001';

function compareNames(typed: string, onAccount: string): NameCheck {
  const given = nameWords(typed);
  const held = nameWords(onAccount);
  if (given.join(' ') === held.join(' ')) return { result: 'match' };
  const isClose =
    held.every(word => given.some(other => nearlySame(word, other) || other === word[0])) &&
    given.some(word => word.length > 1 && held.some(other => nearlySame(word, other)));
  return isClose ? { result: 'close_match', name: onAccount } : { result: 'no_match' };
}

/** Keeps no state: what becomes of a payment follows from its payee and the clock. */
export const sandboxRail: BankRail = {
  carries: () => true,
  holds: () => true,

  async checkName(payee) {
    const known = lookUp(payee);
    return known ? compareNames(payee.name, known.name) : { result: 'unavailable' };
  },

  stage: async batch => batch.id,
  async release() {},

  async enquire(payee, sentAt, now) {
    const script = lookUp(payee)?.script ?? (isAtFlorin(payee) ? NO_SUCH_ACCOUNT : SETTLES);
    const elapsed = now.getTime() - sentAt.getTime();
    const next = script.find(({ afterMs }) => afterMs > elapsed);
    return {
      outcome: script.filter(({ afterMs }) => afterMs <= elapsed).at(-1)?.outcome,
      askAgainAt: next && new Date(sentAt.getTime() + next.afterMs),
    };
  },
};
