import { buildFixture, FALMER, NOW, reviseFixture, withoutKickoffTime } from '../../test/builders';
import { createTripEntry, refreshTripEntries } from './trip';
import { listTripChanges } from './tripChanges';

const CONFIRMED = {
  kickoffUtc: '2027-01-16T15:00:00Z',
  kickoffConfirmed: true,
  hasKickoffTime: true,
};
const PROVISIONAL = { ...CONFIRMED, kickoffConfirmed: false };
const UNTIMED = withoutKickoffTime('2027-01-16');
const NEXT_DAY = { kickoffUtc: '2027-01-17T15:00:00Z' };
const POSTPONED = { status: 'postponed' };
const PLAYED = { status: 'played' };

function refreshEntry(entry, fixtures) {
  return refreshTripEntries([entry], [entry.match.id], fixtures, Date.parse(NOW))[0];
}

describe('listTripChanges', () => {
  it.each([
    ['nothing but updatedAt', CONFIRMED, {}, []],
    ['the day', CONFIRMED, NEXT_DAY, ['moved']],
    ['the time', CONFIRMED, { kickoffUtc: '2027-01-16T15:15:00Z' }, ['moved']],
    ['the day of a match without a time', UNTIMED, withoutKickoffTime('2027-01-17'), ['moved']],
    ['no time to a time on another day', UNTIMED, { ...CONFIRMED, ...NEXT_DAY }, ['moved']],
    ['no time to a confirmed time', UNTIMED, CONFIRMED, ['timeConfirmed']],
    ['a provisional to a confirmed time', PROVISIONAL, CONFIRMED, ['timeConfirmed']],
    ['no time to a provisional time', UNTIMED, PROVISIONAL, ['timeProposed']],
    ['a confirmed to a provisional time', CONFIRMED, PROVISIONAL, ['timeWithdrawn']],
    ['a provisional time to no time', PROVISIONAL, UNTIMED, ['timeWithdrawn']],
    ['the venue', CONFIRMED, { stadium: FALMER }, ['venueChanged']],
    [
      'the day and the venue',
      CONFIRMED,
      { ...NEXT_DAY, stadium: FALMER },
      ['moved', 'venueChanged'],
    ],
    ['scheduled to postponed', CONFIRMED, POSTPONED, ['postponed']],
    ['postponed to cancelled', POSTPONED, { status: 'cancelled' }, ['cancelled']],
    ['postponed to postponed', POSTPONED, POSTPONED, []],
    ['postponed to a new date', POSTPONED, { ...NEXT_DAY, status: 'scheduled' }, ['reinstated']],
    ['scheduled to played as planned', CONFIRMED, PLAYED, []],
    ['no time to played that day', UNTIMED, { ...CONFIRMED, ...PLAYED }, []],
    [
      'scheduled to played on an earlier day',
      CONFIRMED,
      { ...PLAYED, kickoffUtc: '2027-01-12T19:45:00Z' },
      ['moved'],
    ],
  ])('classifies a change of %s', (_, savedFields, change, expectedChanges) => {
    const fixture = buildFixture(savedFields);

    const entry = refreshEntry(createTripEntry(fixture), [reviseFixture(fixture, change)]);

    expect(listTripChanges(entry)).toEqual(expectedChanges);
  });

  it('reports a match that the response leaves out', () => {
    expect(listTripChanges(refreshEntry(createTripEntry(buildFixture()), []))).toEqual([
      'unlisted',
    ]);
  });

  it('reports a match that is listed again after its removal was dismissed', () => {
    const fixture = buildFixture();

    expect(listTripChanges(refreshEntry(createTripEntry(fixture, false), [fixture]))).toEqual([
      'reinstated',
    ]);
  });

  it('keeps reporting a change over later refreshes', () => {
    const moved = buildFixture(NEXT_DAY);
    const entry = refreshEntry(createTripEntry(buildFixture()), [moved]);

    expect(listTripChanges(refreshEntry(entry, [moved]))).toEqual(['moved']);
  });

  it('reports nothing for a match that moved and moved back', () => {
    const entry = refreshEntry(createTripEntry(buildFixture()), [buildFixture(NEXT_DAY)]);

    expect(listTripChanges(refreshEntry(entry, [buildFixture()]))).toEqual([]);
  });
});
