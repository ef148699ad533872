import { divideIntoLeagues, generateSampleSeason } from './sampleSeason';

const FRIDAY = '2027-01-08';
const SUNDAY = '2027-01-10';

function buildClubIds(clubCount: number): string[] {
  return Array.from({ length: clubCount }, (_value, index) => `club-${index}`);
}

function generateSeason(clubCount: number, today = FRIDAY) {
  return generateSampleSeason({ id: 'eng1', clubIds: buildClubIds(clubCount) }, today);
}

describe('divideIntoLeagues', () => {
  it('fills only as many competitions as the clubs need', () => {
    const leagues = divideIntoLeagues(['eng1', 'eng2', 'eng3'], buildClubIds(44));

    expect(leagues.map(({ id, clubIds }) => [id, clubIds.length])).toEqual([
      ['eng1', 22],
      ['eng2', 22],
    ]);
  });

  it('keeps every club when there is one competition', () => {
    const clubIds = buildClubIds(30);

    expect(divideIntoLeagues(['us1'], clubIds)).toEqual([{ id: 'us1', clubIds }]);
  });

  it('returns no league without a competition', () => {
    expect(divideIntoLeagues([], buildClubIds(10))).toEqual([]);
  });
});

describe('generateSampleSeason', () => {
  it('starts today', () => {
    const dates = generateSeason(20, SUNDAY).map(({ localDate }) => localDate);

    expect(dates.sort()[0]).toBe(SUNDAY);
  });

  it.each([
    [20, 20],
    [7, 6],
  ])('schedules %i clubs as %i different clubs in a round', (clubCount, expectedCount) => {
    const round = generateSeason(clubCount).filter(({ roundName }) => roundName === 'Matchday 2');

    const clubIds = round.flatMap(({ homeClubId, awayClubId }) => [homeClubId, awayClubId]);

    expect(new Set(clubIds).size).toBe(expectedCount);
  });

  it('repeats no pairing before every club has met every other', () => {
    const pairings = generateSeason(20)
      .slice(0, 190)
      .map(({ homeClubId, awayClubId }) => [homeClubId, awayClubId].sort().join());

    expect(new Set(pairings).size).toBe(190);
  });

  it('gives every club a home match within three rounds', () => {
    const homeClubIds = generateSeason(20)
      .slice(0, 30)
      .map(({ homeClubId }) => homeClubId);

    expect(new Set(homeClubIds).size).toBe(20);
  });

  it('gives every match a unique id', () => {
    const ids = generateSeason(12).map(({ id }) => id);

    expect(new Set(ids).size).toBe(ids.length);
  });

  it('leaves the last round without a kick-off time', () => {
    expect(generateSeason(20).at(-1)?.localTime).toBeNull();
  });

  it('generates no match for a single club', () => {
    expect(generateSeason(1)).toEqual([]);
  });
});
