import * as fc from 'fast-check';

/** The same cases run every time. */
export const PROPERTY_OPTIONS = { seed: 20270113, numRuns: 200 };

const createRangeArbitrary = (min: number, max: number) =>
  fc.integer({ min: min * 1e4, max: max * 1e4 }).map((value) => value / 1e4);

/** Two thirds of the latitudes are near a pole, and of the longitudes near the antimeridian. */
export const coordinatesArbitrary = fc.record({
  lat: fc.oneof(
    createRangeArbitrary(-90, 90),
    createRangeArbitrary(87, 90),
    createRangeArbitrary(-90, -87),
  ),
  lon: fc.oneof(
    createRangeArbitrary(-180, 180),
    createRangeArbitrary(178, 180),
    createRangeArbitrary(-180, -178),
  ),
});

/** Santiago, Havana, Beirut, Cairo and the Azores change their clocks at midnight. */
export const timeZoneArbitrary = fc.constantFrom(
  'America/Santiago',
  'America/Havana',
  'Asia/Beirut',
  'Africa/Cairo',
  'Atlantic/Azores',
  'Europe/London',
  'Europe/Berlin',
  'America/New_York',
  'America/St_Johns',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

export const dateArbitrary = fc
  .integer({ min: 1, max: 730 })
  .map((dayOfYear) => new Date(Date.UTC(2027, 0, dayOfYear)).toISOString().slice(0, 10));
