import { buffer } from 'node:stream/consumers';
import { pricesApi } from '@florin/contract';
import { listHeldPrices } from '#service/prices/feed.service';
import { readHistory } from '#service/prices/history.service';
import {
  MAX_PRICE_FILE_BYTES,
  decideHeldPrice,
  importPrices,
  setPrice,
} from '#service/review/price-decisions.service';
import { route } from './http/route';

export const pricesRoutes = [
  route(pricesApi.history, ({ context, query }) => readHistory(context, query)),
  route(pricesApi.feed, ({ context, caller, params: { asset }, body: { gbp } }) =>
    setPrice(context, caller.id, { asset, gbp }),
  ),
  route(
    pricesApi.import,
    async ({ context, caller, body }) => importPrices(context, caller.id, await buffer(body)),
    { bodyLimit: MAX_PRICE_FILE_BYTES },
  ),
  route(pricesApi.held, async ({ context }) => ({
    items: await listHeldPrices(context, context.db),
    nextCursor: null,
  })),
  route(pricesApi.confirm, ({ context, caller, params: { asset }, body: { gbp } }) =>
    decideHeldPrice(context, caller.id, { asset, gbp }, 'confirmed_price'),
  ),
  route(pricesApi.discard, ({ context, caller, params: { asset }, body: { gbp } }) =>
    decideHeldPrice(context, caller.id, { asset, gbp }, 'discarded_price'),
  ),
];
