import * as fc from 'fast-check';
import { PROPERTY_OPTIONS, timeZoneArbitrary } from '../../test/arbitraries';
import { rejectTimeZone, setProcessTimeZone } from '../../test/timeZone';
import { getDeviceDayStartMs, getTimeZoneCity, toDeviceDateTime } from './timeZone';

const MS_PER_QUARTER_HOUR = 900_000;

function formatDeviceTime(instantMs: number, timeZone: string): string {
  const { date, hours, minutes } = toDeviceDateTime(instantMs, timeZone);
  return `${date} ${[hours, minutes].map((value) => String(value).padStart(2, '0')).join(':')}`;
}

describe('toDeviceDateTime', () => {
  it.each([
    ['Europe/Berlin', '2027-03-28T00:59:00Z', '2027-03-28 01:59'],
    ['Europe/Berlin', '2027-03-28T01:00:00Z', '2027-03-28 03:00'],
    ['Europe/Berlin', '2027-10-31T00:30:00Z', '2027-10-31 02:30'],
    ['Europe/Berlin', '2027-10-31T01:30:00Z', '2027-10-31 02:30'],
    ['America/New_York', '2027-03-14T06:59:00Z', '2027-03-14 01:59'],
    ['America/New_York', '2027-03-14T07:00:00Z', '2027-03-14 03:00'],
    ['America/St_Johns', '2027-01-16T02:00:00Z', '2027-01-15 22:30'],
    ['Australia/Sydney', '2027-04-11T19:00:00Z', '2027-04-12 05:00'],
  ])('in %s converts %s to %s', (timeZone, instant, expectedTime) => {
    setProcessTimeZone(timeZone);

    expect(formatDeviceTime(Date.parse(instant), timeZone)).toBe(expectedTime);
  });

  it('uses the offset of the process when Intl rejects the zone name', () => {
    setProcessTimeZone('Asia/Kolkata');
    rejectTimeZone('Asia/Kolkata');

    expect(formatDeviceTime(Date.parse('2027-01-16T14:00:00Z'), 'Asia/Kolkata')).toBe(
      '2027-01-16 19:30',
    );
  });

  it('agrees with Intl, whatever the zone of the process', () => {
    const instantArbitrary = fc
      .integer({ min: 0, max: 365 * 96 })
      .map((index) => Date.UTC(2027, 0) + index * MS_PER_QUARTER_HOUR);

    fc.assert(
      fc.property(
        instantArbitrary,
        timeZoneArbitrary,
        timeZoneArbitrary,
        (instantMs, timeZone, processTimeZone) => {
          setProcessTimeZone(processTimeZone);
          const expectedTime = new Date(instantMs)
            .toLocaleString('sv-SE', { timeZone })
            .slice(0, 16);

          expect(formatDeviceTime(instantMs, timeZone)).toBe(expectedTime);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getDeviceDayStartMs', () => {
  it.each([
    ['skips midnight', 'America/Santiago', '2027-09-05', '2027-09-05T04:00:00Z'],
    ['repeats the hour before midnight', 'America/Santiago', '2027-04-04', '2027-04-04T04:00:00Z'],
    ['skips midnight', 'America/Havana', '2027-03-14', '2027-03-14T05:00:00Z'],
    ['repeats midnight', 'America/Havana', '2027-11-07', '2027-11-07T04:00:00Z'],
    ['skips midnight', 'Asia/Beirut', '2027-03-28', '2027-03-27T22:00:00Z'],
    ['changed the day before', 'Europe/London', '2027-03-29', '2027-03-28T23:00:00Z'],
    ['changes later that day', 'Australia/Sydney', '2027-10-03', '2027-10-02T14:00:00Z'],
  ])('is right where the clock %s: %s on %s', (_, timeZone, date, expectedInstant) => {
    setProcessTimeZone(timeZone);

    expect(getDeviceDayStartMs(date, timeZone)).toBe(Date.parse(expectedInstant));
  });
});

describe('getTimeZoneCity', () => {
  it('names the city of a three-part zone', () => {
    expect(getTimeZoneCity('America/Argentina/Buenos_Aires')).toBe('Buenos Aires');
  });
});
