import { InputError } from '../InputError.js';
import { inferDateOrder, parseKickoffCells } from '../parsers/kickoffCells.js';
import { MATCH_STATUSES, type MatchStatus } from '../sourceMatch.js';
import {
  allowEmpty,
  createChoiceCell,
  createPatternCell,
  idCell,
  textCell,
} from './cellSchemas.js';
import { getCompetition, type Competition } from './competitions.js';
import { readDataTable } from './dataTable.js';

/** An operator's correction of one match. A null field keeps the source's value. */
export interface MatchOverride {
  lineNumber: number;
  competitionId: string;
  season: number;
  homeTeam: string;
  awayTeam: string;
  /** Needed only when the pairing occurs more than once in the season. */
  round: string | null;
  /** The date and the time are the stadium's, unless the time states a zone. */
  localDate: string | null;
  localTime: string | null;
  timeZone: string | null;
  status: MatchStatus | null;
  venue: string | null;
}

export const OVERRIDES_FILE_NAME = 'match-overrides.csv';

export function readOverrides(
  dataDirectory: string,
  competitions: Competition[],
): Promise<MatchOverride[]> {
  return readDataTable(
    dataDirectory,
    {
      fileName: OVERRIDES_FILE_NAME,
      isOptional: true,
      entries: {
        competition_id: idCell,
        season: createPatternCell(/^\d{4}(?:[-/]\d{2,4})?$/, 'a season such as 2026-27 or 2027'),
        home_team: textCell,
        away_team: textCell,
        round: allowEmpty(textCell),
        date: allowEmpty(textCell),
        time: allowEmpty(textCell),
        status: allowEmpty(createChoiceCell(MATCH_STATUSES)),
        venue: allowEmpty(textCell),
      },
      requiredColumns: ['competition_id', 'season', 'home_team', 'away_team'],
    },
    (row, lineNumber) => {
      if (!row.date && !row.time && !row.status && !row.venue) {
        throw new InputError('one of date, time, status and venue is required');
      }
      // Rows come and go, so one row's date does not prove the order of another's.
      const dateCell = row.date ?? '';
      return {
        lineNumber,
        competitionId: getCompetition(competitions, row.competition_id).id,
        season: Number(row.season.slice(0, 4)),
        homeTeam: row.home_team,
        awayTeam: row.away_team,
        round: row.round,
        ...parseKickoffCells(dateCell, row.time ?? '', inferDateOrder([dateCell])),
        status: row.status,
        venue: row.venue,
      };
    },
  );
}
