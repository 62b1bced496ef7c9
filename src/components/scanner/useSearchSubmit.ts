import { use } from 'react';

import { findSubmittedCode } from '@/services/cart/findSubmittedCode';
import { ErrorReporterContext } from '@/ui/useAsyncAction';

import { useServiceContext } from '../contexts';

/** Returns a search field's submit handler, which calls onScan when the query is a code. */
export function useSearchSubmit(onScan: (code: string) => void): (query: string) => void {
  const context = useServiceContext();
  const reportError = use(ErrorReporterContext);

  async function submitQuery(query: string) {
    const code = await findSubmittedCode(context, { query });
    if (code !== null) onScan(code);
  }

  return (query) => void submitQuery(query).catch(reportError);
}
