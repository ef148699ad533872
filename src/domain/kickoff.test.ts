import { formatInTimeZone } from 'date-fns-tz';
import { buildFixture, withoutKickoffTime } from '../../test/builders';
import { setProcessTimeZone } from '../../test/timeZone';
import { getMatchDayInterval, getStadiumDateTime, hasEnded } from './kickoff';

const buildMatch = (fields) => buildFixture(fields).match;

describe('getStadiumDateTime', () => {
  it.each([
    ['Berlin', '2027-03-13T14:30:00Z', 60, { date: '2027-03-13', hours: 15, minutes: 30 }],
    ['Kolkata', '2027-01-16T19:00:00Z', 330, { date: '2027-01-17', hours: 0, minutes: 30 }],
    ['Los Angeles', '2027-03-07T03:30:00Z', -480, { date: '2027-03-06', hours: 19, minutes: 30 }],
  ])('gives the clock in %s', (_, kickoffUtc, stadiumUtcOffsetMinutes, expectedDateTime) => {
    expect(getStadiumDateTime(buildMatch({ kickoffUtc, stadiumUtcOffsetMinutes }))).toEqual(
      expectedDateTime,
    );
  });

  it('gives 02:30 in London while that time does not exist on a device in Berlin', () => {
    setProcessTimeZone('Europe/Berlin');
    const kickoffUtc = '2027-03-28T01:30:00Z';
    // Proves that the process is in the zone in which date-fns-tz 3.2 is wrong.
    expect(formatInTimeZone(kickoffUtc, 'Europe/London', 'HH:mm')).toBe('03:30');

    expect(
      getStadiumDateTime(buildMatch({ kickoffUtc, stadiumUtcOffsetMinutes: 60 })),
    ).toMatchObject({ hours: 2, minutes: 30 });
  });
});

describe('getMatchDayInterval', () => {
  it('runs from midnight to midnight at the stadium', () => {
    const match = buildMatch({ kickoffUtc: '2027-03-07T03:30:00Z', stadiumUtcOffsetMinutes: -480 });

    expect(getMatchDayInterval(match)).toEqual({
      fromMs: Date.parse('2027-03-06T08:00:00Z'),
      toMs: Date.parse('2027-03-07T08:00:00Z'),
    });
  });
});

describe('hasEnded', () => {
  it.each([
    ['two hours after a confirmed kick-off', {}, '2027-01-16T17:00:00Z', false],
    ['over two hours after a confirmed kick-off', {}, '2027-01-16T17:01:00Z', true],
    [
      'late on the day of a provisional time',
      { kickoffConfirmed: false },
      '2027-01-16T23:59:00Z',
      false,
    ],
    [
      'late on the day of a match without a time',
      withoutKickoffTime('2027-01-16'),
      '2027-01-16T23:59:00Z',
      false,
    ],
    [
      'the day after a match without a time',
      withoutKickoffTime('2027-01-16'),
      '2027-01-17T00:00:00Z',
      true,
    ],
    ['for a played match', { status: 'played' }, '2027-01-16T16:55:00Z', true],
  ])('is decided %s', (_, fields, now, isEnded) => {
    expect(hasEnded(buildMatch(fields), Date.parse(now))).toBe(isEnded);
  });
});
