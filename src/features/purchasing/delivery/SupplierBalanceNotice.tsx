import { useServiceQuery } from '@/components/data/useServiceQuery';
import type { Money } from '@/domain/money';
import { useLocalization } from '@/i18n/useLocalization';
import { findParty } from '@/services/parties/findParty';
import { Notice } from '@/ui/Notice';

interface SupplierBalanceNoticeProps {
  supplierId: string | null;
  /** Positive increases the shop's debt. */
  balanceDelta: Money;
}

/** Previews the supplier's balance after a document. Renders nothing without a supplier. */
export function SupplierBalanceNotice({ supplierId, balanceDelta }: SupplierBalanceNoticeProps) {
  const { t } = useLocalization();
  const { data: supplier } = useServiceQuery(findParty, { partyType: 'supplier', partyId: supplierId });
  if (!supplier) return null;
  const balance = supplier.balance + balanceDelta;
  const messageKey = balance < 0 ? 'purchasing.creditAfter' : 'purchasing.debtAfter';
  return (
    <Notice tone="blue" message={t(messageKey, { supplierName: supplier.name, amount: Math.abs(balance) })} />
  );
}
