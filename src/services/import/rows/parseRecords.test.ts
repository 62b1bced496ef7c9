import { parseFile } from '@test/support/importFile';

test.each([
  ['invalidPrice', 'name,price\nMilk,0.199'],
  ['invalidPrice', 'name,price\nMilk,86900013'],
  ['invalidQuantity', 'name,quantity\nMilk,many'],
  ['invalidVatRate', 'name,vat\nMilk,120'],
  ['invalidUnit', 'name,unit\nMilk,gallon'],
  ['invalidBarcode', 'name,barcode\nMilk,8690000000012 8410000000023'],
  ['textTooLong', `name,price\n${'x'.repeat(121)},1`],
  ['extraCells', 'name,price,quantity\nMilk,1,19,12'],
  ['totalRow', 'name,price,quantity\nTOPLAM,84.20,310'],
  ['archived', 'Item Name,Price,Archived\nMilk,1,Y'],
])('skips a row as %s: %j', async (reason, text) => {
  expect(await parseFile(text)).toMatchObject({ records: [], skippedRows: [{ rowNumber: 2, reason }] });
});

test.each(['="036000291452"', "'036000291452", '036000291452.0', '036 000 291 452', '٠٣٦٠٠٠٢٩١٤٥٢'])(
  'reads the barcode %s',
  async (cell) => {
    expect((await parseFile(`name;barcode\nTissues;${cell}`)).records).toMatchObject([
      { barcode: '036000291452' },
    ]);
  },
);

test.each([
  ['10001.0', '10001'],
  ['10,001', '10001'],
  ['150.001', '150.001'],
])('reads the SKU %s as %s', async (cell, sku) => {
  expect((await parseFile(`name;sku\nMilk;${cell}`)).records).toMatchObject([{ sku }]);
});

test('reads a barcode in scientific notation that has all its digits', async () => {
  expect((await parseFile('name,barcode\nRice,6.281000000038E+12')).records).toMatchObject([
    { barcode: '6281000000038' },
  ]);
});

test('takes a valid GTIN in the SKU column as the barcode', async () => {
  const { records } = await parseFile('name,sku\nTea,8690000000012\nBread,8690000000013');

  expect(records.map((record) => record.barcode)).toEqual(['8690000000012', undefined]);
});

test('reads a dash as a blank cell', async () => {
  expect((await parseFile('name,barcode,cost\nMilk,-,n/a')).records).toEqual([
    { rowNumber: 2, name: 'Milk' },
  ]);
});

test('rounds a unit cost to minor units', async () => {
  expect((await parseFile('name,cost\nMilk,0.8350')).records).toMatchObject([{ costPrice: 84 }]);
});

test('appends every variant name except the default one', async () => {
  const { records } = await parseFile('Item Name,Variation Name\nCoffee,Regular\nCoffee,Large');

  expect(records.map((record) => record.name)).toEqual(['Coffee', 'Coffee Large']);
});

test('ignores a row that has content only in unmapped columns', async () => {
  expect(await parseFile('Title,Price,Image Src\nCap,9,front.jpg\n,,back.jpg')).toMatchObject({
    records: [{ name: 'Cap' }],
    skippedRows: [],
  });
});
