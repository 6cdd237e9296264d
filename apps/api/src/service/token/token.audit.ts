import type { Db } from '@florin/database';
import { reserveNeededFor } from '#service/ledger/reserve';
import { sumHoldings } from './token.repository';
import { readBacking } from './token.service';

export async function auditToken(tx: Db) {
  const { issued, reserve } = await readBacking(tx);
  const held = await sumHoldings(tx);
  const needed = reserveNeededFor(held);
  return [
    ...(held === issued ? [] : [`Accounts hold ${held} of FLN but ${issued} has been issued`]),
    ...(reserve === needed ? [] : [`The reserve is ${reserve} but the FLN held needs ${needed}`]),
  ];
}
