import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import type { Competition } from '../config/competitions.js';
import { InputError } from '../InputError.js';
import { parseFixtures, type SourceFile } from '../parsers/parseFixtures.js';
import { isUrl, MissingFileError, readSourceFile, UnreachableHostError } from './readSourceFile.js';
import {
  expandSourcePattern,
  getSeasonOfDate,
  splitIntoSeasons,
  type SeasonFixtures,
} from './seasons.js';

export interface SourceFixtures {
  sourceName: string;
  seasons: SeasonFixtures[];
  /** Seasons whose file does not exist. */
  missingSeasons: number[];
}

/** Reads a configured location. Resolves to null when the file does not exist. */
export type SourceReader = (location: string) => Promise<SourceFile | null>;

const MAX_SEASON_AGE = 8;

/** Returns the path of a URL below FIXTURE_SOURCE_DIRECTORY. */
function getMirrorPath(url: string): string {
  const { hostname, pathname } = new URL(url);
  const path = decodeURIComponent(pathname);
  if (hostname !== 'raw.githubusercontent.com') return join(hostname, path);
  const [, owner, repository = '', , ...segments] = path.split('/');
  const directory = repository.toLowerCase().replaceAll('_', '-');
  return join(owner === 'openfootball' ? owner : '', directory, ...segments);
}

export function createSourceReader(dataDirectory: string, mirrorDirectory?: string): SourceReader {
  if (mirrorDirectory !== undefined && !existsSync(mirrorDirectory)) {
    throw new InputError(`FIXTURE_SOURCE_DIRECTORY ${mirrorDirectory} does not exist`);
  }
  // A host that has never answered is not asked again, so a run without a network ends quickly.
  const isReachableByHost = new Map<string, boolean>();

  async function download(url: string): Promise<SourceFile> {
    const { host } = new URL(url);
    if (isReachableByHost.get(host) === false) throw new InputError(`${host} is unreachable`);
    try {
      const file = await readSourceFile(url);
      isReachableByHost.set(host, true);
      return file;
    } catch (error) {
      const hasAnswered = isReachableByHost.has(host) || !(error instanceof UnreachableHostError);
      isReachableByHost.set(host, hasAnswered);
      throw error;
    }
  }

  function read(location: string): Promise<SourceFile> {
    if (!isUrl(location)) return readSourceFile(resolve(dataDirectory, location));
    if (mirrorDirectory === undefined) return download(location);
    return readSourceFile(join(mirrorDirectory, getMirrorPath(location)));
  }

  return (location) =>
    read(location).catch((error: unknown) => {
      if (error instanceof MissingFileError) return null;
      throw error;
    });
}

/** Returns null when the first file is missing. Later files, such as knock-out rounds, may be. */
async function readSeason(competition: Competition, season: number, readFile: SourceReader) {
  const files: SourceFile[] = [];
  for (const pattern of competition.sourcePatterns) {
    const file = await readFile(expandSourcePattern(competition, pattern, season));
    if (file) files.push(file);
    else if (files.length === 0) return null;
  }
  return files.flatMap((file) => parseFixtures(file, competition.csvLayout));
}

interface SeasonSelection {
  now: Date;
  isLatestOnly?: boolean;
  /** The oldest season with a match still to be played, which can precede the current one. */
  unfinishedSeason?: number;
}

/** Reads the unfinished, the current and the next season or, with `isLatestOnly`, the newest that exists. */
export async function readConfiguredFixtures(
  competition: Competition,
  readFile: SourceReader,
  { now, isLatestOnly = false, unfinishedSeason = Infinity }: SeasonSelection,
): Promise<SourceFixtures> {
  const fixtures: SourceFixtures = {
    sourceName: competition.sourceName,
    seasons: [],
    missingSeasons: [],
  };
  if (competition.sourcePatterns.length === 0) return fixtures;

  const currentSeason = getSeasonOfDate(competition, now.toISOString());
  const hasSeasonToken = competition.sourcePatterns.some((pattern) => pattern.includes('season}'));
  const newestSeason = hasSeasonToken ? currentSeason + 1 : currentSeason;
  const oldestWithToken = isLatestOnly
    ? currentSeason - MAX_SEASON_AGE
    : Math.min(currentSeason, unfinishedSeason);
  const oldestSeason = hasSeasonToken ? oldestWithToken : currentSeason;
  for (let season = newestSeason; season >= oldestSeason; season -= 1) {
    const matches = await readSeason(competition, season, readFile);
    if (matches === null) {
      fixtures.missingSeasons.push(season);
      continue;
    }
    const seasons = hasSeasonToken
      ? [{ season, matches }]
      : splitIntoSeasons(competition, matches, now);
    fixtures.seasons.unshift(...seasons);
    if (isLatestOnly) break;
  }
  return fixtures;
}
