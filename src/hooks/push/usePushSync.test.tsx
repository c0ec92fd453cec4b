import {
  createNavigationContainerRef,
  NavigationContainer,
  NavigationIndependentTree,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act } from '@testing-library/react-native';
import { Button } from '../../components/ui';
import type { PushGateway, PushTokenUpdate } from '../../platform';
import { advanceTime, pressControl, ProblemResponse, renderScreen, setAppState } from '../../testing';
import { MINUTE_MS } from '../../utils/time';
import { useSignOut } from '../auth/useSession';
import { usePushSync } from './usePushSync';

const TOKEN_OPERATION = 'PUT /games/{gameId}/follow/activity-token';
const activityUpdate: PushTokenUpdate = { kind: 'activity', gameId: 'game-id', token: 'a1' };
const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef<ParamListBase>();
const linking: LinkingOptions<ParamListBase> = {
  prefixes: [],
  getInitialURL: () => null,
  subscribe: () => () => {},
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: { Arcade: 'arcade' } }, Game: 'games/:gameId' },
  },
};

function SignOutScreen() {
  return <Button label="Sign out" onPress={useSignOut().mutate} />;
}

function Observer() {
  usePushSync(name => name === 'Report');
  return null;
}

function SignedInApp() {
  return (
    <NavigationIndependentTree>
      <NavigationContainer ref={navigationRef} linking={linking}>
        <Stack.Navigator>
          {['Tabs', 'Game', 'Report'].map(name => (
            <Stack.Screen key={name} name={name} component={SignOutScreen} />
          ))}
        </Stack.Navigator>
        <Observer />
      </NavigationContainer>
    </NavigationIndependentTree>
  );
}

function grantPermission(gateway: jest.Mocked<PushGateway>): void {
  gateway.getPermission.mockResolvedValue('granted');
  gateway.registerDevice.mockResolvedValue({ deviceToken: 'd1', pushToStartToken: 'b1' });
}

async function launchApp(configureGateway?: (gateway: jest.Mocked<PushGateway>) => void) {
  const { platform, server } = await renderScreen(SignedInApp, {
    responses: {
      'PUT /me/device': undefined,
      'POST /auth/sign-out': undefined,
      [TOKEN_OPERATION]: undefined,
    },
    configurePlatform: ({ pushGateway }) => configureGateway?.(jest.mocked(pushGateway)),
  });
  const gateway = jest.mocked(platform.pushGateway);
  async function emitToken(update: PushTokenUpdate): Promise<void> {
    act(() => gateway.subscribeToTokens.mock.lastCall?.[0](update));
    await advanceTime();
  }
  async function openNotification(path: string): Promise<void> {
    act(() => gateway.subscribeToOpenedNotifications.mock.lastCall?.[0](path));
    await advanceTime();
  }
  return { server, gateway, emitToken, openNotification };
}

function listRouteNames(): string[] | undefined {
  return navigationRef.getRootState()?.routes.map(route => route.name);
}

describe('device tokens', () => {
  test('launch does not ask for permission', async () => {
    const { gateway, emitToken } = await launchApp();
    await emitToken({ kind: 'pushToStart', token: 'b1' });
    expect(gateway.registerDevice).not.toHaveBeenCalled();
  });

  test('launch reports the device when permission is granted', async () => {
    const { server } = await launchApp(grantPermission);
    expect(server.getRequests('PUT /me/device')).toMatchObject([
      { body: { deviceToken: 'd1', pushToStartToken: 'b1' } },
    ]);
  });

  test('a rotated push-to-start token is reported', async () => {
    const { server, gateway, emitToken } = await launchApp(grantPermission);
    gateway.registerDevice.mockResolvedValue({ deviceToken: 'd1', pushToStartToken: 'b2' });
    await emitToken({ kind: 'pushToStart', token: 'b2' });
    expect(server.getRequests('PUT /me/device')[1]).toMatchObject({ body: { pushToStartToken: 'b2' } });
  });
});

describe('activity tokens', () => {
  test('a token is reported from the background', async () => {
    const { server, emitToken } = await launchApp();
    await setAppState('background');
    await emitToken(activityUpdate);
    expect(server.getRequests(TOKEN_OPERATION)).toMatchObject([
      { url: '/games/game-id/follow/activity-token', body: { token: 'a1' } },
    ]);
  });

  test('a failed report is retried until it succeeds', async () => {
    const { server, emitToken } = await launchApp();
    server.setResponses({ [TOKEN_OPERATION]: 'networkError' });
    await emitToken(activityUpdate);
    server.setResponses({ [TOKEN_OPERATION]: undefined });
    await advanceTime(MINUTE_MS);
    expect(server.getRequests(TOKEN_OPERATION)).toHaveLength(2);
  });

  test('an activity that the server does not know is ended', async () => {
    const { server, gateway, emitToken } = await launchApp();
    server.setResponses({ [TOKEN_OPERATION]: new ProblemResponse(404, 'not_found') });
    await emitToken(activityUpdate);
    expect(gateway.endActivity.mock.calls).toEqual([['a1']]);
  });

  test('a second activity for a game ends the first', async () => {
    const { gateway, emitToken } = await launchApp();
    await emitToken(activityUpdate);
    await emitToken({ ...activityUpdate, token: 'a2' });
    expect(gateway.endActivity.mock.calls).toEqual([['a1']]);
  });

  test('signing out ends the activities', async () => {
    const { gateway, emitToken } = await launchApp();
    await emitToken(activityUpdate);
    await pressControl('Sign out');
    expect(gateway.endActivity.mock.calls).toEqual([['a1']]);
  });
});

describe('opened notifications', () => {
  test('the notification that launched the app opens over the tabs', async () => {
    await launchApp(gateway =>
      gateway.subscribeToOpenedNotifications.mockImplementation(listener => {
        listener('games/first');
        return () => {};
      }),
    );
    expect(navigationRef.getRootState()?.routes).toMatchObject([
      { name: 'Tabs' },
      { name: 'Game', params: { gameId: 'first' } },
    ]);
  });

  test('an open sheet is closed first', async () => {
    const { openNotification } = await launchApp();
    act(() => navigationRef.navigate('Report'));
    await openNotification('games/first');
    expect(listRouteNames()).toEqual(['Tabs', 'Game']);
  });

  test.each([
    { path: 'games/first', expectedNames: ['Tabs', 'Game'] },
    { path: 'games/second', expectedNames: ['Tabs', 'Game', 'Game'] },
    { path: 'arcade', expectedNames: ['Tabs'] },
    { path: 'unknown/screen', expectedNames: ['Tabs', 'Game'] },
  ])('$path over games/first leaves the stack $expectedNames', async ({ path, expectedNames }) => {
    const { openNotification } = await launchApp();
    await openNotification('games/first');
    await openNotification(path);
    expect(listRouteNames()).toEqual(expectedNames);
  });
});
