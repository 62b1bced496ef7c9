import Barcode from 'lucide-react-native/icons/barcode';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import type { Money } from '@/domain/money';
import type { Unit } from '@/domain/quantity';
import { isolateLeftToRight } from '@/i18n/createNumberFormatters';
import { useLocalization } from '@/i18n/useLocalization';
import type { ProductBarcode } from '@/services/catalog/productInputSchema';
import { NavigationRow } from '@/ui/NavigationRow';
import { Notice } from '@/ui/Notice';
import { RowGroup } from '@/ui/RowGroup';

import { describePack } from '../describePack';
import { ExtraBarcodeSheet } from './ExtraBarcodeSheet';

const NEW_BARCODE: ProductBarcode = { code: '', packSize: 1, packPrice: null };

interface ExtraBarcodesFieldProps {
  unit: Unit;
  salePrice: Money;
  value: ProductBarcode[];
  onChange: (barcodes: ProductBarcode[]) => void;
  error?: string;
}

export function ExtraBarcodesField({
  unit,
  salePrice,
  value: barcodes,
  onChange,
  error,
}: ExtraBarcodesFieldProps) {
  const localization = useLocalization();
  const { t } = localization;
  const [editedBarcode, setEditedBarcode] = useState<ProductBarcode | null>(null);
  const isAdding = editedBarcode === NEW_BARCODE;

  function saveBarcode(barcode: ProductBarcode) {
    onChange(
      isAdding
        ? [...barcodes, barcode]
        : barcodes.map((other) => (other === editedBarcode ? barcode : other)),
    );
  }

  return (
    <>
      <RowGroup>
        {barcodes.map((barcode, index) => (
          <NavigationRow
            key={index}
            icon={Barcode}
            tone="neutral"
            title={isolateLeftToRight(barcode.code)}
            subtitle={describePack(localization, barcode, { unit, salePrice })}
            onPress={() => setEditedBarcode(barcode)}
          />
        ))}
        <NavigationRow
          icon={Plus}
          tone="green"
          title={t('stock.form.addBarcode')}
          subtitle={barcodes.length === 0 ? t('stock.form.addBarcodeHint') : undefined}
          onPress={() => setEditedBarcode(NEW_BARCODE)}
        />
      </RowGroup>
      {error !== undefined && <Notice tone="red" message={error} />}
      {editedBarcode && (
        <ExtraBarcodeSheet
          barcode={editedBarcode}
          salePrice={salePrice}
          onSave={saveBarcode}
          onRemove={
            isAdding ? undefined : () => onChange(barcodes.filter((other) => other !== editedBarcode))
          }
          onClose={() => setEditedBarcode(null)}
        />
      )}
    </>
  );
}
