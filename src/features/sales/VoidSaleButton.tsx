import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';

import { useCommand } from '@/components/data/useCommand';
import { useLocalization } from '@/i18n/useLocalization';
import type { SaleDetail } from '@/services/sales/getSaleDetail';
import { voidSale } from '@/services/sales/voidSale';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/RowGroup';
import { ConfirmSheet } from '@/ui/sheets/ConfirmSheet';
import { useToast } from '@/ui/useToast';
import { ValueRow } from '@/ui/ValueRow';

export function VoidSaleButton({ sale }: { sale: SaleDetail }) {
  const { t, formatMoney } = useLocalization();
  const showToast = useToast();
  const saveVoid = useCommand(voidSale);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function confirmVoid() {
    await saveVoid({ saleId: sale.id });
    showToast(t('sales.void.done'));
  }

  return (
    <>
      <Button
        icon={Ban}
        label={t('sales.void.action')}
        variant="danger"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmSheet
          title={t('sales.void.title')}
          message={t('sales.void.message')}
          confirmLabel={t('sales.void.confirm')}
          cancelLabel={t('sales.void.cancel')}
          isDestructive
          onConfirm={confirmVoid}
          onClose={() => setIsSheetOpen(false)}
        >
          <RowGroup>
            {sale.payments.map(({ method, amount }, index) => (
              <ValueRow key={index} label={t(`sales.repayment.${method}`)} value={formatMoney(amount)} />
            ))}
          </RowGroup>
        </ConfirmSheet>
      )}
    </>
  );
}
