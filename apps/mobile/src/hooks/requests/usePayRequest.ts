import { transfersApi, type MoneyRequest, type PreviewRequest } from '@florin/contract';
import { isFiat } from '@florin/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOtherWallet } from '@/hooks/send/useOtherWallet';
import { usePreview } from '@/hooks/send/usePreview';
import { OUTDATED } from '@/hooks/send/useSend';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useMoneyCall } from '@/hooks/useMoneyCall';
import { showMoney } from '@/locales/numbers';

/** Pays a request from its own currency's wallet or, if that is short, from another. */
export function usePayRequest(request: MoneyRequest, reread: () => Promise<unknown>) {
  const { t } = useTranslation('requests');
  const { id, asker, reference } = request;
  const isReady = useDoubleTapGuard();
  const [wallet, chooseWallet] = useState(request.currency);
  const payment = {
    to: { handle: asker.handle },
    currency: wallet,
    recipientCurrency: request.currency,
  };
  const wanted: PreviewRequest = { ...payment, amount: request.amount, amountIs: 'received' };
  const call = useMoneyCall(transfersApi.send, {
    onRefused({ code }) {
      if (OUTDATED.includes(code)) preview.refresh();
      else void reread();
    },
  });
  const preview = usePreview(wanted, call.isPending);
  const { terms, error, isSettled } = preview;
  const isShort = error?.code === 'insufficient_funds';
  const otherTerms = useOtherWallet(isShort && isFiat(wallet) ? wanted : undefined);

  function pay() {
    if (!terms) return;
    const { amount, fee, total, recipientGets, quote } = terms;
    void call.send(
      {
        body: {
          ...payment,
          amount,
          reference,
          requestId: id,
          quoteId: quote?.id,
          fixedSide: 'received',
          expected: { fee, recipientGets },
        },
      },
      t('one.summary', { amount: showMoney(total, wallet), name: asker.name }),
    );
  }

  const canPay = isReady && isSettled && terms !== undefined;
  return { wallet, chooseWallet, otherTerms, preview, call, canPay, pay };
}
