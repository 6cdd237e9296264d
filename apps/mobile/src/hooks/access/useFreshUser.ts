import { meApi } from '@florin/contract';
import { useQuery } from '@tanstack/react-query';
import { call } from '@/api/call';
import { buildQueryKey } from '@/api/useApi';
import { updateUser } from '@/state/session.state';

/** Keeps the session's user up to date: it is refetched with the `user` topic. */
export const useFreshUser = () =>
  useQuery({
    queryKey: buildQueryKey(meApi.get),
    // The reply goes to the session, so the query itself has nothing to redraw.
    notifyOnChangeProps: [],
    async queryFn({ signal }) {
      updateUser(await call(meApi.get, {}, { signal }));
      return null;
    },
  });
