import { addEventListener, configure } from '@react-native-community/netinfo';

import { nativeNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reads isConnected %s as isOnline %s', (isConnected, expected) => {
  const onChange = jest.fn();
  nativeNetwork.watchConnection(onChange);

  addEventListener.mock.lastCall[0]({ isConnected });

  expect(onChange).toHaveBeenCalledWith(expected);
});

it('turns off the reachability probe', () => {
  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
