import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { CurrentDateContext, useDependencies } from '@/components/contexts';
import { getCurrentDate } from '@/services/getCurrentDate';

const DATE_POLL_INTERVAL_MS = 15_000;

/** The database is local, so data changes only through a command or when the date changes. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
  });
}

export function QueryProvider({ children }: { children: ReactNode }) {
  const { clock } = useDependencies();
  const [queryClient] = useState(createQueryClient);
  const [currentDate, setCurrentDate] = useState(() => getCurrentDate(clock));

  useEffect(() => {
    function detectDateChange() {
      if (getCurrentDate(clock) === currentDate) return;
      setCurrentDate(getCurrentDate(clock));
      void queryClient.invalidateQueries();
    }
    const timer = setInterval(detectDateChange, DATE_POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', detectDateChange);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock, currentDate, queryClient]);

  return (
    <QueryClientProvider client={queryClient}>
      <CurrentDateContext value={currentDate}>{children}</CurrentDateContext>
    </QueryClientProvider>
  );
}
