import { useCallback } from 'react';

import type { ServiceContext } from '@/services/ServiceContext';

import { useServiceContext } from '../contexts';
import { useRefreshQueries } from './useRefreshQueries';

/**
 * Binds a write service to the app's context. It resolves once the focused screen shows the change.
 * It invalidates every query, so no command can leave a figure stale; only focused queries refetch.
 */
export function useCommand<Inputs extends unknown[], Result>(
  service: (context: ServiceContext, ...inputs: Inputs) => Promise<Result>,
): (...inputs: Inputs) => Promise<Result> {
  const context = useServiceContext();
  const refreshQueries = useRefreshQueries();
  return useCallback(
    async (...inputs) => {
      const result = await service(context, ...inputs);
      await refreshQueries();
      return result;
    },
    [context, refreshQueries, service],
  );
}
