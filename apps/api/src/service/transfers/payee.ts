import { toAccountKey, type Recipient } from '@florin/banking';
import type { Db } from '@florin/database';
import type { Asset } from '@florin/money';
import { ok } from 'neverthrow';
import { refuse, type Outcome } from '#lib/refusal';
import { findVerifiedByHandles, type Party } from '#service/auth/users.service';
import { shortName } from '#service/auth/users.service';
import { findIssuedAccounts } from '#service/bank-accounts/bank-accounts.service';

export interface Payee {
  to: Recipient;
  /** Identifies the payee, whichever way their details were written. */
  key: string;
  name: string;
  /** Set when the money stays inside Florin. */
  user?: Party;
  /** Set when a Florin user is paid by their bank details. */
  accountCurrency?: Asset;
}

/** Looks these recipients up together, and returns a function that says who any of them is. */
export async function loadPayees(db: Db, recipients: readonly Recipient[]) {
  const handles = recipients.flatMap(to => ('handle' in to ? [to.handle] : []));
  const banks = recipients.flatMap(to => ('handle' in to ? [] : [to]));
  const [verified, issued] = await Promise.all([
    handles.length > 0 ? findVerifiedByHandles(db, handles) : [],
    findIssuedAccounts(db, banks),
  ]);
  const users = new Map(verified.map(user => [user.handle, user]));
  const accounts = new Map(banks.map((to, index) => [toAccountKey(to), issued[index]]));

  return (to: Recipient): Outcome<Payee> => {
    if ('handle' in to) {
      const user = users.get(to.handle);
      return user
        ? ok(buildFlorinPayee(to, user))
        : refuse('recipient_not_found', `Nobody on Florin can be paid as @${to.handle}.`);
    }
    const account = accounts.get(toAccountKey(to));
    if (account && !account.isOpen) return refuse('recipient_not_found', 'That account is closed.');
    return ok(
      account
        ? { ...buildFlorinPayee(to, account.owner), accountCurrency: account.currency }
        : { to, key: toAccountKey(to), name: to.name },
    );
  };
}

const buildFlorinPayee = (to: Recipient, user: Party): Payee => ({
  to,
  key: user.id,
  name: shortName(user.legalName),
  user,
});

/** How one user appears in another's transactions. */
export const formatCounterparty = ({ legalName, handle }: Party) =>
  `${shortName(legalName)} (@${handle})`;
