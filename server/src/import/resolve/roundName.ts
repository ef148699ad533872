/** Applied in order to the round as the source writes it. */
const REWRITES: [RegExp, string][] = [
  [/\s*\([^)]*\btb[acd]\b[^)]*\)/i, ''],
  [
    /^(?:regular season|1st phase|league(?: phase| stage)?)(?: -|,) (?:matchday )?(\d+)$/i,
    'Round $1',
  ],
  [
    /^(?:round |week |matchweek |gameweek |spieltag |jornada |第)?(\d+)(?:\. (?:round|runde|spieltag)|節|\.0)?$/i,
    'Round $1',
  ],
  [/^(\d+)回戦$/, 'Round $1'],
  [/^(\d+)\. Vorrunde$/, 'Qualifying round $1'],
  [/^(?:ラウンド16|Achtelfinale)$/, 'Round of 16'],
  [/^(?:準々決勝|Viertelfinale)$|\bquarter[- ]?finals?\b/i, 'Quarter-finals'],
  [/^(?:準決勝|Halbfinale)$|\bsemi[- ]?finals?\b/i, 'Semi-finals'],
  [/^(?:決勝戦?|finale?)$/i, 'Final'],
  [/^Playoff-Runde$/, 'Play-offs'],
  [/^Finals, /, ''],
  [/^matchday (\d+)(?: of \d+)?$/i, 'Matchday $1'],
];

/** Returns the round in English. A numbered round is `Matchday N` in a league, `Round N` in a cup. */
export function normalizeRoundName(round: string, isLeague: boolean): string {
  const name = REWRITES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    round.normalize('NFKC').replace(/\s+/g, ' '),
  );
  return isLeague ? name.replace(/^Round (\d+)$/, 'Matchday $1') : name;
}

/** True when the last part of `roundName`, as in `Playoffs, Final`, is one of `neutralRounds`. */
export function isNeutralRound(roundName: string | null, neutralRounds: string[]): boolean {
  const lastPart = roundName?.split(', ').at(-1)?.toLowerCase();
  return neutralRounds.some((neutralRound) => neutralRound.toLowerCase() === lastPart);
}
