import { toRecordset, toSqlArray, type Db, type Row } from '@florin/database';
import { formatMoney } from '@florin/money';
import { sql } from 'kysely';
import { ok } from 'neverthrow';
import { notFound, refuse, type Outcome } from '#lib/refusal';
import { isBlockedBy } from '#service/notifications/blocked-senders';
import type { PricedPayment } from './pricing';
import { isInReview } from './status';
import type { TransferRow } from './transfers.repository';

// What a payment does to the request for money that it pays.

type RequestRow = Row<'paymentRequests'>;
type Change = Pick<RequestRow, 'id' | 'payerId' | 'transferId' | 'status' | 'paidVia' | 'closedAt'>;

/** Refuses unless the request is open and no payment of it is in review. */
export function checkUnpaid({ status, transferId }: RequestRow): Outcome {
  if (status !== 'open') return refuseClosed(status);
  return transferId ? refuse('already_decided', 'This request already has a payment.') : ok();
}

export const refuseClosed = (status: RequestRow['status']) =>
  refuse('already_decided', `This request has already been ${status}.`);

/** The requests that a batch of payments names. Their rows are locked, so each is paid once. */
export class RequestedPayments {
  private readonly changes: Change[] = [];

  private constructor(private readonly rows: Map<string, RequestRow & { isHidden: boolean }>) {}

  /** Reads nothing unless a payment names a request. */
  static async lock(tx: Db, payments: readonly PricedPayment[]) {
    const ids = payments.flatMap(({ request }) => request.requestId ?? []);
    const rows =
      ids.length === 0
        ? []
        : await tx.read(sql<RequestRow & { isHidden: boolean }>`
            select *, ${isBlockedBy('payer_id', 'asker_id')} as is_hidden from payment_requests
            where id = any(${toSqlArray('uuid', ids)}) order by id for no key update`);
    return new RequestedPayments(new Map(rows.map(row => [row.id, row])));
  }

  /** Anyone may pay a link. Any other request exists only for the person who was asked. */
  check({ request, payee, receivedAsset, receivedAmount }: PricedPayment): Outcome {
    if (!request.requestId) return ok();
    const row = this.rows.get(request.requestId);
    const isAsked = row?.payerId === request.sender.id && !row.isHidden;
    if (!row || !(isAsked || row.tokenHash)) return notFound('request');
    if (payee.user?.id !== row.askerId)
      return isAsked
        ? refuse('invalid_recipient', 'A request is paid to the person who made it.')
        : notFound('request');
    return checkUnpaid(row).andThen(() =>
      receivedAsset === row.asset && receivedAmount === row.amount
        ? ok()
        : refuse('invalid_amount', `This request is for ${formatMoney(row.amount, row.asset)}.`, {
            field: 'amount',
          }),
    );
  }

  /** A payment in review leaves its request open, and stops anyone from paying it again. */
  record(requestId: string | undefined, transfer: TransferRow) {
    const row = requestId && this.rows.get(requestId);
    if (!row) return;
    const change: Change = {
      id: row.id,
      payerId: transfer.senderId,
      transferId: transfer.id,
      ...(isInReview(transfer)
        ? { status: 'open', paidVia: null, closedAt: null }
        : { status: 'paid', paidVia: 'florin', closedAt: transfer.createdAt }),
    };
    Object.assign(row, change);
    this.changes.push(change);
  }

  writes() {
    if (this.changes.length === 0) return [];
    return [
      sql`
        update payment_requests set (payer_id, transfer_id, status, paid_via, closed_at) =
          (paid.payer_id, paid.transfer_id, paid.status, paid.paid_via, paid.closed_at)
        from ${toRecordset('paymentRequests', this.changes)} as paid
        where payment_requests.id = paid.id`,
    ];
  }
}

/** Forgets a payment that was in review. A link then belongs to no payer again. */
const WITHOUT_PAYMENT = {
  transferId: null,
  payerId: sql<string | null>`case when token_hash is null then payer_id end`,
};

/**
 * A reviewer's approval pays the request, if it is still open. A payment that does not pay its
 * request is unlinked, so a request names only the payment that paid it or one in review.
 */
export async function resolveRequestInReview(
  tx: Db,
  transferId: string,
  approve: boolean,
  now: Date,
) {
  const request = tx.updateTable('paymentRequests').where('transferId', '=', transferId);
  if (approve)
    await request
      .set({ status: 'paid', paidVia: 'florin', closedAt: now })
      .where('status', '=', 'open')
      .execute();
  await request.set(WITHOUT_PAYMENT).where('paidVia', 'is distinct from', 'florin').execute();
}
