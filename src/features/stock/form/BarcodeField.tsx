import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { ScanSheet } from '@/components/scanner/ScanSheet';
import { useLocalization } from '@/i18n/useLocalization';
import { TextField } from '@/ui/fields/TextField';
import { IconButton } from '@/ui/IconButton';

interface BarcodeFieldProps {
  value: string;
  onChange: (code: string) => void;
  error?: string;
  placeholder?: string;
}

export function BarcodeField(props: BarcodeFieldProps) {
  const { t } = useLocalization();
  const [isScannerOpen, setIsScannerOpen] = useState(false);

  function openScanner() {
    Keyboard.dismiss();
    setIsScannerOpen(true);
  }

  return (
    <>
      <TextField
        label={t('stock.fields.barcode')}
        autoCapitalize="none"
        autoCorrect={false}
        // Code 128 and Code 39 can contain letters, so the keypad cannot be numeric only.
        keyboardType="numbers-and-punctuation"
        trailing={
          <IconButton
            icon={ScanBarcode}
            variant="plain"
            label={t('common.scanner.scan')}
            onPress={openScanner}
          />
        }
        {...props}
      />
      {isScannerOpen && <ScanSheet onScan={props.onChange} onClose={() => setIsScannerOpen(false)} />}
    </>
  );
}
