import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { createQueryClient, buildPersistOptions } from '@/api/query-cache';
import type { Session } from '@/state/session.state';

/** One session's server state. Key it by the token, so that the next session starts with none. */
export function SessionQueries({
  session,
  children,
}: {
  session: Session | null;
  children: ReactNode;
}) {
  const [client] = useState(createQueryClient);
  const [offlineCopy] = useState(() => session && buildPersistOptions(session));
  // Cleared only once the provider below has stopped saving, or it would store an empty cache.
  useEffect(() => () => queueMicrotask(() => client.clear()), [client]);

  if (!offlineCopy) return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
  return (
    <PersistQueryClientProvider client={client} persistOptions={offlineCopy}>
      {children}
    </PersistQueryClientProvider>
  );
}
