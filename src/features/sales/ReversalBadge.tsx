import { useLocalization } from '@/i18n/useLocalization';
import type { ReversalStatus } from '@/services/sales/saleDocuments';
import { Badge } from '@/ui/Badge';

export function ReversalBadge({ status }: { status: ReversalStatus }) {
  const { t } = useLocalization();
  return <Badge label={t(`sales.status.${status}`)} tone={status === 'partlyRefunded' ? 'yellow' : 'red'} />;
}
