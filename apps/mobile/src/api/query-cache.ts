import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, focusManager, onlineManager } from '@tanstack/react-query';
import type {
  PersistQueryClientOptions,
  PersistedClient,
} from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';
import { watchConnection } from '@/platform/connection';
import { cache } from '@/platform/storage';
import { cacheNameOf, currentSession, type Session } from '@/state/session.state';

const DAY_MS = 86_400_000;
const MAX_STORED_QUERIES = 40;

onlineManager.setEventListener(watchConnection);
focusManager.setEventListener(setFocused => {
  const watching = AppState.addEventListener('change', state => setFocused(state === 'active'));
  return () => watching.remove();
});

const firstPageOnly = (data: { pages?: unknown[]; pageParams?: unknown[] }) =>
  data.pages && data.pageParams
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
      // A change made offline fails there and then, and is never sent later by surprise.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  // A list opens again at its top, and would first read every page that it had ever shown.
  client.getQueryCache().subscribe(({ type, query }) => {
    const { data } = query.state;
    if (type === 'observerRemoved' && query.getObserversCount() === 0 && data?.pages?.length > 1)
      query.setState({ data: firstPageOnly(data) });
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

export function offlineCopyFor({
  token,
  user,
}: Session): Omit<PersistQueryClientOptions, 'queryClient'> {
  const storage = {
    getItem: (name: string) => cache.getItem(name),
    removeItem: (name: string) => cache.removeItem(name),
    // Writes are throttled, so one can fall due after sign-out has wiped the copy.
    setItem: async (name: string, value: string) => {
      if (currentSession()?.token === token) await cache.setItem(name, value);
    },
  };
  return {
    persister: createAsyncStoragePersister({ storage, key: cacheNameOf(user.id), serialize }),
    maxAge: Infinity,
    dehydrateOptions: {
      serializeData: firstPageOnly,
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.keepOffline === true && state.data !== undefined,
    },
  };
}
