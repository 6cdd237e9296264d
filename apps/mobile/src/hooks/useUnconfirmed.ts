import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { recallUnconfirmed, settle, useOperation } from '@/api/money-call';
import { refreshAll } from '@/api/refresh';
import { openReceiptOf } from '@/navigation/navigator';
import { notify } from '@/state/notice.state';

const ASK_AGAIN_MS = 5000;

export const SETTLEMENT = ['settlement'];

/** Keeps asking about a payment whose reply was lost, then shows how it ended. Mounted once. */
export function useUnconfirmed() {
  const { t } = useTranslation();
  const client = useQueryClient();
  const key = useOperation(state => state.unconfirmedKey);

  useEffect(() => void recallUnconfirmed(), []);

  useQuery({
    queryKey: [...SETTLEMENT, key],
    enabled: key !== null,
    networkMode: 'always',
    refetchOnReconnect: true,
    refetchInterval: ASK_AGAIN_MS,
    retry: false,
    gcTime: 0,
    async queryFn() {
      if (!key) return null;
      const { outcome, result } = await settle(key);
      if (outcome === 'done') {
        notify({ message: t('unconfirmed.done'), tone: 'success' });
        openReceiptOf(result);
      } else {
        notify({ message: t('failed.notSent'), tone: 'error' });
      }
      refreshAll(client);
      return outcome;
    },
  });
}
