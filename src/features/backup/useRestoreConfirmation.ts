import { use, useEffect } from 'react';

import { useServiceContext } from '@/components/contexts';
import { useLocalization } from '@/i18n/useLocalization';
import { IS_FIRST_START_AFTER_RESTORE } from '@/services/backup/restore';
import { takeLocalValue } from '@/services/localValues';
import { ErrorReporterContext } from '@/ui/useAsyncAction';
import { useToast } from '@/ui/useToast';

/** A restore restarts the app, so its confirmation is shown after that start. */
export function useRestoreConfirmation(): void {
  const { t } = useLocalization();
  const context = useServiceContext();
  const showToast = useToast();
  const reportError = use(ErrorReporterContext);
  useEffect(() => {
    takeLocalValue(context, IS_FIRST_START_AFTER_RESTORE).then(
      (isFirstStart) => isFirstStart && showToast(t('backup.restore.done')),
      reportError,
    );
  }, [context, reportError, showToast, t]);
}
