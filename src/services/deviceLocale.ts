import { getCalendars, getLocales } from 'expo-localization';

export interface DeviceLocale {
  /** In the user's order of preference. */
  languageTags: string[];
  timeZone: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekdayIndex: number;
}

export function getDeviceLocale(): DeviceLocale {
  const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
  return {
    languageTags: getLocales().map((locale) => locale.languageTag),
    timeZone: timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
    uses24HourClock: uses24hourClock ?? true,
    // expo-localization counts from Sunday = 1.
    firstWeekdayIndex: firstWeekday === null ? 1 : firstWeekday - 1,
  };
}
