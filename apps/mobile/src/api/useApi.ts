import {
  serviceApi,
  walletsApi,
  type Endpoint,
  type Page,
  type ResponseOf,
} from '@florin/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { request, type AnyInput, type Arguments } from './call';

/** What Home needs to open offline, however much else has been looked at since. */
const ESSENTIAL: Endpoint[] = [walletsApi.list, serviceApi.info];

interface ReadOptions {
  enabled?: boolean;
  staleTime?: number;
  /** Keeps the last answer on screen while that for new input loads. */
  keepPrevious?: boolean;
}

/** With no input, the prefix of every query of that endpoint. */
export const keyOf = ({ method, path }: Endpoint, input?: AnyInput) =>
  input ? [method, path, input] : [method, path];

function common(endpoint: Endpoint, { keepPrevious, ...options }: ReadOptions) {
  // Previews go stale at once, and what a reviewer sees of other people stays off the disk.
  const keepOffline = endpoint.method === 'GET' && endpoint.access !== 'reviewer';
  return {
    meta: { keepOffline, essential: ESSENTIAL.includes(endpoint) },
    ...(!keepOffline && { gcTime: 0 }),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
    ...options,
  };
}

type QueryOptions<T> = ReadOptions &
  Pick<
    UseQueryOptions<T>,
    'refetchInterval' | 'refetchOnWindowFocus' | 'refetchOnReconnect' | 'gcTime'
  >;

/** Reads an endpoint. A POST that changes nothing, such as a preview, may be read too. */
export function useApi<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: Arguments<E, QueryOptions<ResponseOf<E>>>
) {
  return useQuery<ResponseOf<E>>({
    queryKey: keyOf(endpoint, input ?? {}),
    queryFn: ({ signal }) => request<ResponseOf<E>>(endpoint, input, { signal }),
    ...common(endpoint, options ?? {}),
  });
}

type PageOf<E extends Endpoint> = ResponseOf<E> & Page<unknown>;
type ItemOf<E extends Endpoint> = ResponseOf<E> extends { items: (infer Item)[] } ? Item : never;

/** Reads a list by its cursor. `data.items` is all that has loaded; `data.first` is page one. */
export function useApiPages<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: Arguments<E, ReadOptions & { refetchInterval?: number }>
) {
  const given: AnyInput = input ?? {};
  return useInfiniteQuery({
    queryKey: [...keyOf(endpoint, given), 'pages'],
    queryFn: ({ signal, pageParam }) =>
      request<PageOf<E>>(
        endpoint,
        { ...given, query: { ...Object(given.query), cursor: pageParam } },
        { signal },
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor ?? undefined,
    select: joinPages<E>,
    ...common(endpoint, options ?? {}),
  });
}

const joinPages = <E extends Endpoint>({ pages }: { pages: PageOf<E>[] }) => ({
  items: pages.flatMap(page => page.items) as ItemOf<E>[],
  first: pages[0] as ResponseOf<E>,
});
