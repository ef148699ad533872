import { expect, it } from 'vitest';
import { parseFootballTxt } from '../../src/import/parsers/footballTxt.js';
import { findPlaceholderMatches } from '../../src/import/resolve/placeholders.js';
import { buildSeason } from './support.js';

const UNMOVED_MATCHES = ['Feb 6 15:00  A v B', 'C v D', 'E v F'];

/** Returns the home teams of the placeholders in `lines`, which precede rounds at 15:00. */
function findPlaceholderTeams(lines: string[], uniformRoundCount: number): string[] {
  const uniformRounds = Array.from({ length: uniformRoundCount }, (_, index) => [
    `▪ Round ${index + 2}`,
    `Mar ${index + 1} 15:00  W v X`,
    'Y v Z',
  ]);
  const matches = parseFootballTxt(buildSeason('▪ Round 1', ...lines, ...uniformRounds.flat()));
  return [...findPlaceholderMatches(matches)]
    .filter((match) => match.round === 'Round 1')
    .map((match) => match.homeTeam);
}

it('finds the matches left at the default time after one has moved', () => {
  expect(findPlaceholderTeams([...UNMOVED_MATCHES, 'Feb 7 14:00  G v H'], 3)).toEqual([
    'A',
    'C',
    'E',
  ]);
});

it('infers no default time from two simultaneous final rounds', () => {
  expect(findPlaceholderTeams([...UNMOVED_MATCHES, 'Feb 7 14:00  G v H'], 2)).toEqual([]);
});

it('finds none in a round that television has spread out', () => {
  expect(findPlaceholderTeams([...UNMOVED_MATCHES, '17:30  G v H', '20:00  I v J'], 3)).toEqual([]);
});

it('finds a midweek round that is uniform except for a match moved to another date', () => {
  const lines = ['Feb 3 20:00  A v B', 'C v D', 'E v F', 'Apr 21 19:45  G v H'];

  expect(findPlaceholderTeams(lines, 3)).toEqual(['A', 'C', 'E']);
});

it('infers no default time from rounds without times', () => {
  const untimedRounds = [2, 3, 4].flatMap((day) => [
    `▪ Round ${day}`,
    `Mar ${day}`,
    'W v X',
    'Y v Z',
  ]);
  const lines = [...UNMOVED_MATCHES, 'Feb 7 14:00  G v H', ...untimedRounds];

  expect(findPlaceholderTeams(lines, 0)).toEqual([]);
});

it('finds none at a time other than the default', () => {
  const lines = ['Feb 3 19:45  A v B', 'C v D', 'E v F', '20:00  G v H'];

  expect(findPlaceholderTeams(lines, 3)).toEqual([]);
});
