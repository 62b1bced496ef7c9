import { omit, pick } from 'es-toolkit/object';
import * as v from 'valibot';

import type { CalendarDate } from '@/domain/calendarDate';
import { amountSchema, codeSchema, rateSchema, signedQuantitySchema } from '@/domain/inputSchemas';
import type { Money } from '@/domain/money';
import type { Quantity } from '@/domain/quantity';
import type { ProductDetail } from '@/services/catalog/getProductDetail';
import { productInputSchema } from '@/services/catalog/productInputSchema';

const commonEntries = {
  ...omit(productInputSchema.entries, ['barcodes']),
  /** The code that sells one unit. May be empty. */
  barcode: codeSchema,
  extraBarcodes: productInputSchema.entries.barcodes,
  vatRateBasisPoints: rateSchema,
  /** Null keeps a stored product's quantity, and gives a new product the sum of its batches. */
  quantity: v.nullable(signedQuantitySchema),
};

export const productFormSchema = v.variant('isOpenPrice', [
  v.object({ ...commonEntries, isOpenPrice: v.literal(false) }),
  v.object({ ...commonEntries, isOpenPrice: v.literal(true), salePrice: v.nullish(amountSchema, 0) }),
]);

export type ProductFormOutput = v.InferOutput<typeof productFormSchema>;

/** A number is null while its field is empty. */
export interface ProductFormValues extends Omit<
  ProductFormOutput,
  'salePrice' | 'costPrice' | 'lowStockThreshold' | 'batches'
> {
  salePrice: Money | null;
  costPrice: Money | null;
  lowStockThreshold: Quantity | null;
  batches: { expiryDate: CalendarDate; quantity: Quantity | null }[];
}

export const NEW_PRODUCT_VALUES: Omit<ProductFormValues, 'name' | 'barcode' | 'vatRateBasisPoints'> = {
  extraBarcodes: [],
  sku: '',
  categoryId: null,
  supplierId: null,
  salePrice: null,
  costPrice: null,
  unit: 'piece',
  quantity: null,
  batches: [],
  lowStockThreshold: null,
  icon: null,
  isFavorite: false,
  isOpenPrice: false,
  tracksStock: true,
};

export function toFormValues(product: ProductDetail): ProductFormValues {
  const mainBarcode = product.barcodes.find(
    ({ packSize, packPrice }) => packSize === 1 && packPrice === null,
  );
  return {
    ...pick(product, ['name', 'sku', 'categoryId', 'supplierId', 'vatRateBasisPoints', 'unit', 'batches']),
    barcode: mainBarcode?.code ?? '',
    extraBarcodes: product.barcodes.filter((barcode) => barcode !== mainBarcode),
    salePrice: product.isOpenPrice && product.salePrice === 0 ? null : product.salePrice,
    costPrice: product.costs?.costPrice || null,
    quantity: product.quantity,
    lowStockThreshold: product.lowStockThreshold || null,
    icon: product.ownIcon,
    isFavorite: product.isFavorite === 1,
    isOpenPrice: product.isOpenPrice === 1,
    tracksStock: product.tracksStock === 1,
  };
}
