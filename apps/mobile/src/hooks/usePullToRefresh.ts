import { useState } from 'react';
import { useOnline } from './useOnline';

/** The spinner shows for a pull only, not for refreshes that the user never asked for. */
export function usePullToRefresh(refresh?: () => Promise<unknown>) {
  const [pulled, setPulled] = useState(false);
  const online = useOnline();
  return {
    refreshing: pulled && online,
    onRefresh() {
      setPulled(true);
      void refresh?.().finally(() => setPulled(false));
    },
  };
}
