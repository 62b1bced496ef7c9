import { sumBy } from 'es-toolkit/math';
import { pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

import type { ProductDetail } from '@/services/catalog/getProductDetail';
import type { ProductInput } from '@/services/catalog/productInputSchema';
import type { ProductUpdateInput } from '@/services/catalog/productUpdateSchema';

import { toFormValues, type ProductFormOutput, type ProductFormValues } from './productFormValues';

function listBarcodes({ barcode, extraBarcodes }: ProductFormValues) {
  return barcode === '' ? extraBarcodes : [{ code: barcode }, ...extraBarcodes];
}

export function buildProductInput(fields: ProductFormOutput): ProductInput {
  return {
    ...fields,
    barcodes: listBarcodes(fields),
    quantity: fields.quantity ?? sumBy(fields.batches, (batch) => batch.quantity),
  };
}

/** Holds only the fields that differ from product, so that saving keeps every change made since readAt. */
export function buildProductUpdate(
  fields: ProductFormOutput,
  { product, readAt }: { product: ProductDetail; readAt: number },
): ProductUpdateInput {
  const initialValues = toFormValues(product);
  const storedFields = {
    ...initialValues,
    barcodes: listBarcodes(initialValues),
    salePrice: product.salePrice,
    costPrice: product.costs?.costPrice,
    lowStockThreshold: product.lowStockThreshold,
  };
  const editedFields = buildProductInput({ ...fields, quantity: fields.quantity ?? product.quantity });
  return {
    ...pickBy(editedFields, (value, field) => !isEqual(value, storedFields[field])),
    productId: product.id,
    stockSnapshot: { quantity: product.quantity, batches: product.batches, readAt },
  };
}
