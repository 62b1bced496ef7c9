import { listMonthWeeks } from './calendarDate';

test.each([
  ['2027-02-15', '2027-02-01', '2027-03-14'],
  ['2027-08-31', '2027-07-26', '2027-09-05'],
])('the weeks of the month of %s run from %s to %s', (date, expectedFirstDate, expectedLastDate) => {
  const weeks = listMonthWeeks(date);

  expect([weeks[0][0], weeks[5][6]]).toEqual([expectedFirstDate, expectedLastDate]);
});
