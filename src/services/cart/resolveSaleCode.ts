import { extractTypedBarcode } from '@/domain/barcode';
import type { NewCartLine } from '@/domain/cart/Cart';
import { createCartLine, getFixedAmountFields } from '@/domain/cart/createCartLine';
import { getCurrencyExponent } from '@/domain/currency';
import type { Money } from '@/domain/money';
import { QUANTITY_EXPONENT } from '@/domain/quantity';
import { getScaleLabelValue, parseScaleLabel, type ScaleLabel } from '@/domain/scaleLabel';

import { getBusiness } from '../business/getBusiness';
import { listScaleLabelLayouts } from '../business/scaleLabelLayouts';
import { findProductByBarcode, type BarcodeMatch } from '../catalog/findProductByBarcode';
import { selectProductSummaries, type ProductSummary } from '../catalog/productSummary';
import type { ServiceContext } from '../ServiceContext';

interface ResolvedSaleCode {
  product: ProductSummary;
  /** Set when the code itself determines the quantity or the price: a pack or a scale label. */
  line?: NewCartLine;
}

/** An open-priced product may still store a former price, which must not be charged. */
function getListPrice(product: ProductSummary): Money {
  return product.isOpenPrice ? 0 : product.salePrice;
}

function resolveBarcodeMatch({ product, packSize, packPrice }: BarcodeMatch): ResolvedSaleCode {
  if (packSize === 1 && packPrice === null) return { product };
  return {
    product,
    line: createCartLine(product, {
      unit: 'piece',
      packSize,
      unitPrice: packPrice ?? getListPrice(product) * packSize,
    }),
  };
}

/** The item code is a product's barcode or SKU: as printed, with the label's prefix, or without leading zeros. */
async function findScaleProduct(context: ServiceContext, { layout, itemCode }: ScaleLabel) {
  const candidates: ProductSummary[] = [];
  for (const code of [layout.prefix + itemCode, itemCode, String(Number(itemCode))]) {
    const barcodeMatch = await findProductByBarcode(context, { code });
    if (barcodeMatch) candidates.push(barcodeMatch.product);
    candidates.push(
      ...(await selectProductSummaries(context.database).where('product.sku', '=', code).execute()),
    );
    const activeProduct = candidates.find((product) => !product.isArchived);
    if (activeProduct) return activeProduct;
  }
  return candidates[0];
}

async function resolveScaleLabel(
  context: ServiceContext,
  label: ScaleLabel,
): Promise<ResolvedSaleCode | null> {
  const product = await findScaleProduct(context, label);
  if (!product) return null;
  if (Number(label.valueDigits) === 0) return { product };
  if (label.layout.valueKind === 'weight') {
    return {
      product,
      line: createCartLine(product, {
        quantity: getScaleLabelValue(label, QUANTITY_EXPONENT),
        unitPrice: getListPrice(product),
      }),
    };
  }

  const { currencyCode } = await getBusiness(context);
  const amount = getScaleLabelValue(label, getCurrencyExponent(currencyCode));
  return {
    product,
    line: createCartLine(
      product,
      product.unit === 'piece' ? { unitPrice: amount } : getFixedAmountFields(amount, product.salePrice),
    ),
  };
}

/** Returns null for an unknown code. An exact barcode match wins over a scale label layout. */
export async function resolveSaleCode(
  context: ServiceContext,
  input: { code: string },
): Promise<ResolvedSaleCode | null> {
  const barcodeMatch = await findProductByBarcode(context, input);
  if (barcodeMatch) return resolveBarcodeMatch(barcodeMatch);
  const label = parseScaleLabel(input.code, await listScaleLabelLayouts(context));
  return label && resolveScaleLabel(context, label);
}

/** Returns null unless the whole search query is a known code. */
export async function resolveTypedCode(
  context: ServiceContext,
  { query }: { query: string },
): Promise<ResolvedSaleCode | null> {
  const code = extractTypedBarcode(query);
  return code === null ? null : resolveSaleCode(context, { code });
}
