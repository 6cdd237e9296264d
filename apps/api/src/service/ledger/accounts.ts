import type { AccountKind } from '@florin/database';
import type { Asset } from '@florin/money';

/** Names an account. One that does not exist yet is opened by its first entry. */
export interface AccountRef {
  ownerId: string;
  kind: AccountKind;
  asset: Asset;
}

export const HOUSE_ID = '00000000-0000-0000-0000-000000000000';

export const wallet = (userId: string, asset: Asset): AccountRef => ({
  ownerId: userId,
  kind: 'wallet',
  asset,
});

export const collateral = (userId: string, asset: Asset): AccountRef => ({
  ownerId: userId,
  kind: 'collateral',
  asset,
});

/** One of Florin's own accounts. FLN has no source but issuance, whichever is asked for. */
export function house(
  kind: Exclude<AccountKind, 'wallet' | 'collateral'>,
  asset: Asset,
): AccountRef {
  const isSource = kind === 'liquidity' || kind === 'clearing';
  return { ownerId: HOUSE_ID, kind: asset === 'FLN' && isSource ? 'issuance' : kind, asset };
}

/** Things kept by account. An owner has only a few, and searching those is quicker than hashing a key. */
export class ByAccount<T extends AccountRef> {
  private readonly byOwner = new Map<string, T[]>();

  constructor(items: readonly T[]) {
    for (const item of items) this.add(item);
  }

  get({ ownerId, kind, asset }: AccountRef) {
    return this.byOwner.get(ownerId)?.find(item => item.kind === kind && item.asset === asset);
  }

  /** The first for each account is kept. */
  add(item: T) {
    const owned = this.byOwner.get(item.ownerId);
    if (!owned) this.byOwner.set(item.ownerId, [item]);
    else if (!this.get(item)) owned.push(item);
  }

  all() {
    return [...this.byOwner.values()].flat();
  }
}
