import FileArchive from 'lucide-react-native/icons/file-archive';
import { useState } from 'react';

import { useDependencies, useRestartApp } from '@/components/contexts';
import { useLocalization } from '@/i18n/useLocalization';
import type { LocalCopy } from '@/services/backup/localCopies';
import { replaceDamagedDatabase } from '@/services/backup/replaceDamagedDatabase';
import { NavigationRow } from '@/ui/NavigationRow';
import { RowGroup } from '@/ui/RowGroup';
import { SectionTitle } from '@/ui/SectionTitle';
import { ConfirmSheet } from '@/ui/sheets/ConfirmSheet';

import { LocalCopyRow } from './LocalCopyRow';
import { useLocalCopies } from './useLocalCopies';

/** The ways to replace a live database that cannot be opened. */
export function RecoveryOptions({ onSelectCopy }: { onSelectCopy: (localCopy: LocalCopy) => void }) {
  const { t } = useLocalization();
  const dependencies = useDependencies();
  const restartApp = useRestartApp();
  const localCopies = useLocalCopies();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);

  async function restartWithEmptyDatabase() {
    await replaceDamagedDatabase(dependencies);
    restartApp();
  }

  return (
    <>
      <SectionTitle title={t('backup.restore.title')} />
      <RowGroup>
        {localCopies.map((localCopy) => (
          <LocalCopyRow
            key={localCopy.fileName}
            localCopy={localCopy}
            onPress={() => onSelectCopy(localCopy)}
          />
        ))}
        <NavigationRow
          icon={FileArchive}
          tone="blue"
          title={t('backup.recovery.otherSource')}
          onPress={() => setIsConfirmationOpen(true)}
        />
      </RowGroup>
      {isConfirmationOpen && (
        <ConfirmSheet
          title={t('backup.recovery.otherSource')}
          message={t('backup.recovery.otherSourceMessage')}
          confirmLabel={t('common.continue')}
          onConfirm={restartWithEmptyDatabase}
          onClose={() => setIsConfirmationOpen(false)}
        />
      )}
    </>
  );
}
