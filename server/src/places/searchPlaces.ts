import type { Schemas } from '../api.js';
import type { Queryable } from '../db/pool.js';
import { buildSpellingParameters } from '../text/spelling.js';
import { splitQueryWords } from '../text/splitWords.js';
import { findCountryCodes, getCountryName } from './countries.js';
import {
  selectPlacesByPrefix,
  selectPlacesByShortPrefix,
  selectPlacesBySpelling,
  selectPlacesInArea,
  type PlaceRow,
} from './queries.js';

const MAX_SHORT_PREFIX_LENGTH = 3;
const MAX_AREA_WORD_COUNT = 3;

function findByPrefix(database: Queryable, words: string[]): Promise<PlaceRow[]> {
  const prefix = words.join(' ');
  return prefix.length <= MAX_SHORT_PREFIX_LENGTH
    ? selectPlacesByShortPrefix(database, prefix)
    : selectPlacesByPrefix(database, prefix);
}

/** Reads the last words as a country or region: "paris france", "paris tx". */
async function findInArea(database: Queryable, words: string[]): Promise<PlaceRow[]> {
  const minSplitIndex = Math.max(1, words.length - MAX_AREA_WORD_COUNT);
  for (let splitIndex = words.length - 1; splitIndex >= minSplitIndex; splitIndex--) {
    const name = words.slice(0, splitIndex).join(' ');
    const area = words.slice(splitIndex).join(' ');
    const rows = await selectPlacesInArea(database, name, area, findCountryCodes(area));
    if (rows.length > 0) return rows;
  }
  return [];
}

async function findBySpelling(database: Queryable, words: string[]): Promise<PlaceRow[]> {
  const parameters = buildSpellingParameters(words.join(' '));
  return parameters ? selectPlacesBySpelling(database, ...parameters) : [];
}

export async function searchPlaces(
  database: Queryable,
  query: string,
): Promise<Schemas['Place'][]> {
  // In "Paris, Texas, USA" the first two parts identify the place.
  const words = splitQueryWords(query.split(',').slice(0, 2).join(' '));
  if (words.length === 0) return [];

  for (const findPlaces of [findByPrefix, findInArea, findBySpelling]) {
    const rows = await findPlaces(database, words);
    if (rows.length > 0) {
      return rows.map((row) => ({ ...row, country: getCountryName(row.countryCode) }));
    }
  }
  return [];
}
