import { ukAccountOf, type BankDetails, type Recipient } from '@florin/banking';
import type { Db } from '@florin/database';
import type { Asset } from '@florin/money';
import { ok } from 'neverthrow';
import { refuse, type Outcome } from '#lib/refusal';
import { findVerifiedByHandles, type Party } from '#service/auth/users.repository';
import { shortName } from '#service/auth/users.service';
import { findFlorinAccounts } from '#service/bank-accounts/bank-accounts.service';

export interface Payee {
  to: Recipient;
  /** The same for every way of writing this payee. */
  key: string;
  name: string;
  /** Set when the money stays inside Florin. */
  user?: Party;
  /** Set when a Florin user is paid by their bank details. */
  accountCurrency?: Asset;
}

/** Who each recipient turns out to be, in the order asked. */
export async function findPayees(
  db: Db,
  recipients: readonly Recipient[],
): Promise<Outcome<Payee>[]> {
  const handles = recipients.flatMap(to => ('handle' in to ? [to.handle] : []));
  const banks = recipients.flatMap(to => ('handle' in to ? [] : [to]));
  const users = new Map(
    (handles.length > 0 ? await findVerifiedByHandles(db, handles) : []).map(user => [
      user.handle,
      user,
    ]),
  );
  const accounts = await findFlorinAccounts(db, banks);

  return recipients.map(to => {
    if ('handle' in to) {
      const user = users.get(to.handle);
      return user
        ? ok(florinPayee(to, user))
        : refuse('recipient_not_found', `Nobody on Florin can be paid as @${to.handle}.`);
    }
    const account = accounts[banks.indexOf(to)];
    return ok(
      account
        ? { ...florinPayee(to, account.owner), accountCurrency: account.currency }
        : { to, key: bankKey(to), name: to.name },
    );
  });
}

const florinPayee = (to: Recipient, user: Party): Payee => ({
  to,
  key: user.id,
  name: shortName(user.legalName),
  user,
});

function bankKey(details: BankDetails) {
  const account = ukAccountOf(details) ?? details;
  return 'iban' in account ? account.iban : account.sortCode + account.accountNumber;
}

/** How one user appears in another's log. */
export const labelOf = ({ legalName, handle }: Party) => `${shortName(legalName)} (@${handle})`;
