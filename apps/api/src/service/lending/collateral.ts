import { collateral } from '#service/ledger/accounts';
import { credit, type Leg } from '#service/ledger/legs';
import type { Loan } from './loan';
import { POOL_NAME } from './pool';

/** Unlocks all of a closing loan's collateral. What has not been sold returns to the wallet. */
export const releaseLegs = ({ userId, asset, collateral: locked }: Loan, sold = 0n): Leg[] => [
  { account: collateral(userId, asset), change: -locked },
  credit(userId, { asset, amount: locked - sold }, { type: 'collateral', counterparty: POOL_NAME }),
];
