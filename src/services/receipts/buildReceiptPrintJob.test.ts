import { buildReceiptPrintJob } from './buildReceiptPrintJob';

function createReceipt(label, direction = 'ltr') {
  return { direction, sections: [[{ style: 'plain', label, value: '€1.00' }]] };
}

test.each([
  [58, 164],
  [80, 227],
])('makes %i mm paper %i points wide', (paperWidthMm, pageWidthPoints) => {
  expect(buildReceiptPrintJob(createReceipt('Milk'), paperWidthMm)).toMatchObject({ pageWidthPoints });
});

test('lengthens the page for a name that wraps', () => {
  const shortJob = buildReceiptPrintJob(createReceipt('Milk'), 58);
  const longJob = buildReceiptPrintJob(createReceipt('Milk '.repeat(12)), 58);

  expect(longJob.pageHeightPoints).toBeGreaterThan(shortJob.pageHeightPoints);
});

test('escapes markup in a product name', () => {
  expect(buildReceiptPrintJob(createReceipt('<b>x</b>'), 58).html).toContain('&lt;b&gt;x&lt;/b&gt;');
});

test('sets the direction of a right-to-left receipt', () => {
  expect(buildReceiptPrintJob(createReceipt('حليب', 'rtl'), 58).html).toContain('<html dir="rtl">');
});
