import { compact, uniq } from 'es-toolkit/array';

import { COLUMN_ALIASES, IMPORT_ENTITIES } from './columnAliases';
import { changeHeaderRow, detectLayout } from './detectLayout';
import { assignField, NO_HEADER_ROW } from './Layout';
import { normalizeLabel } from '../normalizeLabel';

const LAYOUTS = {
  'Loyverse in Spanish': {
    REF: 'sku',
    Nombre: 'name',
    Descripción: null,
    Coste: 'costPrice',
    'Precio [Mi tienda]': 'salePrice',
    'En inventario [Mi tienda]': 'quantity',
    'Impuesto - "IVA" (21%)': 'taxFlag',
  },
  Square: {
    'Item Name': 'name',
    'Variation Name': 'variantName',
    GTIN: 'barcode',
    Price: 'salePrice',
    'Online Sale Price': null,
    'Default Unit Cost': 'costPrice',
    'Current Quantity Main': 'quantity',
    'Stock Alert Count Main': 'lowStockThreshold',
    'Current Quantity Branch': null,
    Archived: 'isArchived',
  },
  'older Shopify': {
    Title: 'name',
    'Option1 Value': 'variantName',
    'Option2 Value': 'variantName',
    'Variant SKU': 'sku',
    'Variant Inventory Qty': 'quantity',
    'Variant Price': 'salePrice',
    'Variant Compare At Price': null,
    'Variant Barcode': 'barcode',
    'Cost per item': 'costPrice',
  },
  WooCommerce: {
    Type: null,
    Name: 'name',
    'Tax status': null,
    'In stock?': null,
    Stock: 'quantity',
    'Low stock amount': 'lowStockThreshold',
    'Sale price': null,
    'Regular price': 'salePrice',
    Categories: 'categoryName',
    'Download expiry days': null,
  },
  Odoo: { 'Internal Reference': 'sku', 'Sales Price': 'salePrice', 'Quantity On Hand': 'quantity' },
  'Odoo with technical names': { default_code: 'sku', list_price: 'salePrice', standard_price: 'costPrice' },
  'Open Source POS': {
    'Cost Price': 'costPrice',
    'Unit Price': 'salePrice',
    'Tax 1 Name': null,
    'Tax 1 Percent': 'vatRateBasisPoints',
    'Reorder Level': 'lowStockThreshold',
  },
  'a Turkish sheet': { 'URUN ADI': 'name', 'SATIŞ FİYATI (TL)': 'salePrice', 'KDV %': 'vatRateBasisPoints' },
  'a Spanish sheet': { CODIGO: 'sku', DESCRIPCION: 'name', 'P.V.P.': 'salePrice' },
  'an Arabic sheet': { صنف: 'name', باركود: 'barcode', الكميه: 'quantity' },
};

test.each(Object.entries(LAYOUTS))('maps the columns of %s', (_source, fieldsByColumnName) => {
  const { fields } = detectLayout('products', [Object.keys(fieldsByColumnName)]);

  expect(fields).toEqual(Object.values(fieldsByColumnName));
});

test('does not take a data row with one known word as the header', () => {
  expect(detectLayout('products', [['Ekmek', 'adet', '10']]).headerRowIndex).toBe(NO_HEADER_ROW);
});

test('does not map a column of VAT amounts as a rate', () => {
  const table = [
    ['Name', 'VAT (10%)'],
    ['Milk', '3.50'],
  ];

  expect(detectLayout('products', table).fields).toEqual(['name', null]);
});

test.each(IMPORT_ENTITIES)('no alias of %s occurs twice', (entity) => {
  const aliases = Object.values(COLUMN_ALIASES[entity]).flatMap((aliasList) => aliasList.split(','));
  const labels = compact(aliases.map((alias) => !alias.endsWith('*') && normalizeLabel(alias)));

  expect(labels).toEqual(uniq(labels));
});

test('assigning a field unmaps its previous column', () => {
  expect(assignField({ headerRowIndex: 0, fields: ['name', null] }, 1, 'name').fields).toEqual([
    null,
    'name',
  ]);
});

test('a header row with unknown names keeps the manual mapping', () => {
  const layout = { headerRowIndex: NO_HEADER_ROW, fields: ['name', 'salePrice'] };

  expect(changeHeaderRow('products', [['Bezeichnung', 'Preis']], layout, 0)).toEqual({
    ...layout,
    headerRowIndex: 0,
  });
});
