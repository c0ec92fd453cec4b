import { fireEvent, screen } from '@testing-library/react-native';
import type { FollowState, Game, GameFollow } from '../../api/schema';
import type { DeviceRegistration, Platform } from '../../platform';
import {
  advanceTime,
  findPhoneRuleViolations,
  pressControl,
  ProblemResponse,
  renderScreen,
  setAppState,
  setOnline,
  testOnPhone,
  type RenderOptions,
} from '../../testing';
import { buildGame, buildTeam } from '../../testing/gameFixtures';
import { GameScreen } from '../gameDay/GameScreen';
import { FollowedGamesScreen } from './FollowedGamesScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

const FOLLOW_LABEL = 'Follow on lock screen';
const crestUrl = 'https://example.com/lakeview.png';
const scheduledGame = buildGame({ away: buildTeam('Lakeview', { crestUrl }) });
const liveGame = buildGame({
  id: 'live-id',
  away: buildTeam('Mesa'),
  status: 'live',
  homeScore: 24,
  down: 2,
  distance: 6,
});
const finalGame = buildGame({ id: 'final-id', status: 'final' });
const fullRegistration = { deviceToken: 'd1', pushToStartToken: 'b1' };
const alertsRegistration = { deviceToken: 'd1', pushToStartToken: null };
const deniedRegistration = { deviceToken: null, pushToStartToken: null };

function buildFollow(game: Game, state: FollowState): GameFollow {
  return { userId: 'user-id', gameId: game.id, state, game };
}

function mockRegistration({ pushGateway }: Platform, registration: DeviceRegistration): void {
  jest.mocked(pushGateway.getPermission).mockResolvedValue(registration.deviceToken ? 'granted' : 'denied');
  jest.mocked(pushGateway.registerDevice).mockResolvedValue(registration);
}

/** Returns options whose server stores the follow and unfollow of `game`. */
function buildOptions(
  game: Game,
  registration: DeviceRegistration,
  initialFollows: GameFollow[] = [],
): RenderOptions {
  let follows = initialFollows;
  return {
    params: { gameId: game.id },
    configurePlatform: platform => mockRegistration(platform, registration),
    responses: {
      'GET /games/{gameId}': game,
      'GET /games/{gameId}/thread': { replyCount: 0, latestReplies: [] },
      'GET /me/follows': () => ({ items: follows, limit: 5 }),
      'PUT /me/device': undefined,
      'PUT /me/notification-settings/{topic}': undefined,
      'PUT /games/{gameId}/follow': () => {
        const follow = buildFollow(game, game.status === 'live' ? 'active' : 'pending');
        follows = [...follows, follow];
        return follow;
      },
      'DELETE /games/{gameId}/follow': () => {
        follows = follows.filter(follow => follow.gameId !== game.id);
        return { ...buildFollow(game, 'ended'), activityToken: 'a1' };
      },
    },
  };
}

async function setSwitch(label: string, value: boolean): Promise<void> {
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
  await advanceTime();
}

