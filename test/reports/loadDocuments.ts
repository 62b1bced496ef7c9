import { groupBy } from 'es-toolkit/array';

import type { ServiceContext } from '@/services/ServiceContext';

export type StoredDocument = Awaited<ReturnType<typeof loadDocuments>>[number];

function indexByDocument<Row extends { documentId: string }>(rows: Row[]) {
  const rowsByDocumentId = groupBy(rows, (row) => row.documentId);
  return (documentId: string) => rowsByDocumentId[documentId] ?? [];
}

/** Returns every document with its child rows, earliest first. Reads no derived table. */
export async function loadDocuments({ database }: ServiceContext) {
  const getSaleLines = indexByDocument(await database.selectFrom('saleLine').selectAll().execute());
  const getPayments = indexByDocument(await database.selectFrom('salePayment').selectAll().execute());
  const getDeliveryLines = indexByDocument(await database.selectFrom('deliveryLine').selectAll().execute());
  const getMovements = indexByDocument(await database.selectFrom('stockMovement').selectAll().execute());
  const getEntries = indexByDocument(await database.selectFrom('ledgerEntry').selectAll().execute());
  const getShiftCloses = indexByDocument(await database.selectFrom('shiftClose').selectAll().execute());
  const headers = await database
    .selectFrom('document')
    .selectAll()
    .orderBy('occurredAt')
    .orderBy('id')
    .execute();
  return headers.map((header) => ({
    ...header,
    saleLines: getSaleLines(header.id),
    payments: getPayments(header.id),
    deliveryLines: getDeliveryLines(header.id),
    movements: getMovements(header.id),
    entries: getEntries(header.id),
    shiftCloses: getShiftCloses(header.id),
  }));
}
