import { operationsApi, walletsApi } from '@florin/contract';
import { abandon } from '#lib/idempotency';
import { listWallets } from '#service/wallets/wallets.service';
import { route } from './http/route';

export const walletsRoutes = [
  route(walletsApi.list, ({ context, caller }) =>
    listWallets(context, caller.id, caller.homeCurrency),
  ),
  route(operationsApi.abandon, ({ context, caller, params }) =>
    abandon(context, { userId: caller.id, key: params.key }),
  ),
];
