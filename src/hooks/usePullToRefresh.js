import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

/** Returns RefreshControl props that refetch every query in use. */
export function usePullToRefresh() {
  const queryClient = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);

  async function refetchActiveQueries() {
    setRefreshing(true);
    await queryClient.refetchQueries({ type: 'active' });
    setRefreshing(false);
  }
  return { refreshing, onRefresh: refetchActiveQueries };
}
