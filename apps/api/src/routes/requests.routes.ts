import { blocksApi, peopleApi, requestsApi, splitsApi } from '@florin/contract';
import { UNLISTED_PAGE } from '#lib/documents/public-page';
import { blockPerson, listBlockedPeople, unblockPerson } from '#service/blocks/blocks.service';
import { getPerson, listTransactionsWith } from '#service/blocks/people.service';
import { createRequest } from '#service/requests/asking.service';
import { renderHandlePage } from '#service/requests/handle-page';
import { renderRequestPage } from '#service/requests/request-page';
import {
  actOnRequest,
  getLinkedRequest,
  getRequest,
  listRequests,
} from '#service/requests/requests.service';
import { createSplit, getSplit } from '#service/requests/splits.service';
import { route } from './http/route';

export const requestsRoutes = [
  route(requestsApi.create, ({ context, caller, body }) => createRequest(context, caller.id, body)),
  route(requestsApi.list, ({ context, caller, query }) => listRequests(context, caller.id, query)),
  route(requestsApi.get, ({ context, caller, params }) =>
    getRequest(context, caller.id, params.id),
  ),
  ...(['decline', 'remind', 'cancel', 'settle'] as const).map(action =>
    route(requestsApi[action], ({ context, caller, params }) =>
      actOnRequest(context, caller.id, params.id, action),
    ),
  ),
  route(requestsApi.getByLink, ({ context, caller, params }) =>
    getLinkedRequest(context, caller.id, params.token),
  ),
  route(requestsApi.page, async ({ context, params }) => ({
    ...(await renderRequestPage(context, params.token)),
    ...UNLISTED_PAGE,
  })),
  route(requestsApi.handlePage, async ({ context, params, query }) => ({
    ...(await renderHandlePage(context, params.reference, query)),
    ...UNLISTED_PAGE,
  })),
  route(splitsApi.create, ({ context, caller, body }) => createSplit(context, caller.id, body)),
  route(splitsApi.get, ({ context, caller, params }) => getSplit(context, caller.id, params.id)),
  route(peopleApi.get, ({ context, caller, params }) =>
    getPerson(context, caller.id, params.handle),
  ),
  route(peopleApi.transactions, ({ context, caller, params, query }) =>
    listTransactionsWith(context, caller.id, params.handle, query),
  ),
  route(blocksApi.block, ({ context, caller, body }) =>
    blockPerson(context, caller.id, body.handle),
  ),
  route(blocksApi.list, ({ context, caller, query }) =>
    listBlockedPeople(context, caller.id, query),
  ),
  route(blocksApi.unblock, ({ context, caller, params }) =>
    unblockPerson(context, caller.id, params.handle),
  ),
];
