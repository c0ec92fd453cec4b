import { screen } from '@testing-library/react-native';
import type { Game, HomeFeed } from '../../api/schema';
import { advanceTime, pressControl, renderScreen, setOnline, testOnPhone } from '../../testing';
import { buildGame } from '../../testing/gameFixtures';
import { buildInsiderItem, lockedPost } from '../../testing/newsFixtures';
import { SECOND_MS } from '../../utils/time';
import { HomeScreen } from './HomeScreen';

function buildOptions(game: Partial<Game> = {}) {
  const feed: HomeFeed = {
    game: buildGame(game),
    shows: [],
    posts: [lockedPost],
    articles: [buildInsiderItem({ kind: 'article' })],
  };
  return { profile: { streakDays: 6 }, responses: { 'GET /home': feed } };
}

testOnPhone(HomeScreen, buildOptions({ status: 'live' }));

test.each([
  [/^Lakeview at Cardinals/, { name: 'Game', params: { gameId: 'game-id' } }],
  ['Catch me up', { name: 'CatchUp' }],
  ['Streak: 6 days', { name: 'Tabs', params: { screen: 'Arcade' } }],
  [/The left tackle is cleared/, { name: 'InsiderItem', params: { itemId: 'item-id' } }],
])('%s opens its screen', async (name, expectedRoute) => {
  const { onNavigate } = await renderScreen(HomeScreen, buildOptions());

  await pressControl(name);

  expect(onNavigate).toHaveBeenCalledWith(expectedRoute);
});

test('a live score refreshes by itself', async () => {
  const { server } = await renderScreen(HomeScreen, buildOptions({ status: 'live' }));

  server.setResponses(buildOptions({ status: 'live', homeScore: 7 }).responses);
  await advanceTime(15 * SECOND_MS);

  expect(screen.getByText('0–7')).toBeOnTheScreen();
});

test.each([
  ['2026-10-14', 'Today'],
  ['2026-10-15', 'Tomorrow'],
  ['2026-10-17', 'Saturday'],
  ['2026-10-21', 'Oct 21'],
])('a game on %s is labeled %s', async (startDate, expectedLabel) => {
  await renderScreen(HomeScreen, buildOptions({ startDate, isTimeTba: true }));

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test('every section has an empty state', async () => {
  await renderScreen(HomeScreen, { responses: { 'GET /home': { shows: [], posts: [], articles: [] } } });

  expect(screen.getAllByText(/^No (games scheduled|insider posts yet|articles yet)$/)).toHaveLength(3);
});

test('offline, the content stays under a badge', async () => {
  await renderScreen(HomeScreen, buildOptions());

  await setOnline(false);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText(lockedPost.title)).toBeOnTheScreen();
});
