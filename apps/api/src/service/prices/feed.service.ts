import type { FeedResult, HeldPrice } from '@florin/contract';
import type { Db } from '@florin/database';
import type { Asset, Priced } from '@florin/money';
import Big from 'big.js';
import { err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { newId } from '#lib/database/ids';
import { paced } from '#lib/concurrency/long-work';
import { refuse, type Outcome } from '#lib/refusal';
import { inTransaction } from '#lib/database/transaction';
import { isJump } from './jumps';
import {
  deleteHeldPrices,
  findHeldPrices,
  findPricesAt,
  findPricesBefore,
  lockFeed,
  upsertHeldPrice,
  upsertPrices,
  type Price,
} from './prices.repository';
import { checkPrice, percentChange, priceAt, readPrices } from './prices.service';

/** Compares each price with the last accepted one before it, whether stored or in the same feed. */
async function separateJumps(context: Context, tx: Db, prices: readonly Price[]) {
  const inOrder = [...prices].sort((a, b) => a.at.getTime() - b.at.getTime());
  const stored = await findPricesBefore(tx, inOrder);
  const newest = new Map<Asset, Price>();
  const accepted: Price[] = [];
  const jumps: Price[] = [];
  for await (const [index, price] of paced(inOrder.entries())) {
    const [fed, kept] = [newest.get(price.asset), stored[index]];
    const before = fed && !(kept && kept.at > fed.at) ? fed : kept;
    if (isJump(price, priceAt(context, price.asset, price.at, before?.gbp)?.gbp)) {
      jumps.push(price);
    } else {
      accepted.push(price);
      newest.set(price.asset, price);
    }
  }
  return { accepted, newest: [...newest.values()], jumps };
}

/**
 * Saves the prices that are not jumps. If an asset's latest price is a jump, it is held for a
 * reviewer and replaces any price already held. A jump with a later price after it can never become
 * the current price, so it is skipped.
 */
export async function feedPrices(
  context: Context,
  tx: Db,
  prices: readonly Price[],
  fedBy: string | null,
) {
  await lockFeed(tx);
  const { accepted, newest, jumps } = await separateJumps(context, tx, prices);
  await upsertPrices(tx, accepted);
  await deleteHeldPrices(tx, newest);

  const latest = await findPricesAt(tx, context.clock.now());
  const toHold = [...new Map(jumps.map(jump => [jump.asset, jump])).values()].filter(jump => {
    const { at, heldAt } = latest.find(({ asset }) => asset === jump.asset) ?? {};
    return [at, heldAt].every(time => !time || time <= jump.at);
  });
  for (const jump of toHold) await upsertHeldPrice(tx, { ...jump, id: newId(), fedBy });

  const result: FeedResult = {
    imported: accepted.length,
    held: (await listHeldPrices(context, tx)).filter(({ asset }) =>
      toHold.some(jump => jump.asset === asset),
    ),
    skipped: jumps
      .filter(jump => !toHold.includes(jump))
      .map(jump => ({ ...jump, at: jump.at.toISOString() })),
  };
  return { result, newest };
}

export async function listHeldPrices(context: Context, db: Db): Promise<HeldPrice[]> {
  const current = await readPrices(context, db);
  return (await findHeldPrices(db)).map(({ id, asset, gbp, at, fedByHandle }) => {
    const previous = current.last(asset)?.gbp ?? null;
    const change = previous && percentChange(new Big(previous), new Big(gbp));
    return { id, asset, gbp, at: at.toISOString(), previous, change, fedByHandle };
  });
}

/**
 * Ends a hold, and saves the held price if `confirm` is set. A feed may have replaced the price
 * since the reviewer saw it, so their decision applies to any held price that is not a jump from
 * `shown`.
 */
export async function releaseHold(
  context: Context,
  tx: Db,
  shown: Priced,
  confirm: boolean,
): Promise<Outcome<HeldPrice>> {
  const checked = checkPrice(shown);
  if (checked.isErr()) return err(checked.error);
  await lockFeed(tx);
  const held = (await listHeldPrices(context, tx)).find(({ asset }) => asset === shown.asset);
  if (!held) return refuse('already_decided', `No price is held for ${shown.asset} any more.`);
  if (isJump(held, shown.gbp)) {
    return refuse('case_changed', `The price held for ${held.asset} is now ${held.gbp} GBP.`);
  }
  const price = { asset: held.asset, gbp: held.gbp, at: new Date(held.at) };
  if (confirm) await upsertPrices(tx, [price]);
  await deleteHeldPrices(tx, [price]);
  return ok(held);
}

/** Sets a price with no check for jumps. Only the sandbox's price control uses it. */
export const forcePrice = ({ db, clock }: Context, price: Priced) =>
  checkPrice(price).asyncMap(() =>
    inTransaction(db, async tx => {
      await lockFeed(tx);
      const current = [{ ...price, at: clock.now() }];
      await upsertPrices(tx, current);
      await deleteHeldPrices(tx, current);
    }),
  );
