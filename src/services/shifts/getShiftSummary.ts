import { sumBy } from 'es-toolkit/math';
import { sql, type SqlBool } from 'kysely';

import type { DerivedRows } from '@/database/schema/DerivedRows';
import { DOCUMENT_TYPES, type DocumentType } from '@/domain/documentType';
import { DomainError } from '@/domain/errors/DomainError';
import type { Account } from '@/domain/ledger';
import { negateAmount, type Money } from '@/domain/money';
import { PAYMENT_ACCOUNTS, PAYMENT_METHODS } from '@/domain/payment';

import type { ServiceContext } from '../ServiceContext';
import { findStaffDrawerId, selectShiftHeaders } from './shiftHeader';

type ShiftTotal = DerivedRows['shiftTotal'];
export type ShiftSummary = Awaited<ReturnType<typeof getShiftSummary>>;

const SALE_TYPES: DocumentType[] = ['sale', 'refund', 'void'];
const GROSS_REVENUE_ACCOUNTS: Account[] = ['sales', 'salesReturns', 'vatPayable'];

/** These post to `cash` to align the ledger with the drawer, and are no part of the expected cash. */
const ALIGNMENT_TYPES: DocumentType[] = ['shiftOpen', 'shiftClose', 'drawerAdjustment'];

function sumTotals(totals: ShiftTotal[], documentTypes: DocumentType[], accounts: Account[]): Money {
  return sumBy(totals, ({ documentType, account, amount }) =>
    documentTypes.includes(documentType) && accounts.includes(account) ? amount : 0,
  );
}

function summarizeSales(totals: ShiftTotal[]) {
  const sumRevenue = (type: DocumentType) => negateAmount(sumTotals(totals, [type], GROSS_REVENUE_ACCOUNTS));
  const paymentTotals = PAYMENT_METHODS.map((method) => ({
    method,
    amount: sumTotals(totals, SALE_TYPES, [PAYMENT_ACCOUNTS[method]]),
  })).filter((total) => total.amount !== 0);
  return {
    grossSales: sumRevenue('sale'),
    /** Negative, like voidTotal. */
    refundTotal: sumRevenue('refund'),
    voidTotal: sumRevenue('void'),
    roundingTotal: negateAmount(sumTotals(totals, SALE_TYPES, ['cashRounding'])),
    /** The sum of the four amounts above, and also of paymentTotals. Includes VAT. */
    salesTotal: sumBy(paymentTotals, (total) => total.amount),
    /** Each method in use, net of refunds and voids. */
    paymentTotals,
  };
}

function listCashMovements({ database }: ServiceContext, shiftId: string) {
  return (
    database
      .selectFrom('document')
      .innerJoin('cashMovement', 'cashMovement.documentId', 'document.id')
      .select(['id', 'type', 'occurredAt', 'note', 'reason', 'amount'])
      .where('shiftId', '=', shiftId)
      // The partial index documentByShift requires this literal term.
      .where(sql<SqlBool>`type in ('cashIn', 'cashOut')`)
      .orderBy('occurredAt')
      .orderBy('id')
      .execute()
  );
}

/** A void is always in the shift of its sale, so the sum counts the non-voided sales. */
async function countSales({ database }: ServiceContext, shiftId: string): Promise<number> {
  const { saleCount } = await database
    .selectFrom('shiftDay')
    .select(sql<number>`sum(saleCount)`.as('saleCount'))
    .where('shiftId', '=', shiftId)
    .executeTakeFirstOrThrow();
  return saleCount;
}

/** Returns the totals of an open or closed shift. The staff role may read only its own drawer. */
export async function getShiftSummary(context: ServiceContext, { shiftId }: { shiftId: string }) {
  const { database } = context;
  const header = await selectShiftHeaders(database)
    .where('shiftOpen.documentId', '=', shiftId)
    .executeTakeFirstOrThrow();
  const staffDrawerId = await findStaffDrawerId(context);
  if (staffDrawerId !== null && staffDrawerId !== header.drawerId) throw new DomainError('ownerRoleRequired');

  const totals = await database.selectFrom('shiftTotal').selectAll().where('shiftId', '=', shiftId).execute();
  const cashTotals = DOCUMENT_TYPES.filter((documentType) => !ALIGNMENT_TYPES.includes(documentType))
    .map((documentType) => ({ documentType, amount: sumTotals(totals, [documentType], ['cash']) }))
    .filter((total) => total.amount !== 0);
  return {
    ...header,
    ...summarizeSales(totals),
    saleCount: await countSales(context, shiftId),
    /** The signed cash of each document type that moved any. */
    cashTotals,
    /** The entries behind the `cashIn` and `cashOut` totals. */
    cashMovements: await listCashMovements(context, shiftId),
    expectedCash: header.openingFloat + sumBy(cashTotals, (total) => total.amount),
  };
}
