import * as v from 'valibot';

import { CATALOG_ICON_NAMES, TINTS } from '@/domain/appearance';
import { calculateCheckDigit } from '@/domain/barcode';
import type { CurrencyCode } from '@/domain/currency';
import type { Language } from '@/domain/language';
import { roundToStep, type Money } from '@/domain/money';

import catalogJson from './demoCatalog.json';

export const DEMO_CURRENCIES: Record<Language, CurrencyCode> = { en: 'EUR', tr: 'TRY', es: 'EUR', ar: 'KWD' };

const NAME_LANGUAGES: Language[] = ['en', 'tr', 'es', 'ar'];

const productSchema = v.pipe(
  v.tuple([
    v.string(),
    v.number(),
    v.number(),
    v.picklist(CATALOG_ICON_NAMES),
    v.picklist(['packed', 'loose', 'weighed', 'untracked']),
    v.number(),
    v.optional(v.number()),
  ]),
  v.transform(([names, priceEuroCents, vatPercent, icon, kind, finalUnitCount, daysUntilExpiry]) => ({
    names,
    priceEuroCents,
    vatPercent,
    icon,
    kind,
    finalUnitCount,
    daysUntilExpiry,
  })),
);

export type DemoProduct = v.InferOutput<typeof productSchema>;

export const DEMO_CATEGORIES = v.parse(
  v.array(
    v.object({
      names: v.string(),
      icon: v.picklist(CATALOG_ICON_NAMES),
      tint: v.picklist(TINTS),
      products: v.array(productSchema),
    }),
  ),
  catalogJson,
);

export const DEMO_PRODUCTS = DEMO_CATEGORIES.flatMap((category) => category.products);

/** names is `English|Turkish|Spanish|Arabic`. */
export function selectDemoName(names: string, language: Language): string {
  return names.split('|')[NAME_LANGUAGES.indexOf(language)] ?? names;
}

export function convertDemoAmount(euroCents: number, currencyCode: CurrencyCode): Money {
  if (currencyCode === 'TRY') return roundToStep(euroCents * 35, 50);
  return currencyCode === 'KWD' ? roundToStep(euroCents * 3, 5) : euroCents;
}

/** Returns a valid EAN-13 with 952, the GS1 prefix for demonstrations. */
export function createDemoBarcode(itemNumber: number): string {
  const payloadDigits = `952${String(itemNumber).padStart(9, '0')}`;
  return payloadDigits + calculateCheckDigit(payloadDigits);
}
