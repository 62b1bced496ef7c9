const ICON_ALIASES = 'icon, simge, icono, الأيقونة';

/**
 * The column names of each field in English, Turkish, Spanish and Arabic, compared by normalizeLabel.
 * When several columns match one field, the earliest alias wins. A final `*` matches a store or tax name.
 */
export const COLUMN_ALIASES = {
  products: {
    name: `name, item name, product name, title, product, item, article,
      ürün adı, ürün ismi, stok adı, malzeme adı, mal adı, ürün, ad, adı, isim,
      nombre, nombre del producto, nombre del artículo, producto, artículo,
      اسم الصنف, اسم المنتج, اسم المادة, الاسم, الصنف, المنتج, المادة,
      description, item description, product description, açıklama, descripción, البيان, الوصف`,
    variantName: `variation name, variant name, variant, option 1 value, option 2 value, option 3 value,
      varyant, seçenek 1 değeri, seçenek 2 değeri, seçenek 3 değeri,
      variante, nombre de la variante, opción 1 valor, opción 2 valor, opción 3 valor,
      المتغير, قيمة الخيار 1, قيمة الخيار 2, قيمة الخيار 3`,
    barcode: `barcode, barcodes, variant barcode, barcode number, gtin*, ean, ean 13, ean code, upc, upc ean*,
      barkod, barkodu, barkod no, barkod numarası, ürün barkodu,
      código de barras, código de barra, código barras, cód barras, código ean,
      الباركود, رقم الباركود, الرمز الشريطي`,
    sku: `sku, variant sku, internal reference, default_code, item code, product code, item number, ref,
      stok kodu, ürün kodu, referencia, clave, رمز الصنف, كود الصنف, رقم الصنف,
      reference, code, plu, kod, código, الرمز, الكود`,
    categoryName: `category, categories, category name, categ_id, department, group,
      kategori, kategori adı, ürün grubu, grup, reyon,
      categoría, categorías, departamento, familia, sección, rubro,
      الفئة, التصنيف, القسم, المجموعة,
      type, product category`,
    supplierName: `supplier, supplier name, default vendor name, vendor,
      toptancı, tedarikçi, proveedor, المورّد, اسم المورّد`,
    costPrice: `cost, cost price, unit cost, default unit cost, cost per item, standard_price, purchase price, buying price,
      alış fiyatı, alış fiyat, alış, maliyet,
      precio de compra, precio compra, precio de coste, precio de costo, precio costo, coste, costo,
      سعر الشراء, سعر التكلفة, التكلفة`,
    salePrice: `regular price, sale price, sales price, selling price, retail price, list_price,
      satış fiyatı, satış fiyat, precio de venta, precio venta, pvp, precio normal, سعر البيع,
      price, variant price, unit price, default price,
      fiyat, fiyatı, birim fiyat, birim fiyatı, satış, precio, precio unitario, السعر, سعر الوحدة`,
    vatRateBasisPoints: `vat, vat rate, vat percent, tax, tax rate, tax percent, tax 1 percent,
      kdv, kdv oranı, vergi, iva, tipo de iva, tasa de iva, impuesto,
      ضريبة القيمة المضافة, نسبة الضريبة, الضريبة`,
    taxFlag: 'tax*, vat*, vergi*, kdv*, impuesto*, iva*, الضريبة*',
    unit: `unit, unit of measure, uom, unit and precision, birim, birimi, ölçü birimi,
      unidad, unidad de medida, الوحدة, وحدة القياس,
      sold by weight, by weight, tartılı, kiloyla, ağırlığa göre satılır, vendido por peso, a granel, بالوزن, يباع بالوزن`,
    quantity: `quantity, qty, stock, in stock, quantity on hand, on hand, stock quantity, inventory,
      inventory quantity, variant inventory qty, current quantity*,
      miktar, miktarı, stok, stokta, stok miktarı, stok adedi, mevcut stok, adet,
      cantidad, existencias, existencia, inventario, en inventario, en stock, unidades,
      الكمية, المخزون, في المخزون, الرصيد, العدد`,
    lowStockThreshold: `threshold, low stock, low stock threshold, low stock amount, reorder level, reorder point,
      minimum stock, min stock, stock alert count*,
      kritik stok, minimum stok, asgari stok, düşük stok, azalan,
      stock mínimo, inventario mínimo, inv mínimo, existencias bajas, mínimo, por agotarse,
      الحد الأدنى, حد الطلب, مخزون منخفض, قارب على النفاد`,
    expiryDate: `expiry, expiry date, expiration, expiration date, exp date, expires, best before, use by,
      son kullanma tarihi, son kullanma, skt,
      fecha de caducidad, caducidad, fecha de vencimiento, vencimiento,
      تاريخ انتهاء الصلاحية, تاريخ الانتهاء, تاريخ الصلاحية, الصلاحية`,
    batches: 'expiry batches, skt partileri, lotes de caducidad, دفعات الصلاحية',
    otherBarcodes: 'other barcodes, diğer barkodlar, otros códigos de barras, باركودات أخرى',
    icon: ICON_ALIASES,
    isFavorite: 'favourite, favorite, favori, favorito, مفضّل',
    isOpenPrice: 'open price, serbest fiyat, precio libre, سعر مفتوح',
    tracksStock: `track stock, track inventory, stok takibi, controlar existencias, seguir el inventario,
      تتبّع المخزون`,
    isArchived: 'archived, arşivlendi, archivado, مؤرشف',
  },
  customers: {
    name: `name, full name, customer name, customer, first name,
      ad soyad, adı soyadı, müşteri adı, müşteri, cari adı, ad, adı, isim,
      nombre completo, nombre del cliente, nombre, cliente,
      اسم العميل, اسم الزبون, الاسم, العميل, الزبون, الاسم الأول`,
    lastName: 'last name, surname, soyad, soyadı, apellidos, apellido, اسم العائلة',
    phone: `phone, phone number, mobile, telephone, tel, telefon, telefon no, telefon numarası, cep telefonu, cep, gsm,
      teléfono, móvil, celular, الهاتف, رقم الهاتف, الجوال, رقم الجوال, الموبايل, التليفون`,
    openingBalance: `debt, opening debt, opening balance, balance, owes, borç, borcu, eski borç, devir, bakiye, veresiye,
      deuda, saldo anterior, saldo, debe, fiado, الدين, رصيد سابق, الرصيد, عليه`,
    creditLimit: `credit limit, limit, veresiye limiti, límite de crédito, límite,
      حد الدين, حد الائتمان`,
    note: 'note, notes, comments, not, notlar, açıklama, nota, notas, observaciones, ملاحظة, ملاحظات',
  },
  categories: {
    name: `category, category name, categories, kategori, kategori adı, categoría, categorías, الفئة, اسم الفئة, التصنيف,
      name, ad, adı, isim, nombre, الاسم`,
    icon: ICON_ALIASES,
    tint: 'colour, color, renk, اللون',
  },
};

export type ImportEntity = keyof typeof COLUMN_ALIASES;
export type ImportField = { [Entity in ImportEntity]: keyof (typeof COLUMN_ALIASES)[Entity] }[ImportEntity];

export const IMPORT_ENTITIES = Object.keys(COLUMN_ALIASES) as ImportEntity[];

export function listImportFields(entity: ImportEntity): ImportField[] {
  return Object.keys(COLUMN_ALIASES[entity]) as ImportField[];
}
