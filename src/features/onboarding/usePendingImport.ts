import { useNavigation } from '@react-navigation/native';
import { use, useEffect } from 'react';

import { useServiceContext } from '@/components/contexts';
import { takePendingImportFile } from '@/services/business/pendingImport';
import { ErrorReporterContext } from '@/ui/useAsyncAction';

/** Opens the import preview for a product list that was picked in the recovery guide. */
export function usePendingImport(): void {
  const context = useServiceContext();
  const navigation = useNavigation();
  const reportError = use(ErrorReporterContext);
  useEffect(() => {
    takePendingImportFile(context).then(
      (file) => file && navigation.navigate('Import', { entity: 'products', file }),
      reportError,
    );
  }, [context, navigation, reportError]);
}
