import { buildFixture, buildFixtureSet, FALMER, reviseFixture } from '../../test/builders';
import { listFixtures } from './fixtures';
import { mergeFixtures } from './mergeFixtures';

describe('mergeFixtures', () => {
  const original = buildFixture();
  const revised = reviseFixture(original, { stadium: FALMER });

  it.each([
    ['fixtureSet', revised, original],
    ['fixtures', original, revised],
  ])('keeps the later version of a match when it is in %s', (_, first, second) => {
    expect(listFixtures(mergeFixtures(buildFixtureSet([first]), [second]), null)).toMatchObject([
      revised,
    ]);
  });

  it('leaves out a match whose later version is played', () => {
    const played = reviseFixture(original, { status: 'played' });

    expect(mergeFixtures(buildFixtureSet([original]), [played]).matches).toEqual([]);
  });
});
