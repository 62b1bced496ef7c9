import { getComparisonRange, resolvePeriod } from './reportPeriod';

const CURRENT_DATE = '2028-03-31';

test.each([
  ['today', '2028-03-31', '2028-03-31'],
  ['yesterday', '2028-03-30', '2028-03-30'],
  ['last7Days', '2028-03-25', '2028-03-31'],
  ['thisMonth', '2028-03-01', '2028-03-31'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
  ['thisYear', '2028-01-01', '2028-03-31'],
])('on 31 March 2028, %s runs from %s to %s', (period, startDate, endDate) => {
  expect(resolvePeriod(period, CURRENT_DATE)).toEqual({ startDate, endDate });
});

test.each([
  ['today', '2028-03-30', '2028-03-30'],
  ['last7Days', '2028-03-18', '2028-03-24'],
  ['thisMonth', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2028-01-01', '2028-01-31'],
  ['thisYear', '2027-01-01', '2027-03-31'],
  [{ startDate: '2028-01-01', endDate: '2028-01-10' }, '2027-12-22', '2027-12-31'],
])('on 31 March 2028, %j is compared with %s to %s', (period, startDate, endDate) => {
  expect(getComparisonRange(period, CURRENT_DATE)).toEqual({ startDate, endDate });
});