describe('follow row', () => {
  test('following a scheduled game waits for kickoff', async () => {
    const { platform } = await renderScreen(GameScreen, buildOptions(scheduledGame, fullRegistration));
    await setSwitch(FOLLOW_LABEL, true);
    expect(screen.getByText('Starts at kickoff')).toBeOnTheScreen();
    expect(platform.pushGateway.startActivity).not.toHaveBeenCalled();
  });

  test('the device is reported before the follow', async () => {
    const { server } = await renderScreen(GameScreen, buildOptions(liveGame, fullRegistration));
    await setSwitch(FOLLOW_LABEL, true);
    expect(server.requests.filter(({ operation }) => operation.startsWith('PUT'))).toMatchObject([
      { url: '/me/device', body: fullRegistration },
      { url: '/games/live-id/follow', query: { startsOnDevice: true } },
    ]);
  });

  test('following caches the crests', async () => {
    const { platform } = await renderScreen(GameScreen, buildOptions(scheduledGame, fullRegistration));
    await setSwitch(FOLLOW_LABEL, true);
    expect(platform.pushGateway.cacheCrests).toHaveBeenCalledWith([crestUrl]);
  });

  test('following a live game starts its activity', async () => {
    const { platform } = await renderScreen(GameScreen, buildOptions(liveGame, fullRegistration));
    await setSwitch(FOLLOW_LABEL, true);
    expect(jest.mocked(platform.pushGateway.startActivity).mock.calls).toMatchObject([
      ['live-id', { awayTeam: { name: 'Mesa' }, state: { homeScore: 24, down: 2, distance: 6 } }],
    ]);
  });

  test('a failed activity start is reported and keeps the follow', async () => {
    const { platform } = await renderScreen(GameScreen, buildOptions(liveGame, fullRegistration));
    jest.mocked(platform.pushGateway.startActivity).mockRejectedValue(new Error('too many activities'));
    await setSwitch(FOLLOW_LABEL, true);
    expect(screen.getByText(/Couldn't add the game/)).toBeOnTheScreen();
    expect(screen.getByLabelText(FOLLOW_LABEL)).toBeChecked();
  });

  test('unfollowing ends the activity', async () => {
    const options = buildOptions(liveGame, fullRegistration, [buildFollow(liveGame, 'active')]);
    const { platform } = await renderScreen(GameScreen, options);
    await setSwitch(FOLLOW_LABEL, false);
    expect(platform.pushGateway.endActivity).toHaveBeenCalledWith('a1');
    expect(screen.getByLabelText(FOLLOW_LABEL)).not.toBeChecked();
  });

  test('a sixth follow is explained and switched back off', async () => {
    const { server } = await renderScreen(GameScreen, buildOptions(liveGame, fullRegistration));
    server.setResponses({ 'PUT /games/{gameId}/follow': new ProblemResponse(409, 'follow_limit_reached') });
    await setSwitch(FOLLOW_LABEL, true);
    expect(screen.getByText(/up to 5 games/)).toBeOnTheScreen();
    expect(screen.getByLabelText(FOLLOW_LABEL)).not.toBeChecked();
  });

  test('denied permission shows a hint that opens Settings', async () => {
    const { platform } = await renderScreen(GameScreen, buildOptions(liveGame, deniedRegistration));
    await setSwitch(FOLLOW_LABEL, true);
    await pressControl('Open Settings');
    expect(platform.openSettings).toHaveBeenCalled();
  });

  test('the hint follows the phone rules', async () => {
    await renderScreen(GameScreen, buildOptions(liveGame, alertsRegistration));
    await setSwitch(FOLLOW_LABEL, true);
    expect(screen.getByText(/Live Activities are off/)).toBeOnTheScreen();
    expect(findPhoneRuleViolations()).toEqual([]);
  });

  test('accepting score alerts follows the game and enables the scores topic', async () => {
    const { server } = await renderScreen(GameScreen, buildOptions(liveGame, alertsRegistration));
    await setSwitch(FOLLOW_LABEL, true);
    await pressControl('Get score alerts instead');
    expect(screen.getByText('Sending score alerts instead')).toBeOnTheScreen();
    expect(server.getRequests('PUT /me/notification-settings/{topic}')).toMatchObject([
      { url: '/me/notification-settings/scores', body: { isEnabled: true } },
    ]);
  });

  test('the toggle is disabled offline', async () => {
    await renderScreen(GameScreen, buildOptions(liveGame, fullRegistration));
    await setOnline(false);
    expect(screen.getByLabelText(FOLLOW_LABEL)).toHaveProp('disabled', true);
  });

  test('a final game has no toggle', async () => {
    await renderScreen(GameScreen, buildOptions(finalGame, fullRegistration));
    expect(screen.getByText('Standings')).toBeOnTheScreen();
    expect(screen.queryByLabelText(FOLLOW_LABEL)).toBeNull();
  });
});

describe('followed games', () => {
  const follows = [
    buildFollow(liveGame, 'active'),
    buildFollow(scheduledGame, 'pending'),
    buildFollow(finalGame, 'ended'),
  ];
  testOnPhone(FollowedGamesScreen, buildOptions(liveGame, alertsRegistration, follows));

  test('ended follows do not count toward the limit', async () => {
    await renderScreen(FollowedGamesScreen, buildOptions(liveGame, fullRegistration, follows));
    expect(screen.getByText('Following 2 of 5 games')).toBeOnTheScreen();
  });

  test('an unfollowed game leaves the list', async () => {
    await renderScreen(FollowedGamesScreen, buildOptions(liveGame, fullRegistration, follows));
    await pressControl('Unfollow Mesa at Cardinals');
    expect(screen.queryByText('Mesa')).toBeNull();
  });

  test('the empty state leads to Game Day', async () => {
    const { onNavigate } = await renderScreen(FollowedGamesScreen, buildOptions(liveGame, fullRegistration));
    await pressControl('Find a game');
    expect(onNavigate).toHaveBeenCalledWith({ name: 'Tabs', params: { screen: 'GameDay' } });
  });
});

describe('notification settings', () => {
  const options: RenderOptions = {
    responses: {
      'GET /me/notification-settings': { disabledTopics: ['shows'] },
      'PUT /me/notification-settings/{topic}': undefined,
      'PUT /me/device': undefined,
    },
  };
  testOnPhone(NotificationSettingsScreen, options);

  test('a toggle saves only its topic', async () => {
    const { server } = await renderScreen(NotificationSettingsScreen, options);
    await setSwitch('Replies', false);
    expect(server.getRequests('PUT /me/notification-settings/{topic}')).toMatchObject([
      { url: '/me/notification-settings/replies', body: { isEnabled: false } },
    ]);
    expect(screen.getByLabelText('Replies')).not.toBeChecked();
    expect(screen.getByLabelText('Shows going live')).not.toBeChecked();
  });

  test('a failed save switches the toggle back', async () => {
    const { server } = await renderScreen(NotificationSettingsScreen, options);
    server.setResponses({ 'PUT /me/notification-settings/{topic}': 'networkError' });
    await setSwitch('Replies', false);
    expect(screen.getByLabelText('Replies')).toBeChecked();
  });

  test('permission is asked for only by the button', async () => {
    const { platform, server } = await renderScreen(NotificationSettingsScreen, options);
    expect(platform.pushGateway.registerDevice).not.toHaveBeenCalled();
    mockRegistration(platform, fullRegistration);
    await pressControl('Turn on notifications');
    expect(server.getRequests('PUT /me/device')).toMatchObject([{ body: fullRegistration }]);
  });

  test('the warning goes when the fan returns from Settings with permission', async () => {
    const { platform } = await renderScreen(NotificationSettingsScreen, {
      ...options,
      configurePlatform: testPlatform => mockRegistration(testPlatform, deniedRegistration),
    });
    await pressControl('Open Settings');
    await setAppState('background');
    mockRegistration(platform, fullRegistration);
    await setAppState('active');
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});
