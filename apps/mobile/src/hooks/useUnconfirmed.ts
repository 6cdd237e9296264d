import { receiptsApi } from '@florin/contract';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/api/call';
import { restoreUnconfirmedKey, resolveMoneyCall, useUnconfirmedPayment } from '@/api/money-call';
import { refreshTopics } from '@/api/refresh';
import { ALL_TOPICS } from '@/api/topics';
import { findTransactionId, openReceipt } from '@/navigation/navigator';
import { notify } from '@/state/notice.state';

const ASK_AGAIN_MS = 5000;

export const UNCONFIRMED_QUERY_KEY = ['unconfirmed'];

const TONES = {
  completed: 'success',
  pending: 'info',
  flagged: 'info',
  undone: 'info',
  failed: 'error',
  rejected: 'error',
  returned: 'error',
} as const;

/** The payment may have failed since its reply was stored, so its receipt is read for the outcome. */
async function fetchOutcome(result: unknown) {
  const id = findTransactionId(result);
  if (!id) return undefined;
  const receipt = await call(receiptsApi.get, { params: { id } }).catch(() => undefined);
  return receipt?.outcome;
}

/** Keeps asking about a payment whose reply was lost, then shows how it ended. Mounted once. */
export function useUnconfirmed() {
  const { t } = useTranslation();
  const client = useQueryClient();
  const key = useUnconfirmedPayment(state => state.unconfirmedKey);

  useEffect(() => void restoreUnconfirmedKey(), []);

  useQuery({
    queryKey: [...UNCONFIRMED_QUERY_KEY, key],
    enabled: key !== null,
    networkMode: 'always',
    refetchOnReconnect: true,
    refetchInterval: ASK_AGAIN_MS,
    retry: false,
    gcTime: 0,
    async queryFn() {
      if (!key) return null;
      const { outcome, result } = await resolveMoneyCall(key);
      if (outcome === 'done') {
        openReceipt(result);
        const current = await fetchOutcome(result);
        notify(
          current
            ? { message: t(`unconfirmed.outcome.${current}`), tone: TONES[current] }
            : t('unconfirmed.received'),
        );
      } else {
        notify({ message: t('failed.notSent'), tone: 'error' });
      }
      // Only the key was stored, so it is not known which call this was.
      refreshTopics(client, ALL_TOPICS);
      return outcome;
    },
  });
}
