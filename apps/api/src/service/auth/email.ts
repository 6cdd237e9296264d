import type { Db } from '@florin/database';
import { ok } from 'neverthrow';
import { invalidField, type Outcome } from '#lib/refusal';
import { findUserByEmail, lockCredentials } from './users.repository';

const ATOM = /[\p{L}\p{M}\p{N}!#$%&'*+/=?^_`{|}~-]+/u.source;
const LABEL = /[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*/u.source;
const ADDRESS = new RegExp(`^${ATOM}(\\.${ATOM})*@(${LABEL}\\.)+\\p{L}${LABEL}$`, 'u');
/** A Cyrillic or Greek letter among Latin ones looks right, and could never be typed again. */
const LOOK_ALIKE = /[a-z][\p{sc=Cyrl}\p{sc=Grek}]|[\p{sc=Cyrl}\p{sc=Grek}][a-z]/u;

/** The address without what pasting brings along: invisible marks, a name, brackets, punctuation. */
const cleanEmail = (typed: string) =>
  typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/^[^<>@]*<([^<>]+)>[^<>@]*$/, '$1')
    .replace(/^[\s<(["'“‘«,;:.]+|[\s>)\]"'”’»,;:.!?。]+$/g, '')
    .replace(/^mailto:/, '')
    .replaceAll('’', "'");

/** An address to store, at sign-up or on a change of email. */
export function readNewEmail(typed: string): Outcome<string> {
  const email = cleanEmail(typed);
  if (LOOK_ALIKE.test(email))
    return invalidField('email', 'That email mixes letters from two alphabets. Type it by hand.');
  return ADDRESS.test(email)
    ? ok(email)
    : invalidField('email', 'Enter one email address, such as name@example.com.');
}

/**
 * The address to look an account up by: the cleaned one, unless an account was stored with exactly
 * the stray marks that were typed.
 */
export async function resolveEmail(db: Db, typed: string) {
  const [verbatim, cleaned] = [typed.trim().toLowerCase(), cleanEmail(typed)];
  return verbatim !== cleaned && (await findUserByEmail(db, verbatim)) ? verbatim : cleaned;
}

/** Finds the account with this address, locks its credentials and returns its id. */
export async function lockAccountByEmail(tx: Db, typed: string) {
  const account = await findUserByEmail(tx, await resolveEmail(tx, typed));
  if (account) await lockCredentials(tx, [account.id]);
  return account?.id;
}
