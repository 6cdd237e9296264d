import { reviewApi } from '@florin/contract';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useApi, useApiPages } from '@/api/useApi';
import { useDebounced } from '@/hooks/useDebounced';
import { useRereadOnFocus } from '@/hooks/useRereadOnFocus';

const REFRESH_MS = 15_000;

const SOURCES = {
  transfers: reviewApi.transfers,
  kyc: reviewApi.checks,
  replied: reviewApi.transfers,
  senders: reviewApi.senders,
};

const DESK = [reviewApi.counts, ...new Set(Object.values(SOURCES))];

export type QueueView = keyof typeof SOURCES;

export const QUEUE_VIEWS = Object.keys(SOURCES) as QueueView[];

/** The queue on show. Other reviewers work on it too, so it is read again while in view. */
export function useQueues() {
  const refetchInterval = useIsFocused() ? REFRESH_MS : undefined;
  const counts = useApi(reviewApi.counts, {}, { refetchInterval }).data;
  useRereadOnFocus(DESK, 0);
  const [chosen, setView] = useState<QueueView>();
  if (!chosen && counts) setView(counts.transfers === 0 && counts.kyc > 0 ? 'kyc' : 'transfers');
  const view = chosen ?? 'transfers';

  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim());
  const query = { q, ...(view === 'replied' && { replied: true }) };
  const list = useApiPages(SOURCES[view], { query }, { refetchInterval, keepPrevious: !!q });
  return { counts, view, setView, search, setSearch, isSearching: !!q, list };
}
