import { makeIban, toAccountKey } from '@florin/banking';
import { HOUR_MS } from '#lib/time/clock';
import { compareNames } from '#lib/names/name-matching';
import type { BankRail, Payee, RailStatus } from './bank-rail';

type Script = { afterMs: number; outcome: RailStatus['outcome'] }[];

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
  '99000010000001': { name: 'Juniper Lettings Ltd', script: SETTLES },
  '99000010000002': { name: 'Tomas Reed', script: SLOW },
  '99000010000003': { name: 'Olive Marsh', script: CLOSED },
  '99000010000004': { name: 'Felix Hart', script: RETURNS },
  '99000010000005': { name: 'Katherine Doyle', script: SETTLES },
  '99000010000006': { name: 'Ivo Lane', script: SILENT },
  DE89370400440532013000: { name: 'Lena Vogel', script: SETTLES },
  FR1420041010050500013M02606: { name: 'Camille Roux', script: RETURNS },
  'US 990000013 10000001': { name: 'Maya Torres', script: SETTLES },
  'AU 990000 10000001': { name: 'Angus Bell', script: SETTLES },
  'SG SNDBSGSG 10000001': { name: 'Wei Lin Tan', script: RETURNS },
};

const lookUp = (payee: Payee) => PAYEES[toAccountKey(payee)];

/**
 * Payments to customers never reach the rail. So an account at the sandbox's own bank that arrives
 * here belongs to nobody.
 */
const isAtFlorin = (payee: Payee) =>
  'iban' in payee
    ? payee.iban.slice(4, 8) === 'FLRN'
    : 'sortCode' in payee && payee.sortCode === '990001';

/** Keeps no state: what becomes of a payment follows from its payee and the clock. */
export const sandboxRail: BankRail = {
  accounts: {
    GBP: makeIban('GB', 'FLRN99000110000000'),
    EUR: makeIban('IE', 'FLRN99000210000000'),
  },
  carries: () => true,
  // Every account counts as the operator's, so that any bank's statement can be tried.
  findAccount: written => written,

  async checkName(payee) {
    const known = lookUp(payee);
    if (!known) return { result: 'unavailable' };
    const result = compareNames(payee.name, known.name);
    return result === 'close_match' ? { result, name: known.name } : { result };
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
