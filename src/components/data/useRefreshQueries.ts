import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Returns a function that invalidates every query, and resolves once the focused ones have refetched. */
export function useRefreshQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(async () => {
    // A first fetch that is still running may have read rows from before the write.
    await queryClient.cancelQueries();
    await queryClient.invalidateQueries();
  }, [queryClient]);
}
