import {
  buildFixture,
  buildFixtureSet,
  THE_VALLEY,
  VILLA_PARK,
  withoutKickoffTime,
} from '../../test/builders';
import { listFixtures } from './fixtures';
import { listDriveCandidates, listReachableMatches } from './reachableMatches';

const UNTIMED = withoutKickoffTime('2027-01-16');
const withKickoffAt = (time: string) => ({ kickoffUtc: `2027-01-16T${time}:00Z` });

/** The ids that are reachable from `fixture`, by default a match at 15:00, with 30-minute drives. */
function listReachableIds(fieldsList, fixture = buildFixture()) {
  const others = fieldsList.map((fields) => buildFixture({ stadium: THE_VALLEY, ...fields }));
  const dayFixtures = listFixtures(buildFixtureSet([fixture, ...others]), fixture.stadium);
  const driveMinutes = new Map(
    listDriveCandidates(fixture, dayFixtures).map(({ match }) => [match.id, 30]),
  );
  return listReachableMatches(fixture, dayFixtures, driveMinutes).map(
    (reachable) => reachable.fixture.match.id,
  );
}

describe('listReachableMatches', () => {
  it('finds a distant match behind ten nearer ones that leave no time to drive', () => {
    const nearerMatches = Array.from({ length: 10 }, (_, index) => ({
      id: `near${index}`,
      ...withKickoffAt('17:00'),
    }));
    const distantMatch = { id: 'distant', stadium: VILLA_PARK, ...withKickoffAt('20:00') };

    expect(listReachableIds([...nearerMatches, distantMatch])).toEqual(['distant']);
  });

  it('lists matches that fit before and after, then nearby ones whose time is TBC', () => {
    expect(
      listReachableIds([
        { id: 'tbc', ...UNTIMED },
        { id: 'after', ...withKickoffAt('17:30') },
        { id: 'before', ...withKickoffAt('12:30') },
      ]),
    ).toEqual(['before', 'after', 'tbc']);
  });

  it.each([
    ['overlaps', withKickoffAt('16:00')],
    ['starts before the drive ends', withKickoffAt('17:29')],
    ['is postponed', { ...withKickoffAt('19:00'), status: 'postponed' }],
    ['has no time and is far away', { ...UNTIMED, stadium: VILLA_PARK }],
  ])('leaves out a match that %s', (_, fields) => {
    expect(listReachableIds([{ id: 'other', ...fields }])).toEqual([]);
  });

  it('lists a fitting match with a provisional time once', () => {
    expect(
      listReachableIds([{ id: 'other', ...withKickoffAt('19:00'), kickoffConfirmed: false }]),
    ).toEqual(['other']);
  });

  it('lists nearby matches around a match that has no time itself', () => {
    expect(
      listReachableIds([{ id: 'other', ...withKickoffAt('12:30') }], buildFixture(UNTIMED)),
    ).toEqual(['other']);
  });
});
