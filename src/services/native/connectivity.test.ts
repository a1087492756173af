import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it('checks reachability against the API', () => {
  createConnectivity('https://api.godwit.test');

  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('https://api.godwit.test/ping');
});

it('checks the connection again when the app returns to the foreground', () => {
  createConnectivity('https://api.godwit.test');

  AppState.addEventListener.mock.lastCall[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it.each([
  { isConnected: true, isInternetReachable: true, expected: true },
  { isConnected: null, isInternetReachable: null, expected: true },
  { isConnected: true, isInternetReachable: false, expected: false },
  { isConnected: false, isInternetReachable: null, expected: false },
])(
  'reports $expected for isConnected $isConnected and isInternetReachable $isInternetReachable',
  ({ expected, ...state }) => {
    const listener = jest.fn();
    createConnectivity('https://api.godwit.test').subscribe(listener);

    NetInfo.addEventListener.mock.lastCall[0](state);

    expect(listener).toHaveBeenCalledWith(expected);
  },
);
