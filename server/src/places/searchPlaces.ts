import type { Schemas } from '../api.js';
import type { Queryable } from '../db/pool.js';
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
const MIN_CORRECTED_LENGTH = 4;
const MAX_CORRECTED_LENGTH = 40;
const MIN_LENGTH_FOR_TWO_EDITS = 9;
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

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

/** The single mistakes that selectPlacesBySpelling does not find by edit distance. */
function listSpellingVariants(name: string): string[] {
  const characters = [...name];
  const tail = characters.slice(1).join('');
  const transpositions = characters.slice(1).map((next, index) =>
    characters
      .toSpliced(index + 1, 1)
      .toSpliced(index, 0, next)
      .join(''),
  );
  const firstLetterEdits = LETTERS.flatMap((letter) => [letter + tail, letter + name]);
  return [...transpositions, ...firstLetterEdits, tail];
}

async function findBySpelling(database: Queryable, words: string[]): Promise<PlaceRow[]> {
  const name = words.join(' ');
  if (name.length < MIN_CORRECTED_LENGTH || name.length > MAX_CORRECTED_LENGTH) return [];
  const maxDistance = name.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  return selectPlacesBySpelling(database, name, maxDistance, listSpellingVariants(name));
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
