import { buildFilter, EMIRATES, FALMER, LONDON, TODAY, VILLA_PARK } from '../../test/builders';
import { countMatchesByDay, findAlternatives, rankWeekends } from './fixtureCounts';

function buildCounts(stadiumsByDate) {
  const stadiums = [EMIRATES, FALMER, VILLA_PARK];
  const days = Object.entries(stadiumsByDate).map(([date, dayStadiums]) => ({
    date,
    matchCount: dayStadiums.length,
    stadiumIndexes: dayStadiums.map((stadium) => stadiums.indexOf(stadium)),
  }));
  return { stadiums, days };
}

describe('countMatchesByDay', () => {
  it('counts only the stadiums within radiusKm of the exact anchor', () => {
    const counts = buildCounts({ '2027-01-16': [EMIRATES, FALMER], '2027-01-17': [FALMER] });

    expect(countMatchesByDay(counts, LONDON, 70)).toEqual([{ date: '2027-01-16', matchCount: 1 }]);
  });
});

describe('rankWeekends', () => {
  const rankDays = (countsByDate, today = TODAY) =>
    rankWeekends(
      Object.entries(countsByDate).map(([date, matchCount]) => ({ date, matchCount })),
      today,
    );

  it('sums Friday to Sunday and ignores the other days', () => {
    expect(
      rankDays({ '2027-01-14': 9, '2027-01-15': 1, '2027-01-17': 2, '2027-01-18': 9 }),
    ).toEqual([{ startDate: '2027-01-15', endDate: '2027-01-17', matchCount: 3 }]);
  });

  it('ranks by matches, then by date', () => {
    const weekends = rankDays({ '2027-01-16': 1, '2027-01-23': 2, '2027-01-30': 1 });

    expect(weekends.map(({ startDate }) => startDate)).toEqual([
      '2027-01-22',
      '2027-01-15',
      '2027-01-29',
    ]);
  });

  it('leaves out the days before today', () => {
    expect(rankDays({ '2027-01-09': 5, '2027-01-15': 5, '2027-01-17': 1 }, '2027-01-16')).toEqual([
      { startDate: '2027-01-16', endDate: '2027-01-17', matchCount: 1 },
    ]);
  });
});

describe('findAlternatives', () => {
  const findFromLondon = (stadiumsByDate) =>
    findAlternatives(buildCounts(stadiumsByDate), { anchor: LONDON, filter: buildFilter() }, TODAY);

  it('suggests the smallest slider step with a match on the selected dates', () => {
    expect(findFromLondon({ '2027-01-16': [VILLA_PARK] }).radiusKm).toBe(175);
  });

  it('suggests no wider distance when only other dates help', () => {
    expect(findFromLondon({ '2027-02-06': [EMIRATES] }).radiusKm).toBeNull();
  });

  it('suggests a week from the next date with a nearby match', () => {
    const { dates } = findFromLondon({
      '2027-01-23': [VILLA_PARK],
      '2027-02-06': [EMIRATES],
      '2027-03-06': [EMIRATES],
    });

    expect(dates).toEqual({ startDate: '2027-02-06', endDate: '2027-02-12' });
  });

  it('suggests no date beyond the last match', () => {
    expect(findFromLondon({ '2027-05-23': [EMIRATES] }).dates?.endDate).toBe('2027-05-23');
  });

  it('suggests nothing when only past matches are nearby', () => {
    expect(findFromLondon({ '2027-01-09': [EMIRATES] })).toEqual({
      dates: null,
      radiusKm: null,
      isCovered: false,
    });
  });
});
