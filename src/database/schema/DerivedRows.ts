import type { CalendarDate } from '@/domain/calendarDate';
import type { DocumentType } from '@/domain/documentType';
import type { Account } from '@/domain/ledger';
import type { Money } from '@/domain/money';
import type { PaymentMethod } from '@/domain/payment';
import type { Quantity } from '@/domain/quantity';

/** Sums over documents, defined in derivedTableDefinitions.ts. A missing row means zero. */
export interface DerivedRows {
  stockLevel: { productId: string; quantity: Quantity; value: Money };
  /** A consumed batch remains with quantity 0. Both indexes require the literal filter `quantity > 0`. */
  expiryBatch: { productId: string; expiryDate: CalendarDate; quantity: Quantity };
  partyBalance: { partyId: string; partyType: 'customer' | 'supplier'; balance: Money };
  /** One row per party transaction, with its header. Rows are stored by party, so a page is one sequential read. */
  partyHistory: {
    partyId: string;
    occurredAt: number;
    documentId: string;
    type: DocumentType;
    shiftId: string | null;
    businessDate: CalendarDate;
    note: string;
    method: PaymentMethod | null;
    /** The document's sale or delivery lines. */
    lineCount: number;
    amount: Money;
  };
  drawerBalance: { drawerId: string; balance: Money };
  deviceSaleCount: { deviceId: string; saleCount: number };
  shiftStatus: { shiftId: string; closeCount: number };
  /** One row per date on which a shift has a document. saleCount is sales less voids. */
  shiftDay: { shiftId: string; businessDate: CalendarDate; saleCount: number };
  /** amount is debits − credits. */
  shiftTotal: {
    shiftId: string;
    documentType: DocumentType;
    account: Account;
    amount: Money;
    documentCount: number;
  };
  accountDayTotal: { account: Account; businessDate: CalendarDate; debit: Money; credit: Money };
  salesDayTotal: {
    businessDate: CalendarDate;
    documentType: 'sale' | 'refund' | 'void';
    documentCount: number;
    grossAmount: Money;
    vatAmount: Money;
    discountAmount: Money;
    costAmount: Money;
    /** The part of grossAmount from lines with no cost. */
    uncostedAmount: Money;
  };
  /** Sale payments net of refunds and voids. */
  paymentDayTotal: { businessDate: CalendarDate; method: PaymentMethod; amount: Money };
  vatDayTotal: {
    businessDate: CalendarDate;
    direction: 'output' | 'input';
    vatRateBasisPoints: number;
    netAmount: Money;
    vatAmount: Money;
  };
  productMonthTotal: {
    /** `YYYY-MM`. */
    businessMonth: string;
    /** Empty for amount-only lines. */
    productId: string;
    quantity: Quantity;
    grossAmount: Money;
    vatAmount: Money;
    costAmount: Money;
  };
}
