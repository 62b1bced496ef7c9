import { useLocalization } from '@/i18n/useLocalization';
import { Sheet } from '@/ui/sheets/Sheet';

import { ProductScanner } from './ProductScanner';

const CAMERA_HEIGHT = 180;

/** Scans one product barcode and closes. */
export function ScanSheet({ onScan, onClose }: { onScan: (code: string) => unknown; onClose: () => void }) {
  const { t } = useLocalization();

  async function acceptCode(code: string) {
    await onScan(code);
    onClose();
  }

  return (
    <Sheet title={t('common.scanner.scan')} onClose={onClose}>
      <ProductScanner onScan={acceptCode} height={CAMERA_HEIGHT} />
    </Sheet>
  );
}
