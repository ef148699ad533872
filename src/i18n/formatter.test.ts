import { createFormatter } from './formatter';
import { i18n } from './i18n';

const LOADED_AT = '2027-01-10T09:00:00Z';
const WEEKEND = { startDate: '2027-01-15', endDate: '2027-01-17' };

type FormatterOptions = Parameters<typeof createFormatter>[0];

function buildFormatter(languageTag: string, overrides: Partial<FormatterOptions> = {}) {
  return createFormatter({
    languageTags: [languageTag],
    uses24HourClock: true,
    unit: 'km',
    ...overrides,
  });
}

describe('dates', () => {
  it.each([
    ['en-GB', 'Saturday 1 May'],
    ['de-DE', 'Samstag, 1. Mai'],
    ['es-ES', 'Sábado, 1 de mayo'],
    ['fr-FR', 'Samedi 1er mai'],
    ['it-IT', 'Sabato 1 maggio'],
    ['pt-PT', 'Sábado, 1 de maio'],
  ])('writes a day heading in %s as "%s"', (tag, expected) => {
    expect(buildFormatter(tag).formatDate('2027-05-01', 'fullDate')).toBe(expected);
  });

  it.each([
    ['en-GB', 'March 2027'],
    ['de-DE', 'März 2027'],
    ['es-ES', 'Marzo de 2027'],
    ['fr-FR', 'Mars 2027'],
    ['it-IT', 'Marzo 2027'],
    ['pt-PT', 'Março de 2027'],
  ])('writes a month heading in %s as "%s"', (tag, expected) => {
    expect(buildFormatter(tag).formatDate('2027-03-01', 'monthYear')).toBe(expected);
  });

  it.each([
    ['en-GB', '15–17 Jan'],
    ['de-DE', '15.–17. Jan.'],
    ['es-ES', '15–17 ene'],
    ['fr-FR', '15–17 janv.'],
    ['it-IT', '15–17 gen'],
    ['pt-PT', '15–17 jan'],
  ])('writes a range within one month in %s as "%s"', (tag, expected) => {
    expect(buildFormatter(tag).formatDateRange(WEEKEND)).toBe(expected);
  });

  it.each([
    ['en-US', 'Fri 15 – Sun 17 Jan'],
    ['de-DE', 'Fr., 15. – So., 17. Jan.'],
    ['es-ES', 'vie 15 – dom 17 ene'],
    ['fr-FR', 'ven. 15 – dim. 17 janv.'],
    ['it-IT', 'ven 15 – dom 17 gen'],
    ['pt-PT', 'sex, 15 – dom, 17 jan'],
  ])('writes a range with weekdays in %s as "%s"', (tag, expected) => {
    expect(buildFormatter(tag).formatDateRange(WEEKEND, { hasWeekdays: true })).toBe(expected);
  });

  it('names both months of a range that crosses a month boundary', () => {
    const range = { startDate: '2027-01-29', endDate: '2027-02-04' };

    expect(buildFormatter('en-GB').formatDateRange(range)).toBe('29 Jan – 4 Feb');
  });

  it('writes a one-day range as one date', () => {
    const range = { startDate: '2027-04-09', endDate: '2027-04-09' };

    expect(buildFormatter('en-US').formatDateRange(range)).toBe('9 Apr');
  });
});

