import type { ReactNode } from 'react';

import { SessionContext } from '@/components/contexts';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import { getSession } from '@/services/session/getSession';

import { AppearanceProvider } from './AppearanceProvider';
import { StartupErrorScreen } from './StartupErrorScreen';

export function SessionProvider({ children }: { children: ReactNode }) {
  const { data: session, error } = useServiceQuery(getSession);
  if (error) return <StartupErrorScreen error={error} />;
  if (!session) return null;
  return (
    <SessionContext value={session}>
      <AppearanceProvider preferences={session.preferences} currencyCode={session.business?.currencyCode}>
        {children}
      </AppearanceProvider>
    </SessionContext>
  );
}
