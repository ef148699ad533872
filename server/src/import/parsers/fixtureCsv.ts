import { InputError, runAtLine } from '../InputError.js';
import { UNDECIDED_VENUE, type MatchStatus, type SourceMatch } from '../sourceMatch.js';
import { parseCsvTable, type CsvColumns } from './csvTable.js';
import { inferDateOrder, parseKickoffCells, type DateOrder } from './kickoffCells.js';
import { isUndecided, matchStatusPrefix } from './statusText.js';

const DEFAULT_COLUMNS = {
  date: ['date', 'match_date', 'local_date'],
  time: ['time', 'kickoff', 'kickoff_time', 'start_time', 'local_time', 'ko'],
  home_team: ['home_team', 'home', 'team_1'],
  away_team: ['away_team', 'away', 'team_2'],
  venue: ['venue', 'venue_name', 'stadium', 'stadium_name', 'ground', 'location'],
  round: ['round', 'matchday', 'round_number'],
  status: ['status'],
  score: ['score', 'result', 'ft'],
};

type FixtureField = keyof typeof DEFAULT_COLUMNS;

/** How one source differs from the default layout. */
export interface CsvLayout {
  columns: Partial<CsvColumns<FixtureField>>;
  dateOrder: DateOrder | null;
  /** The source names every decided venue, so an empty cell does not mean the home ground. */
  isEmptyVenueUndecided: boolean;
}

export const DEFAULT_CSV_LAYOUT: CsvLayout = {
  columns: {},
  dateOrder: null,
  isEmptyVenueUndecided: false,
};

function parseStatus({ status, score }: Record<FixtureField, string>): MatchStatus {
  const statedStatus = isUndecided(status) ? 'scheduled' : matchStatusPrefix(status);
  if (statedStatus === null) {
    throw new InputError(`status "${status}" must be scheduled, postponed, cancelled or played`);
  }
  if (statedStatus !== 'scheduled') return statedStatus;
  return /\d\s*[-–:]\s*\d/.test(score) ? 'played' : (matchStatusPrefix(score) ?? 'scheduled');
}

export function parseFixtureCsv(text: string, layout: CsvLayout): SourceMatch[] {
  const columns = { ...DEFAULT_COLUMNS };
  for (const field of Object.keys(columns) as FixtureField[]) {
    columns[field] = [...(layout.columns[field] ?? []), ...columns[field]];
  }
  const { rows, presentFields } = parseCsvTable(text, columns, ['date', 'home_team', 'away_team']);
  const dateOrder = layout.dateOrder ?? inferDateOrder(rows.map(({ values }) => values.date));
  const emptyVenue =
    layout.isEmptyVenueUndecided && presentFields.has('venue') ? UNDECIDED_VENUE : null;

  return rows.map(({ lineNumber, values }) =>
    runAtLine(lineNumber, () => {
      if (values.home_team === '' || values.away_team === '') {
        throw new InputError(
          'home_team and away_team are required; write TBC for an undecided team',
        );
      }
      return {
        lineNumber,
        homeTeam: values.home_team,
        awayTeam: values.away_team,
        ...parseKickoffCells(values.date, values.time, dateOrder),
        isProvisional: /\p{L}/u.test(values.status) && isUndecided(values.status),
        status: parseStatus(values),
        round: values.round || null,
        venue: values.venue || emptyVenue,
      };
    }),
  );
}
