import { transfersApi, type PreviewRequest } from '@florin/contract';
import { useApi } from '@/api/useApi';
import { useCountdown } from '@/hooks/useCountdown';
import { useDebounced } from '@/hooks/useDebounced';
import { useMoneyBlock } from '@/hooks/useMoneyBlock';

/** What a payment would cost, as the API works it out. It is not refetched in the background. */
export function usePreview(request: PreviewRequest | undefined, isSending = false) {
  const wanted = JSON.stringify(request ?? null);
  const asked = useDebounced(wanted, 150);
  const body = JSON.parse(asked) as PreviewRequest;
  const query = useApi(
    transfersApi.preview,
    { body },
    { enabled: !!body, keepPrevious: true, refetchOnWindowFocus: false, refetchOnReconnect: false },
  );
  const isSettled = wanted === asked && !query.isFetching && !query.isPlaceholderData;
  const terms = request && !query.error ? query.data : undefined;
  const secondsLeft = useCountdown(terms?.quote?.secondsLeft, terms?.quote?.id);
  // Once a payment may have been made, its quote must not be shown as expired.
  const isCommitted = useMoneyBlock() === 'unconfirmed' || isSending;

  return {
    /** The last preview, shown until the next arrives. Pay with it only while `isSettled`. */
    terms,
    isSettled,
    error: request && isSettled ? query.error : null,
    secondsLeft,
    isCommitted,
    isExpired: !!terms?.quote && secondsLeft === 0 && !isCommitted,
    refresh: () => void query.refetch(),
  };
}

export type Preview = ReturnType<typeof usePreview>;
