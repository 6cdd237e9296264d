import type { Endpoint } from '@florin/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { keyOf } from '@/api/useApi';

/** A tab is built long before it is seen, and no news says when other people change its data. */
export function useRereadOnFocus(endpoints: readonly Endpoint[], olderThanMs: number) {
  const client = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      for (const endpoint of endpoints) {
        void client.refetchQueries(
          {
            queryKey: keyOf(endpoint),
            type: 'active',
            predicate: query => query.isStaleByTime(olderThanMs),
          },
          { cancelRefetch: false },
        );
      }
    }, [client, endpoints, olderThanMs]),
  );
}
