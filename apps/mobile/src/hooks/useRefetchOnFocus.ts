import type { Endpoint } from '@florin/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { buildQueryKey } from '@/api/useApi';

/** Refetches when a screen comes into view, for data that others change with no notification. */
export function useRefetchOnFocus(endpoints: readonly Endpoint[], olderThanMs: number) {
  const client = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      for (const endpoint of endpoints) {
        void client.refetchQueries(
          {
            queryKey: buildQueryKey(endpoint),
            type: 'active',
            predicate: query => query.isStaleByTime(olderThanMs),
          },
          { cancelRefetch: false },
        );
      }
    }, [client, endpoints, olderThanMs]),
  );
}
