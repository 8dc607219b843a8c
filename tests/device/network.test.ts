import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from '../../src/device/native/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it("checks reachability against the app's own server", () => {
  createNetwork('https://api.test');

  expect(NetInfo.configure).toHaveBeenLastCalledWith({
    reachabilityUrl: 'https://api.test/reachability',
    reachabilityMethod: 'HEAD',
  });
});

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('maps %j to isOnline %s', (state, expected) => {
  const listener = jest.fn();
  createNetwork('https://api.test').subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(expected);
});
