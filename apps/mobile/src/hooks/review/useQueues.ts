import { pricesApi, reportsApi, reviewApi } from '@florin/contract';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useApi, useApiPages } from '@/api/useApi';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';

const REFRESH_MS = 15_000;

const SOURCES = {
  transfers: reviewApi.transfers,
  kyc: reviewApi.checks,
  reports: reportsApi.queue,
  replied: reviewApi.transfers,
  senders: reviewApi.senders,
};

const QUEUE_ENDPOINTS = [reviewApi.counts, ...new Set(Object.values(SOURCES))];

export type QueueView = keyof typeof SOURCES;

export const QUEUE_VIEWS = Object.keys(SOURCES) as QueueView[];

/** The desk opens on the first of these that has anything in it. */
const FIRST_VIEWS = ['transfers', 'kyc', 'reports'] as const;

const useRefreshWhileInView = () => (useIsFocused() ? REFRESH_MS : undefined);

export const useHeldPrices = () =>
  useApi(pricesApi.held, {}, { refetchInterval: useRefreshWhileInView() });

/** The queue on show. Other reviewers work on it too, so it is read again while in view. */
export function useQueues() {
  const refetchInterval = useRefreshWhileInView();
  const counts = useApi(reviewApi.counts, {}, { refetchInterval }).data;
  useRefetchOnFocus(QUEUE_ENDPOINTS, 0);
  const [chosen, setView] = useState<QueueView>();
  if (!chosen && counts) setView(FIRST_VIEWS.find(each => counts[each] > 0) ?? 'transfers');
  const view = chosen ?? 'transfers';

  const [q, setSearch] = useState('');
  const query = { q, ...(view === 'replied' && { replied: true }) };
  const list = useApiPages(SOURCES[view], { query }, { refetchInterval, keepPrevious: !!q });
  return { counts, view, setView, search: q, setSearch, isSearching: !!q, list };
}
