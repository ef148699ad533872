import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { parseISO } from 'date-fns/parseISO';
import { getMonthStart, MS_PER_MINUTE, type CalendarDate } from '../domain/calendarDate';
import type { DateRange } from '../domain/dateRange';
import { KM_PER_MILE } from '../domain/distance';
import { getStadiumDateTime } from '../domain/kickoff';
import type { Anchor, Competition, Fixture, Match } from '../domain/model';
import type { LocalDateTime } from '../domain/timeZone';
import { i18n } from './i18n';
import { LANGUAGES, selectLanguage } from './languages';

const BRITISH_ASSOCIATION_CODES = ['ENG', 'SCO', 'WAL', 'NIR'] as const;

type DatePattern =
  | 'day'
  | 'weekday'
  | 'month'
  | 'dayMonth'
  | 'weekdayDay'
  | 'weekdayDayMonth'
  | 'fullDate'
  | 'dayMonthYear'
  | 'monthYear';

/** These start a line, and Romance languages write weekdays and months in lower case. */
const HEADING_PATTERNS: DatePattern[] = ['fullDate', 'monthYear'];

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

interface FormatterOptions {
  languageTags: string[];
  uses24HourClock: boolean;
  unit: 'km' | 'mi';
}

export type Formatter = ReturnType<typeof createFormatter>;

export function createFormatter({ languageTags, uses24HourClock, unit }: FormatterOptions) {
  const language = selectLanguage(languageTags);
  const { dateLocale, dayPeriods } = LANGUAGES[language.code];
  const countryNames: Record<string, string> = LANGUAGES[language.code].countryNames;
  const t = i18n.getFixedT(language.tag);
  const numberFormat = new Intl.NumberFormat(language.tag, { maximumFractionDigits: 0 });

  const formatNumber = (value: number) => numberFormat.format(value);

  function formatDate(date: CalendarDate, pattern: DatePattern): string {
    const text = format(parseISO(date), t(`format.${pattern}`), { locale: dateLocale });
    return HEADING_PATTERNS.includes(pattern) ? capitalize(text) : text;
  }

  function formatDateRange({ startDate, endDate }: DateRange, { hasWeekdays = false } = {}) {
    const fullPattern = hasWeekdays ? 'weekdayDayMonth' : 'dayMonth';
    const endText = formatDate(endDate, fullPattern);
    if (startDate === endDate) return endText;
    if (getMonthStart(startDate) !== getMonthStart(endDate)) {
      return `${formatDate(startDate, fullPattern)} – ${endText}`;
    }
    return hasWeekdays
      ? `${formatDate(startDate, 'weekdayDay')} – ${endText}`
      : `${formatDate(startDate, 'day')}–${endText}`;
  }

  function formatTime({ hours, minutes }: LocalDateTime): string {
    const minutesText = String(minutes).padStart(2, '0');
    return uses24HourClock
      ? `${String(hours).padStart(2, '0')}:${minutesText}`
      : `${hours % 12 || 12}:${minutesText}\u00a0${hours < 12 ? dayPeriods.am : dayPeriods.pm}`;
  }

  /** In stadium time: "Sat 16 Jan 15:00", "Sat 16 Jan 15:00 TBC" or "Sat 16 Jan TBC". */
  function formatKickoff(match: Match): string {
    const dateTime = getStadiumDateTime(match);
    return [
      formatDate(dateTime.date, 'weekdayDayMonth'),
      match.hasKickoffTime && formatTime(dateTime),
      !match.kickoffConfirmed && t('match.tbc'),
    ]
      .filter(Boolean)
      .join(' ');
  }

  function formatDistance(distanceKm: number): string {
    const distance = unit === 'mi' ? distanceKm / KM_PER_MILE : distanceKm;
    return `${distance < 1 ? '<1' : formatNumber(distance)}\u00a0${unit}`;
  }

  function formatDuration(minuteCount: number): string {
    const [hours, minutes] = [Math.floor(minuteCount / 60), minuteCount % 60];
    if (hours === 0) return t('format.minutes', { minutes });
    return t(minutes === 0 ? 'format.hours' : 'format.hoursMinutes', { hours, minutes });
  }

  function formatRelativeTime(timestamp: string, nowMs: number): string {
    if (nowMs - Date.parse(timestamp) < MS_PER_MINUTE) return t('format.justNow');
    const options = { addSuffix: true, locale: dateLocale, roundingMethod: 'floor' } as const;
    return formatDistanceStrict(Date.parse(timestamp), nowMs, options);
  }

  function formatTeams({ homeClub, awayClub }: Fixture): string {
    return t('match.teams', { home: homeClub.shortName, away: awayClub.shortName });
  }

  function formatRound(roundName: string): string {
    const number = /^Matchday (\d+)$/.exec(roundName)?.[1];
    return number ? t('match.matchday', { number }) : roundName;
  }

  const getCountryName = (countryCode: string) => countryNames[countryCode] ?? countryCode;

  function getAssociationName({ associationCode, countryCode }: Competition): string {
    const britishCode = BRITISH_ASSOCIATION_CODES.find((code) => code === associationCode);
    if (britishCode) return t(`associations.${britishCode}`);
    return countryCode === null ? t('associations.continental') : getCountryName(countryCode);
  }

  function getAnchorLabel(anchor: Anchor): string {
    return anchor.type === 'device' ? t('common.myLocation') : anchor.label;
  }

  return {
    uses24HourClock,
    formatNumber,
    formatDate,
    formatDateRange,
    formatTime,
    formatKickoff,
    formatDistance,
    formatDuration,
    formatRelativeTime,
    formatTeams,
    formatRound,
    getCountryName,
    getAssociationName,
    getAnchorLabel,
  };
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
