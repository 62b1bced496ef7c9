import { useState } from 'react';

import { VatRateChips } from '@/components/form/VatRateChips';
import { ScanRefusalInput } from '@/components/scanner/ScanRefusalInput';
import type { NewCartLine } from '@/domain/cart/Cart';
import { formatLineName } from '@/i18n/formatLineName';
import { useLocalization } from '@/i18n/useLocalization';
import { useKeypadInput } from '@/ui/keypad/useKeypadInput';
import { KeypadSheet } from '@/ui/sheets/KeypadSheet';

interface PriceSheetProps {
  line: NewCartLine;
  isNewLine: boolean;
  onSubmit: (patch: Partial<NewCartLine>) => unknown;
  onClose: () => void;
}

/** Takes a line's unit price and, on an amount-only line, its VAT rate. */
export function PriceSheet({ line, isNewLine, onSubmit, onClose }: PriceSheetProps) {
  const { t } = useLocalization();
  const input = useKeypadInput('money', isNewLine ? null : line.unitPrice);
  const [vatRateBasisPoints, setVatRateBasisPoints] = useState(line.vatRateBasisPoints);
  return (
    <KeypadSheet
      title={formatLineName(line, t)}
      input={input}
      caption={t(`sell.pricePer.${line.unit}`)}
      submitLabel={t(isNewLine ? 'common.add' : 'common.save')}
      onSubmit={(unitPrice) =>
        onSubmit({
          unitPrice,
          vatRateBasisPoints,
          fixedAmount: unitPrice === line.unitPrice ? line.fixedAmount : null,
        })
      }
      onClose={onClose}
    >
      {line.productId === null && (
        <VatRateChips value={vatRateBasisPoints} onChange={setVatRateBasisPoints} />
      )}
      <ScanRefusalInput />
    </KeypadSheet>
  );
}
