import { getDeviceLocale, type DeviceLocale } from '../src/services/deviceLocale';

/** Chromium has it; TypeScript's library does not declare it yet. 7 is Sunday. */
type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

/** expo-localization's web build reports neither the clock nor the first day of the week. */
export function getBrowserLocale(): DeviceLocale {
  const locale: LocaleWithWeekInfo = new Intl.Locale(navigator.language);
  const { hour12 } = new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions();
  return {
    ...getDeviceLocale(),
    uses24HourClock: !hour12,
    firstWeekdayIndex: (locale.getWeekInfo?.().firstDay ?? 1) % 7,
  };
}
