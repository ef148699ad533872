import { buildFixture, buildFixtureSet, FALMER, reviseFixture } from '../../test/builders';
import { listFixtures } from './fixtures';
import { applyTripUpdates, mergeFixtures } from './mergeFixtures';
import { createTripEntry } from './trip';

const original = buildFixture();
const revised = reviseFixture(original, { stadium: FALMER });

describe('mergeFixtures', () => {
  it.each([
    ['fixtureSet', revised, original],
    ['entries', original, revised],
  ])('keeps the later version of a match when it is in %s', (_, first, second) => {
    const fixtureSet = mergeFixtures(buildFixtureSet([first]), [createTripEntry(second)]);

    expect(listFixtures(fixtureSet, null)).toMatchObject([revised]);
  });

  it('leaves out a match whose later version is played', () => {
    const entry = createTripEntry(reviseFixture(original, { status: 'played' }));

    expect(mergeFixtures(buildFixtureSet([original]), [entry]).matches).toEqual([]);
  });

  it('keeps a match that was listed again after its entry became unlisted', () => {
    const entry = createTripEntry(original, false);

    expect(mergeFixtures(buildFixtureSet([revised]), [entry]).matches).toEqual([revised.match]);
  });
});

describe('applyTripUpdates', () => {
  it.each([
    ['the same version', original],
    ['another match', buildFixture({ id: 'other' })],
  ])('returns fixtureSet itself for an entry of %s', (_, fixture) => {
    const fixtureSet = buildFixtureSet([original]);

    expect(applyTripUpdates(fixtureSet, [createTripEntry(fixture)])).toBe(fixtureSet);
  });
});
