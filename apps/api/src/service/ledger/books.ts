import type { Db } from '@florin/database';
import { formatMoney, toDecimal } from '@florin/money';
import { ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { newId } from '#lib/ids';
import { refuse, type Outcome } from '#lib/refusal';
import { ByAccount, type AccountRef } from './accounts';
import {
  accountWrites,
  entriesWrite,
  readAccounts,
  type Account,
  type NewEntry,
} from './ledger.repository';
import type { Leg } from './legs';
import { RESERVE_ACCOUNTS, reserveLegs } from './reserve';

export interface Posted {
  /** The first entry on a wallet, which has the receipt; the posting's id if there is none. */
  transactionId: string;
  /** Every entry on a wallet, in the order of the legs. */
  entryIds: string[];
}

/**
 * Some accounts, for one transaction. Postings are decided in memory, each seeing those before it,
 * and `save` writes them all. Nothing else writes a balance.
 */
export class Books {
  private readonly entries: NewEntry[] = [];
  /** How far each account has moved, by its id. */
  private readonly changes = new Map<string, bigint>();

  private constructor(
    private readonly tx: Db,
    private readonly accounts: ByAccount<Account>,
    private readonly unopened: Account[],
    readonly now: Date,
  ) {}

  /** Locks the accounts now, so their balances are exact until the transaction ends. */
  static open(context: Context, tx: Db, refs: readonly AccountRef[]) {
    const issues = refs.some(ref => ref.kind === 'issuance');
    return Books.read(context, tx, issues ? [...refs, ...RESERVE_ACCOUNTS] : refs, true);
  }

  /**
   * Locks nothing until `save`. It is for spending from the wallets of users whose turn the caller
   * holds: others can then only add to them, and the database refuses an overdraft regardless.
   */
  static openUnlocked(context: Context, tx: Db, refs: readonly AccountRef[]) {
    return Books.read(context, tx, refs, false);
  }

  private static async read(
    { clock, config }: Context,
    tx: Db,
    refs: readonly AccountRef[],
    lock: boolean,
  ) {
    const distinct = new ByAccount(refs).all();
    const accounts = new ByAccount(await readAccounts(tx, distinct, lock));
    const unopened: Account[] = [];
    for (const ref of distinct) {
      if (accounts.get(ref)) continue;
      // The sandbox's operator has endless funds. A live one converts only what it has put in.
      const mayGoNegative = ['clearing', 'issuance', config.sandbox && 'liquidity'].includes(
        ref.kind,
      );
      const account = { ...ref, id: newId(), balance: 0n, mayGoNegative };
      accounts.add(account);
      unopened.push(account);
    }
    return new Books(tx, accounts, unopened, clock.now());
  }

  balanceOf(ref: AccountRef) {
    return this.balanceNow(this.accountOf(ref));
  }

  /** Applies all the legs or, if an account would go below zero, none. Legs of zero are dropped. */
  post(asked: readonly Leg[]): Outcome<Posted> {
    const legs = [...asked, ...reserveLegs(asked, ref => this.balanceOf(ref))].filter(
      leg => leg.change !== 0n,
    );
    assertWellFormed(legs);
    const balances = new Map<Account, bigint>();
    for (const leg of legs) {
      const account = this.accountOf(leg.account);
      const balance = (balances.get(account) ?? this.balanceNow(account)) + leg.change;
      if (balance < 0n && !account.mayGoNegative) return shortfall(leg, -balance);
      balances.set(account, balance);
    }
    const postingId = newId();
    const entries = legs.map(leg => this.enter(postingId, leg));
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
      entriesWrite(this.changes, this.entries, this.now),
    ];
  }

  private balanceNow({ id, balance }: Account) {
    return balance + (this.changes.get(id) ?? 0n);
  }

  private enter(postingId: string, { account: ref, change, line }: Leg) {
    const account = this.accountOf(ref);
    const moved = (this.changes.get(account.id) ?? 0n) + change;
    const entry: NewEntry = {
      id: newId(),
      postingId,
      accountId: account.id,
      asset: account.asset,
      change,
      balanceAfter: moved,
      userId: line && account.ownerId,
      type: line?.type,
      fee: line?.fee ?? 0n,
      counterparty: line?.counterparty,
      reference: line?.reference || undefined,
      rate: line?.rate,
      transferId: line?.transferId,
    };
    this.changes.set(account.id, moved);
    this.entries.push(entry);
    return entry;
  }

  private accountOf(ref: AccountRef) {
    const account = this.accounts.get(ref);
    if (!account)
      throw new Error(`The books were opened without the ${ref.asset} ${ref.kind} account`);
    return account;
  }
}

function assertWellFormed(legs: readonly Leg[]) {
  const totals = new Map<string, bigint>();
  for (const { account, change, line } of legs) {
    if ((account.kind === 'wallet') !== Boolean(line))
      throw new Error('Only a wallet has a line, and always does');
    totals.set(account.asset, (totals.get(account.asset) ?? 0n) + change);
  }
  for (const [asset, total] of totals) {
    if (total !== 0n) throw new Error(`A posting is out of balance by ${total} in ${asset}`);
  }
}

export function shortfall({ account: { kind, asset }, line }: Leg, missing: bigint) {
  if (kind !== 'wallet')
    return refuse('liquidity_short', `Florin cannot supply that much ${asset} just now.`);
  const detail = `You have insufficient funds${line?.fee ? ' including fee' : ''}: ${formatMoney(missing, asset)} is missing.`;
  return refuse('insufficient_funds', detail, { missing: toDecimal(missing, asset) });
}
