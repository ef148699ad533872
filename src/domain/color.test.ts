import * as fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../test/arbitraries';
import { calculateContrast, ensureContrast, mixColors } from './color';

describe('calculateContrast', () => {
  it.each([
    ['#000000', '#ffffff', 21],
    ['#ffffff', '#767676', 4.54],
    ['#ff0000', '#ffffff', 4.0],
  ])('gives the WCAG ratio of %s and %s', (first, second, expectedRatio) => {
    expect(calculateContrast(first, second)).toBeCloseTo(expectedRatio, 2);
  });
});

describe('mixColors', () => {
  it('pads each channel to two digits', () => {
    expect(mixColors('#000000', '#1000ff', 0.5)).toBe('#080080');
  });
});

describe('ensureContrast', () => {
  it('makes white text readable on any club colour', () => {
    const colorArbitrary = fc
      .nat(0xffffff)
      .map((value) => `#${value.toString(16).padStart(6, '0')}`);

    fc.assert(
      fc.property(colorArbitrary, (color) => {
        expect(
          calculateContrast(ensureContrast(color, '#14181c', '#ffffff'), '#ffffff'),
        ).toBeGreaterThanOrEqual(4.5);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
