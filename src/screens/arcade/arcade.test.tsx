import { screen } from '@testing-library/react-native';
import type { CoinAnnouncement, CoinTxn, LeaderboardPage } from '../../api/schema';
import {
  advanceTime,
  buildProfile,
  buildUserSummary,
  pressControl,
  renderScreen,
  setAppState,
  setOnline,
  TEST_TIME,
  testOnPhone,
  type Responses,
} from '../../testing';
import { buildOverview, TEST_MIDNIGHT, testStatistics } from '../../testing/arcadeFixtures';
import { MINUTE_MS } from '../../utils/time';
import { ArcadeRulesScreen } from './ArcadeRulesScreen';
import { ArcadeScreen } from './ArcadeScreen';
import { CoinHistoryScreen } from './CoinHistoryScreen';
import { LeaderboardScreen } from './LeaderboardScreen';
import { SettledCoinsScreen } from './SettledCoinsScreen';
import { StreakScreen } from './StreakScreen';

const announcements: CoinAnnouncement[] = [
  { gameId: 'pickem-1', kind: 'pickem', title: 'Mesa at Northport', amount: 15 },
];
const correction: CoinTxn = {
  id: '1',
  amount: -15,
  reason: 'pickem',
  refId: 'r',
  description: 'Mesa at Northport',
  createdAt: TEST_TIME,
};
const leaderboard: LeaderboardPage = {
  items: ['rae', 'sam', 'bird', 'ty_4'].map((handle, index) => ({
    rank: index + 1,
    coins: 90 - index,
    user: buildUserSummary(handle),
  })),
  currentUserEntry: { rank: 14, coins: 35, coinsToPass: 15 },
  firstDay: '2026-10-12',
  lastDay: '2026-10-18',
  endsAt: '2026-10-19T04:00:00Z',
};
const responses: Responses = {
  'GET /arcade': buildOverview(),
  'GET /arcade/statistics': testStatistics,
  'GET /leaderboards/{period}': leaderboard,
  'GET /me/coin-transactions': { items: [correction] },
  'POST /arcade/announcements/dismissals': undefined,
};

testOnPhone(ArcadeScreen, { responses });
testOnPhone(ArcadeRulesScreen);
testOnPhone(CoinHistoryScreen, { responses });
testOnPhone(LeaderboardScreen, { responses });
testOnPhone(SettledCoinsScreen, { responses, params: { announcements } });
testOnPhone(StreakScreen, { responses });

describe('the Arcade tab', () => {
  test('a tile opens its game', async () => {
    const { onNavigate } = await renderScreen(ArcadeScreen, { responses });

    await pressControl(/^Fan Poll/);

    expect(onNavigate).toHaveBeenCalledWith({ name: 'Poll' });
  });

  test('the streak card points out a bonus that is one play away', async () => {
    await renderScreen(ArcadeScreen, { responses });

    expect(screen.getByText('Play today for a 30-coin bonus')).toBeOnTheScreen();
  });

  test('returning to the foreground reloads it', async () => {
    const { server } = await renderScreen(ArcadeScreen, { responses });
    await setAppState('background');
    await advanceTime(MINUTE_MS);
    server.setResponses({ 'GET /arcade': buildOverview({ weeklyRank: 20 }) });

    await setAppState('active');

    expect(screen.getByText('#20 this week')).toBeOnTheScreen();
  });

  test('midnight reloads the profile, whose streak may have ended', async () => {
    const { server } = await renderScreen(ArcadeScreen, { responses });
    const requestCount = server.getRequests('GET /me').length;

    jest.setSystemTime(Date.parse(TEST_MIDNIGHT));
    await advanceTime(2000);

    expect(server.getRequests('GET /me')).toHaveLength(requestCount + 1);
  });

  test('Retry loads it after a failure', async () => {
    const { server } = await renderScreen(ArcadeScreen, { responses: { 'GET /arcade': 'networkError' } });
    await advanceTime(2000);
    server.setResponses(responses);

    await pressControl('Retry');

    expect(screen.getByText('6 day streak')).toBeOnTheScreen();
  });

  test('it keeps its content while offline', async () => {
    await renderScreen(ArcadeScreen, { responses });

    await setOnline(false);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('6 day streak')).toBeOnTheScreen();
  });

  test('settled coins open their announcement', async () => {
    const { onNavigate } = await renderScreen(ArcadeScreen, {
      responses: { 'GET /arcade': buildOverview({ announcements }) },
    });

    expect(onNavigate).toHaveBeenCalledWith({ name: 'SettledCoins', params: { announcements } });
  });
});

test('a shown announcement is dismissed on the server', async () => {
  const { server } = await renderScreen(SettledCoinsScreen, { responses, params: { announcements } });

  expect(server.getRequests('POST /arcade/announcements/dismissals').map(({ body }) => body)).toEqual([
    { gameIds: ['pickem-1'] },
  ]);
});

test('an announcement does not assume that the fan was away', async () => {
  await renderScreen(SettledCoinsScreen, { responses, params: { announcements } });

  expect(screen.getByText('Your results are in.')).toBeOnTheScreen();
});

test('the coin history shows the balance that includes its newest row', async () => {
  const balances = [100];
  const loadProfile = () => buildProfile({ coins: balances.shift() ?? 85 });

  await renderScreen(CoinHistoryScreen, { responses: { ...responses, 'GET /me': loadProfile } });

  expect(screen.getByText('85')).toBeOnTheScreen();
});

test('the pinned row shows the coins needed to pass the next fan', async () => {
  await renderScreen(LeaderboardScreen, { responses });

  expect(screen.getByText('15 coins to pass #13')).toBeOnTheScreen();
});

test("last week's leaderboard shows the final rank", async () => {
  await renderScreen(LeaderboardScreen, { responses });

  await pressControl('Last week', 'tab');

  expect(screen.getByText('You finished #14')).toBeOnTheScreen();
});

test('coins taken back are labeled as a correction', async () => {
  await renderScreen(CoinHistoryScreen, { responses });

  expect(screen.getByText("Pick'em correction")).toBeOnTheScreen();
});

test('the calendar goes back to the month of the first play', async () => {
  await renderScreen(StreakScreen, { responses });

  await pressControl('Previous month');

  expect(screen.getByLabelText('Sep 30, played')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

test('the streak screen offers notifications until the prompt is answered', async () => {
  await renderScreen(StreakScreen, { responses });

  await pressControl('Turn on notifications');

  expect(screen.queryByText(/notifications/i)).toBeNull();
});
