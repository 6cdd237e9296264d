import { transfersApi, type PreviewRequest } from '@florin/contract';
import { useApi } from '@/api/useApi';
import { useCountdown } from '@/hooks/useCountdown';
import { useDebounced } from '@/hooks/useDebounced';

/** What a payment would cost, as the API works it out. It never changes unasked. */
export function usePreview(request: PreviewRequest | undefined) {
  const wanted = JSON.stringify(request ?? null);
  const asked = useDebounced(wanted, 150);
  const body: PreviewRequest = JSON.parse(asked);
  const query = useApi(
    transfersApi.preview,
    { body },
    { enabled: !!body, keepPrevious: true, refetchOnWindowFocus: false, refetchOnReconnect: false },
  );
  const isSettled = wanted === asked && !query.isFetching && !query.isPlaceholderData;
  const terms = request && !query.error ? query.data : undefined;
  const secondsLeft = useCountdown(terms?.quote?.secondsLeft, terms?.quote?.id);

  return {
    /** The last answer, which stays on screen until the next. Pay by it only once settled. */
    terms,
    isSettled,
    error: request && isSettled ? query.error : null,
    secondsLeft,
    isExpired: !!terms?.quote && secondsLeft === 0,
    refresh: () => void query.refetch(),
  };
}

export type Preview = ReturnType<typeof usePreview>;
