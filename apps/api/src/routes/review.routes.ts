import { reviewApi } from '@florin/contract';
import { readCheckCase, readTransferCase, viewPhoto } from '#service/review/cases.service';
import { askQuestion, decideCase } from '#service/review/decisions.service';
import { readLog } from '#service/review/log.service';
import { listChecks, listQueues, listSenders, listTransfers } from '#service/review/queues.service';
import { countWaiting } from '#service/review/waiting.service';
import { route } from './http/route';

export const reviewRoutes = [
  route(reviewApi.queues, ({ context, caller, query }) => listQueues(context, caller.id, query)),
  route(reviewApi.checks, ({ context, caller, query }) => listChecks(context, caller.id, query)),
  route(reviewApi.transfers, ({ context, caller, query }) =>
    listTransfers(context, caller.id, query),
  ),
  route(reviewApi.senders, ({ context, caller, query }) => listSenders(context, caller.id, query)),
  route(reviewApi.counts, ({ context, caller }) => countWaiting(context, caller.id)),
  route(reviewApi.check, ({ context, caller, params }) =>
    readCheckCase(context, caller.id, params.id),
  ),
  route(reviewApi.photo, async ({ context, caller, params: { id, kind } }) =>
    (await viewPhoto(context, caller.id, id, kind)).map(body => ({
      contentType: 'image/jpeg',
      body,
    })),
  ),
  route(reviewApi.transfer, ({ context, caller, params }) =>
    readTransferCase(context, caller.id, params.id),
  ),
  route(
    reviewApi.approve,
    ({ context, caller, params: { id }, body: { note, version, clearPayee } }) =>
      decideCase(context, { id, reviewerId: caller.id, approve: true, note, version, clearPayee }),
  ),
  route(
    reviewApi.reject,
    ({ context, caller, params: { id }, body: { note, reason, fraud, restrict } }) =>
      decideCase(context, {
        id,
        reviewerId: caller.id,
        approve: false,
        note,
        reason,
        fraud,
        restrict,
      }),
  ),
  route(reviewApi.ask, ({ context, caller, params: { id }, body }) =>
    askQuestion(context, { id, reviewerId: caller.id }, body.text),
  ),
  route(reviewApi.log, ({ context, caller, query }) => readLog(context, caller.id, query)),
];
