import { createContext, use, useRef, useState } from 'react';

/** Shows an error to the user: as a toast on a screen, or inline in a sheet. */
export const ErrorReporterContext = createContext<(error: unknown) => void>((error) => {
  throw error;
});

/** Wraps an event handler. While its promise is pending, further calls are ignored; a failure is shown. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => unknown,
) {
  const reportError = use(ErrorReporterContext);
  const [isPending, setIsPending] = useState(false);
  // State alone would let two taps within one render both start the action.
  const isPendingRef = useRef(false);

  async function executeAction(actionArguments: Arguments) {
    try {
      const result = action(...actionArguments);
      if (!(result instanceof Promise)) return;
      isPendingRef.current = true;
      setIsPending(true);
      await result;
    } catch (error) {
      reportError(error);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  function runAction(...actionArguments: Arguments): void {
    if (!isPendingRef.current) void executeAction(actionArguments);
  }

  return { runAction, isPending };
}
