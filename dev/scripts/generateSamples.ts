import { readFileSync } from 'node:fs';
import path from 'node:path';

import { format } from 'date-fns';

import { runCommand } from '../../server/src/cli/runCommand';
import { loadConfig } from '../../server/src/config';
import { createPool, type Queryable } from '../../server/src/db/pool';
import { runInTransaction } from '../../server/src/db/runInTransaction';
import { parseCsvTable } from '../../server/src/import/parsers/csvTable';
import { rebuildSearchIndex } from '../../server/src/search/rebuildSearchIndex';
import {
  divideIntoLeagues,
  generateSampleSeason,
  type SampleLeague,
  type SampleMatch,
} from './sampleSeason';

const SAMPLE_SOURCE_NAME = 'Sample fixtures';
const COMPETITIONS_PATH = path.join(__dirname, '../../server/data/competitions.csv');

/** From the file, because the database does not store a competition's gender. Top tier first. */
function readLeagueCompetitions() {
  const columns = { id: ['id'], code: ['association_code'], tier: ['tier'], gender: ['gender'] };
  return parseCsvTable(readFileSync(COMPETITIONS_PATH, 'utf8'), columns, ['id'])
    .rows.map(({ values }) => values)
    .filter(({ tier }) => tier !== '')
    .sort((a, b) => Number(a.tier) - Number(b.tier));
}

async function hasUpcomingMatch(client: Queryable): Promise<boolean> {
  const { rows } = await client.query('SELECT FROM matches WHERE kickoff_utc > now() LIMIT 1');
  return rows.length > 0;
}

/** The catalog does not say in which division a club plays, so stadium capacity decides. */
async function selectLeagues(client: Queryable): Promise<SampleLeague[]> {
  const competitions = readLeagueCompetitions();
  const { rows } = await client.query<{ code: string; gender: string; clubIds: string[] }>(
    `SELECT association_code AS code, gender,
       array_agg(clubs.id ORDER BY capacity DESC NULLS LAST, clubs.id) AS "clubIds"
     FROM clubs JOIN stadiums ON stadiums.id = home_stadium_id
     WHERE clubs.origin = 'project'
     GROUP BY association_code, gender`,
  );
  return rows.flatMap(({ code, gender, clubIds }) => {
    const competitionIds = competitions
      .filter((competition) => competition.code === code && competition.gender === gender)
      .map(({ id }) => id);
    return divideIntoLeagues(competitionIds, clubIds);
  });
}

async function writeLeague(client: Queryable, league: SampleLeague, matches: SampleMatch[]) {
  await client.query(`DELETE FROM matches WHERE competition_id = $1 AND id LIKE 'sample-%'`, [
    league.id,
  ]);
  await client.query('UPDATE competitions SET is_sample = true, source_name = $2 WHERE id = $1', [
    league.id,
    SAMPLE_SOURCE_NAME,
  ]);
  await client.query('UPDATE clubs SET league_id = $1 WHERE id = ANY($2)', [
    league.id,
    league.clubIds,
  ]);
  await client.query(
    `INSERT INTO matches (id, competition_id, home_club_id, away_club_id, stadium_id, kickoff_utc,
       kickoff_confirmed, has_kickoff_time, stadium_utc_offset_minutes, status, round_name,
       updated_at)
     SELECT sample.id, "competitionId", "homeClubId", "awayClubId", stadiums.id, kickoff_utc,
       "localTime" IS NOT NULL, "localTime" IS NOT NULL,
       extract(epoch FROM kickoff_local - (kickoff_utc AT TIME ZONE 'UTC')) / 60,
       'scheduled', "roundName", now()
     FROM json_to_recordset($1) AS sample (id text, "competitionId" text, "homeClubId" text,
       "awayClubId" text, "roundName" text, "localDate" date, "localTime" time)
     JOIN clubs ON clubs.id = "homeClubId"
     JOIN stadiums ON stadiums.id = home_stadium_id,
     LATERAL (SELECT "localDate" + coalesce("localTime", '12:00')) AS wall_clock (kickoff_local),
     LATERAL (SELECT kickoff_local AT TIME ZONE time_zone) AS instant (kickoff_utc)`,
    [JSON.stringify(matches)],
  );
}

/** Does nothing while any match is upcoming. The first real import deletes what this writes. */
runCommand(async () => {
  const pool = createPool(loadConfig().databaseUrl);
  try {
    if (await hasUpcomingMatch(pool)) return;

    const today = format(new Date(), 'yyyy-MM-dd');
    let matchCount = 0;
    await runInTransaction(pool, async (client) => {
      for (const league of await selectLeagues(client)) {
        const matches = generateSampleSeason(league, today);
        await writeLeague(client, league, matches);
        matchCount += matches.length;
      }
      await rebuildSearchIndex(client);
    });
    console.log(`Generated ${matchCount} sample fixtures. The first real import replaces them.`);
  } finally {
    await pool.end();
  }
});
