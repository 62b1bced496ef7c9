import JSZip from 'jszip';

import { createXlsxFile } from '@test/support/createXlsxFile';
import { parseFile, readFileContent } from '@test/support/importFile';

import { readImportFile } from './readImportFile';

describe('CSV', () => {
  test.each([
    ['commas', 'name,price\n"Milk, whole",1.19\nBread,2\n'],
    ['semicolons and decimal commas', 'name;price\nMilk, whole;1,19\nBread;2,00'],
    ['tabs', 'name\tprice\nMilk, whole\t1.19\nBread\t2'],
    ['a delimiter hint', 'sep=;\nname;price\nMilk, whole;1,19\nBread;2'],
    ['title rows with commas', 'Prices, March\nRose Street, 4\n\nname;price\nMilk, whole;1,19\nBread;2,00'],
    ['mixed line endings', 'name,price\r\n"Milk, whole",1.19\rBread,2\n'],
    ['padded cells', ' NAME , Price \n "Milk, whole" , "1.19"\n Bread , 2 '],
    ['blank rows', 'name,price\n\n"Milk, whole",1.19\n , \nBread,2\n,\n,\n'],
  ])('reads a file with %s', async (_description, text) => {
    expect(await parseFile(text)).toMatchObject({
      records: [
        { name: 'Milk, whole', salePrice: 119 },
        { name: 'Bread', salePrice: 200 },
      ],
      skippedRows: [],
      questions: [],
    });
  });

  test('prefers semicolons to decimal commas in a file without a header', async () => {
    expect((await readFileContent('Milk;1,19;0,80')).table).toEqual([['Milk', '1,19', '0,80']]);
  });

  test('names the row of an unclosed quote', async () => {
    await expect(readFileContent('name,price\nMilk,1\n"Bread,2\nRice,3')).rejects.toMatchObject({
      code: 'importQuoteUnclosed',
      parameters: { rowNumber: 3 },
    });
  });

  test('rejects text that is not UTF-8', async () => {
    const result = readFileContent(Buffer.from('name\nJamón', 'latin1'));

    await expect(result).rejects.toMatchObject({ code: 'importEncodingInvalid' });
  });

  test('decodes with the chosen encoding', async () => {
    const { table } = await readFileContent(Buffer.from('\ufeffÇay', 'utf16le'), 'utf-16le');

    expect(table).toEqual([['Çay']]);
  });

  test('rejects a file without content', async () => {
    await expect(readFileContent(';;\n \n')).rejects.toMatchObject({ code: 'importFileEmpty' });
  });
});

describe('limits', () => {
  test('rejects a file over 50 MB without reading it', async () => {
    const readFile = jest.fn();

    const result = readImportFile({ readFile }, { uri: '', name: '', byteCount: 50 * 1024 * 1024 + 1 });

    await expect(result).rejects.toMatchObject({ code: 'importFileTooLarge' });
    expect(readFile).not.toHaveBeenCalled();
  });

  test('accepts 100,000 rows below the header', async () => {
    expect((await readFileContent(`name${'\nMilk'.repeat(100_000)}`)).table).toHaveLength(100_001);
  });

  test('rejects 100,001 rows below the header', async () => {
    await expect(readFileContent(`name${'\nMilk'.repeat(100_001)}`)).rejects.toMatchObject({
      code: 'importTooManyRows',
    });
  });
});

describe('xlsx', () => {
  test('asks whether a VAT cell below 1 is a fraction', async () => {
    const file = await createXlsxFile({
      Products: [
        ['Name', 'VAT'],
        ['Olives', 0.5],
      ],
    });

    expect((await parseFile(file)).questions).toMatchObject([{ setting: 'vatScale' }]);
  });

  test('reads number and date cells without a question', async () => {
    const file = await createXlsxFile({
      Products: [
        ['Name', 'Barcode', 'Price', 'Quantity', 'Expiry'],
        ['Olives', 8690000000012, 1.1900000000000002, 1.255, new Date('2030-04-03')],
      ],
    });

    expect(await parseFile(file)).toMatchObject({
      records: [
        {
          barcode: '8690000000012',
          salePrice: 119,
          quantity: 1255,
          expiryDate: '2030-04-03',
        },
      ],
      questions: [],
    });
  });

  test('numbers rows as the sheet does', async () => {
    const file = await createXlsxFile({ Products: [[], [], [null, 'Name', 'Price'], [], [null, 'Milk', 1]] });

    expect((await parseFile(file)).records).toMatchObject([{ rowNumber: 5 }]);
  });

  test('selects the sheet with known column names', async () => {
    const file = await createXlsxFile({ Cover: [['Spring offers']], List: [['Name', 'Price']] });

    expect(await readFileContent(file)).toEqual({ sheetName: 'List', table: [['Name', 'Price']] });
  });

  test('rejects a zip that is not a workbook', async () => {
    const file = await new JSZip().file('manifest.json', '{}').generateAsync({ type: 'uint8array' });

    await expect(readFileContent(file)).rejects.toMatchObject({ code: 'importFileUnsupported' });
  });

  test('rejects the older xls format', async () => {
    await expect(readFileContent(Buffer.from('d0cf11e0a1b11ae1', 'hex'))).rejects.toMatchObject({
      code: 'importFileUnsupported',
    });
  });
});
