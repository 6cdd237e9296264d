import { transfersApi, type Transfer } from '@florin/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { refreshAll } from '@/api/refresh';
import { useApi } from '@/api/useApi';

/** News comes as a notification. Leaving for the bank has none, so it is asked about. */
function pauseFor(payment?: Transfer) {
  if (payment?.status !== 'pending') return false;
  return payment.timeline.some(({ step }) => step === 'sent_to_bank') ? 15_000 : 2000;
}

/** A payment as it stands. When it moves on, all else on screen is read again. */
export function useLivePayment(id: string) {
  const client = useQueryClient();
  const query = useApi(
    transfersApi.get,
    { params: { id } },
    { gcTime: 0, refetchInterval: ({ state }) => pauseFor(state.data) },
  );

  const steps = query.data?.timeline.length;
  const seen = useRef(steps);
  useEffect(() => {
    if (seen.current !== undefined && seen.current !== steps) {
      refreshAll(client);
    }
    seen.current = steps;
  }, [client, steps]);

  return query;
}
