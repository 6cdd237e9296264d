import { ukAccountOf, type BankDetails } from '@florin/banking';
import type { BankAccount } from '@florin/contract';
import type { Db, Row } from '@florin/database';
import { ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { newId } from '#lib/ids';
import { refuse, type Outcome } from '#lib/refusal';
import { configuredRail } from '#partners/bank-rail/configured-rail';
import type { Party } from '#service/auth/users.repository';
import { accountRanges, drawIbans } from './account-numbers';
import { findAccountsAmong, findAccountsOf, insertAccount } from './bank-accounts.repository';
import { modulusTables } from './modulus';

/** Throws if a bank setting is wrong, so that the operator hears at start-up. */
export function checkBankSettings(context: Context) {
  for (const read of [modulusTables, accountRanges, configuredRail]) read(context);
}

export const listBankAccounts = async ({ db }: Context, userId: string) => ({
  items: (await findAccountsOf(db, userId)).map(present),
  nextCursor: null,
});

/** A user has one account in each currency, so asking again gives the same one. */
export async function openBankAccount(
  context: Context,
  userId: string,
  currency: BankAccount['currency'],
): Promise<Outcome<BankAccount>> {
  const { db, clock } = context;
  for (const iban of drawIbans(context, currency)) {
    const domestic = ukAccountOf({ iban }) ?? { sortCode: null, accountNumber: null };
    await insertAccount(db, {
      id: newId(),
      userId,
      currency,
      iban,
      ...domestic,
      status: 'open',
      openedAt: clock.now(),
    });
    const account = (await findAccountsOf(db, userId)).find(own => own.currency === currency);
    if (account) return ok(present(account));
  }
  return refuse('feature_unavailable', `Florin cannot open ${currency} accounts just now.`);
}

/** Whose Florin account each of these is, whether it is written as an IBAN or a sort code. */
export async function findFlorinAccounts(
  db: Db,
  details: readonly BankDetails[],
): Promise<({ owner: Party; currency: BankAccount['currency'] } | undefined)[]> {
  if (details.length === 0) return [];
  const ibans = details.flatMap(account => ('iban' in account ? account.iban : []));
  const accounts = await findAccountsAmong(
    db,
    ibans,
    details.flatMap(account => ukAccountOf(account) ?? []),
  );
  const byKey = new Map(
    accounts.map(({ userId: id, handle, legalName, currency, iban }) => [
      keyOf({ iban }),
      { owner: { id, handle, legalName }, currency },
    ]),
  );
  return details.map(account => byKey.get(keyOf(account)));
}

function keyOf(details: BankDetails) {
  const domestic = ukAccountOf(details);
  return domestic ? domestic.sortCode + domestic.accountNumber : 'iban' in details && details.iban;
}

const present = (account: Row<'bankAccounts'>): BankAccount => ({
  ...account,
  openedAt: account.openedAt.toISOString(),
});
