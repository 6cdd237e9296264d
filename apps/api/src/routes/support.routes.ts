import { reportsApi, supportApi } from '@florin/contract';
import {
  closeReport,
  proposeToReimburse,
  writeOnReport,
} from '#service/review/report-decisions.service';
import { listReports, readReport } from '#service/review/reports.service';
import {
  listSupportCases,
  openSupportCase,
  readSupportCase,
  writeToDesk,
} from '#service/support/support.service';
import { route } from './http/route';

export const supportRoutes = [
  route(supportApi.open, ({ context, caller, body }) => openSupportCase(context, caller.id, body)),
  route(supportApi.list, ({ context, caller, query }) =>
    listSupportCases(context, caller.id, query),
  ),
  route(supportApi.get, ({ context, caller, params }) =>
    readSupportCase(context, context.db, caller.id, params.id),
  ),
  route(supportApi.write, ({ context, caller, params, body }) =>
    writeToDesk(context, caller.id, params.id, body.text),
  ),
  route(reportsApi.queue, ({ context, caller, query }) => listReports(context, caller.id, query)),
  route(reportsApi.get, ({ context, caller, params }) => readReport(context, caller.id, params.id)),
  route(reportsApi.write, ({ context, caller, params: { id }, body }) =>
    writeOnReport(context, { id, reviewerId: caller.id }, body.text),
  ),
  route(reportsApi.answer, ({ context, caller, params: { id }, body }) =>
    closeReport(context, { id, reviewerId: caller.id }, 'answered', body),
  ),
  route(reportsApi.decline, ({ context, caller, params: { id }, body }) =>
    closeReport(context, { id, reviewerId: caller.id }, 'declined', body),
  ),
  route(reportsApi.reimburse, ({ context, caller, params: { id }, body }) =>
    proposeToReimburse(context, { id, reviewerId: caller.id }, body),
  ),
];
