/** Schema version 1. Columns are documented in ../schema. */
export const INITIAL_SCHEMA = `
create table device (
  id text primary key,
  name text not null,
  drawerId text not null,
  createdAt integer not null,
  isArchived integer not null
) strict, without rowid;

create table business (
  id text primary key,
  name text not null,
  currencyCode text not null,
  defaultVatRateBasisPoints integer not null,
  ownerDeviceId text not null references device,
  cashRoundingStep integer not null check (cashRoundingStep > 0),
  receiptHeader text not null,
  receiptFooter text not null,
  scaleLabelLayouts text not null,
  licenseKey text,
  createdAt integer not null
) strict, without rowid;

create table vatRate (
  id text primary key,
  rateBasisPoints integer not null,
  isArchived integer not null
) strict, without rowid;

create table category (
  id text primary key,
  name text not null,
  sortOrder integer not null,
  icon text,
  tint text not null,
  isArchived integer not null
) strict, without rowid;

create table customer (
  id text primary key,
  name text not null,
  phone text not null,
  note text not null,
  creditLimit integer,
  isArchived integer not null,
  searchText text not null
) strict, without rowid;
create index customerBySearchText on customer (isArchived, searchText);

create table supplier (
  id text primary key,
  name text not null,
  phone text not null,
  note text not null,
  isArchived integer not null,
  searchText text not null
) strict, without rowid;

create table product (
  id text primary key,
  name text not null,
  sku text not null,
  categoryId text references category,
  supplierId text references supplier,
  costPrice integer not null,
  salePrice integer not null,
  vatRateBasisPoints integer not null,
  unit text not null,
  lowStockThreshold integer not null,
  icon text,
  isFavorite integer not null,
  isOpenPrice integer not null,
  tracksStock integer not null,
  isArchived integer not null,
  searchText text not null
) strict, without rowid;
create index productBySearchText on product (isArchived, searchText);
create index productByCategory on product (categoryId, isArchived, searchText);
create index productByFavorite on product (isFavorite, isArchived, searchText);
create index productBySku on product (sku);

create table barcode (
  id text primary key,
  productId text not null references product,
  code text not null,
  packSize integer not null check (packSize > 0),
  packPrice integer,
  isArchived integer not null,
  lookupKey text not null
) strict, without rowid;
create index barcodeByLookupKey on barcode (lookupKey, isArchived);
create index barcodeByProduct on barcode (productId);

create table document (
  id text primary key,
  type text not null,
  deviceId text not null references device,
  shiftId text,
  occurredAt integer not null,
  utcOffsetMinutes integer not null,
  businessDate text not null,
  note text not null
) strict, without rowid;
create index documentByDate on document (businessDate, occurredAt);
create index documentByShift on document (shiftId, type)
  where type = 'shiftClose' or type in ('cashIn', 'cashOut');

create table sale (
  documentId text primary key references document,
  receiptNumber text,
  originalSaleId text,
  customerId text references customer,
  total integer not null,
  vatTotal integer not null,
  roundingAmount integer not null
) strict, without rowid;
create index saleByReceiptNumber on sale (receiptNumber);
create index saleByOriginalSale on sale (originalSaleId) where originalSaleId is not null;
create index saleByCustomer on sale (customerId) where customerId is not null;

create table saleLine (
  documentId text not null references document,
  lineNumber integer not null,
  productId text references product,
  name text not null,
  unit text not null,
  quantity integer not null,
  packSize integer not null,
  unitPrice integer not null,
  discountAmount integer not null,
  lineTotal integer not null,
  vatRateBasisPoints integer not null,
  vatAmount integer not null,
  costAmount integer not null,
  originalLineNumber integer,
  primary key (documentId, lineNumber)
) strict, without rowid;

create table salePayment (
  documentId text not null references document,
  lineNumber integer not null,
  method text not null,
  amount integer not null,
  tendered integer,
  primary key (documentId, lineNumber)
) strict, without rowid;

create table shiftOpen (
  documentId text primary key references document,
  drawerId text not null,
  shiftNumber integer not null,
  openingFloat integer not null
) strict, without rowid;
create index shiftOpenByDrawer on shiftOpen (drawerId, shiftNumber);

create table shiftClose (
  documentId text primary key references document,
  expectedCash integer not null,
  countedCash integer not null
) strict, without rowid;

create table cashMovement (
  documentId text primary key references document,
  reason text not null,
  amount integer not null
) strict, without rowid;

create table partyTransaction (
  documentId text primary key references document,
  partyType text not null,
  partyId text not null,
  amount integer not null,
  method text,
  reversedDocumentId text
) strict, without rowid;
create index partyTransactionByReversedDocument on partyTransaction (reversedDocumentId)
  where reversedDocumentId is not null;

create table delivery (
  documentId text primary key references document,
  supplierId text references supplier,
  method text not null,
  netTotal integer not null,
  vatTotal integer not null
) strict, without rowid;
create index deliveryBySupplier on delivery (supplierId);

create table deliveryLine (
  documentId text not null references document,
  lineNumber integer not null,
  productId text not null references product,
  quantity integer not null,
  netAmount integer not null,
  vatRateBasisPoints integer not null,
  vatAmount integer not null,
  expiryDate text,
  primary key (documentId, lineNumber)
) strict, without rowid;

create table stockCountLine (
  documentId text not null references document,
  lineNumber integer not null,
  productId text not null references product,
  expectedQuantity integer not null,
  countedQuantity integer not null,
  countedAt integer not null,
  primary key (documentId, lineNumber)
) strict, without rowid;
create index stockCountLineByProduct on stockCountLine (productId);

create table stockMovement (
  documentId text not null references document,
  lineNumber integer not null,
  productId text not null references product,
  reason text not null,
  quantityDelta integer not null,
  valueDelta integer not null,
  expiryDate text,
  sourceLineNumber integer not null,
  occurredAt integer not null,
  primary key (documentId, lineNumber)
) strict, without rowid;
create index stockMovementByProduct on stockMovement (productId, occurredAt);

create table ledgerEntry (
  documentId text not null references document,
  lineNumber integer not null,
  account text not null,
  debit integer not null check (debit >= 0),
  credit integer not null check (credit >= 0),
  primary key (documentId, lineNumber)
) strict, without rowid;

create table changeLog (
  deviceId text not null,
  sequenceNumber integer not null,
  logicalTime integer not null,
  documentId text references document,
  entityTable text,
  entityId text,
  patch text,
  primary key (deviceId, sequenceNumber)
) strict, without rowid;
create index changeLogByEntity on changeLog (entityId, logicalTime) where entityId is not null;

create table stockLevel (
  productId text primary key,
  quantity integer not null,
  value integer not null
) strict, without rowid;

create table expiryBatch (
  productId text not null,
  expiryDate text not null,
  quantity integer not null,
  primary key (productId, expiryDate)
) strict, without rowid;
create index expiryBatchByDate on expiryBatch (expiryDate, quantity) where quantity > 0;
create index expiryBatchByProduct on expiryBatch (productId, expiryDate, quantity) where quantity > 0;

create table partyBalance (
  partyId text not null,
  partyType text not null,
  balance integer not null,
  primary key (partyId, partyType)
) strict, without rowid;
create index partyBalanceByAmount on partyBalance (partyType, balance);

create table partyHistory (
  partyId text not null,
  occurredAt integer not null,
  documentId text not null,
  type text not null,
  shiftId text,
  businessDate text not null,
  note text not null,
  method text,
  lineCount integer not null,
  amount integer not null,
  primary key (partyId, occurredAt, documentId)
) strict, without rowid;

create table drawerBalance (
  drawerId text primary key,
  balance integer not null
) strict, without rowid;

create table deviceSaleCount (
  deviceId text primary key,
  saleCount integer not null
) strict, without rowid;

create table shiftStatus (
  shiftId text primary key,
  closeCount integer not null
) strict, without rowid;
create index shiftStatusByCloseCount on shiftStatus (closeCount);

create table shiftDay (
  shiftId text not null,
  businessDate text not null,
  saleCount integer not null,
  primary key (shiftId, businessDate)
) strict, without rowid;

create table shiftTotal (
  shiftId text not null,
  documentType text not null,
  account text not null,
  amount integer not null,
  documentCount integer not null,
  primary key (shiftId, documentType, account)
) strict, without rowid;

create table accountDayTotal (
  account text not null,
  businessDate text not null,
  debit integer not null,
  credit integer not null,
  primary key (account, businessDate)
) strict, without rowid;

create table salesDayTotal (
  businessDate text not null,
  documentType text not null,
  documentCount integer not null,
  grossAmount integer not null,
  vatAmount integer not null,
  discountAmount integer not null,
  costAmount integer not null,
  uncostedAmount integer not null,
  primary key (businessDate, documentType)
) strict, without rowid;

create table paymentDayTotal (
  businessDate text not null,
  method text not null,
  amount integer not null,
  primary key (businessDate, method)
) strict, without rowid;

create table vatDayTotal (
  businessDate text not null,
  direction text not null,
  vatRateBasisPoints integer not null,
  netAmount integer not null,
  vatAmount integer not null,
  primary key (direction, businessDate, vatRateBasisPoints)
) strict, without rowid;

create table productMonthTotal (
  businessMonth text not null,
  productId text not null,
  quantity integer not null,
  grossAmount integer not null,
  vatAmount integer not null,
  costAmount integer not null,
  primary key (businessMonth, productId)
) strict, without rowid;

create table localValue (
  key text primary key,
  value text not null
) strict;

create table deliveryDraftLine (
  sequenceNumber integer primary key,
  id text not null unique,
  draftId text not null,
  productId text not null,
  quantity integer not null,
  unitCost integer,
  fixedAmount integer,
  expiryDate text,
  newSalePrice integer
) strict;
create index deliveryDraftLineByProduct on deliveryDraftLine (productId);

create table stockCountDraftLine (
  sequenceNumber integer primary key,
  productId text not null unique,
  countedQuantity integer not null,
  countedAt integer not null
) strict;
`;
