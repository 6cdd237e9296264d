import type { Endpoint, Quote } from '@florin/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useMoneyCall } from '@/hooks/useMoneyCall';

/** A money call that is made on a quote, and the fetching and refreshing of that quote. */
export function useQuotedCall<E extends Endpoint & { money: true }>(
  endpoint: E,
  fetchQuote: () => Promise<Quote>,
) {
  const [quote, setQuote] = useState<Quote>();
  const payment = useMoneyCall(endpoint);
  const quoting = useMutation({
    mutationFn: fetchQuote,
    onSuccess(fresh) {
      payment.reset();
      setQuote(fresh);
    },
  });

  function discard() {
    if (payment.isPending || quoting.isPending) return;
    quoting.reset();
    setQuote(undefined);
  }

  return { quote, quoting, payment, discard };
}
