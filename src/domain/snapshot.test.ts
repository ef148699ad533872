import * as fc from 'fast-check';
import { coordinatesArbitrary, PROPERTY_OPTIONS } from '../../test/arbitraries';
import {
  buildAnchor,
  buildCustomFilter,
  buildFilter,
  buildFixture,
  buildSnapshot,
  buildStadium,
  DEVICE_TIME_ZONE,
  LONDON,
  MADRID,
} from '../../test/builders';
import { advanceFilter } from './filter';
import { createAreaRequest, findSnapshotView, listViewFixtures } from './snapshot';

const RADIANS_PER_DEGREE = Math.PI / 180;

function findView(
  snapshot,
  { anchor = LONDON, filter = buildFilter() },
  timeZone = DEVICE_TIME_ZONE,
) {
  return findSnapshotView(snapshot, { anchor, filter }, timeZone);
}

describe('findSnapshotView', () => {
  const snapshot = buildSnapshot([], { filter: buildFilter({ competitionIds: ['a', 'b'] }) });
  const buildVariant = (fields) => ({ ...snapshot.filter, ...fields });

  it.each([
    ['the same selection', {}],
    ['a smaller radius', { radiusKm: 25 }],
    ['fewer dates', { preset: 'custom', startDate: '2027-01-16', endDate: '2027-01-19' }],
    ['fewer competitions', { competitionIds: ['b'] }],
  ])('answers %s', (_, fields) => {
    const filter = buildVariant(fields);

    expect(findView(snapshot, { filter })?.filter).toEqual(filter);
  });

  it.each([
    ['a wider radius', { radiusKm: 125 }],
    ['one more day', { preset: 'custom', endDate: '2027-01-20' }],
    ['a longer preset', { preset: 'd14', endDate: '2027-01-26' }],
    ['another competition', { competitionIds: ['a', 'c'] }],
    ['all competitions', { competitionIds: [] }],
  ])('needs more data for %s', (_, fields) => {
    expect(findView(snapshot, { filter: buildVariant(fields) })).toBeNull();
  });

  it('needs more data for another place', () => {
    expect(findView(buildSnapshot([]), { anchor: MADRID })).toBeNull();
  });

  it('keeps its own dates when the preset has moved on', () => {
    const view = findView(buildSnapshot([]), {
      filter: advanceFilter(buildFilter(), '2027-01-15'),
    });

    expect(view?.filter).toMatchObject({ startDate: '2027-01-13', endDate: '2027-01-19' });
  });

  it('keeps its matches when the device zone has changed', () => {
    const filter = buildCustomFilter('2027-01-16', '2027-01-16');
    const view = findView(buildSnapshot([buildFixture()], { filter }), { filter }, 'Asia/Tokyo');

    expect(listViewFixtures(view)).toHaveLength(1);
  });

  it('keeps its own anchor when the device has moved away', () => {
    const anchor = { ...LONDON, type: 'device' } as const;

    const view = findView(buildSnapshot([], { anchor }), { anchor: { ...MADRID, type: 'device' } });

    expect(view?.anchor).toEqual(anchor);
  });
});

describe('the rounded request followed by the exact filter', () => {
  function toUnitVector({ lat, lon }) {
    const [phi, lambda] = [lat * RADIANS_PER_DEGREE, lon * RADIANS_PER_DEGREE];
    return [Math.cos(phi) * Math.cos(lambda), Math.cos(phi) * Math.sin(lambda), Math.sin(phi)];
  }

  /** From the chord between the points, so that it shares nothing with the haversine formula. */
  function measureKm(from, to) {
    const target = toUnitVector(to);
    const chord = Math.hypot(...toUnitVector(from).map((value, axis) => value - target[axis]));
    return 2 * 6371 * Math.asin(chord / 2);
  }

  function moveAlongBearing({ lat, lon }, bearingDegrees: number, distanceKm: number) {
    const [phi, bearing] = [lat * RADIANS_PER_DEGREE, bearingDegrees * RADIANS_PER_DEGREE];
    const angle = distanceKm / 6371;
    const latSine =
      Math.sin(phi) * Math.cos(angle) + Math.cos(phi) * Math.sin(angle) * Math.cos(bearing);
    const lonChange = Math.atan2(
      Math.sin(bearing) * Math.sin(angle) * Math.cos(phi),
      Math.cos(angle) - Math.sin(phi) * latSine,
    );
    return {
      lat: Math.asin(latSine) / RADIANS_PER_DEGREE,
      lon: ((lon + lonChange / RADIANS_PER_DEGREE + 540) % 360) - 180,
    };
  }

  const radiusArbitrary = fc.integer({ min: 1, max: 20 }).map((stepCount) => stepCount * 25);
  /** Within 20 km of the circle's edge, and never on it. */
  const edgeOffsetsArbitrary = fc.array(
    fc.tuple(
      fc.integer({ min: 0, max: 359 }),
      fc.integer({ min: -200, max: 200 }).map((value) => (value + 0.5) / 10),
    ),
    { minLength: 20, maxLength: 40 },
  );

  it('agrees with brute force, at the poles and the antimeridian too', () => {
    fc.assert(
      fc.property(
        coordinatesArbitrary,
        radiusArbitrary,
        edgeOffsetsArbitrary,
        ({ lat, lon }, radiusKm, offsets) => {
          const selection = {
            anchor: buildAnchor('Anchor', lat, lon),
            filter: buildFilter({ radiusKm }),
          };
          const fixtures = offsets.map(([bearingDegrees, offsetKm], index) =>
            buildFixture({
              id: `m${index}`,
              stadium: buildStadium(
                `s${index}`,
                moveAlongBearing({ lat, lon }, bearingDegrees, radiusKm + offsetKm),
              ),
            }),
          );
          const selectWithin = (center, limitKm) =>
            fixtures.filter(({ stadium }) => measureKm(center, stadium) <= limitKm);
          const getIds = (list) => list.map(({ match }) => match.id).sort();
          const request = createAreaRequest(selection.anchor, selection.filter);
          const snapshot = buildSnapshot(selectWithin(request, request.radiusKm), selection);

          expect(getIds(listViewFixtures(findView(snapshot, selection)))).toEqual(
            getIds(selectWithin(selection.anchor, radiusKm)),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
