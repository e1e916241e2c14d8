import { useState } from 'react';

/** A list's props for pull to refresh. The spinner shows for a pull only, not for background refetches. */
export function usePullToRefresh(refresh: () => unknown): { refreshing: boolean; onRefresh(): void } {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void Promise.resolve(refresh()).finally(() => setRefreshing(false));
    },
  };
}
