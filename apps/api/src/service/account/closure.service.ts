import { RETENTION_YEARS, type ClosureCheck, type OpenItemKind } from '@florin/contract';
import type { Db } from '@florin/database';
import { toDecimal } from '@florin/money';
import { err, ok } from 'neverthrow';
import { inLondon } from '#lib/time/clock';
import type { Context } from '#lib/context';
import { refuse, type Outcome } from '#lib/refusal';
import { inTransaction, lockUsers } from '#lib/database/transaction';
import { checkOwnPassword } from '#service/auth/password';
import { revokeAccess } from '#service/auth/revocation';
import type { Caller } from '#service/auth/sessions.service';
import { withCredentialsLock } from '#service/auth/credentials-lock';
import { withdrawPinResets } from '#service/kyc/pin-reset.service';
import { closeWallets, listBalances, lockAllWallets } from '#service/ledger/closing';
import { requireUnrestricted } from '#service/restrictions/restrictions.service';
import {
  claimClosureToErase,
  countOpenItems,
  erasePersonalData,
  recordClosure,
} from './closure.repository';

const STILL_OPEN: Record<OpenItemKind, string> = {
  payments: 'a payment has not finished',
  standingOrders: 'a standing order is active',
  requests: 'a request for money is open',
  directDebits: 'a direct debit is active',
  loans: 'a loan is not repaid',
  investments: 'savings or an investment have not come back',
  applications: 'an application is waiting',
  cardPurchases: 'a card purchase has not finished',
  cases: 'a report, question or complaint is waiting for our answer',
  identityChecks: 'your details are with a reviewer',
};

export async function checkClosure(db: Db, userId: string): Promise<ClosureCheck> {
  const balances = (await listBalances(db, userId)).map(({ asset, balance }) => ({
    asset,
    balance: toDecimal(balance, asset),
  }));
  const open = await countOpenItems(db, userId);
  return { canClose: balances.length + open.length === 0, balances, open };
}

/**
 * Safe against an incoming payment. If the payment commits first, the wallet is not empty and
 * closing is refused. Otherwise the closed wallet rejects it, and its retry finds no payee.
 */
export async function closeAccount(
  context: Context,
  caller: Caller,
  { password, pin }: { password: string; pin?: string },
): Promise<Outcome> {
  const account = await checkOwnPassword(context, caller, password);
  if (account.isErr()) return err(account.error);
  const { id: userId, passwordHash } = account.value;
  return withCredentialsLock(
    context,
    caller,
    { pin, passwordHash },
    async (tx): Promise<Outcome> => {
      await lockUsers(tx, [userId]);
      const allowed = await requireUnrestricted(tx, userId);
      if (allowed.isErr()) return allowed;
      await lockAllWallets(tx, userId);
      const { canClose, balances, open } = await checkClosure(tx, userId);
      if (!canClose) {
        const reasons = [
          ...balances.map(({ asset }) => `your ${asset} wallet is not empty`),
          ...open.map(({ kind }) => STILL_OPEN[kind]),
        ];
        return refuse('wrong_state', `Your account cannot close yet: ${reasons.join('; ')}.`);
      }
      await closeWallets(tx, userId);
      await withdrawPinResets(context, tx, userId);
      await revokeAccess(tx, userId);
      await recordClosure(tx, userId, context.clock.now());
      return ok();
    },
  );
}

/** Deletes the photos and personal details of accounts whose records have been kept long enough. */
export async function eraseExpiredAccounts({ db, clock }: Context) {
  const now = clock.now();
  const closedBy = inLondon(now).minus({ years: RETENTION_YEARS }).toJSDate();
  const eraseOne = async (tx: Db) => {
    const closure = await claimClosureToErase(tx, closedBy);
    if (closure) await erasePersonalData(tx, closure.userId, now);
    return closure;
  };
  while (await inTransaction(db, eraseOne));
}
