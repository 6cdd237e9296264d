import { POUND, convert } from '@florin/money';
import { house, type AccountRef } from './accounts';
import { creditHouse, debitHouse, type Leg } from './legs';

const ISSUANCE = house('issuance', 'FLN');
const RESERVE = house('reserve', 'GBP');

export const RESERVE_ACCOUNTS = [RESERVE, house('liquidity', 'GBP')];

/** The pence that must back this much FLN, rounded up. */
export const reserveNeededFor = (issued: bigint) =>
  convert(issued, { asset: 'FLN', gbp: '1' }, POUND, 'up');

/** The legs that keep FLN backed one to one when a posting issues or redeems it. */
export function reserveLegs(
  legs: readonly Leg[],
  getBalance: (account: AccountRef) => bigint,
): Leg[] {
  const issuing = legs.filter(leg => leg.account.kind === 'issuance');
  if (issuing.length === 0) return [];
  const issued = -issuing.reduce((balance, leg) => balance + leg.change, getBalance(ISSUANCE));
  const backing = { asset: POUND.asset, amount: reserveNeededFor(issued) - getBalance(RESERVE) };
  return [debitHouse('liquidity', backing), creditHouse('reserve', backing)];
}
