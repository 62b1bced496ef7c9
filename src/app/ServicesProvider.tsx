import { useCallback, useEffect, useState, type ReactNode } from 'react';

import { RestartContext, ServicesContext, useDependencies } from '@/components/contexts';
import type { ServiceContext } from '@/services/ServiceContext';
import { openServiceContext } from '@/services/session/openServiceContext';

import { StartupErrorScreen } from './StartupErrorScreen';

type StartupState =
  | { status: 'opening'; previousContext?: ServiceContext }
  | { status: 'open'; context: ServiceContext }
  | { status: 'failed'; error: unknown };

/** Opens the database, and renders children only while it is open. */
export function ServicesProvider({ children }: { children: ReactNode }) {
  const dependencies = useDependencies();
  const [state, setState] = useState<StartupState>({ status: 'opening' });

  useEffect(() => {
    async function reopenContext(previousContext?: ServiceContext) {
      await previousContext?.database.destroy();
      setState({ status: 'open', context: await openServiceContext(dependencies) });
    }
    if (state.status !== 'opening') return;
    reopenContext(state.previousContext).catch((error: unknown) => setState({ status: 'failed', error }));
  }, [dependencies, state]);

  const openContext = state.status === 'open' ? state.context : undefined;
  const restartApp = useCallback(
    () => setState({ status: 'opening', previousContext: openContext }),
    [openContext],
  );

  return (
    <RestartContext value={restartApp}>
      {state.status === 'failed' && <StartupErrorScreen error={state.error} />}
      {state.status === 'open' && <ServicesContext value={state.context}>{children}</ServicesContext>}
    </RestartContext>
  );
}
