import { notificationsApi, type Notification } from '@florin/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { call } from '@/api/call';
import { listNotifiedTopics, refreshTopics } from '@/api/refresh';
import { ALL_TOPICS, type Topics } from '@/api/topics';
import { useOnline } from '@/hooks/useOnline';
import { openSubject } from '@/navigation/open-subject';
import { notify } from '@/state/notice.state';
import { currentSession, useSession } from '@/state/session.state';

/** The API holds a watch for up to 20 seconds. */
const WATCH_TIMEOUT_MS = 30_000;
const AFTER_FAILURE_MS = 3000;
/** This pause lets notifications gather, so a busy account stays within its rate limit. */
const AFTER_NOTIFICATION_MS = 1000;
/** After this many notifications at once, everything is refreshed. */
const MAX_BURST = 10;

function announce(notification: Notification) {
  if (notification.read || !currentSession()?.user.bannersEnabled) return;
  notify({
    title: notification.title,
    message: notification.body,
    onPress: () => openSubject(notification),
  });
}

/** A watch returns only the newest notification, so the inbox is read for any that came with it. */
async function fetchTopicsSince(seenId: string): Promise<Topics> {
  const page = await call(notificationsApi.list, { query: { limit: MAX_BURST } }).catch(() => null);
  const unseen = page?.items.filter(({ id }) => BigInt(id) > BigInt(seenId));
  return unseen && unseen.length < MAX_BURST ? unseen.flatMap(listNotifiedTopics) : ALL_TOPICS;
}

/** While the app is open, waits for each notification, shows it and refreshes what it is about. */
export function useLiveUpdates() {
  const client = useQueryClient();
  const online = useOnline();
  const locked = useSession(state => state.locked);
  const newest = useRef<string>(undefined);

  useEffect(() => {
    if (!online || locked) return;
    const stop = new AbortController();
    let timer: ReturnType<typeof setTimeout>;

    /** Returns how long to pause before watching again. */
    async function watch() {
      const after = newest.current;
      const options = { signal: stop.signal, timeoutMs: WATCH_TIMEOUT_MS };
      const { latest } = await call(notificationsApi.watch, { query: { after } }, options);
      newest.current = latest?.id ?? after ?? '0';
      if (after === undefined) {
        // The first reply may report changes made since the screens read their data.
        if (latest && !latest.read) refreshTopics(client, ALL_TOPICS);
        return 0;
      }
      // Blocking someone can delete the newest notification, which leaves an older one as the latest.
      if (latest && BigInt(latest.id) > BigInt(after)) {
        const topics = listNotifiedTopics(latest);
        refreshTopics(client, topics);
        announce(latest);
        const missed = await fetchTopicsSince(after);
        refreshTopics(
          client,
          missed.filter(topic => !topics.includes(topic)),
        );
      }
      return AFTER_NOTIFICATION_MS;
    }

    async function keepWatching() {
      const pauseMs = await watch().catch(() => AFTER_FAILURE_MS);
      if (!stop.signal.aborted) timer = setTimeout(() => void keepWatching(), pauseMs);
    }

    void keepWatching();
    return () => {
      stop.abort();
      clearTimeout(timer);
    };
  }, [client, online, locked]);
}
