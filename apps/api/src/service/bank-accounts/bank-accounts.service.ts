import {
  normaliseBankDetails,
  extractUkAccount,
  toAccountKey,
  type BankDetails,
} from '@florin/banking';
import type { BankAccount, PayInDetails } from '@florin/contract';
import type { Db, Row } from '@florin/database';
import { FIAT_ASSETS } from '@florin/money';
import { ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { newId } from '#lib/database/ids';
import { refuse, type Outcome } from '#lib/refusal';
import type { HeldAccount } from '#partners/bank-rail/camt-053';
import { configuredRail } from '#partners/bank-rail/configured-rail';
import type { Party } from '#service/auth/users.service';
import { accountRanges, drawIbans } from './account-numbers';
import { findAccountsAmong, findUserAccounts, insertAccount } from './bank-accounts.repository';
import { modulusTables } from './modulus';
import { getPersonalReference } from './personal-references';

export { pageOfArrangements, type AccountQuery } from './arrangements.repository';
export { findAccount, findUserAccounts } from './bank-accounts.repository';

const NO_SORT_CODE = { sortCode: null, accountNumber: null };

/** Throws if a bank setting is wrong, so that the mistake shows at start-up. */
export function checkBankSettings(context: Context) {
  for (const read of [modulusTables, accountRanges, configuredRail]) read(context);
}

export const listBankAccounts = async ({ db }: Context, userId: string) => ({
  items: (await findUserAccounts(db, userId)).map(present),
  nextCursor: null,
});

export const getPayInDetails = async (context: Context, userId: string): Promise<PayInDetails> => ({
  reference: await getPersonalReference(context.db, userId),
  accounts: listPayInAccounts(context),
});

/** The operator's accounts, into which anyone can pay by quoting a reference. */
export function listPayInAccounts(context: Context): PayInDetails['accounts'] {
  const ibans = configuredRail(context)?.accounts ?? {};
  return FIAT_ASSETS.flatMap(currency => {
    const iban = ibans[currency];
    if (!iban) return [];
    const domestic = (currency === 'GBP' && extractUkAccount({ iban })) || NO_SORT_CODE;
    return { currency, name: context.config.operator.name, iban, ...domestic };
  });
}

/** A user has one account in each currency, so asking again gives the same one. */
export async function openBankAccount(
  context: Context,
  userId: string,
  currency: BankAccount['currency'],
): Promise<Outcome<BankAccount>> {
  const { db, clock } = context;
  for (const iban of drawIbans(context, currency)) {
    const domestic = extractUkAccount({ iban }) ?? NO_SORT_CODE;
    await insertAccount(db, {
      id: newId(),
      userId,
      currency,
      iban,
      ...domestic,
      status: 'open',
      openedAt: clock.now(),
    });
    const account = (await findUserAccounts(db, userId)).find(own => own.currency === currency);
    if (account) return ok(present(account));
  }
  return refuse('feature_unavailable', `Florin cannot open ${currency} accounts just now.`);
}

/** Like `findIssuedAccounts`, but only open accounts of verified customers, which can be paid. */
export const findFlorinAccounts = async (db: Db, details: readonly BankDetails[]) =>
  (await findIssuedAccounts(db, details)).map(account => (account?.isOpen ? account : undefined));

/** For each set of bank details, finds the Florin account, open or closed, and its owner. */
export async function findIssuedAccounts(
  db: Db,
  details: readonly BankDetails[],
): Promise<
  ({ owner: Party; currency: BankAccount['currency']; iban: string; isOpen: boolean } | undefined)[]
> {
  if (details.length === 0) return [];
  const ibans = details.flatMap(account => ('iban' in account ? account.iban : []));
  const accounts = await findAccountsAmong(
    db,
    ibans,
    details.flatMap(account => extractUkAccount(account) ?? []),
  );
  const byKey = new Map(
    accounts.map(({ userId: id, handle, legalName, currency, iban, isOpen }) => [
      toAccountKey({ iban }),
      { owner: { id, handle, legalName }, currency, iban, isOpen },
    ]),
  );
  return details.map(account => byKey.get(toAccountKey(account)));
}

/**
 * The account that a statement names, if it is the operator's or a customer's. A closed account
 * counts, so that money which still reaches it goes to a reviewer and is not skipped.
 */
export async function findHeldAccount(
  context: Context,
  written: string,
): Promise<HeldAccount | undefined> {
  // An account number alone is taken to be at the sort code that customers have.
  const sortCode = written.slice(0, -8) || accountRanges(context).GBP?.prefix.slice(-6);
  const details = normaliseBankDetails({ iban: written })
    .orElse(() => normaliseBankDetails({ sortCode, accountNumber: written.slice(-8) }))
    .unwrapOr(undefined);
  const [account] = await findIssuedAccounts(context.db, details ? [details] : []);
  if (account) return { id: account.iban, userId: account.owner.id };
  const id = configuredRail(context)?.findAccount(written);
  return id ? { id } : undefined;
}

const present = (account: Row<'bankAccounts'>): BankAccount => ({
  ...account,
  openedAt: account.openedAt.toISOString(),
});
