import { parseFile } from '@test/support/importFile';

test('another numeric column decides the decimal separator', async () => {
  expect(await parseFile('name;price;quantity\nTea;1.250;3,5')).toMatchObject({
    records: [{ salePrice: 125000 }],
    questions: [],
  });
});

test('asks for the decimal separator when every value fits both', async () => {
  const { questions } = await parseFile('name;price\nBread;2\nTea;1.250');

  expect(questions).toEqual([
    {
      setting: 'decimalSeparator',
      rowNumber: 3,
      text: '1.250',
      choices: [
        { answer: 'point', value: 1.25 },
        { answer: 'comma', value: 1250 },
      ],
    },
  ]);
});

test('asks about an ambiguous value in a file that uses both separators', async () => {
  const { questions } = await parseFile('name;price\nA;1,50\nB;2,50\nC;3.50\nD;1.250');

  expect(questions).toMatchObject([{ setting: 'decimalSeparator', text: '1.250' }]);
});

test('skips a value that contradicts the separator of the file', async () => {
  const { skippedRows } = await parseFile('name;price\nA;1,50\nB;2,50\nC;3.50');

  expect(skippedRows).toMatchObject([{ rowNumber: 4, reason: 'invalidPrice' }]);
});

test('another date of the column decides the date order', async () => {
  expect(await parseFile('name,expiry\nA,03/04/2030\nB,04/13/2030')).toMatchObject({
    records: [{ expiryDate: '2030-03-04' }, { expiryDate: '2030-04-13' }],
    questions: [],
  });
});

test.each([
  ['dateOrder', 'name,expiry\nA,03/04/2030'],
  ['vatScale', 'name,vat\nA,0.21'],
  ['vatRounding', 'name,Tax - New York (8.875%)\nA,Y'],
])('asks for %s', async (setting, text) => {
  expect((await parseFile(text)).questions).toMatchObject([{ setting }]);
});

test.each([
  [{ decimalSeparator: 'comma' }, 'name;price\nA;1.250', { salePrice: 125000 }],
  [{ dateOrder: 'monthFirst' }, 'name,expiry\nA,03/04/2030', { expiryDate: '2030-03-04' }],
  [{ vatScale: 'fraction' }, 'name,vat\nA,0.21', { vatRateBasisPoints: 2100 }],
  [{ vatRounding: 'round' }, 'name,Tax (8.875%)\nA,Y', { vatRateBasisPoints: 888 }],
])('applies the answer %j', async (answers, text, expectedRecord) => {
  expect((await parseFile(text, { answers })).records).toMatchObject([expectedRecord]);
});

test('skips a row whose VAT rate may not be rounded', async () => {
  const { skippedRows } = await parseFile('name,Tax (8.875%)\nA,Y', { answers: { vatRounding: 'skip' } });

  expect(skippedRows).toMatchObject([{ reason: 'invalidVatRate' }]);
});
