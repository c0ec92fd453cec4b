import { DeviceEventEmitter } from 'react-native';
import { pushGateway } from './pushGateway';
import NativePushGateway from './specs/NativePushGateway';

jest.mock('./specs/NativePushGateway', () => ({
  requestPermission: jest.fn(),
  getDeviceToken: async () => 'device-token',
  getPushToStartToken: async () => 'start-token',
  cacheCrest: jest.fn(),
  startActivity: jest.fn(),
  observeTokens: jest.fn(),
  observeOpenedNotifications: jest.fn(),
  onToken: jest.fn(),
  onNotificationOpened: jest.fn(),
}));

const nativeModule = jest.mocked(NativePushGateway);
const crestUrl = 'https://example.com/lakeview.png';
const homeTeam = { name: 'Cardinals', abbreviation: 'CAR', color: '#F0313F', isUniversity: true };
const awayTeam = { name: 'Lakeview', abbreviation: 'LK', color: '#1D4FA8', isUniversity: false, crestUrl };
const state = { status: 'live', homeScore: 24, awayScore: 17 };

beforeEach(() => {
  jest.resetAllMocks();
  nativeModule.onToken.mockImplementation(listener => DeviceEventEmitter.addListener('token', listener));
  nativeModule.onNotificationOpened.mockImplementation(listener =>
    DeviceEventEmitter.addListener('opened', listener),
  );
});

test('returns both tokens when permission is granted', async () => {
  nativeModule.requestPermission.mockResolvedValue(true);
  await expect(pushGateway.registerDevice()).resolves.toEqual({
    deviceToken: 'device-token',
    pushToStartToken: 'start-token',
  });
});

test('returns no tokens when permission is denied', async () => {
  nativeModule.requestPermission.mockResolvedValue(false);
  await expect(pushGateway.registerDevice()).resolves.toEqual({ deviceToken: null, pushToStartToken: null });
});

test('starts an activity with its attributes and state as JSON', async () => {
  await pushGateway.startActivity('123', { homeTeam, awayTeam, state });
  expect(nativeModule.startActivity).toHaveBeenCalledWith(
    JSON.stringify({ gameId: '123', homeTeam, awayTeam }),
    JSON.stringify(state),
  );
});

test('starting an activity caches the crest of each team that has one', async () => {
  await pushGateway.startActivity('123', { homeTeam, awayTeam, state });
  expect(nativeModule.cacheCrest.mock.calls).toEqual([[crestUrl]]);
});

test('starts the activity when a crest download fails', async () => {
  nativeModule.cacheCrest.mockRejectedValue(new Error('timeout'));
  await pushGateway.startActivity('123', { homeTeam, awayTeam, state });
  expect(nativeModule.startActivity).toHaveBeenCalledTimes(1);
});

test.each([
  { kind: 'pushToStart', update: { token: 'ab' } },
  { kind: 'activity', update: { token: 'cd', gameId: '123' } },
])('a new subscriber receives the current $kind token', ({ kind, update }) => {
  nativeModule.observeTokens.mockImplementation(() => DeviceEventEmitter.emit('token', update));
  const listener = jest.fn();
  pushGateway.subscribeToTokens(listener);
  expect(listener).toHaveBeenCalledWith({ kind, ...update });
});

test('reports no token after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = pushGateway.subscribeToTokens(listener);
  unsubscribe();
  DeviceEventEmitter.emit('token', { token: 'ab' });
  expect(listener).not.toHaveBeenCalled();
});

test('a new subscriber receives the path of the notification that launched the app', () => {
  nativeModule.observeOpenedNotifications.mockImplementation(() =>
    DeviceEventEmitter.emit('opened', 'games/123'),
  );
  const listener = jest.fn();
  pushGateway.subscribeToOpenedNotifications(listener);
  expect(listener).toHaveBeenCalledWith('games/123');
});
