import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, focusManager, onlineManager, type InfiniteData } from '@tanstack/react-query';
import type {
  PersistQueryClientOptions,
  PersistedClient,
} from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';
import { watchConnection } from '@/platform/connection';
import { cache } from '@/platform/storage';
import { buildCacheKey, currentSession, type Session } from '@/state/session.state';
import { CACHE_VERSION } from './cache-version';

const DAY_MS = 86_400_000;
const MAX_STORED_QUERIES = 40;

onlineManager.setEventListener(watchConnection);
focusManager.setEventListener(setFocused => {
  const watching = AppState.addEventListener('change', state => setFocused(state === 'active'));
  return () => watching.remove();
});

const hasLaterPages = (data: unknown): data is InfiniteData<unknown> =>
  ((data as Partial<InfiniteData<unknown>> | null | undefined)?.pages?.length ?? 0) > 1;

const keepFirstPage = (data: unknown) =>
  hasLaterPages(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;

/** Each session has its own client, so nothing of one user's can reach the next. */
export function createQueryClient() {
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: DAY_MS,
        retry: (failures, error) => failures < 1 && error.code === 'no_answer',
      },
      // A change made offline fails at once, and is not queued to be sent later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  // A closed list keeps only its first page, or reopening it would refetch every page it showed.
  client.getQueryCache().subscribe(({ type, query }) => {
    const data: unknown = query.state.data;
    if (type === 'observerRemoved' && query.getObserversCount() === 0 && hasLaterPages(data))
      query.setState({ data: keepFirstPage(data) });
  });
  return client;
}

/** Android reads no stored value over 2 MB, so only the freshest queries are kept. */
function serialize({ clientState, ...stored }: PersistedClient) {
  const queries = [...clientState.queries]
    .sort(
      (a, b) =>
        Number(b.meta?.essential ?? 0) - Number(a.meta?.essential ?? 0) ||
        b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    )
    .slice(0, MAX_STORED_QUERIES)
    .map(query => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }));
  return JSON.stringify({ ...stored, clientState: { mutations: [], queries } });
}

export function buildPersistOptions({
  token,
  user,
}: Session): Omit<PersistQueryClientOptions, 'queryClient'> {
  const storage = {
    getItem: (name: string) => cache.getItem(name),
    removeItem: (name: string) => cache.removeItem(name),
    // Writes are throttled, so one may run after sign-out has wiped the cache.
    setItem: async (name: string, value: string) => {
      if (currentSession()?.token === token) await cache.setItem(name, value);
    },
  };
  return {
    persister: createAsyncStoragePersister({ storage, key: buildCacheKey(user.id), serialize }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      serializeData: keepFirstPage,
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.keepOffline === true && state.data !== undefined,
    },
  };
}
