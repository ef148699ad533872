import { setProcessTimeZone } from '../../test/timeZone';
import {
  addCalendarDays,
  countDaysBetween,
  getAdjacentMonthStart,
  getWeekdayIndex,
  listMonthWeeks,
} from './calendarDate';

describe.each(['America/New_York', 'America/Santiago', 'Pacific/Kiritimati'])(
  'in %s',
  (timeZone) => {
    beforeEach(() => setProcessTimeZone(timeZone));

    it.each([
      ['2027-03-13', 2, '2027-03-15'],
      ['2027-09-04', 1, '2027-09-05'],
      ['2028-02-28', 1, '2028-02-29'],
      ['2027-01-01', -1, '2026-12-31'],
    ])('%s and %d days give %s', (date, dayCount, expectedDate) => {
      expect(addCalendarDays(date, dayCount)).toBe(expectedDate);
      expect(countDaysBetween(date, expectedDate)).toBe(dayCount);
    });

    it('2027-04-09 is a Friday', () => {
      expect(getWeekdayIndex('2027-04-09')).toBe(5);
    });
  },
);

describe('getAdjacentMonthStart', () => {
  it.each([
    ['2027-01-01', 1, '2027-02-01'],
    ['2027-02-01', 1, '2027-03-01'],
    ['2027-01-01', -1, '2026-12-01'],
  ])('steps from %s by %d to %s', (monthStart, direction, expectedDate) => {
    expect(getAdjacentMonthStart(monthStart, direction)).toBe(expectedDate);
  });
});

describe('listMonthWeeks', () => {
  it.each([
    [1, 4],
    [0, 5],
    [6, 6],
  ])(
    'with first weekday %d puts Friday 1 January in column %d',
    (firstWeekdayIndex, columnIndex) => {
      expect(listMonthWeeks('2027-01-01', firstWeekdayIndex)[0].indexOf('2027-01-01')).toBe(
        columnIndex,
      );
    },
  );

  it('holds every day of the month', () => {
    expect(listMonthWeeks('2028-02-01', 1).flat().filter(Boolean)).toHaveLength(29);
  });
});
