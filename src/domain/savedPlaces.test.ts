import { buildAnchor, buildSavedPlaces, LONDON, MADRID } from '../../test/builders';
import { insertPlace, movePlace, removePlace, validatePlaceLabel } from './savedPlaces';

const PLACES = buildSavedPlaces(LONDON, MADRID, buildAnchor('Porto', 41.15, -8.61));

describe('validatePlaceLabel', () => {
  it.each([
    ['only spaces', '  ', 'empty'],
    ['one character', 'A', null],
    ['60 characters between spaces', ` ${'a'.repeat(60)} `, null],
    ['60 emoji', '🏟'.repeat(60), null],
    ['61 characters', 'a'.repeat(61), 'tooLong'],
  ])('judges %s', (_, label, expectedError) => {
    expect(validatePlaceLabel(label)).toBe(expectedError);
  });
});

describe('insertPlace', () => {
  it('keeps one entry for a position that is saved under another name', () => {
    expect(insertPlace(PLACES, { ...PLACES[0], id: 'new', label: 'Home' })).toEqual(PLACES);
  });

  it('undoes removePlace', () => {
    expect(insertPlace(removePlace(PLACES, 'madrid'), PLACES[1])).toEqual(PLACES);
  });
});

describe('movePlace', () => {
  it('renumbers sortIndex', () => {
    expect(movePlace(PLACES, 0, 2).map(({ id, sortIndex }) => [id, sortIndex])).toEqual([
      ['madrid', 0],
      ['porto', 1],
      ['london', 2],
    ]);
  });
});
