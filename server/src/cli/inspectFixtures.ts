import { IANAZone } from 'luxon';
import { parseArguments, parseDateOrder, resolveLocation } from '../import/commandSupport.js';
import { getCompetition, readCompetitions } from '../import/config/competitions.js';
import { DEFAULT_DATA_DIRECTORY } from '../import/config/dataTable.js';
import { InputError } from '../import/InputError.js';
import { DEFAULT_CSV_LAYOUT } from '../import/parsers/fixtureCsv.js';
import { parseFixtures } from '../import/parsers/parseFixtures.js';
import { summarizeMatch } from '../import/sourceMatch.js';
import { readSourceFile } from '../import/sources/readSourceFile.js';
import { runCommand } from './runCommand.js';

const USAGE =
  'Usage: inspect:fixtures <path or URL> (--time-zone <zone> | --competition <id>) [--date-order dmy|mdy]';

await runCommand(async () => {
  const { values, positionals } = parseArguments(USAGE, {
    allowPositionals: true,
    options: {
      'time-zone': { type: 'string' },
      competition: { type: 'string' },
      'date-order': { type: 'string' },
    },
  });
  const competition = values.competition
    ? getCompetition(await readCompetitions(DEFAULT_DATA_DIRECTORY), values.competition)
    : undefined;
  const timeZone = values['time-zone'] ?? competition?.timeZone;
  const [location] = positionals;
  if (!location || positionals.length > 1 || !timeZone) throw new InputError(USAGE);
  if (!IANAZone.isValidZone(timeZone)) {
    throw new InputError(`--time-zone must be an IANA time zone, received "${timeZone}"`);
  }

  const layout = competition?.csvLayout ?? DEFAULT_CSV_LAYOUT;
  const dateOrder = parseDateOrder(values['date-order']) ?? layout.dateOrder;
  const file = await readSourceFile(resolveLocation(location));
  const matches = parseFixtures(file, { ...layout, dateOrder });
  const summaries = matches.map((match) => summarizeMatch(match, timeZone));
  console.log(JSON.stringify(summaries, null, 2));
});
