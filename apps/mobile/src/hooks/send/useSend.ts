import { RAIL_LIMITS, checkReference, selectDefaultRail } from '@florin/banking';
import { transfersApi, type PayeeCheck } from '@florin/contract';
import { isZero } from '@florin/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Refusal } from '@/api/refusal';
import { useMoneyCall } from '@/hooks/useMoneyCall';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { showMoney } from '@/locales/numbers';
import { staysInFlorin } from './draft';
import type { Draft } from './useDraft';
import { usePreview } from './usePreview';
import { useSchedulePayment } from './useSchedulePayment';

/** Refusals which mean that the figures on screen must be previewed again. */
export const OUTDATED: Refusal['code'][] = ['terms_changed', 'quote_expired', 'quote_used'];

/** Sends exactly what the review shows. If that no longer holds, the review refreshes instead. */
export function useSend(draft: Draft, payee: PayeeCheck) {
  const { t } = useTranslation('send');
  // Confirm appears where Continue was, so with Face ID a double tap would send the payment.
  const isReady = useDoubleTapGuard();
  const [refreshed, setRefreshed] = useState(false);
  const call = useMoneyCall(transfersApi.send, {
    onRefused({ code }) {
      if (!OUTDATED.includes(code)) return;
      call.reset();
      setRefreshed(true);
      preview.refresh();
    },
  });
  const later = useSchedulePayment(draft.schedule);
  const preview = usePreview(draft.request, call.isPending);

  const rail = staysInFlorin(payee)
    ? 'florin'
    : selectDefaultRail(payee.to, draft.recipientCurrency);
  const reference = checkReference(rail, draft.reference);
  const terms = preview.isSettled && !preview.isExpired ? preview.terms : undefined;

  function confirm() {
    if (!terms || reference.isErr()) return;
    const { amount, currency, recipientCurrency, fee, total, recipientGets, quote } = terms;
    const summary = [
      t('review.summary', { amount: showMoney(amount, currency), name: payee.name }),
      !isZero(fee) &&
        t('review.costs', { fee: showMoney(fee, currency), total: showMoney(total, currency) }),
      quote && t('review.theyGet', { amount: showMoney(recipientGets, recipientCurrency) }),
    ]
      .filter(Boolean)
      .join('\n');
    const payment = {
      to: payee.to,
      amount,
      currency,
      recipientCurrency,
      reference: reference.value,
    };
    setRefreshed(false);
    if (later) return void later.send(payment, summary);
    void call.send(
      {
        body: {
          ...payment,
          quoteId: quote?.id,
          fixedSide: draft.amountIs === 'received' ? 'received' : 'sent',
          expected: { fee, recipientGets },
        },
      },
      summary,
    );
  }

  return {
    preview,
    call: later?.call ?? call,
    label: later?.label ?? t('review.confirm'),
    rail,
    refreshed,
    referenceLimit: RAIL_LIMITS[rail].referenceLength,
    referenceError: reference.isErr() ? reference.error.message : undefined,
    canConfirm: isReady && terms !== undefined,
    confirm,
  };
}
