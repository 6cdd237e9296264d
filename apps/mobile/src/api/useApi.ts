import {
  serviceApi,
  walletsApi,
  type Endpoint,
  type Page,
  type EndpointResponse,
} from '@florin/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { request, type AnyInput, type Arguments } from './call';
import { isStoredOffline } from './endpoints';

/** What Home needs to open offline, however much else has been looked at since. */
const ESSENTIAL: Endpoint[] = [walletsApi.list, serviceApi.info];

interface ReadOptions {
  enabled?: boolean;
  staleTime?: number;
  /** Keeps the last reply on screen while the reply for new input loads. */
  keepPrevious?: boolean;
}

/** Without `input`, the key matches every query of that endpoint. */
export const buildQueryKey = ({ method, path }: Endpoint, input?: AnyInput) =>
  input ? [method, path, input] : [method, path];

function buildReadOptions(endpoint: Endpoint, { keepPrevious, ...options }: ReadOptions) {
  const keepOffline = isStoredOffline(endpoint);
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
    'refetchInterval' | 'refetchOnWindowFocus' | 'refetchOnReconnect' | 'gcTime' | 'select'
  >;

/** Reads an endpoint. A POST that changes nothing, such as a preview, may be read too. */
export function useApi<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: Arguments<E, QueryOptions<EndpointResponse<E>>>
) {
  return useQuery<EndpointResponse<E>>({
    queryKey: buildQueryKey(endpoint, input ?? {}),
    queryFn: ({ signal }) => request<EndpointResponse<E>>(endpoint, input, { signal }),
    ...buildReadOptions(endpoint, options ?? {}),
  });
}

type ResponsePage<E extends Endpoint> = EndpointResponse<E> & Page<unknown>;
type PageItem<E extends Endpoint> =
  EndpointResponse<E> extends { items: (infer Item)[] } ? Item : never;

/** Reads a list by its cursor. `data.items` is all that has loaded; `data.first` is page one. */
export function useApiPages<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: Arguments<E, ReadOptions & { refetchInterval?: number }>
) {
  const given: AnyInput = input ?? {};
  return useInfiniteQuery({
    queryKey: [...buildQueryKey(endpoint, given), 'pages'],
    queryFn: ({ signal, pageParam }) =>
      request<ResponsePage<E>>(
        endpoint,
        { ...given, query: { ...(given.query as object), cursor: pageParam } },
        { signal },
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor ?? undefined,
    select: joinPages<E>,
    ...buildReadOptions(endpoint, options ?? {}),
  });
}

const joinPages = <E extends Endpoint>({ pages }: { pages: ResponsePage<E>[] }) => ({
  items: pages.flatMap(page => page.items) as PageItem<E>[],
  first: pages[0] as EndpointResponse<E>,
});
