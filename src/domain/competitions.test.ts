import { buildCompetition, CHAMPIONSHIP, LA_LIGA, PREMIER_LEAGUE } from '../../test/builders';
import {
  findStaleSourceDate,
  groupByCountry,
  groupByName,
  updateSelectedIds,
} from './competitions';

const summarize = (groups) =>
  groups.map(({ title, data }) => [title, ...data.map(({ name }) => name)]);

describe('groupByName', () => {
  it('sorts without regard to case and accents, under no title', () => {
    const competitions = ['Serie A', 'Österreich Liga', 'eerste Divisie'].map((name) =>
      buildCompetition(name),
    );

    expect(summarize(groupByName(competitions))).toEqual([
      [null, 'eerste Divisie', 'Österreich Liga', 'Serie A'],
    ]);
  });
});

describe('groupByCountry', () => {
  it('puts continental cups first, and in each country leagues by tier before cups', () => {
    const cup = buildCompetition('FA Cup', { tier: null });
    const continentalCup = buildCompetition('Europa League', {
      countryCode: null,
      countryName: 'Europe',
    });

    const groups = groupByCountry(
      [LA_LIGA, cup, CHAMPIONSHIP, continentalCup, PREMIER_LEAGUE],
      ({ countryName }) => countryName,
    );

    expect(summarize(groups)).toEqual([
      ['Europe', 'Europa League'],
      ['England', 'Premier League', 'Championship', 'FA Cup'],
      ['Spain', 'La Liga'],
    ]);
  });
});

describe('findStaleSourceDate on 2027-01-15', () => {
  it.each([
    ['no result is missing', null, '2026-11-01', null],
    ['a result is 14 days overdue', '2027-01-01', '2026-12-28', null],
    ['a result is 15 days overdue', '2026-12-31', '2026-12-28', '2026-12-28'],
    ['the source never had a result', '2026-12-31', null, '2026-12-31'],
  ])('is decided when %s', (_, firstMissingResultDate, lastResultDate, expectedDate) => {
    const competition = buildCompetition('League', { firstMissingResultDate, lastResultDate });

    expect(findStaleSourceDate(competition, '2027-01-15')).toBe(expectedDate);
  });
});

describe('updateSelectedIds', () => {
  const offered = [PREMIER_LEAGUE, CHAMPIONSHIP, LA_LIGA];

  it('lists the others when one of all is unselected', () => {
    expect(updateSelectedIds('all', [LA_LIGA], false, offered)).toEqual([
      'championship',
      'premier-league',
    ]);
  });

  it('gives all when the last one is selected', () => {
    expect(updateSelectedIds(['championship', 'premier-league'], [LA_LIGA], true, offered)).toBe(
      'all',
    );
  });

  it('gives none when all are unselected', () => {
    expect(updateSelectedIds('all', offered, false, offered)).toEqual([]);
  });
});
