import { meApi } from '@florin/contract';
import { useQuery } from '@tanstack/react-query';
import { call } from '@/api/call';
import { keyOf } from '@/api/useApi';
import { updateUser } from '@/state/session.state';

/** Keeps the session's user up to date: it is read again whenever the rest is. */
export const useFreshUser = () =>
  useQuery({
    queryKey: keyOf(meApi.get),
    async queryFn({ signal }) {
      updateUser(await call(meApi.get, {}, { signal }));
      return null;
    },
  });
