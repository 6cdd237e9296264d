import { operationsApi, walletsApi } from '@florin/contract';
import { abandonWrite } from '#lib/idempotency/write-keys';
import { abandonOperation } from '#service/wallets/operations.service';
import { listWallets } from '#service/wallets/wallets.service';
import { route } from './http/route';

export const walletsRoutes = [
  route(walletsApi.list, ({ context, caller }) =>
    listWallets(context, caller.id, caller.homeCurrency),
  ),
  route(operationsApi.abandon, ({ context, caller, params }) =>
    abandonOperation(context, caller, params.key),
  ),
  route(operationsApi.abandonWrite, ({ context, caller, params }) =>
    abandonWrite(context, { userId: caller.id, key: params.key }),
  ),
];
