// Writes gazetteer/places.tsv.gz from a GeoNames export; see gazetteer/README.md.
import { readFileSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import { formatGazetteerLine, GAZETTEER_FILE_URL } from '../src/places/gazetteerFile.js';
import { normalizeName } from '../src/text/normalizeName.js';
import { transcribeUmlauts } from '../src/text/transcribeUmlauts.js';

const MIN_POPULATION_FOR_ALTERNATE_NAMES = 15_000;
/** Historical, abandoned and destroyed places. */
const EXCLUDED_FEATURE_CODES = new Set(['PPLH', 'PPLQ', 'PPLW']);

/**
 * Keeps one spelling per normalised name: the plain one ("Roma", not Hungarian "Róma"), unless a
 * transcription shows that the name has an umlaut ("München", because of "Muenchen").
 */
function selectAlternateNames(primaryName: string, alternateNames: string[]): string[] {
  function rankSpelling(name: string): number {
    if (/^[ -~]+$/.test(name)) return 1;
    const transcription = transcribeUmlauts(name);
    return /^[ -~]+$/.test(transcription) && alternateNames.includes(transcription) ? 2 : 0;
  }

  const spellings = new Map<string, string>();
  for (const name of alternateNames) {
    // GeoNames writes its machine transliterations in lower case.
    if (/^[a-z]/.test(name)) continue;
    const normalizedName = normalizeName(name);
    const previous = spellings.get(normalizedName);
    if (previous === undefined || rankSpelling(name) > rankSpelling(previous)) {
      spellings.set(normalizedName, name);
    }
  }
  spellings.delete(normalizeName(primaryName));
  spellings.delete('');
  return [...spellings.values()];
}

function readTsv(path: string): ((index: number) => string)[] {
  const rows = parse(readFileSync(path), { delimiter: '\t', quote: false, skip_empty_lines: true });
  return rows.map((row) => (index) => row[index] ?? '');
}

const [citiesPath, regionsPath] = process.argv.slice(2);
if (!citiesPath || !regionsPath) {
  throw new Error('Usage: npm run build:gazetteer -- <cities500.txt> <admin1CodesASCII.txt>');
}

const regionNames = new Map(readTsv(regionsPath).map((getField) => [getField(0), getField(1)]));
const lines: string[] = [];
for (const getField of readTsv(citiesPath)) {
  const name = getField(1);
  const featureCode = getField(7);
  const countryCode = getField(8);
  const regionCode = getField(10);
  const population = Number(getField(14));
  if (EXCLUDED_FEATURE_CODES.has(featureCode)) continue;
  lines.push(
    formatGazetteerLine({
      id: Number(getField(0)),
      name,
      region: regionNames.get(`${countryCode}.${regionCode}`) ?? '',
      regionCode: /^[A-Z]+$/.test(regionCode) ? regionCode : '',
      countryCode,
      lat: Number(Number(getField(4)).toFixed(4)),
      lon: Number(Number(getField(5)).toFixed(4)),
      population,
      timeZone: getField(17),
      isDistrict: featureCode === 'PPLX',
      alternateNames:
        population >= MIN_POPULATION_FOR_ALTERNATE_NAMES
          ? selectAlternateNames(name, getField(3).split(','))
          : [],
    }),
  );
}
writeFileSync(GAZETTEER_FILE_URL, gzipSync(lines.join('\n'), { level: 9 }));
console.log(`Wrote ${lines.length} places`);
