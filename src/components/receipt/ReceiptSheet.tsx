import type { ReactNode } from 'react';

import { useLocalization } from '@/i18n/useLocalization';
import { buildReceipt } from '@/services/receipts/buildReceipt';
import { getPaperWidth, setPaperWidth } from '@/services/receipts/receiptSettings';
import { getSaleDetail } from '@/services/sales/getSaleDetail';
import { Sheet } from '@/ui/sheets/Sheet';

import { useBusiness } from '../contexts';
import { PaperWidthControl } from './PaperWidthControl';
import { ReceiptActions } from './ReceiptActions';
import { ReceiptPreview } from './ReceiptPreview';
import { QueryView } from '../data/QueryView';
import { useCommand } from '../data/useCommand';
import { useServiceQuery } from '../data/useServiceQuery';

interface ReceiptSheetProps {
  saleId: string;
  onClose: () => void;
  children?: ReactNode;
}

/** Previews the receipt of a sale, refund or void, and shares or prints it. */
export function ReceiptSheet({ saleId, onClose, children }: ReceiptSheetProps) {
  const localization = useLocalization();
  const business = useBusiness();
  const saleQuery = useServiceQuery(getSaleDetail, { saleId });
  const { data: paperWidthMm } = useServiceQuery(getPaperWidth);
  const savePaperWidth = useCommand(setPaperWidth);
  return (
    <Sheet
      title={localization.t('sales.receipt')}
      onClose={onClose}
      footer={saleQuery.data && <ReceiptActions sale={saleQuery.data} />}
    >
      <QueryView query={saleQuery}>
        {(sale) => <ReceiptPreview receipt={buildReceipt(sale, business, localization)} />}
      </QueryView>
      {paperWidthMm !== undefined && <PaperWidthControl value={paperWidthMm} onChange={savePaperWidth} />}
      {children}
    </Sheet>
  );
}
