import { createFakeDevice } from '../../test/fakeDevice';
import { createDeviceStore, watchDevice } from './deviceState';

function startWatching() {
  jest.useFakeTimers({ now: new Date('2027-01-14T04:59:30Z') });
  const device = createFakeDevice({
    timeZone: 'America/New_York',
    isConnected: true,
    initialUrl: null,
  });
  const store = createDeviceStore(device);
  return { device, store, stopWatching: watchDevice(store, device) };
}

describe('watchDevice', () => {
  it('moves to the next day at midnight in the device zone', () => {
    const { store } = startWatching();
    expect(store.getState().today).toBe('2027-01-13');

    jest.advanceTimersByTime(60_000);

    expect(store.getState().today).toBe('2027-01-14');
  });

  it('stays in the foreground during a system dialog on iOS', () => {
    const { device, store } = startWatching();

    device.setAppState('inactive');

    expect(store.getState().isForeground).toBe(true);
  });

  it('changes nothing after it is stopped', () => {
    const { device, store, stopWatching } = startWatching();
    const state = store.getState();

    stopWatching();
    device.setConnected(false);
    device.setAppState('background');
    jest.advanceTimersByTime(60_000);

    expect(store.getState()).toBe(state);
  });
});
