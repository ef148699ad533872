import { findQueryRange, matchesQuery } from './textMatch';

describe('matchesQuery', () => {
  it.each([
    ['dusseldorf', 'Düsseldorf'],
    ['lodz', 'Łódź'],
    ['brondby', 'Brøndby'],
    ['istanbul', 'İstanbul'],
    ['paris france', 'Paris, France'],
    ["St James' Park", 'St James’ Park'],
  ])('finds "%s" in "%s"', (query, text) => {
    expect(matchesQuery([text], query)).toBe(true);
  });

  it.each(['100%', '.*', 'paris texas'])('does not find "%s" in "Paris, France"', (query) => {
    expect(matchesQuery(['Paris, France'], query)).toBe(false);
  });
});

describe('findQueryRange', () => {
  it('indexes the original text when folding changes its length', () => {
    expect(findQueryRange('Preußen Münster', 'munster')).toEqual({ startIndex: 8, endIndex: 15 });
  });

  it.each(['bochum', ' '])('is null for "%s" in "Münster"', (query) => {
    expect(findQueryRange('Münster', query)).toBeNull();
  });
});
