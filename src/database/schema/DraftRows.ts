import type { Generated } from 'kysely';

import type { CalendarDate } from '@/domain/calendarDate';
import type { Money } from '@/domain/money';
import type { Quantity } from '@/domain/quantity';

/**
 * The lines of unfinished work, one row each so that a scan writes one row. Device-local: never in a backup
 * or a change set. The most recently scanned line has the greatest sequenceNumber.
 */
export interface DraftRows {
  deliveryDraftLine: {
    sequenceNumber: Generated<number>;
    id: string;
    draftId: string;
    productId: string;
    quantity: Quantity;
    /** Null means the product's costPrice. */
    unitCost: Money | null;
    /** Replaces unitCost × quantity. */
    fixedAmount: Money | null;
    expiryDate: CalendarDate | null;
    /** Null keeps the product's salePrice. */
    newSalePrice: Money | null;
  };
  stockCountDraftLine: {
    sequenceNumber: Generated<number>;
    productId: string;
    countedQuantity: Quantity;
    countedAt: number;
  };
}
