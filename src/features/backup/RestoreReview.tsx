import Store from 'lucide-react-native/icons/store';

import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { useLocalization } from '@/i18n/useLocalization';
import type { StagedRestore } from '@/services/backup/restore';
import type { RestoreSummary } from '@/services/backup/summarizeRestore';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { RowGroup } from '@/ui/RowGroup';
import { ScrollContent } from '@/ui/ScrollContent';
import { Text } from '@/ui/Text';
import { ValueRow } from '@/ui/ValueRow';

import { CenteredStatus } from './CenteredStatus';

interface RestoreReviewProps {
  stagedRestore: StagedRestore;
  onConfirm: () => Promise<void>;
  onCancel: () => void;
}

function ReplacedDataNotice({
  businessName,
  isSameBusiness,
  lostSaleCount,
}: NonNullable<RestoreSummary['replacedData']>) {
  const { t } = useLocalization();
  if (!isSameBusiness) {
    return (
      <Notice
        tone="red"
        message={t('backup.restore.otherBusiness', { businessName, saleCount: lostSaleCount })}
      />
    );
  }
  if (lostSaleCount === 0) return <Notice tone="green" message={t('backup.restore.noLostSales')} />;
  return <Notice tone="red" message={t('backup.restore.lostSales', { count: lostSaleCount })} />;
}

export function RestoreReview({
  stagedRestore: { summary, savedAt },
  onConfirm,
  onCancel,
}: RestoreReviewProps) {
  const { t, formatDateTime, formatInteger } = useLocalization();
  const { replacedData } = summary;
  const counts = t('backup.restore.counts', {
    products: t('common.productCount', { count: summary.productCount }),
    customers: t('backup.restore.customerCount', { count: summary.customerCount }),
  });
  return (
    <>
      <ScrollContent>
        {replacedData && <ReplacedDataNotice {...replacedData} />}
        <CenteredStatus icon={Store} tone="green" title={summary.businessName} message={counts} />
        {replacedData && <Text variant="secondary">{t('backup.restore.safetyCopyHint')}</Text>}
        <RowGroup>
          <ValueRow label={t('backup.restore.savedAt')} value={formatDateTime(savedAt)} />
          <ValueRow label={t('backup.restore.sales')} value={formatInteger(summary.saleCount)} />
        </RowGroup>
        {!replacedData && <Text variant="secondary">{t('backup.restore.laterRecordsHint')}</Text>}
      </ScrollContent>
      <ScreenFooter>
        <Button
          label={replacedData ? t('backup.restore.replace') : t('common.confirm')}
          variant={replacedData ? 'danger' : 'primary'}
          onPress={onConfirm}
        />
        <Button label={t('common.cancel')} variant="text" onPress={onCancel} />
      </ScreenFooter>
    </>
  );
}
