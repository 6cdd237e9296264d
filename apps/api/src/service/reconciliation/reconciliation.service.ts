import type { Position, Reconciliation } from '@florin/contract';
import type { AccountKind } from '@florin/database';
import { sum, toDecimal } from '@florin/money';
import type { Context } from '#lib/context';
import { inSnapshot } from '#lib/database/transaction';
import { londonDay } from '#lib/time/clock';
import { digest } from '#service/settlement/entry-keys';
import { compareWithBank, readUnbookedOpening } from './bank-balances';
import { sumAccountsByKind } from './reconciliation.repository';
import { readSignOff } from './sign-offs.service';

type Owner = 'owedToCustomers' | 'inFlight' | 'suspense' | 'operatorFunds';

/** Whose money each kind of account holds. Null for the two that mirror the outside world. */
const OWNERS: Record<AccountKind, Owner | null> = {
  wallet: 'owedToCustomers',
  collateral: 'owedToCustomers',
  pool: 'owedToCustomers',
  interest: 'owedToCustomers',
  reserve: 'owedToCustomers',
  held: 'inFlight',
  payouts: 'inFlight',
  suspense: 'suspense',
  fees: 'operatorFunds',
  liquidity: 'operatorFunds',
  clearing: null,
  issuance: null,
};

/** The bank's balance against the ledger, for each currency, as they stood at one moment. */
export const reconcile = (context: Context): Promise<Reconciliation> =>
  inSnapshot(context.db, async tx => {
    const day = londonDay(context.clock.now());
    const totals = await sumAccountsByKind(tx);
    const items: Position[] = [];
    for (const bank of await compareWithBank(context, tx)) {
      const show = (amount: bigint) => toDecimal(amount, bank.currency);
      const addUp = (counts: (kind: AccountKind) => boolean) => {
        const rows = totals.filter(({ asset, kind }) => asset === bank.currency && counts(kind));
        return show(sum(rows.map(({ total }) => total)));
      };
      const addUpFor = (owner: Owner) => addUp(kind => OWNERS[kind] === owner);
      items.push({
        ...bank,
        bankBalance: bank.bankBalance === null ? null : show(bank.bankBalance),
        owedToCustomers: addUpFor('owedToCustomers'),
        inFlight: addUpFor('inFlight'),
        suspense: addUpFor('suspense'),
        operatorFunds: addUpFor('operatorFunds'),
        feesEarned: addUp(kind => kind === 'fees'),
        ledgerBalance: show(bank.ledgerBalance),
        difference: show(bank.difference),
        // With no difference there is nothing to explain, which saves two queries.
        unbookedOpening: show(
          bank.difference && (await readUnbookedOpening(context, tx, bank.currency)),
        ),
      });
    }
    // Payments move money between the other figures all day, which must not stop a sign-off.
    const version = digest([day, items.map(item => [item.bankDate, item.difference])]);
    return { day, items, nextCursor: null, version, signOff: await readSignOff(tx, day) };
  });

/** The differences alone. This does not add up the wallets, so it is cheap enough to poll. */
export const listDifferences = (context: Context) =>
  inSnapshot(context.db, tx => compareWithBank(context, tx));

export async function countDiscrepancies(context: Context) {
  const currencies = await listDifferences(context);
  return {
    differences: currencies.filter(({ difference }) => difference !== 0n).length,
    staleStatements: currencies.filter(({ stale }) => stale).length,
  };
}
