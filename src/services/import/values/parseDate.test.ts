import { parseDate } from './parseDate';

test.each([
  '2030-04-03',
  '2030/4/3',
  '20300403',
  '2030-04-03T23:30:00-06:00',
  '03.04.2030',
  '3/4/30 00:00',
  '٣/٤/٢٠٣٠',
  '3-Apr-30',
  'April 3rd, 2030',
  '3 NİSAN 2030',
  '3 de abril de 2030',
  '3 أبريل 2030',
  '47576',
])('parses %s', (text) => {
  expect(parseDate(text, 'dayFirst')).toBe('2030-04-03');
});

test('reads the month first on request', () => {
  expect(parseDate('03/04/2030', 'monthFirst')).toBe('2030-03-04');
});

test.each(['2030-02-30', '31/04/2030', '04/2030', '1451/10/01', '3 Foo 2030', '30', 'soon'])(
  'rejects %s',
  (text) => {
    expect(parseDate(text, 'dayFirst')).toBeNull();
  },
);
