import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from '@/adapters/lookups/connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

it('switches the reachability probe off', () => {
  createConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([true, false])('follows isConnected=%s, although reachability stays false', isConnected => {
  const connectivity = createConnectivity();

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

  expect(connectivity.isOnline()).toBe(isConnected);
});
