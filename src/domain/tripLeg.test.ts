import { buildFixture, EMIRATES, THE_VALLEY, withoutKickoffTime } from '../../test/builders';
import { createTripLeg } from './tripLeg';

/** From a match that ends on 16 January at 17:00Z. */
function createLegTo(fields, driveMinutes: number | null = 30) {
  return createTripLeg(
    buildFixture(),
    buildFixture({ stadium: THE_VALLEY, ...fields }),
    driveMinutes,
  );
}

describe('createTripLeg with a 30-minute drive', () => {
  it.each([
    ['18:00', 'fits', 30],
    ['17:59', 'tight', 29],
    ['17:30', 'tight', 0],
    ['17:29', 'clash', -1],
    ['16:59', 'clash', null],
  ])('judges a kick-off at %s as %s', (time, kind, spareMinutes) => {
    expect(createLegTo({ kickoffUtc: `2027-01-16T${time}:00Z` }).verdict).toEqual({
      kind,
      spareMinutes,
      isProvisional: false,
    });
  });

  it('compares instants across zones', () => {
    const sixInTheEveningLocally = {
      kickoffUtc: '2027-01-16T17:00:00Z',
      stadiumUtcOffsetMinutes: 60,
    };

    expect(createLegTo(sixInTheEveningLocally).verdict?.kind).toBe('clash');
  });

  it('marks the verdict as provisional for an unconfirmed time', () => {
    expect(
      createLegTo({ kickoffUtc: '2027-01-16T19:00:00Z', kickoffConfirmed: false }).verdict,
    ).toMatchObject({ kind: 'fits', isProvisional: true });
  });

  it('gives only the drive time for a match without a time on the same day', () => {
    expect(createLegTo(withoutKickoffTime('2027-01-16'))).toMatchObject({
      driveMinutes: 30,
      verdict: { kind: 'timeUnknown' },
    });
  });

  it.each([
    ['days later', { kickoffUtc: '2027-01-18T15:00:00Z' }],
    ['on the next day without a time', withoutKickoffTime('2027-01-17')],
  ])('omits the verdict for a match %s', (_, fields) => {
    expect(createLegTo(fields).verdict).toBeNull();
  });
});

describe('createTripLeg', () => {
  it('finds a clash on the next day when the drive is too long', () => {
    expect(createLegTo({ kickoffUtc: '2027-01-17T12:00:00Z' }, 20 * 60).verdict?.kind).toBe(
      'clash',
    );
  });

  it('gives the distance and no verdict without a drive time', () => {
    expect(createLegTo({ kickoffUtc: '2027-01-16T19:00:00Z' }, null)).toEqual({
      distanceKm: expect.closeTo(10.7, 0),
      driveMinutes: null,
      verdict: null,
    });
  });

  it('finds an overlap without a drive time', () => {
    expect(createLegTo({ kickoffUtc: '2027-01-16T16:00:00Z' }, null).verdict?.kind).toBe('clash');
  });

  it('needs no drive time within one stadium', () => {
    expect(
      createLegTo({ stadium: EMIRATES, kickoffUtc: '2027-01-16T17:30:00Z' }, null).verdict?.kind,
    ).toBe('fits');
  });
});
