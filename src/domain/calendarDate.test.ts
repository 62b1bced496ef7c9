import { listMonthWeeks } from './calendarDate';

test.each([
  ['2027-02-15', 1, '2027-02-01', '2027-03-14'],
  ['2027-08-31', 1, '2027-07-26', '2027-09-05'],
  ['2027-02-15', 6, '2027-01-30', '2027-03-12'],
])(
  'the weeks of the month of %s with firstWeekday %i run from %s to %s',
  (date, firstWeekday, expectedFirstDate, expectedLastDate) => {
    const weeks = listMonthWeeks(date, firstWeekday);

    expect([weeks[0][0], weeks[5][6]]).toEqual([expectedFirstDate, expectedLastDate]);
  },
);
