import { buildFixture, NOW, withoutKickoffTime } from '../../test/builders';
import { createTripEntry, listTripDays, refreshTripEntries } from './trip';

const buildEntries = (...fieldsList) =>
  fieldsList.map((fields) => createTripEntry(buildFixture(fields)));

describe('refreshTripEntries', () => {
  it('leaves a match that was added after the request unchanged', () => {
    const entries = buildEntries({ id: 'new' });

    expect(refreshTripEntries(entries, ['old'], [], Date.parse(NOW))).toEqual(entries);
  });

  it('leaves an ended match unchanged when the response omits it', () => {
    const entries = buildEntries({ id: 'past', kickoffUtc: '2027-01-09T15:00:00Z' });

    expect(refreshTripEntries(entries, ['past'], [], Date.parse(NOW))).toEqual(entries);
  });
});

describe('listTripDays', () => {
  it('groups by stadium date, in kick-off order', () => {
    const days = listTripDays(
      buildEntries(
        { id: 'sunday', ...withoutKickoffTime('2027-01-17') },
        { id: 'late', kickoffUtc: '2027-01-17T01:00:00Z', stadiumUtcOffsetMinutes: -300 },
        { id: 'early' },
      ),
    );

    expect(
      days.map(({ date, stops }) => [date, ...stops.map(({ entry }) => entry.match.id)]),
    ).toEqual([
      ['2027-01-16', 'early', 'late'],
      ['2027-01-17', 'sunday'],
    ]);
  });

  it('keeps a match without a time from separating two with one', () => {
    const [{ stops }] = listTripDays(
      buildEntries(
        { id: 'noon', kickoffUtc: '2027-01-16T12:00:00Z' },
        { id: 'untimed', ...withoutKickoffTime('2027-01-16') },
        { id: 'overlapping', kickoffUtc: '2027-01-16T13:30:00Z' },
      ),
    );

    expect(stops.map(({ entry }) => entry.match.id)).toEqual(['untimed', 'noon', 'overlapping']);
  });

  it('routes around a match that is called off', () => {
    const [{ stops }] = listTripDays(
      buildEntries(
        { id: 'first' },
        { id: 'off', kickoffUtc: '2027-01-16T17:30:00Z', status: 'postponed' },
        { id: 'last', kickoffUtc: '2027-01-16T20:00:00Z' },
      ),
    );

    expect(stops.map(({ previousEntry }) => previousEntry?.match.id)).toEqual([
      undefined,
      undefined,
      'first',
    ]);
  });
});
