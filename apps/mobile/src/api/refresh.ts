import type { Endpoint, Notification } from '@florin/contract';
import type { Query, QueryClient } from '@tanstack/react-query';
import { ENDPOINTS } from './endpoints';
import { ALL_TOPICS, ENDPOINT_TOPICS, SUBJECT_TOPICS, type Topics } from './topics';

const isList = (topics: Topics | Record<string, Topics>): topics is Topics => Array.isArray(topics);

const TOPICS_BY_ROUTE = new Map(
  ENDPOINTS.map(({ group, name, endpoint: { method, path } }) => {
    const topics: Topics | Record<string, Topics> = ENDPOINT_TOPICS[group];
    return [`${method} ${path}`, isList(topics) ? topics : topics[name]];
  }),
);

const findTopics = (method: unknown, path: unknown) =>
  TOPICS_BY_ROUTE.get([method, path].join(' ')) ?? [];

/** The topics that a call to this endpoint changes. */
export function listChangedTopics({ method, path, money, repeatable }: Endpoint): Topics {
  if (repeatable) return [];
  return money ? ['money', ...findTopics(method, path)] : findTopics(method, path);
}

/** The topics that a notification reports a change to. One with no subject could be about any. */
export const listNotifiedTopics = ({ subject }: Pick<Notification, 'subject'>): Topics => [
  'inbox',
  // A newer API may send a kind of subject that this app does not know.
  ...((subject && SUBJECT_TOPICS[subject.kind]) ?? ALL_TOPICS),
];

/**
 * Marks the queries of these topics as stale at once, and refetches those in use. If `pause` is
 * given, the refetching waits for it.
 */
export function refreshTopics(client: QueryClient, topics: Topics, pause?: Promise<unknown>) {
  const isChanged = ({ queryKey: [method, path], state }: Query) =>
    // A preview keeps the figures that the user is reading, but one that was refused is retried.
    (method === 'GET' || state.status === 'error') &&
    findTopics(method, path).some(topic => topics.includes(topic));
  const changed = new Set(client.getQueryCache().findAll({ predicate: isChanged }));
  const predicate = (query: Query) => changed.has(query);

  async function refresh() {
    // Invalidating does not restart a first fetch, whose reply could be from before the change.
    await client.cancelQueries({ predicate });
    await client.invalidateQueries({ predicate, refetchType: 'none' });
    await pause;
    await client.refetchQueries({ predicate, type: 'active' }, { cancelRefetch: false });
  }
  void refresh();
}
