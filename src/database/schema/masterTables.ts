import * as v from 'valibot';

import { CATALOG_ICON_NAMES, TINTS } from '@/domain/appearance';
import { CURRENCY_CODES } from '@/domain/currency';
import { UNITS } from '@/domain/quantity';

import {
  flagColumn,
  integerColumn,
  nullableIntegerColumn,
  nullableTextColumn,
  textColumn,
  type InferRows,
} from './columnSchemas';

const iconColumn = v.nullable(v.picklist(CATALOG_ICON_NAMES));

/** Master data is edited through field patches and archived, never deleted. Parents precede children. */
export const MASTER_ROW_SCHEMAS = {
  device: v.object({
    id: textColumn,
    /** Empty until a user names the phone. */
    name: textColumn,
    drawerId: textColumn,
    createdAt: integerColumn,
    isArchived: flagColumn,
  }),
  business: v.object({
    id: textColumn,
    name: textColumn,
    currencyCode: v.picklist(CURRENCY_CODES),
    defaultVatRateBasisPoints: integerColumn,
    ownerDeviceId: textColumn,
    /** In minor units; 1 disables cash rounding. */
    cashRoundingStep: integerColumn,
    receiptHeader: textColumn,
    receiptFooter: textColumn,
    /** A JSON array of scale label layouts. */
    scaleLabelLayouts: textColumn,
    licenseKey: nullableTextColumn,
    createdAt: integerColumn,
  }),
  vatRate: v.object({ id: textColumn, rateBasisPoints: integerColumn, isArchived: flagColumn }),
  category: v.object({
    id: textColumn,
    name: textColumn,
    sortOrder: integerColumn,
    icon: iconColumn,
    tint: v.picklist(TINTS),
    isArchived: flagColumn,
  }),
  customer: v.object({
    id: textColumn,
    name: textColumn,
    phone: textColumn,
    note: textColumn,
    creditLimit: nullableIntegerColumn,
    isArchived: flagColumn,
  }),
  supplier: v.object({
    id: textColumn,
    name: textColumn,
    phone: textColumn,
    note: textColumn,
    isArchived: flagColumn,
  }),
  product: v.object({
    id: textColumn,
    name: textColumn,
    sku: textColumn,
    categoryId: nullableTextColumn,
    supplierId: nullableTextColumn,
    /** Net of VAT. */
    costPrice: integerColumn,
    /** Includes VAT. */
    salePrice: integerColumn,
    vatRateBasisPoints: integerColumn,
    unit: v.picklist(UNITS),
    lowStockThreshold: integerColumn,
    icon: iconColumn,
    isFavorite: flagColumn,
    isOpenPrice: flagColumn,
    tracksStock: flagColumn,
    isArchived: flagColumn,
  }),
  barcode: v.object({
    id: textColumn,
    productId: textColumn,
    /** As typed or scanned. */
    code: textColumn,
    /** Units of stock that one scan sells. */
    packSize: integerColumn,
    /** The price of the whole pack; null means packSize × salePrice. */
    packPrice: nullableIntegerColumn,
    isArchived: flagColumn,
  }),
};

export type MasterRows = InferRows<typeof MASTER_ROW_SCHEMAS>;
export type MasterTable = keyof MasterRows;
export const MASTER_TABLES = Object.keys(MASTER_ROW_SCHEMAS) as MasterTable[];
