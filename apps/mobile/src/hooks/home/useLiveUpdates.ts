import { notificationsApi, type Notification } from '@florin/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { call } from '@/api/call';
import { refreshAll } from '@/api/refresh';
import { useOnline } from '@/hooks/useOnline';
import { openSubject } from '@/navigation/open-subject';
import { notify } from '@/state/notice.state';
import { currentSession, useSession } from '@/state/session.state';

/** The API holds a watch for up to 20 seconds. */
const WATCH_TIMEOUT_MS = 30_000;
const AFTER_FAILURE_MS = 3000;
/** A burst of news is read as one, so a busy account stays within its rate limit. */
const AFTER_NEWS_MS = 1000;

function announce(news: Notification) {
  if (news.read || !currentSession()?.user.bannersEnabled) return;
  notify({ title: news.title, message: news.body, onPress: () => openSubject(news) });
}

/** While the app is open, waits for each notification, shows it and refreshes what is on screen. */
export function useLiveUpdates() {
  const client = useQueryClient();
  const online = useOnline();
  const locked = useSession(state => state.locked);
  const newest = useRef<string>(undefined);

  useEffect(() => {
    if (!online || locked) return;
    const stop = new AbortController();
    let timer: ReturnType<typeof setTimeout>;

    /** Gives how long to rest before watching again. */
    async function watch() {
      const after = newest.current;
      const options = { signal: stop.signal, timeoutMs: WATCH_TIMEOUT_MS };
      const { latest } = await call(notificationsApi.watch, { query: { after } }, options);
      newest.current = latest?.id ?? after ?? '0';
      const isNews = latest && latest.id !== after;
      // Even the first answer may be newer than what the screen has just read.
      if (isNews && (after !== undefined || !latest.read)) refreshAll(client);
      if (after === undefined) return 0;
      if (isNews) announce(latest);
      return AFTER_NEWS_MS;
    }

    async function keepWatching() {
      const rest = await watch().catch(() => AFTER_FAILURE_MS);
      if (!stop.signal.aborted) timer = setTimeout(keepWatching, rest);
    }

    void keepWatching();
    return () => {
      stop.abort();
      clearTimeout(timer);
    };
  }, [client, online, locked]);
}
