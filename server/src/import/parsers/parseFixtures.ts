import { InputError, runInFile } from '../InputError.js';
import type { SourceMatch } from '../sourceMatch.js';
import { DEFAULT_CSV_LAYOUT, parseFixtureCsv, type CsvLayout } from './fixtureCsv.js';
import { parseFootballTxt } from './footballTxt.js';
import { parseIcs } from './ics.js';
import { mergeRepeatedMatches } from './mergeRepeatedMatches.js';

export interface SourceFile {
  /** A path or URL. */
  location: string;
  text: string;
}

/** A line with `date` and `home` as delimited cells, in either order. */
const CSV_HEADER_PATTERN = /^(?!\s*[#=▪])(?=.*[,;\t])(?=.*date)(?=.*home)/im;
const HEADER_SEARCH_LENGTH = 2000;

function parseByFormat({ location, text }: SourceFile, layout: CsvLayout): SourceMatch[] {
  const start = text.trimStart().slice(0, HEADER_SEARCH_LENGTH);
  if (start === '') throw new InputError('the file is empty');
  if (/^<(?:!doctype|html|\?xml)|^\{|^\[\s*\{/i.test(start)) {
    throw new InputError('the file is HTML, XML or JSON; expected Football.TXT, ICS or CSV');
  }
  if (/^BEGIN:VCALENDAR/i.test(start) || /\.ics(?:\?|$)/i.test(location)) return parseIcs(text);
  const isCsv = /[.=][ct]sv(?:[?&]|$)/i.test(location) || CSV_HEADER_PATTERN.test(start);
  return isCsv ? parseFixtureCsv(text, layout) : parseFootballTxt(text);
}

/** Parses a fixture file in the format that its extension or its first lines show. */
export function parseFixtures(file: SourceFile, layout = DEFAULT_CSV_LAYOUT): SourceMatch[] {
  return runInFile(file.location, () => mergeRepeatedMatches(parseByFormat(file, layout)));
}
