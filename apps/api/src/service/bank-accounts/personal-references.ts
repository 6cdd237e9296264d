import { randomInt } from 'node:crypto';
import type { Db } from '@florin/database';
import { findReference, findReferenceOwners, insertReference } from './bank-accounts.repository';

/** No vowels, so that it spells nothing, and no characters that look alike. */
const ALPHABET = '2346789BCDFGHJKMNPQRTVWXY';
const PREFIX = 'FL';
const LENGTH = 8;
const REFERENCE = new RegExp(`(?=(${PREFIX}[${ALPHABET}]{${LENGTH}}))`, 'g');

/**
 * Picks one of 150 billion at random, so that a mistyped reference goes to a reviewer and not to
 * another customer.
 */
export const drawReference = () =>
  PREFIX + Array.from({ length: LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

/** The reference that a customer's payers quote. It is created on first use. */
export async function getPersonalReference(db: Db, userId: string): Promise<string> {
  const found = await findReference(db, userId);
  if (found) return found.reference;
  await insertReference(db, { reference: drawReference(), userId });
  return getPersonalReference(db, userId);
}

/**
 * Finds everything in a text that has the form of a reference. Spaces and punctuation are ignored,
 * because payers add them and banks break lines.
 */
export function findReferences(text: string) {
  const compact = text.toUpperCase().replace(/[^A-Z\d]/g, '');
  return [...compact.matchAll(REFERENCE)].flatMap(([, reference]) => reference ?? []);
}

/** For each text, the ids of the customers whose references it quotes. */
export async function matchReferences(db: Db, texts: string[]) {
  const quoted = texts.map(findReferences);
  const references = quoted.flat();
  const rows = references.length > 0 ? await findReferenceOwners(db, references) : [];
  const owners = new Map(rows.map(({ reference, userId }) => [reference, userId]));
  return quoted.map(some => [...new Set(some.flatMap(reference => owners.get(reference) ?? []))]);
}
