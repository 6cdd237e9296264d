import {
  bankAccountsApi,
  directDebitsApi,
  sanctionsApi,
  sandboxBankApi,
  settlementApi,
  standingOrdersApi,
} from '@florin/contract';
import { MAX_IMPORT_BYTES } from '#lib/imports/import-file';
import {
  getPayInDetails,
  listBankAccounts,
  openBankAccount,
} from '#service/bank-accounts/bank-accounts.service';
import {
  cancelDirectDebit,
  collectDirectDebit,
  listDirectDebits,
  setUpDirectDebit,
} from '#service/direct-debits/direct-debits.service';
import { decideException } from '#service/review/bank-decisions.service';
import { describeList, importSanctions } from '#service/sanctions/sanctions.service';
import { payIn } from '#service/sandbox/incoming-payment.service';
import { importBankFile } from '#service/settlement/bank-files.service';
import { findCustomerToCredit, listExceptions } from '#service/settlement/exceptions.service';
import {
  cancelStandingOrder,
  changeOrderAmount,
  skipNextPayment,
} from '#service/standing-orders/changes.service';
import {
  createStandingOrder,
  listStandingOrders,
  listUpcomingPayments,
  previewStandingOrder,
} from '#service/standing-orders/standing-orders.service';
import { route, type Route } from './http/route';

const LARGE = { bodyLimit: MAX_IMPORT_BYTES };

export const bankRoutes: Route[] = [
  route(bankAccountsApi.list, ({ context, caller }) => listBankAccounts(context, caller.id)),
  route(bankAccountsApi.payInDetails, ({ context, caller }) => getPayInDetails(context, caller.id)),
  route(bankAccountsApi.open, ({ context, caller, body }) =>
    openBankAccount(context, caller.id, body.currency),
  ),

  route(standingOrdersApi.list, ({ context, caller, query }) =>
    listStandingOrders(context, caller.id, query),
  ),
  route(standingOrdersApi.upcoming, ({ context, caller }) =>
    listUpcomingPayments(context, caller.id),
  ),
  route(standingOrdersApi.preview, ({ context, caller, body }) =>
    previewStandingOrder(context, caller, body),
  ),
  route(standingOrdersApi.create, ({ context, caller, operation, body }) =>
    createStandingOrder(context, caller, operation, body),
  ),
  route(standingOrdersApi.changeAmount, ({ context, caller, params, body }) =>
    changeOrderAmount(context, caller, params.id, body),
  ),
  route(standingOrdersApi.skip, ({ context, caller, params, body }) =>
    skipNextPayment(context, caller.id, params.id, body.version),
  ),
  route(standingOrdersApi.cancel, ({ context, caller, params }) =>
    cancelStandingOrder(context, caller.id, params.id),
  ),

  route(directDebitsApi.list, ({ context, caller, query }) =>
    listDirectDebits(context, caller.id, query),
  ),
  route(directDebitsApi.cancel, ({ context, caller, params }) =>
    cancelDirectDebit(context, caller.id, params.id),
  ),

  route(settlementApi.importStatement, ({ context, body }) => importBankFile(context, body), LARGE),
  route(settlementApi.exceptions, ({ context, caller, query }) =>
    listExceptions(context, caller.id, query),
  ),
  route(settlementApi.customerToCredit, ({ context, caller, query }) =>
    findCustomerToCredit(context.db, caller.id, query.handle),
  ),
  route(settlementApi.resolve, ({ context, caller, params, body }) =>
    decideException(context, caller, params.id, body),
  ),

  route(sanctionsApi.get, ({ context }) => describeList(context)),
  route(sanctionsApi.import, ({ context, body }) => importSanctions(context, body), LARGE),

  route(sandboxBankApi.payIn, ({ context, body }) => payIn(context, body)),
  route(sandboxBankApi.setUpDirectDebit, ({ context, body }) => setUpDirectDebit(context, body)),
  route(sandboxBankApi.collectDirectDebit, ({ context, params, body }) =>
    collectDirectDebit(context, params.id, body),
  ),
];
