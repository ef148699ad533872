import fc from 'fast-check';
import { expect, it } from 'vitest';
import { InputError } from '../../src/import/InputError.js';
import { parseFootballTxt } from '../../src/import/parsers/footballTxt.js';
import { getSourceKickoff } from '../../src/import/sourceMatch.js';

const SEASON_TEXT = `= League 2026/27
# Matches 5
▪ Matchday 1
  Sat Dec 26 2026
    15:00  North FC  v 1. FC Süd 05 (GER)  4-3 pen. 1-1 a.e.t. (1-1, 0-1)
             (One 10'(p);
              Two 90+2')
           West  3-0 (2-0)  East  @ North Park, London
  Sun Jan 3
    13:00 UTC-6  East - West  [postponed]
<!-- note -->
▪ 8. Round (datum TBC)
    --:--  N.N. v N.N.
(50) 16.1.27 @ Leeds  North FC v West
`;

const SYNTAX_TOKENS = [...'()[]@#=▪|:-.,\n\r\t 019', ' v ', '1-0', '<!--', '-->', 'Jan ', 'UTC+'];

const insertion = fc.oneof(
  fc.constantFrom(...SYNTAX_TOKENS),
  fc.string({ unit: 'binary', maxLength: 5 }),
  // Long runs of syntax are what makes a regular expression backtrack.
  fc
    .tuple(fc.array(fc.constantFrom(...SYNTAX_TOKENS), { maxLength: 3 }), fc.nat(150))
    .map(([tokens, count]) => tokens.join('').repeat(count)),
);

const mutatedText = fc
  .array(fc.tuple(fc.nat(SEASON_TEXT.length), fc.nat(12), insertion), {
    minLength: 1,
    maxLength: 6,
  })
  .map((edits) =>
    edits.reduce(
      (text, [index, deleteCount, inserted]) =>
        text.slice(0, index) + inserted + text.slice(index + deleteCount),
      SEASON_TEXT,
    ),
  );

it('returns valid rows or a line-numbered error for mutated input', () => {
  fc.assert(
    fc.property(mutatedText, (text) => {
      let matches;
      try {
        matches = parseFootballTxt(text);
      } catch (error) {
        expect(error).toBeInstanceOf(InputError);
        expect(String(error)).toMatch(/^Error: line \d+: /);
        return;
      }
      for (const match of matches) {
        expect([match.homeTeam, match.awayTeam]).not.toContain('');
        expect(getSourceKickoff(match, 'Europe/London')?.isValid).not.toBe(false);
      }
    }),
    { seed: 2027, numRuns: 5000 },
  );
});
