import type { Db } from '@florin/database';
import { formatMoney, toDecimal } from '@florin/money';
import { ok } from 'neverthrow';
import { later } from '#lib/clock';
import type { Context } from '#lib/context';
import { newId } from '#lib/ids';
import { refuse, type Outcome } from '#lib/refusal';
import { keyOf, type AccountRef } from './accounts';
import {
  insertAccounts,
  insertEntries,
  lockAccounts,
  updateBalances,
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
 * Some accounts, locked for one transaction. Postings are decided in memory, each seeing those
 * before it, and `save` writes them all. Nothing else writes a balance.
 */
export class Books {
  private readonly entries: NewEntry[] = [];
  private readonly touched = new Set<Account>();

  private constructor(
    private readonly tx: Db,
    private readonly accounts: Map<string, Account>,
    private readonly unopened: Set<Account>,
    /** Never before an account's last entry, so entries stay in order whatever a host's clock says. */
    readonly now: Date,
  ) {}

  static async open({ clock, config }: Context, tx: Db, named: readonly AccountRef[]) {
    const refs = named.some(ref => ref.kind === 'issuance')
      ? [...named, ...RESERVE_ACCOUNTS]
      : named;
    const locked = await lockAccounts(tx, refs);
    const accounts = new Map(locked.map(account => [keyOf(account), account]));
    const unopened = new Set<Account>();
    for (const ref of refs) {
      if (accounts.has(keyOf(ref))) continue;
      // The sandbox's operator has endless funds. A live one converts only what it has put in.
      const mayGoNegative = ['clearing', 'issuance', config.sandbox && 'liquidity'].includes(
        ref.kind,
      );
      const account = { ...ref, id: newId(), balance: 0n, mayGoNegative, postedAt: null };
      accounts.set(keyOf(ref), account);
      unopened.add(account);
    }
    const now = locked.reduce((time, account) => later(time, account.postedAt), clock.now());
    return new Books(tx, accounts, unopened, now);
  }

  balanceOf(ref: AccountRef) {
    return this.accountOf(ref).balance;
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
      const balance = (balances.get(account) ?? account.balance) + leg.change;
      if (balance < 0n && !account.mayGoNegative) return shortfall(leg, -balance);
      balances.set(account, balance);
    }
    const postingId = newId();
    const entries = legs.map(leg => this.enter(postingId, leg));
    const entryIds = entries.filter(entry => entry.userId).map(entry => entry.id);
    return ok({ transactionId: entryIds[0] ?? postingId, entryIds });
  }

  async save() {
    const touched = [...this.touched];
    const opened = touched.filter(account => this.unopened.has(account));
    await insertAccounts(this.tx, opened);
    await insertEntries(this.tx, this.entries);
    await updateBalances(this.tx, touched, this.now);
  }

  private enter(postingId: string, { account: ref, change, line }: Leg) {
    const account = this.accountOf(ref);
    account.balance += change;
    const entry: NewEntry = {
      id: newId(),
      postingId,
      accountId: account.id,
      asset: account.asset,
      change,
      balanceAfter: account.balance,
      createdAt: this.now,
      userId: line && account.ownerId,
      type: line?.type,
      fee: line?.fee ?? 0n,
      counterparty: line?.counterparty,
      reference: line?.reference || undefined,
      rate: line?.rate,
      transferId: line?.transferId,
    };
    this.touched.add(account);
    this.entries.push(entry);
    return entry;
  }

  private accountOf(ref: AccountRef) {
    const account = this.accounts.get(keyOf(ref));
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
