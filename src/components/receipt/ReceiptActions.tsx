import FileText from 'lucide-react-native/icons/file-text';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Printer from 'lucide-react-native/icons/printer';

import { useLocalization } from '@/i18n/useLocalization';
import { buildReceipt } from '@/services/receipts/buildReceipt';
import { buildReceiptPrintJob } from '@/services/receipts/buildReceiptPrintJob';
import { getPaperWidth } from '@/services/receipts/receiptSettings';
import { renderReceiptText } from '@/services/receipts/renderReceiptText';
import type { SaleDetail } from '@/services/sales/getSaleDetail';
import { Button } from '@/ui/Button';

import { ButtonRow } from '../ButtonRow';
import { useBusiness, useDependencies, useServiceContext } from '../contexts';

export function ReceiptActions({ sale }: { sale: SaleDetail }) {
  const localization = useLocalization();
  const { t } = localization;
  const context = useServiceContext();
  const { fileSystem, printer, sharing } = useDependencies();
  const receipt = buildReceipt(sale, useBusiness(), localization);
  const createPrintJob = async () => buildReceiptPrintJob(receipt, await getPaperWidth(context));

  async function sharePdf() {
    const bytes = await printer.renderPdf(await createPrintJob());
    const uri = await fileSystem.writeCacheFile(`receipt-${sale.receiptNumber}.pdf`, [bytes]);
    await sharing.shareFile(uri, 'application/pdf');
  }

  return (
    <>
      <ButtonRow>
        <Button
          icon={Printer}
          label={t('sales.print')}
          variant="secondary"
          onPress={async () => printer.openPrintDialog(await createPrintJob())}
        />
        <Button icon={FileText} label={t('sales.sharePdf')} variant="secondary" onPress={sharePdf} />
      </ButtonRow>
      <Button
        icon={MessageSquareText}
        label={t('sales.shareText')}
        onPress={() => sharing.shareText(renderReceiptText(receipt))}
      />
    </>
  );
}
