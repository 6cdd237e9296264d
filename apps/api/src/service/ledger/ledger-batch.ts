import type { Db } from '@florin/database';
import { formatMoney, toDecimal } from '@florin/money';
import { ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { newId } from '#lib/database/ids';
import { refuse, type Outcome } from '#lib/refusal';
import { ACCOUNT_RESTRICTED } from '#service/restrictions/restrictions.service';
import { toMapKey, type AccountRef } from './accounts';
import {
  accountWrites,
  entriesWrite,
  readAccounts,
  type Account,
  type NewEntry,
} from './ledger.repository';
import type { Leg } from './legs';
import { RESERVE_ACCOUNTS, reserveLegs } from './reserve';

const MAY_GO_NEGATIVE: AccountRef['kind'][] = ['clearing', 'issuance', 'suspense', 'fees'];

export interface Posted {
  /** The id of the first entry on a wallet, which has the receipt, or else of the posting. */
  transactionId: string;
  /** Every entry on a wallet, in the order of the legs. */
  entryIds: string[];
}

/**
 * The postings of one database transaction. It reads its accounts once, checks each posting in
 * memory against the balances that the earlier ones left, and `save` writes them all. Nothing else
 * writes a balance.
 */
export class LedgerBatch {
  private readonly entries: NewEntry[] = [];
  /** The net change to each account so far, by its id. */
  private readonly changes = new Map<string, bigint>();
  /** `now` without the sandbox's offset. The database compares it with its own clock. */
  private readonly hostTime = new Date(Date.now());

  private constructor(
    private readonly tx: Db,
    private readonly accounts: Map<string, Account>,
    private readonly unopened: Account[],
    readonly now: Date,
  ) {}

  /** Locks the accounts now, so their balances are exact until the transaction ends. */
  static open(context: Context, tx: Db, refs: readonly AccountRef[]) {
    const issues = refs.some(ref => ref.kind === 'issuance');
    return LedgerBatch.read(context, tx, issues ? [...refs, ...RESERVE_ACCOUNTS] : refs, true);
  }

  /**
   * Locks no account until `save`. Use it only to spend from the wallets of users whom the caller
   * has locked: others can then only add to those wallets. The database still refuses an overdraft.
   */
  static openUnlocked(context: Context, tx: Db, refs: readonly AccountRef[]) {
    return LedgerBatch.read(context, tx, refs, false);
  }

  private static async read(
    { clock, config }: Context,
    tx: Db,
    refs: readonly AccountRef[],
    lock: boolean,
  ) {
    const wanted = new Map(refs.map(ref => [toMapKey(ref), ref]));
    const stored = await readAccounts(tx, [...wanted.values()], lock);
    const accounts = new Map(stored.map(account => [toMapKey(account), account]));
    const unopened: Account[] = [];
    for (const [key, ref] of wanted) {
      if (accounts.has(key)) continue;
      // Liquidity is unlimited in the sandbox. A live operator converts only what it has put in.
      const mayGoNegative =
        MAY_GO_NEGATIVE.includes(ref.kind) || (!!config.sandbox && ref.kind === 'liquidity');
      const account = { ...ref, id: newId(), balance: 0n, mayGoNegative };
      accounts.set(key, account);
      unopened.push(account);
    }
    return new LedgerBatch(tx, accounts, unopened, clock.now());
  }

  getBalance(ref: AccountRef) {
    return this.getRunningBalance(this.getAccount(ref));
  }

  /**
   * Applies all the legs, or none if an account would go below zero or a restricted wallet would be
   * debited. Legs of zero are dropped.
   */
  post(asked: readonly Leg[]): Outcome<Posted> {
    const legs = [...asked, ...reserveLegs(asked, ref => this.getBalance(ref))].filter(
      leg => leg.change !== 0n,
    );
    assertWellFormed(legs);
    const balances = new Map<Account, bigint>();
    for (const leg of legs) {
      const account = this.getAccount(leg.account);
      if (account.restricted && leg.change < 0n && leg.details && !leg.byOperator)
        return ACCOUNT_RESTRICTED;
      const balance = (balances.get(account) ?? this.getRunningBalance(account)) + leg.change;
      if (balance < 0n && !account.mayGoNegative) return refuseShortfall(leg, -balance);
      balances.set(account, balance);
    }
    const postingId = newId();
    const entries = legs.map(leg => this.addEntry(postingId, leg));
    const entryIds = entries.filter(entry => entry.userId).map(entry => entry.id);
    return ok({ transactionId: entryIds[0] ?? postingId, entryIds });
  }

  save() {
    return this.tx.write(this.writes());
  }

  /** What `save` would send, for a caller who sends it with other statements. */
  writes() {
    if (this.entries.length === 0) return [];
    return [
      ...accountWrites(this.unopened.filter(({ id }) => this.changes.has(id))),
      entriesWrite(this.changes, this.entries, this.now, this.hostTime),
    ];
  }

  private getRunningBalance({ id, balance }: Account) {
    return balance + (this.changes.get(id) ?? 0n);
  }

  private addEntry(postingId: string, { account: ref, change, details }: Leg) {
    const account = this.getAccount(ref);
    const moved = (this.changes.get(account.id) ?? 0n) + change;
    const entry: NewEntry = {
      id: newId(),
      postingId,
      accountId: account.id,
      asset: account.asset,
      change,
      balanceAfter: moved,
      userId: details && account.ownerId,
      type: details?.type,
      fee: details?.fee ?? 0n,
      counterparty: details?.counterparty,
      reference: details?.reference || undefined,
      rate: details?.rate,
      transferId: details?.transferId,
    };
    this.changes.set(account.id, moved);
    this.entries.push(entry);
    return entry;
  }

  private getAccount(ref: AccountRef) {
    const account = this.accounts.get(toMapKey(ref));
    if (!account)
      throw new Error(`The ledger batch was opened without the ${ref.asset} ${ref.kind} account`);
    return account;
  }
}

function assertWellFormed(legs: readonly Leg[]) {
  const totals = new Map<string, bigint>();
  for (const { account, change, details } of legs) {
    if ((account.kind === 'wallet') !== Boolean(details))
      throw new Error('A leg on a wallet must have details, and no other leg may');
    totals.set(account.asset, (totals.get(account.asset) ?? 0n) + change);
  }
  for (const [asset, total] of totals) {
    if (total !== 0n) throw new Error(`A posting is out of balance by ${total} in ${asset}`);
  }
}

export function refuseShortfall({ account: { kind, asset }, details }: Leg, missing: bigint) {
  if (kind !== 'wallet')
    return refuse('liquidity_short', `Florin cannot supply that much ${asset} just now.`);
  const detail = `You have insufficient funds${details?.fee ? ' including fee' : ''}: ${formatMoney(missing, asset)} is missing.`;
  return refuse('insufficient_funds', detail, { missing: toDecimal(missing, asset) });
}
