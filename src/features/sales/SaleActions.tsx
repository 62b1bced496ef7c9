import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';

import { ButtonRow } from '@/components/ButtonRow';
import { ReceiptSheet } from '@/components/receipt/ReceiptSheet';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { useLocalization } from '@/i18n/useLocalization';
import type { SaleDetail } from '@/services/sales/getSaleDetail';
import { Button } from '@/ui/Button';

export function SaleActions({ sale }: { sale: SaleDetail }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const [isReceiptOpen, setIsReceiptOpen] = useState(false);
  return (
    <ScreenFooter>
      <ButtonRow>
        {sale.refundableLines.length > 0 && (
          <Button
            icon={Undo2}
            label={t('sales.refund.action')}
            variant="secondary"
            onPress={() => navigation.navigate('Refund', { saleId: sale.id })}
          />
        )}
        <Button icon={ReceiptText} label={t('sales.receipt')} onPress={() => setIsReceiptOpen(true)} />
      </ButtonRow>
      {isReceiptOpen && <ReceiptSheet saleId={sale.id} onClose={() => setIsReceiptOpen(false)} />}
    </ScreenFooter>
  );
}
