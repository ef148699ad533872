import { createAnchorData, createAreaData, createPinData, formatMapLabel } from './overlayData';

describe('formatMapLabel', () => {
  it.each(['St James’ Park', 'Stadion Miejski w Łodzi', 'Şükrü Saracoğlu', 'Sân Mỹ Đình'])(
    'keeps %s',
    (name) => {
      expect(formatMapLabel(name)).toBe(name);
    },
  );

  it('composes a combining accent, which has no glyph of its own', () => {
    expect(formatMapLabel('Bernabe\u0301u')).toBe('Bernabéu');
  });

  it('removes characters outside the bundled ranges', () => {
    expect(formatMapLabel('味の素 Ajinomoto 🏟 Stadium')).toBe('Ajinomoto Stadium');
  });
});

describe('createPinData', () => {
  const PIN = { stadiumId: 'oaka', name: 'OAKA ΟΑΚΑ', lat: 38.04, lon: 23.79, matchCount: 2 };

  it('puts longitude before latitude', () => {
    expect(createPinData([PIN]).features[0]?.geometry).toEqual({
      type: 'Point',
      coordinates: [23.79, 38.04],
    });
  });

  it('labels a pin with the drawable part of its name', () => {
    expect(createPinData([PIN]).features[0]?.properties?.label).toBe('OAKA');
  });
});

it('draws neither circle nor anchor without an area', () => {
  expect([...createAreaData(null).features, ...createAnchorData(null).features]).toEqual([]);
});
