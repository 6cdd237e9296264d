import { RAIL_LIMITS, checkReference, railFor } from '@florin/banking';
import { transfersApi, type PayeeCheck, type Rail } from '@florin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Refusal } from '@/api/refusal';
import { useMoneyCall } from '@/hooks/useMoneyCall';
import { useSteadied } from '@/hooks/useSteadied';
import { showMoney } from '@/locales/numbers';
import type { Draft } from './useDraft';
import { usePreview } from './usePreview';

const OUTDATED: Refusal['code'][] = ['terms_changed', 'quote_expired', 'quote_used'];

function railOf({ result, to: { iban } }: PayeeCheck, currency: string): Rail {
  if (result === 'florin') return 'florin';
  return iban ? railFor({ iban }, currency) : 'faster_payments';
}

/** Sends exactly what the review shows. If that no longer holds, the review refreshes instead. */
export function useSend(draft: Draft, payee: PayeeCheck) {
  const { t } = useTranslation('send');
  const preview = usePreview(draft.request);
  // Confirm appears where Continue was, and a face would approve it at a glance.
  const steadied = useSteadied();
  const [refreshed, setRefreshed] = useState(false);
  const call = useMoneyCall(transfersApi.send, {
    onRefused({ code }) {
      if (!OUTDATED.includes(code)) return;
      call.reset();
      setRefreshed(true);
      preview.refresh();
    },
  });

  const rail = railOf(payee, draft.recipientCurrency);
  const reference = checkReference(rail, draft.reference);
  const terms = preview.isSettled && !preview.isExpired ? preview.terms : undefined;

  function confirm() {
    if (!terms || reference.isErr()) return;
    const { amount, currency, recipientCurrency, fee, recipientGets, quote } = terms;
    setRefreshed(false);
    void call.send(
      {
        body: {
          to: payee.to,
          amount,
          currency,
          recipientCurrency,
          reference: reference.value,
          quoteId: quote?.id,
          expected: { fee, recipientGets },
        },
      },
      t('review.summary', { amount: showMoney(amount, currency), name: payee.name }),
    );
  }

  return {
    preview,
    call,
    rail,
    refreshed,
    referenceLimit: RAIL_LIMITS[rail].referenceLength,
    referenceError: reference.isErr() ? reference.error.message : undefined,
    canConfirm: steadied && terms !== undefined,
    confirm,
  };
}
