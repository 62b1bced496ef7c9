import { memoize } from 'es-toolkit/function';

import { CURRENCY_CODES } from '@/domain/currency';
import { UNITS, type Unit } from '@/domain/quantity';
import { getCurrencySymbol } from '@/i18n/currencyLabels';

import { normalizeLabel } from '../normalizeLabel';
import type { Cell } from '../table/Table';

const CURRENCY_SYMBOLS = CURRENCY_CODES.flatMap((code) => [
  code,
  getCurrencySymbol(code, 'en'),
  getCurrencySymbol(code, 'ar'),
]);

/** The words that cells may hold, in English, Turkish, Spanish and Arabic. */
const KEYWORDS = {
  yes: 'y, yes, true, 1, x, e, evet, doğru, var, s, sí, verdadero, نعم',
  no: 'n, no, false, 0, h, hayır, yanlış, yok, falso, لا',
  piece: `piece, pieces, pc, pcs, each, ea, unit, units, item, pack, box, bottle, can, bag, case,
    adet, ad, tane, paket, pk, kutu, şişe, koli,
    unidad, unidades, u, ud, uds, un, pieza, piezas, pz, pza, pzas, paquete, caja, botella, lata, bolsa,
    قطعة, حبة, عدد, وحدة, علبة, كيس, عبوة, زجاجة, كرتونة`,
  kg: 'kg, kgs, kilo, kilos, kilogram, kilograms, kilogramo, kilogramos, كغ, كغم, كجم, كيلو, كيلوغرام, كيلوجرام',
  l: 'l, lt, ltr, litre, litres, liter, liters, litro, litros, لتر',
  openPrice: 'variable, open, değişken, serbest, libre, متغير, مفتوح',
  defaultVariant: 'regular, default title',
  total: 'total, totals, grand total, sum, toplam, genel toplam, totales, suma, المجموع, الإجمالي',
  currency: `tl, lira, euro, euros, peso, pesos, kd, sr, le, دينار, ريال, درهم, جنيه, ج, ${CURRENCY_SYMBOLS.join()}`,
};

type KeywordGroup = keyof typeof KEYWORDS;

const getKeywordSet = memoize(
  (group: KeywordGroup) => new Set(KEYWORDS[group].split(',').map(normalizeLabel).filter(Boolean)),
);

/** Returns the first of groups that contains the word in cell. */
function findKeywordGroup<Group extends KeywordGroup>(
  cell: Cell,
  groups: readonly Group[],
): Group | undefined {
  const label = normalizeLabel(String(cell));
  return groups.find((group) => getKeywordSet(group).has(label));
}

export function isKeyword(cell: Cell, ...groups: KeywordGroup[]): boolean {
  return findKeywordGroup(cell, groups) !== undefined;
}

export function parseFlag(cell: Cell): boolean | null {
  const group = findKeywordGroup(cell, ['yes', 'no']);
  return group === undefined ? null : group === 'yes';
}

/** Also reads the yes or no of a `Sold by weight` column. */
export function parseUnit(cell: Cell): Unit | null {
  if (/\d/.test(String(cell))) return null;
  const group = findKeywordGroup(cell, [...UNITS, 'yes', 'no']);
  if (group === 'yes') return 'kg';
  return group === 'no' ? 'piece' : (group ?? null);
}
