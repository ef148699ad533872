import { beforeAll, describe, expect, it } from 'vitest';
import type { Schemas } from '../../src/api.js';
import { setUpTestDatabase } from '../support/database.js';
import { seedDatabase } from '../support/seed.js';
import { setUpTestServer } from '../support/server.js';

const { pool, url } = setUpTestDatabase({ withGazetteer: true });
const api = setUpTestServer(url);

const searchPlaces = (q: string) => api.getBody<Schemas['Place'][]>('/v1/places', { q });

async function describeBestPlace(query: string): Promise<string> {
  const [place] = await searchPlaces(query);
  return `${place?.label}, ${place?.countryCode}`;
}

beforeAll(() =>
  seedDatabase(pool, {
    stadiums: [
      { id: 'st-james-park', lat: 54.9756, lon: -1.6217 },
      { id: 'afas-stadion', lat: 52.6128, lon: 4.7422 },
      { id: 'yankee-stadium', lat: 40.8296, lon: -73.9262 },
    ],
    matches: [
      { id: 'newcastle', stadium_id: 'st-james-park' },
      { id: 'alkmaar', stadium_id: 'afas-stadion' },
      { id: 'new-york', stadium_id: 'yankee-stadium' },
      { id: 'london' },
    ],
  }),
);

describe('GET /v1/places', () => {
  it('describes a place and the alternate name that matched', async () => {
    expect((await searchPlaces('Cologne'))[0]).toEqual({
      label: 'Köln',
      lat: 50.9333,
      lon: 6.95,
      region: 'North Rhine-Westphalia',
      country: 'Germany',
      countryCode: 'DE',
      matchedName: 'Cologne',
    });
  });

  it.each(['Roma', 'München'])('spells matchedName as "%s"', async (matchedName) => {
    expect((await searchPlaces(matchedName))[0]).toMatchObject({ matchedName });
  });

  it('gives no matchedName when the label matches', async () => {
    expect((await searchPlaces('New York'))[0]).toMatchObject({ matchedName: null });
  });

  it('prefers a city with matches to a larger namesake', async () => {
    expect(await describeBestPlace('Newcastle')).toBe('Newcastle upon Tyne, GB');
  });

  it('prefers a city to a small namesake near another town’s stadium', async () => {
    expect(await describeBestPlace('Bergen')).toBe('Bergen, NO');
  });

  it.each([
    ['York', 'York, GB'],
    ['Lund', 'Lund, SE'],
  ])(
    'prefers the name "%s" to the start of a metropolis’s alternate name',
    async (query, expected) => {
      expect(await describeBestPlace(query)).toBe(expected);
    },
  );

  it.each([
    ['London', 'London, GB'],
    ['lo', 'London, GB'],
    ['Paris', 'Paris, FR'],
    ['Madrid', 'Madrid, ES'],
    ['Frankfurt', 'Frankfurt am Main, DE'],
    ['Munich', 'Munich, DE'],
    ['Milan', 'Milan, IT'],
    ['New York', 'New York City, US'],
    ['Tokyo', 'Tokyo, JP'],
  ])('ranks the best-known place first for "%s"', async (query, expected) => {
    expect(await describeBestPlace(query)).toBe(expected);
  });

  it.each([
    ['München', 'Munich, DE'],
    ['Muenchen', 'Munich, DE'],
    ['Milano', 'Milan, IT'],
    ['Москва', 'Moscow, RU'],
    ['東京', 'Tokyo, JP'],
    ['dusseldorf', 'Düsseldorf, DE'],
    ['lodz', 'Łódź, PL'],
    ['brondby', 'Brøndbyvester, DK'],
    ['st etienne', 'Saint-Étienne, FR'],
  ])('finds the local or unaccented name "%s"', async (query, expected) => {
    expect(await describeBestPlace(query)).toBe(expected);
  });

  it.each([
    ['paris france', 'Paris, FR'],
    ['Paris, Texas, USA', 'Paris, US'],
    ['paris tx', 'Paris, US'],
    ['london can', 'London, CA'],
    ['newcastle south africa', 'Newcastle, ZA'],
    ['newcastle uk', 'Newcastle upon Tyne, GB'],
    ['münchen deutschland', 'Munich, DE'],
  ])('applies the country or region in "%s"', async (query, expected) => {
    expect(await describeBestPlace(query)).toBe(expected);
  });

  it.each([
    ['Manchster', 'Manchester, GB'],
    ['Barcelnoa', 'Barcelona, ES'],
    ['Madird', 'Madrid, ES'],
    ['Kiverpool', 'Liverpool, GB'],
    ['Dortmunt', 'Dortmund, DE'],
  ])('corrects "%s"', async (query, expected) => {
    expect(await describeBestPlace(query)).toBe(expected);
  });

  it.each(['100%', '__', 'zzzzqqqq', "'; --"])('finds nothing for "%s"', async (query) => {
    expect(await searchPlaces(query)).toEqual([]);
  });
});
