import { correctionsApi, reconciliationApi, sandboxBankApi, settlementApi } from '@florin/contract';
import { listCorrections, readCorrection } from '#service/corrections/corrections.service';
import {
  describeCredit,
  prepareFeePayout,
  prepareOpeningBalance,
  prepareReturn,
  prepareReversal,
} from '#service/corrections/proposals.service';
import { plantShortfall } from '#service/reconciliation/bank-balances';
import { reconcile } from '#service/reconciliation/reconciliation.service';
import { exportSignOff, listSignOffs } from '#service/reconciliation/sign-offs.service';
import {
  decideCorrection,
  proposeCorrection,
  signDayOff,
} from '#service/review/correction-decisions.service';
import { readException } from '#service/settlement/exceptions.service';
import { route, type Route } from './http/route';

export const booksRoutes: Route[] = [
  route(settlementApi.exception, ({ context, caller, params }) =>
    readException(context, caller.id, params.id),
  ),

  route(correctionsApi.list, ({ context, caller, query }) =>
    listCorrections(context, caller.id, query),
  ),
  route(correctionsApi.get, ({ context, caller, params }) =>
    readCorrection(context.db, caller.id, params.id),
  ),
  route(correctionsApi.credit, async ({ context, caller, params }) =>
    describeCredit(context, caller.id, params.id),
  ),
  route(correctionsApi.proposeReturn, async ({ context, caller, params, body }) =>
    proposeCorrection(context, await prepareReturn(context, caller.id, params.id, body)),
  ),
  route(correctionsApi.proposeReversal, async ({ context, caller, body }) =>
    proposeCorrection(context, await prepareReversal(context, caller.id, body)),
  ),
  route(correctionsApi.proposeFeePayout, async ({ context, caller, body }) =>
    proposeCorrection(context, await prepareFeePayout(context, caller.id, body)),
  ),
  route(correctionsApi.proposeOpeningBalance, async ({ context, caller, body }) =>
    proposeCorrection(context, await prepareOpeningBalance(context, caller.id, body)),
  ),
  route(correctionsApi.approve, ({ context, caller, params: { id }, body: { note } }) =>
    decideCorrection(context, { id, reviewerId: caller.id, approve: true, note }),
  ),
  route(correctionsApi.reject, ({ context, caller, params: { id }, body: { note } }) =>
    decideCorrection(context, { id, reviewerId: caller.id, approve: false, note }),
  ),

  route(reconciliationApi.read, ({ context }) => reconcile(context)),
  route(reconciliationApi.signOff, ({ context, caller, body }) =>
    signDayOff(context, caller.id, body),
  ),
  route(reconciliationApi.signOffs, ({ context, query }) => listSignOffs(context, query)),
  route(reconciliationApi.export, async ({ context, params: { day } }) =>
    (await exportSignOff(context, day)).map(body => ({
      body,
      contentType: 'text/csv; charset=utf-8',
      filename: `florin-reconciliation-${day}.csv`,
    })),
  ),

  route(sandboxBankApi.plantShortfall, ({ context, params, body }) =>
    plantShortfall(context, params.currency, body.amount),
  ),
];
