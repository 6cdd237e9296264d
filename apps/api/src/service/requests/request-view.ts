import type { MoneyRequest } from '@florin/contract';
import { ASSETS, toDecimal } from '@florin/money';
import type { Context } from '#lib/context';
import { DAY_MS, after } from '#lib/time/clock';
import { shortName } from '#service/auth/users.service';
import { buildLink } from './request-links';
import type { StoredRequest } from './requests.repository';

export const isLink = ({ tokenHash }: StoredRequest) => tokenHash !== null;

export const findNextReminderTime = ({ remindedAt }: StoredRequest) =>
  remindedAt ? after(remindedAt, DAY_MS) : new Date(0);

export const listOtherAmounts = ({ otherAmounts }: StoredRequest) =>
  ASSETS.flatMap(asset => {
    const minor = otherAmounts[asset];
    return minor ? [{ asset, amount: BigInt(minor) }] : [];
  });

/**
 * A request as one user sees it. Only the asker sees its link, its split and what else arrived, and
 * only the sender sees a payment that is in review.
 */
export function presentRequest(
  context: Context,
  request: StoredRequest,
  viewerId: string,
): MoneyRequest {
  const { id, status, asset } = request;
  const isAsker = request.askerId === viewerId;
  const isOpen = status === 'open';
  const isPayer = request.payerId === viewerId;
  return {
    id,
    status,
    direction: isAsker ? 'outgoing' : 'incoming',
    amount: toDecimal(request.amount, asset),
    currency: asset,
    reference: request.reference,
    asker: { handle: request.askerHandle, name: shortName(request.askerLegalName) },
    payer: isAsker || isPayer ? describePayer(request, isAsker) : null,
    link: isAsker && isLink(request) ? buildLink(context, id) : null,
    bankReference: request.bankReference,
    splitId: isAsker ? request.splitId : null,
    paidVia: request.paidVia,
    paymentInReview: isPayer && request.paidVia !== 'florin' ? request.transferId : null,
    otherAmounts: (isAsker ? listOtherAmounts(request) : []).map(other => ({
      amount: toDecimal(other.amount, other.asset),
      currency: other.asset,
    })),
    canRemind:
      isAsker && isOpen && !isLink(request) && findNextReminderTime(request) <= context.clock.now(),
    remindedAt: request.remindedAt?.toISOString() ?? null,
    createdAt: request.createdAt.toISOString(),
    closedAt: request.closedAt?.toISOString() ?? null,
  };
}

function describePayer(request: StoredRequest, isAsker: boolean): MoneyRequest['payer'] {
  const { payerHandle, payerLegalName, payerName } = request;
  const isKnown = !isAsker || !isLink(request) || request.paidVia === 'florin';
  if (isKnown && payerLegalName) return { handle: payerHandle, name: shortName(payerLegalName) };
  return payerName ? { handle: null, name: payerName } : null;
}
