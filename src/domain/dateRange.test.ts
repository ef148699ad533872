import * as fc from 'fast-check';
import { dateArbitrary, PROPERTY_OPTIONS, timeZoneArbitrary } from '../../test/arbitraries';
import { formatDateInZone, setProcessTimeZone } from '../../test/timeZone';
import {
  countRangeDays,
  createDateRange,
  getUpcomingWeekendRange,
  isDateSelectable,
  isValidRange,
  selectDraftDate,
  toInterval,
} from './dateRange';

const SEASON = { startDate: '2027-01-13', endDate: '2027-05-23' };

/** The days on which a zone of `timeZoneArbitrary` changes its clocks in 2027. */
const TRANSITION_DATES = [
  '03-14',
  '03-28',
  '04-04',
  '04-30',
  '09-05',
  '10-03',
  '10-29',
  '10-31',
  '11-07',
].map((monthAndDay) => `2027-${monthAndDay}`);

const addUtcDays = (date: string, dayCount: number) =>
  new Date(Date.parse(date) + dayCount * 86_400_000).toISOString().slice(0, 10);

describe('isValidRange', () => {
  it.each([
    ['2027-03-10', '2027-03-10', true],
    ['2027-03-10', '2027-04-09', true],
    ['2027-03-10', '2027-04-10', false],
    ['2027-10-10', '2027-11-09', true],
    ['2027-03-10', '2027-03-09', false],
  ])(
    'counts dates, not elapsed hours, in London: %s to %s is %s',
    (startDate, endDate, isValid) => {
      setProcessTimeZone('Europe/London');

      expect(isValidRange({ startDate, endDate })).toBe(isValid);
    },
  );
});

describe('ranges across zones and daylight-saving changes', () => {
  const boundaryDateArbitrary = fc.oneof(
    dateArbitrary,
    fc
      .tuple(fc.constantFrom(...TRANSITION_DATES), fc.integer({ min: -1, max: 1 }))
      .map(([date, dayCount]) => addUtcDays(date, dayCount)),
  );
  const dayCountArbitrary = fc.integer({ min: 1, max: 31 });

  it('have the requested number of calendar days', () => {
    fc.assert(
      fc.property(
        timeZoneArbitrary,
        boundaryDateArbitrary,
        dayCountArbitrary,
        (timeZone, startDate, dayCount) => {
          setProcessTimeZone(timeZone);
          const range = createDateRange(startDate, dayCount);

          expect(range.endDate).toBe(addUtcDays(startDate, dayCount - 1));
          expect(countRangeDays(range)).toBe(dayCount);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('cover exactly the instants whose device date is in the range', () => {
    fc.assert(
      fc.property(
        timeZoneArbitrary,
        boundaryDateArbitrary,
        boundaryDateArbitrary,
        (timeZone, ...dates) => {
          setProcessTimeZone(timeZone);
          const [startDate, endDate] = dates.sort();
          const { fromMs, toMs } = toInterval({ startDate, endDate }, timeZone);

          expect(
            [fromMs - 1, fromMs, toMs - 1, toMs].map((ms) => formatDateInZone(ms, timeZone)),
          ).toEqual([addUtcDays(startDate, -1), startDate, endDate, addUtcDays(endDate, 1)]);
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 500 },
    );
  });
});

describe('getUpcomingWeekendRange', () => {
  it.each([
    ['Monday', '2027-01-11', '2027-01-15', '2027-01-17'],
    ['Friday', '2027-01-15', '2027-01-15', '2027-01-17'],
    ['Saturday', '2027-01-16', '2027-01-16', '2027-01-17'],
    ['Sunday', '2027-01-17', '2027-01-22', '2027-01-24'],
  ])('on %s %s runs from %s to %s', (_, today, startDate, endDate) => {
    expect(getUpcomingWeekendRange(today)).toEqual({ startDate, endDate });
  });
});

describe('selectDraftDate', () => {
  const openDraft = { startDate: '2027-02-10', endDate: null };

  it('ends the range on the second tap', () => {
    expect(selectDraftDate(openDraft, '2027-02-12')).toEqual({
      ...openDraft,
      endDate: '2027-02-12',
    });
  });

  it('starts again on an earlier date', () => {
    expect(selectDraftDate(openDraft, '2027-02-09')).toEqual({
      startDate: '2027-02-09',
      endDate: null,
    });
  });

  it('starts again after a complete range', () => {
    expect(selectDraftDate(SEASON, '2027-02-10')).toEqual(openDraft);
  });
});

describe('isDateSelectable', () => {
  it.each([
    ['before today', '2027-01-12', null, false],
    ['after the season', '2027-05-24', null, false],
    ['on the last day of the season', '2027-05-23', null, true],
    ['as day 31', '2027-02-12', { startDate: '2027-01-13', endDate: null }, true],
    ['as day 32', '2027-02-13', { startDate: '2027-01-13', endDate: null }, false],
  ])('judges a date %s', (_, date, draft, isSelectable) => {
    expect(isDateSelectable(date, draft, SEASON)).toBe(isSelectable);
  });
});
