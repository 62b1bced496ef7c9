import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileArchive from 'lucide-react-native/icons/file-archive';

import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { TaskProgress } from '@/components/TaskProgress';
import { useLocalization } from '@/i18n/useLocalization';
import type { RestoreSource } from '@/services/backup/restore';
import type { ServiceContext } from '@/services/ServiceContext';
import { Button } from '@/ui/Button';
import { ScrollContent } from '@/ui/ScrollContent';
import { Text } from '@/ui/Text';

import { CenteredStatus } from './CenteredStatus';
import { RestoreReview } from './RestoreReview';
import { useStagedRestore } from './useStagedRestore';

interface RestoreFlowProps {
  /** Null when the live database is unreadable. */
  liveContext: ServiceContext | null;
  source: RestoreSource;
  onCancel: () => void;
}

export function RestoreFlow({ liveContext, source, onCancel }: RestoreFlowProps) {
  const { t, formatError } = useLocalization();
  const { state, confirmRestore } = useStagedRestore(liveContext, source);

  if (state.status === 'staged') {
    const { stagedRestore } = state;
    return (
      <RestoreReview
        stagedRestore={stagedRestore}
        onConfirm={() => confirmRestore(stagedRestore)}
        onCancel={onCancel}
      />
    );
  }
  if (state.status === 'failed') {
    return (
      <>
        <ScrollContent>
          <CenteredStatus
            icon={CircleAlert}
            tone="red"
            title={t('backup.restore.failed')}
            message={formatError(state.error)}
          >
            <Text variant="secondary" align="center">
              {t('backup.restore.nothingChanged')}
            </Text>
          </CenteredStatus>
        </ScrollContent>
        <ScreenFooter>
          <Button label={t('backup.restore.chooseAnother')} onPress={onCancel} />
        </ScreenFooter>
      </>
    );
  }
  return (
    <>
      <ScrollContent>
        <CenteredStatus
          icon={FileArchive}
          tone="blue"
          title={'file' in source ? source.file.name : t(`backup.localCopies.${source.localCopy.kind}`)}
          message={t('backup.pickFileHint')}
        />
      </ScrollContent>
      <ScreenFooter>
        <TaskProgress
          label={t('backup.restore.checking')}
          task={{ completedFraction: state.completedFraction, cancelTask: onCancel }}
        />
      </ScreenFooter>
    </>
  );
}
