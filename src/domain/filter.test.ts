import { buildCustomFilter, buildFilter } from '../../test/builders';
import { advanceFilter, createDefaultFilter } from './filter';

describe('createDefaultFilter', () => {
  it('is today through today + 6, 100 km and all competitions', () => {
    expect(createDefaultFilter('2027-03-25')).toMatchObject({
      preset: 'd7',
      startDate: '2027-03-25',
      endDate: '2027-03-31',
      radiusKm: 100,
      competitionIds: [],
    });
  });
});

describe('advanceFilter on 2027-01-20', () => {
  it.each([
    ['recomputes a preset', buildFilter({ preset: 'd14' }), ['d14', '2027-01-20', '2027-02-02']],
    [
      'keeps a future range',
      buildCustomFilter('2027-02-01', '2027-02-03'),
      ['custom', '2027-02-01', '2027-02-03'],
    ],
    [
      'clamps a range that ends today',
      buildCustomFilter('2027-01-15', '2027-01-20'),
      ['custom', '2027-01-20', '2027-01-20'],
    ],
    [
      'resets an expired range',
      buildCustomFilter('2027-01-15', '2027-01-19'),
      ['d7', '2027-01-20', '2027-01-26'],
    ],
  ])('%s', (_, filter, [preset, startDate, endDate]) => {
    const otherFields = { radiusKm: 250, competitionIds: ['la-liga'] };

    expect(advanceFilter({ ...filter, ...otherFields }, '2027-01-20')).toMatchObject({
      preset,
      startDate,
      endDate,
      ...otherFields,
    });
  });
});
