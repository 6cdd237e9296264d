import { transfersApi, type Transfer } from '@florin/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { refreshTopics } from '@/api/refresh';
import { useApi } from '@/api/useApi';

/** No notification says that a payment has gone to the bank, so a pending one is polled. */
function choosePollInterval(payment?: Transfer) {
  if (payment?.status !== 'pending') return false;
  return payment.timeline.some(({ step }) => step === 'sent_to_bank') ? 15_000 : 2000;
}

/** A payment, kept up to date. Each new step in it also refreshes balances and activity. */
export function useLivePayment(id: string) {
  const client = useQueryClient();
  const query = useApi(
    transfersApi.get,
    { params: { id } },
    { gcTime: 0, refetchInterval: ({ state }) => choosePollInterval(state.data) },
  );

  const steps = query.data?.timeline.length;
  const seen = useRef(steps);
  useEffect(() => {
    if (seen.current !== undefined && seen.current !== steps) refreshTopics(client, ['money']);
    seen.current = steps;
  }, [client, steps]);

  return query;
}
