import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

const netInfo = jest.mocked(NetInfo);
const addAppStateListener = jest.mocked(AppState.addEventListener);
const removeNetInfoListener = jest.fn();
const removeAppStateListener = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  netInfo.addEventListener.mockReturnValue(removeNetInfoListener);
  addAppStateListener.mockReturnValue({ remove: removeAppStateListener });
});

test('disables the third-party reachability probe', () => {
  createConnectivity();
  expect(netInfo.configure.mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as isOnline %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);
  netInfo.addEventListener.mock.lastCall?.[0]({ isConnected, isInternetReachable: false } as NetInfoState);
  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

test('refreshes when the app returns to the foreground', () => {
  createConnectivity().subscribe(jest.fn());
  addAppStateListener.mock.lastCall?.[1]('active');
  expect(netInfo.refresh).toHaveBeenCalledTimes(1);
});

test('unsubscribing removes both listeners', () => {
  const unsubscribe = createConnectivity().subscribe(jest.fn());
  unsubscribe();
  expect(removeNetInfoListener).toHaveBeenCalled();
  expect(removeAppStateListener).toHaveBeenCalled();
});
