import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { View } from 'react-native';

import { ReceiptSheet } from '@/components/receipt/ReceiptSheet';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { useLocalization } from '@/i18n/useLocalization';
import type { SaleDetail } from '@/services/sales/getSaleDetail';
import { Button } from '@/ui/Button';
import { layoutStyles } from '@/ui/layoutStyles';

import { VoidSaleSheet } from './VoidSaleSheet';

export function SaleActions({ sale }: { sale: SaleDetail }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'receipt' | 'void' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <ScreenFooter>
      {sale.refundableLines.length > 0 && (
        <View style={layoutStyles.columns}>
          {sale.canVoid && (
            <Button
              icon={Ban}
              label={t('sales.void.action')}
              variant="danger"
              style={layoutStyles.fill}
              onPress={() => setOpenSheet('void')}
            />
          )}
          <Button
            icon={Undo2}
            label={t('sales.refund.action')}
            variant="secondary"
            style={layoutStyles.fill}
            onPress={() => navigation.navigate('Refund', { saleId: sale.id })}
          />
        </View>
      )}
      <Button icon={ReceiptText} label={t('sales.receipt')} onPress={() => setOpenSheet('receipt')} />
      {openSheet === 'receipt' && <ReceiptSheet saleId={sale.id} onClose={closeSheet} />}
      {openSheet === 'void' && <VoidSaleSheet sale={sale} onClose={closeSheet} />}
    </ScreenFooter>
  );
}
