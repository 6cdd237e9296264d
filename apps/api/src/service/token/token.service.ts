import type { TokenBacking } from '@florin/contract';
import type { Db } from '@florin/database';
import { toDecimal } from '@florin/money';
import type { Backing, Operator } from '@florin/token';
import type { Context } from '#lib/context';
import { inSnapshot } from '#lib/database/transaction';
import { house } from '#service/ledger/accounts';
import { readBalance } from '#service/ledger/ledger.service';
import { findContracts, saveContract } from './token.repository';

export const readBacking = (db: Db) =>
  inSnapshot(db, async (tx): Promise<Backing> => ({
    issued: -(await readBalance(tx, house('issuance', 'FLN'))),
    reserve: await readBalance(tx, house('reserve', 'GBP')),
  }));

export async function showBacking({ db }: Context): Promise<TokenBacking> {
  const { issued, reserve } = await readBacking(db);
  const [contract] = await findContracts(db);
  return {
    issued: toDecimal(issued, 'FLN'),
    reserve: toDecimal(reserve, 'GBP'),
    contract: contract
      ? {
          ...contract,
          supply: toDecimal(contract.supply, 'FLN'),
          matchedAt: contract.matchedAt.toISOString(),
        }
      : null,
  };
}

/**
 * Sets the chain's supply and attested reserve to the ledger's. Deploys the contract if there is
 * none.
 */
export async function syncChain({ db, clock }: Context, operator: Operator, redeploy = false) {
  const { chainId } = operator;
  const known = (await findContracts(db)).find(contract => contract.chainId === chainId);
  const deployed = redeploy ? undefined : known?.address;
  const address = deployed ?? (await operator.deploy());
  const save = (supply: bigint) =>
    saveContract(db, { chainId, address, supply, matchedAt: clock.now() });
  // Saved at once, so that a failure further on does not lead to a second contract.
  if (!deployed) await save(0n);
  const backing = await readBacking(db);
  await operator.match(address, backing);
  await save(backing.issued);
  return { address, ...backing };
}
