import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState } from 'react';

import { useServiceQuery } from '@/components/data/useServiceQuery';
import { ScanSheet } from '@/components/scanner/ScanSheet';
import { calculateLineAmount } from '@/domain/salePricing';
import { parseScaleLabel, type ScaleLabelLayout } from '@/domain/scaleLabel';
import { isolateLeftToRight } from '@/i18n/createNumberFormatters';
import { useLocalization } from '@/i18n/useLocalization';
import { resolveSaleCode } from '@/services/cart/resolveSaleCode';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

import { ScaleLabelDiagram } from './ScaleLabelDiagram';

function ScannedLabel({ code, layouts }: { code: string; layouts: ScaleLabelLayout[] }) {
  const { t } = useLocalization();
  const { data: result } = useServiceQuery(resolveSaleCode, { code });
  const label = parseScaleLabel(code, layouts);
  if (!label)
    return (
      <Notice tone="yellow" message={t('sell.scale.noLayoutMatches', { code: isolateLeftToRight(code) })} />
    );
  return (
    <>
      <ScaleLabelDiagram label={label} />
      {result === null && (
        <Notice tone="yellow" message={t('sell.scale.noProductMatches', { itemCode: label.itemCode })} />
      )}
      {result?.line && (
        <Notice
          tone="green"
          message={t('sell.scale.sellsAs', {
            name: result.product.name,
            amount: calculateLineAmount(result.line),
          })}
        />
      )}
    </>
  );
}

/** Scans a real label and shows how the saved layouts read it. */
export function ScaleLabelTester({ layouts }: { layouts: ScaleLabelLayout[] }) {
  const { t } = useLocalization();
  const [code, setCode] = useState<string | null>(null);
  const [isScanning, setIsScanning] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon={ScanBarcode}
        label={t('sell.scale.testLabel')}
        onPress={() => setIsScanning(true)}
      />
      {code !== null && <ScannedLabel code={code} layouts={layouts} />}
      {isScanning && <ScanSheet onScan={setCode} onClose={() => setIsScanning(false)} />}
    </>
  );
}
