import * as Location from 'expo-location';
import { deviceLocation, locateDevice } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const expoLocation = jest.mocked(Location);
const POSITION = { coords: { latitude: 51.5, longitude: -0.1 } };
const LOCATED = { status: 'located', position: { lat: 51.5, lon: -0.1 } };

beforeEach(() => {
  jest.useFakeTimers();
  expoLocation.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  expoLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  expoLocation.getLastKnownPositionAsync.mockResolvedValue(null);
  expoLocation.getCurrentPositionAsync.mockResolvedValue(POSITION);
});

describe('locateDevice', () => {
  it('does not prompt unless canPrompt is set', async () => {
    expect(await locateDevice(deviceLocation, { canPrompt: false })).toEqual(LOCATED);
    expect(expoLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it('prefers a recent position to a new fix', async () => {
    expoLocation.getLastKnownPositionAsync.mockResolvedValue(POSITION);

    expect(await locateDevice(deviceLocation, { canPrompt: true })).toEqual(LOCATED);
    expect(expoLocation.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  it('reads no position when the foreground permission is denied', async () => {
    expoLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await locateDevice(deviceLocation, { canPrompt: true })).toEqual({ status: 'denied' });
    expect(expoLocation.getLastKnownPositionAsync).not.toHaveBeenCalled();
  });

  it('is unavailable when location services are off', async () => {
    expoLocation.getCurrentPositionAsync.mockRejectedValue(new Error('Services are disabled'));

    expect(await locateDevice(deviceLocation, { canPrompt: true })).toEqual({
      status: 'unavailable',
    });
  });

  it.each([
    'getCurrentPositionAsync',
    'getLastKnownPositionAsync',
    'getForegroundPermissionsAsync',
  ])('is unavailable after 10 s when %s never settles', async (functionName) => {
    expoLocation[functionName].mockReturnValue(new Promise(() => {}));
    const handleResult = jest.fn();
    void locateDevice(deviceLocation, { canPrompt: false }).then(handleResult);

    await jest.advanceTimersByTimeAsync(9_999);
    expect(handleResult).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(handleResult).toHaveBeenCalledWith({ status: 'unavailable' });
  });

  it('does not count the time spent in the permission dialog', async () => {
    expoLocation.requestForegroundPermissionsAsync.mockReturnValue(
      new Promise((resolve) => setTimeout(() => resolve({ granted: true }), 60_000)),
    );
    const result = locateDevice(deviceLocation, { canPrompt: true });

    await jest.advanceTimersByTimeAsync(60_000);

    expect(await result).toEqual(LOCATED);
  });
});
