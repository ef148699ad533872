import { getCalendars } from 'expo-localization';
import { setProcessTimeZone } from '../../test/timeZone';
import { getDeviceLocale } from './deviceLocale';

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(),
  getLocales: () => [{ languageTag: 'en-US' }],
}));

describe('getDeviceLocale', () => {
  it('counts weekdays from Sunday = 0', () => {
    getCalendars.mockReturnValue([
      { timeZone: 'America/New_York', uses24hourClock: false, firstWeekday: 1 },
    ]);

    expect(getDeviceLocale()).toEqual({
      languageTags: ['en-US'],
      timeZone: 'America/New_York',
      uses24HourClock: false,
      firstWeekdayIndex: 0,
    });
  });

  it('falls back to the zone of Intl, the 24-hour clock and Monday', () => {
    setProcessTimeZone('Europe/Madrid');
    getCalendars.mockReturnValue([{ timeZone: null, uses24hourClock: null, firstWeekday: null }]);

    expect(getDeviceLocale()).toMatchObject({
      timeZone: 'Europe/Madrid',
      uses24HourClock: true,
      firstWeekdayIndex: 1,
    });
  });
});
