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

/**
 * One of the operator's own accounts. FLN comes only from being issued, so its liquidity and
 * clearing accounts are both the issuance account.
 */
export function house(
  kind: Exclude<AccountKind, 'wallet' | 'collateral'>,
  asset: Asset,
): AccountRef {
  const isSource = kind === 'liquidity' || kind === 'clearing';
  return { ownerId: HOUSE_ID, kind: asset === 'FLN' && isSource ? 'issuance' : kind, asset };
}

export const toMapKey = ({ ownerId, kind, asset }: AccountRef) => `${ownerId} ${kind} ${asset}`;
