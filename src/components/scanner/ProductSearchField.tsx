import { use, useState, type ReactNode } from 'react';

import { useLocalization } from '@/i18n/useLocalization';
import { findSubmittedCode } from '@/services/cart/findSubmittedCode';
import { SearchField } from '@/ui/fields/SearchField';
import { useIsAnySheetOpen } from '@/ui/sheets/openSheetCount';
import { ErrorReporterContext } from '@/ui/useAsyncAction';

import { useServiceContext } from '../contexts';
import { KeyboardScannerInput } from './KeyboardScannerInput';
import { ScreenFocusContext } from '../navigation/ScreenFocusContext';

interface ProductSearchFieldProps {
  value: string;
  onChange: (query: string) => void;
  /** Receives a handheld scanner's code, or a submitted query that is a code. */
  onCode: (code: string) => void;
  trailing: ReactNode;
}

/** A search field that takes a handheld scanner's codes whether or not it has the focus. */
export function ProductSearchField({ onCode, ...fieldProps }: ProductSearchFieldProps) {
  const { t } = useLocalization();
  const context = useServiceContext();
  const reportError = use(ErrorReporterContext);
  const isScreenFocused = use(ScreenFocusContext);
  const isSheetOpen = useIsAnySheetOpen();
  const [isFieldFocused, setIsFieldFocused] = useState(false);

  async function submitQuery(query: string) {
    const code = await findSubmittedCode(context, { query });
    if (code !== null) onCode(code);
  }

  return (
    <>
      <SearchField
        label={t('sell.search')}
        onFocus={() => setIsFieldFocused(true)}
        onBlur={() => setIsFieldFocused(false)}
        onSubmitEditing={(event) => void submitQuery(event.nativeEvent.text).catch(reportError)}
        {...fieldProps}
      />
      {isScreenFocused && !isFieldFocused && !isSheetOpen && <KeyboardScannerInput onScan={onCode} />}
    </>
  );
}
