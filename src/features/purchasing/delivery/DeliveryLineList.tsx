import { useSession } from '@/components/contexts';
import { PagedList } from '@/components/data/PagedList';
import { usePagedQuery } from '@/components/data/useServiceQuery';
import { useLocalization } from '@/i18n/useLocalization';
import type { DeliveryDocumentType } from '@/services/deliveries/deliveryDocument';
import type { DeliveryDraftLine } from '@/services/deliveries/deliveryDraftLines';
import {
  listDeliveryDraftLines,
  type DeliveryDraftSummary,
} from '@/services/deliveries/deliveryDraftQueries';
import { SectionTitle } from '@/ui/SectionTitle';
import { StatusMessage } from '@/ui/StatusMessage';

import { DELIVERY_APPEARANCES } from '../deliveryAppearances';
import { DeliveryLineRow } from './DeliveryLineRow';
import { VatModeChip } from './VatModeChip';

interface DeliveryLineListProps {
  documentType: DeliveryDocumentType;
  draft: DeliveryDraftSummary;
  onEditLine: (line: DeliveryDraftLine) => void;
  onSaveLine: (line: DeliveryDraftLine) => unknown;
}

export function DeliveryLineList({ documentType, draft, onEditLine, onSaveLine }: DeliveryLineListProps) {
  const { t } = useLocalization();
  const { isVatEnabled } = useSession();
  const lines = usePagedQuery(listDeliveryDraftLines, { draftId: draft.draftId });
  return (
    <PagedList
      query={lines}
      getRowKey={(line) => line.id}
      header={
        <SectionTitle title={t('common.itemCount', { count: draft.lineCount })}>
          {isVatEnabled && <VatModeChip draft={draft} />}
        </SectionTitle>
      }
      emptyState={
        <StatusMessage
          {...DELIVERY_APPEARANCES[documentType]}
          title={t(`purchasing.${documentType}.emptyTitle`)}
          message={t(`purchasing.${documentType}.emptyMessage`)}
        />
      }
      renderRow={(line) => (
        <DeliveryLineRow
          line={line}
          terms={{ documentType, isVatIncluded: draft.isVatIncluded }}
          onPress={() => onEditLine(line)}
          onAcceptPrice={(newSalePrice) => onSaveLine({ ...line, newSalePrice })}
        />
      )}
    />
  );
}
