import { describeRecipient } from '@florin/banking';
import type { Db } from '@florin/database';
import { findFlorinAccounts } from '#service/bank-accounts/bank-accounts.service';
import { findQuotedCustomers } from '#service/requests/bank-payments';
import type { BankEntry } from './entry-keys';

/** The customer that a credit belongs to, or why that is not known. */
type CreditOwner = { userId: string } | { why: string };

type Account = Awaited<ReturnType<typeof findFlorinAccounts>>[number];

/** The creditor's account, and the statement's own if that is a customer's. */
const listAccounts = ({ paidTo, account }: BankEntry) => [
  ...(paidTo ? [paidTo] : []),
  ...(account?.userId ? [{ iban: account.id }] : []),
];

/**
 * Finds each credit's owner by the account that was paid or, failing that, by a reference.
 */
export async function findCreditOwners(tx: Db, credits: BankEntry[]) {
  const named = credits.map(listAccounts);
  const found = await findFlorinAccounts(tx, named.flat());
  const quoted = await findQuotedCustomers(
    tx,
    credits.map(({ narrative }) => narrative),
  );
  return new Map(
    credits.map((credit, at) => {
      const accounts = found.splice(0, named[at]?.length);
      return [credit, chooseByAccount(credit, accounts) ?? chooseByReference(credit, quoted[at])];
    }),
  );
}

function chooseByAccount(credit: BankEntry, named: Account[]): CreditOwner | undefined {
  const [account, other] = named.filter(found => found !== undefined);
  if (!account) return undefined;
  if (other && other.owner.id !== account.owner.id)
    return { why: "It names one customer's account on another's statement." };
  const paidTo = describeRecipient(credit.paidTo ?? { iban: account.iban });
  return account.currency === credit.currency
    ? { userId: account.owner.id }
    : { why: `It was paid to ${paidTo}, which is a ${account.currency} account.` };
}

function chooseByReference({ paidTo }: BankEntry, [userId, other]: string[] = []): CreditOwner {
  if (other) return { why: 'It quotes the references of more than one customer.' };
  if (userId) return { userId };
  return {
    why: paidTo
      ? `It was paid to ${describeRecipient(paidTo)}, which is not a customer's account, and quotes no customer's reference.`
      : "It names no customer's account or reference.",
  };
}
