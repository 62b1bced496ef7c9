import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';

import { CorruptionHandlerContext } from '@/components/backup/CorruptionHandlerContext';
import { RestartContext, ServicesContext, useDependencies } from '@/components/contexts';
import type { ServiceContext } from '@/services/ServiceContext';
import { openServiceContext } from '@/services/session/openServiceContext';

import { StartupErrorScreen } from './StartupErrorScreen';

type StartupState =
  { status: 'opening' } | { status: 'open'; context: ServiceContext } | { status: 'failed'; error: unknown };

/** Opens the database, and renders children only while it is open and no statement has found it corrupt. */
export function ServicesProvider({ children }: { children: ReactNode }) {
  const dependencies = useDependencies();
  const [state, setState] = useState<StartupState>({ status: 'opening' });
  const contextRef = useRef<ServiceContext>(null);
  const restartApp = useCallback(() => setState({ status: 'opening' }), []);
  const showFailure = useCallback((error: unknown) => setState({ status: 'failed', error }), []);

  useEffect(() => {
    async function reopenContext() {
      await contextRef.current?.database.destroy();
      contextRef.current = await openServiceContext(dependencies, { onCorruption: showFailure });
      setState({ status: 'open', context: contextRef.current });
    }
    if (state.status === 'opening') reopenContext().catch(showFailure);
  }, [dependencies, showFailure, state.status]);

  return (
    <RestartContext value={restartApp}>
      <CorruptionHandlerContext value={showFailure}>
        {state.status === 'failed' && <StartupErrorScreen error={state.error} />}
        {state.status === 'open' && <ServicesContext value={state.context}>{children}</ServicesContext>}
      </CorruptionHandlerContext>
    </RestartContext>
  );
}
