import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { ServiceContext } from '@/services/ServiceContext';

import { useServiceContext } from '../contexts';

/**
 * Binds a write service to the app's context. It resolves once the focused screen shows the change.
 * It invalidates every query, so no command can leave a figure stale; only focused queries refetch.
 */
export function useCommand<Inputs extends unknown[], Result>(
  service: (context: ServiceContext, ...inputs: Inputs) => Promise<Result>,
): (...inputs: Inputs) => Promise<Result> {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  return useCallback(
    async (...inputs) => {
      const result = await service(context, ...inputs);
      // A first fetch that is still running may have read rows from before the command.
      await queryClient.cancelQueries();
      await queryClient.invalidateQueries();
      return result;
    },
    [context, queryClient, service],
  );
}
