import NetInfo from '@react-native-community/netinfo';
import { subscribeToConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

describe('subscribeToConnectivity', () => {
  it('turns off the reachability check, which contacts a third party', () => {
    subscribeToConnectivity(jest.fn());

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected %s as %s', (isConnected, expectedValue) => {
    const listener = jest.fn();
    subscribeToConnectivity(listener);

    NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

    expect(listener).toHaveBeenCalledWith(expectedValue);
  });
});
