import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

export const GAZETTEER_FILE_URL = new URL('../../gazetteer/places.tsv.gz', import.meta.url);

/** Increment when normalizeName or the name weights change, so that databases load again. */
const DERIVATION_VERSION = 1;

export interface GazetteerPlace {
  id: number;
  name: string;
  /** Empty when unknown. */
  region: string;
  /** Empty unless alphabetic. */
  regionCode: string;
  countryCode: string;
  lat: number;
  lon: number;
  population: number;
  timeZone: string;
  isDistrict: boolean;
  alternateNames: string[];
}

export function formatGazetteerLine(place: GazetteerPlace): string {
  return [
    place.id,
    place.name,
    place.region,
    place.regionCode,
    place.countryCode,
    place.lat,
    place.lon,
    place.population,
    place.timeZone,
    Number(place.isDistrict),
    ...place.alternateNames,
  ].join('\t');
}

function parseGazetteerLine(line: string): GazetteerPlace {
  const fields = line.split('\t');
  const getField = (index: number) => fields[index] ?? '';
  return {
    id: Number(getField(0)),
    name: getField(1),
    region: getField(2),
    regionCode: getField(3),
    countryCode: getField(4),
    lat: Number(getField(5)),
    lon: Number(getField(6)),
    population: Number(getField(7)),
    timeZone: getField(8),
    isDistrict: getField(9) === '1',
    alternateNames: fields.slice(10),
  };
}

export function readGazetteer(): GazetteerPlace[] {
  return gunzipSync(readFileSync(GAZETTEER_FILE_URL))
    .toString()
    .split('\n')
    .map(parseGazetteerLine);
}

export function getGazetteerVersion(): string {
  const digest = createHash('sha256').update(readFileSync(GAZETTEER_FILE_URL)).digest('hex');
  return `${DERIVATION_VERSION}-${digest}`;
}
