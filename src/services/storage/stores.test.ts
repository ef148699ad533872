import {
  buildCustomFilter,
  buildFilter,
  buildFixture,
  buildSavedPlaces,
  buildSnapshot,
  LONDON,
  MADRID,
  NOW,
  TODAY,
} from '../../../test/builders';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { createTripEntry } from '../../domain/trip';
import { DEFAULT_SETTINGS } from './storedValues';
import { loadStores } from './stores';

const VALUES = {
  settings: { theme: 'dark', unit: 'mi', analyticsEnabled: false, locationPrompted: true },
  anchors: { active: LONDON, lastPlace: LONDON, followsDevice: false },
  filter: buildFilter({ radiusKm: 250 }),
  places: buildSavedPlaces(LONDON, MADRID),
  recentSearches: [{ id: '1', query: 'madrid', createdAt: NOW }],
  trip: [createTripEntry(buildFixture())],
  driveTimes: { route: 25 },
  snapshot: buildSnapshot([buildFixture()]),
};

let storage;
let onSaveFailure;

const openStores = () => loadStores(storage, TODAY, onSaveFailure);

async function readValues() {
  const entries = Object.entries(await openStores());
  return Object.fromEntries(entries.map(([name, store]) => [name, store.getState()]));
}

function overwriteValue(key: string, value: unknown, version = 1): void {
  storage.values.set(key, JSON.stringify({ version, value }));
}

beforeEach(async () => {
  storage = createMemoryStorage();
  onSaveFailure = jest.fn();
  const stores = await openStores();
  for (const [name, value] of Object.entries(VALUES)) await stores[name].update(() => value);
});

describe('reading', () => {
  it('restores every value', async () => {
    expect(await readValues()).toEqual(VALUES);
  });

  it('restores a snapshot of over 3 MB whole', async () => {
    const snapshot = buildSnapshot(
      Array.from({ length: 11_000 }, (_, index) => buildFixture({ id: `m${index}` })),
    );
    const text = JSON.stringify(snapshot);
    expect(text.length).toBeGreaterThan(3 * 1024 * 1024);

    await (await openStores()).snapshot.update(() => snapshot);

    expect(
      JSON.stringify((await readValues()).snapshot.fixtureSet) ===
        JSON.stringify(snapshot.fixtureSet),
    ).toBe(true);
  });

  it.each([
    ['is not JSON', () => storage.values.set('settings', '{"version":1,')],
    ['has no version', () => storage.values.set('settings', JSON.stringify(VALUES.settings))],
    ['has an unknown version', () => overwriteValue('settings', VALUES.settings, 2)],

    ['cannot be read', () => storage.unreadableKeys.add('settings')],
  ])('resets only the value that %s', async (_, corruptSettings) => {
    corruptSettings();

    expect(await readValues()).toEqual({ ...VALUES, settings: DEFAULT_SETTINGS });
  });

  it('keeps the other settings when one is invalid', async () => {
    overwriteValue('settings', { ...VALUES.settings, unit: 'nm' });

    expect((await readValues()).settings).toEqual({ ...VALUES.settings, unit: 'km' });
  });

  it('treats an invalid analytics switch as off', async () => {
    overwriteValue('settings', { ...VALUES.settings, analyticsEnabled: 'yes' });

    expect((await readValues()).settings.analyticsEnabled).toBe(false);
  });

  it('keeps the snapshot when a save fails because the value could not be read', async () => {
    storage.unreadableKeys.add('savedPlaces');

    await (await openStores()).places.update(() => VALUES.places);

    expect((await readValues()).snapshot).toEqual(VALUES.snapshot);
  });

  it.each([
    ['32 dates', buildCustomFilter('2027-03-10', '2027-04-10')],
    ['a date that does not exist', buildCustomFilter('2027-02-20', '2027-02-31')],
    ['a radius of 900 km', buildFilter({ radiusKm: 900 })],
  ])('resets a filter with %s', async (_, filter) => {
    overwriteValue('filter', filter);

    expect((await readValues()).filter).toEqual(buildFilter());
  });

  it.each([
    ['savedPlaces', 'places'],
    ['trip', 'trip'],
  ])('keeps the readable items of %s', async (key, name) => {
    overwriteValue(key, [null, ...VALUES[name], { id: 7 }]);

    expect((await readValues())[name]).toEqual(VALUES[name]);
  });

  it('keeps the readable items when the storage is also full', async () => {
    overwriteValue('savedPlaces', [null, ...VALUES.places]);
    storage.fill();

    expect((await readValues()).places).toEqual(VALUES.places);
  });

  it('keeps a copy of a list that it could not parse', async () => {
    overwriteValue('savedPlaces', VALUES.places, 2);
    const text = storage.values.get('savedPlaces');

    await (await openStores()).places.update(() => []);

    expect([...storage.values.values()]).toContain(text);
  });
});

describe('writing', () => {
  const MORE_PLACES = buildSavedPlaces(LONDON, MADRID, { ...MADRID, label: 'Toledo', lat: 39.86 });

  it('stores the last of several concurrent updates', async () => {
    const { filter } = await openStores();

    await Promise.all(
      [25, 50, 75].map((radiusKm) => filter.update(() => buildFilter({ radiusKm }))),
    );

    expect((await readValues()).filter.radiusKm).toBe(75);
  });

  it('does not overwrite a list that could not be read at launch', async () => {
    storage.unreadableKeys.add('savedPlaces');
    const { places } = await openStores();
    storage.unreadableKeys.clear();

    expect(await places.update(() => buildSavedPlaces(MADRID))).toBe(false);

    expect((await readValues()).places).toEqual(VALUES.places);
  });

  it('gives the space of the snapshot to a saved place', async () => {
    storage.fill();

    await (await openStores()).places.update(() => MORE_PLACES);

    expect(await readValues()).toEqual({ ...VALUES, places: MORE_PLACES, snapshot: null });
    expect(onSaveFailure).not.toHaveBeenCalled();
  });

  it('does not give the space of the snapshot to a recent search', async () => {
    storage.fill();

    await (await openStores()).recentSearches.update((searches) => [...searches, ...searches]);

    expect(await readValues()).toEqual(VALUES);
  });

  it('keeps the previous snapshot when the storage is full', async () => {
    storage.fill();

    await (await openStores()).snapshot.update(() => buildSnapshot([]));

    expect(await readValues()).toEqual(VALUES);
  });

  it('keeps the previous snapshot when a write is interrupted', async () => {
    const { snapshot } = await openStores();
    storage.remainingWriteCount = 1;

    await snapshot.update(() => buildSnapshot([]));

    expect(await readValues()).toEqual(VALUES);
  });

  it('reports a failed save, and keeps the change in memory for the next flush', async () => {
    const { places } = await openStores();
    storage.remainingWriteCount = 0;

    await places.update(() => MORE_PLACES);
    expect(onSaveFailure).toHaveBeenCalledTimes(1);
    storage.remainingWriteCount = Infinity;
    await places.flush();

    expect((await readValues()).places).toEqual(MORE_PLACES);
  });
});
