import { buildFixture, withoutKickoffTime } from '../../test/builders';
import { formatDateInZone } from '../../test/timeZone';
import { getEventTimes } from './calendarEvent';

describe('getEventTimes', () => {
  it('lasts two hours from the kick-off', () => {
    expect(getEventTimes(buildFixture().match, 'America/New_York')).toEqual({
      startDate: new Date('2027-01-16T15:00:00Z'),
      endDate: new Date('2027-01-16T17:00:00Z'),
      allDay: false,
    });
  });

  it.each(['Pacific/Pago_Pago', 'America/New_York', 'Asia/Tokyo', 'Pacific/Kiritimati'])(
    'puts a match without a time on its stadium date, read in UTC or in %s',
    (timeZone) => {
      const { match } = buildFixture(withoutKickoffTime('2027-04-11', 120));

      const { startDate, allDay } = getEventTimes(match, timeZone);

      expect(allDay).toBe(true);
      expect(formatDateInZone(startDate.getTime(), 'UTC')).toBe('2027-04-11');
      expect(formatDateInZone(startDate.getTime(), timeZone)).toBe('2027-04-11');
    },
  );
});
