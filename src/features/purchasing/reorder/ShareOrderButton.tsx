import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Share from 'lucide-react-native/icons/share';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';

import { useBusiness, useDependencies } from '@/components/contexts';
import { useLocalization } from '@/i18n/useLocalization';
import type { ReorderLine } from '@/services/reorder/getReorderList';
import { buildSupplierOrders, formatOrderText, type SupplierOrder } from '@/services/reorder/supplierOrders';
import { Button } from '@/ui/Button';
import { NavigationRow } from '@/ui/NavigationRow';
import { RowGroup } from '@/ui/RowGroup';
import { Sheet } from '@/ui/sheets/Sheet';

/** Shares the only supplier's order at once, or asks which of several orders to share. */
export function ShareOrderButton({ lines }: { lines: ReorderLine[] }) {
  const localization = useLocalization();
  const { t } = localization;
  const { sharing } = useDependencies();
  const { name: businessName } = useBusiness();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const supplierOrders = buildSupplierOrders(lines);

  function shareOrders(orders: SupplierOrder[]) {
    return sharing.shareText(formatOrderText(localization, { businessName, orders }));
  }

  return (
    <>
      <Button
        icon={Share}
        label={t('purchasing.reorder.share')}
        disabled={supplierOrders.length === 0}
        onPress={() => (supplierOrders.length === 1 ? shareOrders(supplierOrders) : setIsSheetOpen(true))}
      />
      {isSheetOpen && (
        <Sheet title={t('purchasing.reorder.share')} onClose={() => setIsSheetOpen(false)}>
          <RowGroup>
            {supplierOrders.map((order) => (
              <NavigationRow
                key={order.supplierId}
                icon={Truck}
                tone={order.supplierName === null ? 'neutral' : 'blue'}
                title={order.supplierName ?? t('customers.supplier.none')}
                subtitle={t('common.productCount', { count: order.lines.length })}
                onPress={() => shareOrders([order])}
              />
            ))}
            <NavigationRow
              icon={ClipboardList}
              tone="green"
              title={t('purchasing.reorder.wholeList')}
              onPress={() => shareOrders(supplierOrders)}
            />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
