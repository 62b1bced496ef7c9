import { useCommand } from '@/components/data/useCommand';
import { useLocalization } from '@/i18n/useLocalization';
import type { SaleDetail } from '@/services/sales/getSaleDetail';
import { voidSale } from '@/services/sales/voidSale';
import { RowGroup } from '@/ui/RowGroup';
import { ConfirmSheet } from '@/ui/sheets/ConfirmSheet';
import { ValueRow } from '@/ui/ValueRow';

export function VoidSaleSheet({ sale, onClose }: { sale: SaleDetail; onClose: () => void }) {
  const { t, formatMoney } = useLocalization();
  const saveVoid = useCommand(voidSale);
  return (
    <ConfirmSheet
      title={t('sales.void.title')}
      message={t('sales.void.message')}
      confirmLabel={t('sales.void.confirm')}
      cancelLabel={t('sales.void.cancel')}
      isDestructive
      onConfirm={() => saveVoid({ saleId: sale.id })}
      onClose={onClose}
    >
      <RowGroup>
        {sale.payments.map(({ method, amount }, index) => (
          <ValueRow key={index} label={t(`sales.repayment.${method}`)} value={formatMoney(amount)} />
        ))}
      </RowGroup>
    </ConfirmSheet>
  );
}