describe('times', () => {
  it('pads the hour on the 24-hour clock', () => {
    const dateTime = { date: '2027-01-16', hours: 9, minutes: 5 };

    expect(buildFormatter('de-DE').formatTime(dateTime)).toBe('09:05');
  });

  it.each([
    ['en-US', 0, '12:30\u00a0am'],
    ['en-US', 12, '12:30\u00a0pm'],
    ['en-US', 15, '3:30\u00a0pm'],
    ['es-MX', 15, '3:30\u00a0p.m.'],
    ['de-DE', 11, '11:30\u00a0AM'],
  ])('on the 12-hour clock in %s writes hour %i as "%s"', (tag, hours, expected) => {
    const { formatTime } = buildFormatter(tag, { uses24HourClock: false });

    expect(formatTime({ date: '2027-01-16', hours, minutes: 30 })).toBe(expected);
  });

  it.each([
    ['en-GB', 45, '45 min'],
    ['en-GB', 120, '2 h'],
    ['de-DE', 95, '1 Std. 35 Min.'],
  ])('in %s writes a duration of %i minutes as "%s"', (tag, minuteCount, expected) => {
    expect(buildFormatter(tag).formatDuration(minuteCount)).toBe(expected);
  });

  it.each([
    ['en-GB', '2 days ago'],
    ['de-DE', 'vor 2 Tagen'],
    ['es-ES', 'hace 2 días'],
    ['fr-FR', 'il y a 2 jours'],
    ['it-IT', '2 giorni fa'],
    ['pt-PT', 'há 2 dias'],
  ])('rounds a relative time in %s down to "%s"', (tag, expected) => {
    const nowMs = Date.parse('2027-01-13T08:00:00Z');

    expect(buildFormatter(tag).formatRelativeTime(LOADED_AT, nowMs)).toBe(expected);
  });

  it('writes a timestamp ahead of the device clock as "just now"', () => {
    const nowMs = Date.parse('2027-01-10T08:00:00Z');

    expect(buildFormatter('en-GB').formatRelativeTime(LOADED_AT, nowMs)).toBe('just now');
  });
});

describe('numbers', () => {
  it.each([
    ['en-GB', /^81,365$/],
    ['de-DE', /^81\.365$/],
    ['de-CH', /^81['’]365$/],
    ['fr-FR', /^81\s365$/],
    ['pt-PT', /^81\s365$/],
    ['pt-BR', /^81\.365$/],
    ['en-US-u-nu-arab', /^81,365$/],
  ])('groups digits as the region of %s does', (tag, expected) => {
    expect(buildFormatter(tag).formatNumber(81_365)).toMatch(expected);
  });

  it.each([
    ['km', 24.6, '25\u00a0km'],
    ['km', 0.4, '<1\u00a0km'],
    ['mi', 100, '62\u00a0mi'],
  ] as const)('with the unit %s writes %d km as "%s"', (unit, distanceKm, expected) => {
    expect(buildFormatter('en-GB', { unit }).formatDistance(distanceKm)).toBe(expected);
  });

  it.each([
    ['en-GB', 1, '1 match'],
    ['de-CH', 1, '1 Spiel'],
    ['de-DE', 1204, '1.204 Spiele'],
    ['es-ES', 0, '0 partidos'],
    ['fr-FR', 0, '0 match'],
    ['it-IT', 2, '2 partite'],
    ['pt-PT', 1, '1 jogo'],
    ['pt-BR', 0, '0 jogos'],
  ])('in %s writes a match count of %i as "%s"', (tag, count, expected) => {
    expect(i18n.getFixedT(tag)('common.matchCount', { count })).toBe(expected);
  });
});

describe('names', () => {
  it.each([
    ['en-GB', 'Germany'],
    ['de-DE', 'Deutschland'],
    ['es-ES', 'Alemania'],
    ['fr-FR', 'Allemagne'],
    ['it-IT', 'Germania'],
    ['pt-PT', 'Alemanha'],
  ])('names the country DE in %s "%s"', (tag, expected) => {
    expect(buildFormatter(tag).getCountryName('DE')).toBe(expected);
  });

  it('returns the code of an unknown country', () => {
    expect(buildFormatter('en-GB').getCountryName('QQ')).toBe('QQ');
  });

  it('translates a numbered round', () => {
    expect(buildFormatter('de-DE').formatRound('Matchday 25')).toBe('25. Spieltag');
  });

  it('keeps the name of any other round', () => {
    expect(buildFormatter('de-DE').formatRound('Final')).toBe('Final');
  });
});
