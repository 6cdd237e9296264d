import { depositAddressesApi, lendingApi, tokenApi } from '@florin/contract';
import { depositPlayCoins } from '#service/deposit-addresses/chain-deposits.service';
import { depositAddressFor } from '#service/deposit-addresses/deposit-addresses.service';
import { apply, getApplication, listApplications } from '#service/lending/applications.service';
import { previewLoan } from '#service/lending/borrowing.service';
import { readPoolReturn } from '#service/lending/pool-return.service';
import { previewRepayment, repay } from '#service/lending/repayment.service';
import { showBacking } from '#service/token/token.service';
import { route } from './http/route';

export const lendingRoutes = [
  route(lendingApi.list, ({ context, caller, query }) =>
    listApplications(context, caller.id, query),
  ),
  route(lendingApi.get, ({ context, caller, params }) =>
    getApplication(context, caller.id, params.id),
  ),
  route(lendingApi.poolReturn, ({ context }) => readPoolReturn(context)),
  route(lendingApi.preview, ({ context, caller, body }) => previewLoan(context, caller.id, body)),
  route(lendingApi.apply, ({ context, operation, body }) => apply(context, operation, body)),
  route(lendingApi.previewRepayment, ({ context, caller, params, body }) =>
    previewRepayment(context, caller.id, params.id, body),
  ),
  route(lendingApi.repay, ({ context, operation, params, body }) =>
    repay(context, operation, params.id, body),
  ),
  route(tokenApi.backing, ({ context }) => showBacking(context)),
  route(depositAddressesApi.get, ({ context, caller, params }) =>
    depositAddressFor(context, caller.id, params.asset),
  ),
  route(depositAddressesApi.deposit, ({ context, body }) => depositPlayCoins(context, body)),
];
