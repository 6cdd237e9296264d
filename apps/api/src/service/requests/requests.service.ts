import type { MoneyRequest, Page, RequestQuery } from '@florin/contract';
import { Result, err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { countRowsToRead, readCursor, toPage } from '#lib/database/paging';
import { inTransaction } from '#lib/database/transaction';
import { notFound, refuse, type Outcome } from '#lib/refusal';
import { secondsUntil } from '#lib/time/clock';
import { notify } from '#service/notifications/notifications.service';
import { checkUnpaid, refuseClosed } from '#service/transfers/requested-payments';
import { buildRequestNotifications, type RequestEvent } from './notifications';
import { readHandle } from './people';
import { findRequestByToken } from './request-links';
import { findNextReminderTime, isLink, presentRequest } from './request-view';
import {
  findOwnRequest,
  findOwnRequests,
  lockOwnRequest,
  updateRequest,
  type StoredRequest,
} from './requests.repository';

export async function listRequests(
  context: Context,
  userId: string,
  query: RequestQuery,
): Promise<Outcome<Page<MoneyRequest>>> {
  const read = Result.combine([
    readCursor(query.cursor, ['number']),
    query.handle === undefined ? ok(undefined) : readHandle(query.handle),
  ]);
  return read.asyncMap(async ([position, handle]) => {
    const filter = { ...query, handle };
    const count = countRowsToRead(query.limit);
    const rows = await findOwnRequests(context.db, userId, filter, count, position?.[0]);
    const present = (request: StoredRequest) => presentRequest(context, request, userId);
    return toPage(rows, query.limit, ({ seq }) => [seq], present);
  });
}

export async function getRequest(context: Context, userId: string, id: string) {
  const request = await findOwnRequest(context.db, userId, id);
  return request ? ok(presentRequest(context, request, userId)) : notFound('request');
}

export async function getLinkedRequest(context: Context, userId: string, token: string) {
  const request = await findRequestByToken(context, token, userId);
  return request ? ok(presentRequest(context, request, userId)) : notFound('request');
}

interface Action {
  by: 'askerId' | 'payerId';
  event: RequestEvent;
  decide(
    request: StoredRequest,
    now: Date,
  ): Outcome<Partial<Pick<StoredRequest, 'status' | 'paidVia' | 'closedAt' | 'remindedAt'>>>;
}

// The asker's actions ignore a payment in review, because they must not learn of it.
const ACTIONS = {
  decline: {
    by: 'payerId',
    event: 'request_declined',
    decide: (request, closedAt) =>
      checkUnpaid(request).map(() => ({ status: 'declined', closedAt })),
  },
  cancel: {
    by: 'askerId',
    event: 'request_cancelled',
    decide: (_, closedAt) => ok({ status: 'cancelled', closedAt }),
  },
  settle: {
    by: 'askerId',
    event: 'request_settled',
    decide: (_, closedAt) => ok({ status: 'paid', paidVia: 'elsewhere', closedAt }),
  },
  remind: {
    by: 'askerId',
    event: 'request_reminder',
    decide(request, now) {
      if (isLink(request))
        return refuse('wrong_state', 'To remind someone about a link, send it to them again.');
      const retryAfter = secondsUntil(findNextReminderTime(request), now);
      return retryAfter > 0
        ? refuse('rate_limited', 'You can send one reminder a day.', { retryAfter })
        : ok({ remindedAt: now });
    },
  },
} satisfies Record<string, Action>;

/** Changes an open request under its row's lock, which a payment of it takes too. */
export const actOnRequest = (
  context: Context,
  userId: string,
  id: string,
  name: keyof typeof ACTIONS,
) =>
  inTransaction(context.db, async (tx): Promise<Outcome<MoneyRequest>> => {
    const action: Action = ACTIONS[name];
    const request = await lockOwnRequest(tx, userId, id);
    if (!request) return notFound('request');
    if (request[action.by] !== userId)
      return refuse('forbidden', `Only the other person can ${name} this request.`);
    if (request.status !== 'open') return refuseClosed(request.status);
    const changes = action.decide(request, context.clock.now());
    if (changes.isErr()) return err(changes.error);

    await updateRequest(tx, id, changes.value);
    const isNeedless = name === 'remind' && request.transferId !== null;
    if (!isNeedless) await notify(context, tx, buildRequestNotifications(action.event, request));
    return ok(presentRequest(context, { ...request, ...changes.value }, userId));
  });
