import { createHash } from 'node:crypto';
import { toAccountKey } from '@florin/banking';
import type { HeldAccount, Statement } from '#partners/bank-rail/camt-053';
import type { StatementEntry } from '#partners/bank-rail/camt-entry';
import { findReferences } from '#service/bank-accounts/personal-references';

export interface BankEntry extends StatementEntry {
  /** Identifies the movement. It is the same in every statement that shows it. */
  key: string;
  /**
   * The key that release 0.1.0 would have stored. It is checked so that nothing is booked twice.
   */
  formerKey?: string;
  /** The account whose statement shows it. */
  account?: HeldAccount;
}

export const digest = (parts: unknown[]) =>
  createHash('sha256').update(JSON.stringify(parts)).digest('base64url');

export const addsUp = ({ opening, closing, net }: Statement) =>
  Boolean(opening && closing && opening.amount + net === closing.amount);

/**
 * Returns a function that adds keys to one statement's entries. Call it in the statement's order.
 */
export function keyEntries(statement: Statement) {
  const { account } = statement;
  const countFormerDigest = createCounter();
  const countIdentity = createCounter();
  const placesOfLines = new Map<string, number>();

  /** Numbers the entries that are otherwise identical, such as two equal payments on one day. */
  function findPlace(identity: string, entry: StatementEntry) {
    if (!entry.bankReference || addsUp(statement)) return countIdentity(identity);
    // The balances do not confirm every line, so an exact repeat of a line that has the bank's
    // reference counts as the same movement.
    const line = digest([
      identity,
      entry.lineReference,
      entry.counterparty,
      entry.counterpartyAccount,
    ]);
    const place = placesOfLines.get(line) ?? countIdentity(identity);
    placesOfLines.set(line, place);
    return place;
  }

  return (entry: StatementEntry): BankEntry => {
    const { currency, bookedOn, direction, amount, bankReference, endToEndId, paidTo } = entry;
    // Stored keys are made from these digests, so neither may change.
    const detail = bankReference ?? [endToEndId, paidTo, entry.counterparty, entry.reference];
    const movement = [currency, bookedOn, direction, String(amount)];
    const formerDigest = digest([...movement, detail]);
    const identity = digest([
      movement,
      bankReference ?? [entry.counterparty, entry.reference],
      Boolean(entry.returnReason),
      entry.transactionReference,
      endToEndId,
      entry.remittance?.replace(/\s/g, '').toUpperCase(),
      nameBeneficiary(entry, account),
    ]);
    const key = `${identity}-${findPlace(identity, entry)}`;
    const formerPlace = countFormerDigest(formerDigest);
    const formerKey =
      bankReference && formerPlace > 0 ? undefined : `${formerDigest}-${formerPlace}`;
    return { ...entry, key, formerKey, account };
  };
}

/**
 * Names the account that was paid. A credit can appear on both a customer's statement and the
 * operator's, and must get the same key on each.
 */
function nameBeneficiary({ paidTo, narrative }: StatementEntry, account: HeldAccount) {
  if (findReferences(narrative).length > 0) return null;
  const details = account.userId ? { iban: account.id } : paidTo;
  return details ? toAccountKey(details) : null;
}

/** Returns a function that counts how often it has seen a text before. */
function createCounter() {
  const counts = new Map<string, number>();
  return (text: string) => {
    const count = counts.get(text) ?? 0;
    counts.set(text, count + 1);
    return count;
  };
}
