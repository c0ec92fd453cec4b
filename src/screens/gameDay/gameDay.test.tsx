import { screen } from '@testing-library/react-native';
import type { Game, GameDay, GamePreview } from '../../api/schema';
import {
  advanceTime,
  pressControl,
  renderScreen,
  setAppState,
  setOnline,
  TEST_TIME,
  testOnPhone,
  type RenderOptions,
} from '../../testing';
import { buildGame, buildTeam } from '../../testing/gameFixtures';
import * as gameFormat from '../../utils/gameFormat';
import { MINUTE_MS, SECOND_MS } from '../../utils/time';
import { AllGamesScreen } from './AllGamesScreen';
import { GameDayScreen } from './GameDayScreen';
import { GameScreen } from './GameScreen';

const POLL_WAIT_MS = 4 * SECOND_MS;
const liveGame = buildGame({
  status: 'live',
  awayScore: 17,
  homeScore: 24,
  period: 'Q3',
  clock: '8:42',
  down: 2,
  distance: 6,
  possession: 'home',
  broadcast: 'CSN',
});
const gameAfterTouchdown = { ...liveGame, homeScore: 31, revision: 2 };
const polls: GameDay['polls'] = [
  {
    poll: 'ap',
    week: 7,
    hasPreviousWeek: true,
    updatedAt: TEST_TIME,
    rankings: [
      { rank: 1, previousRank: 3, team: buildTeam('Cardinals'), record: '6–0' },
      { rank: 2, previousRank: 1, team: buildTeam('Mesa'), record: '5–1' },
      { rank: 3, team: buildTeam('Bayou'), record: '5–1' },
    ],
  },
];
const preview: GamePreview = {
  standings: [
    {
      conference: 'Heartland',
      team: liveGame.home,
      wins: 5,
      losses: 1,
      ties: 0,
      confWins: 3,
      confLosses: 0,
      confTies: 0,
      updatedAt: TEST_TIME,
    },
  ],
  forecast: { condition: 'snow', temperatureF: 0, windMph: 0, updatedAt: TEST_TIME },
};

function buildTabOptions(games: Game[]): RenderOptions {
  return { responses: { 'GET /game-day': { games, polls }, 'GET /games': { items: games } } };
}

function buildPageOptions(game: Game): RenderOptions {
  return {
    params: { gameId: game.id },
    responses: {
      'GET /games/{gameId}': game,
      'GET /games/{gameId}/preview': preview,
      'GET /games/{gameId}/thread': { replyCount: 0, latestReplies: [] },
      'GET /me/follows': { items: [], limit: 5 },
    },
  };
}

describe('Game Day', () => {
  testOnPhone(GameDayScreen, buildTabOptions([liveGame, buildGame({ id: 'next' })]));
  testOnPhone(AllGamesScreen, { ...buildTabOptions([buildGame()]), params: { sportId: 'football' } });

  test('opens on the favorite sport with one request', async () => {
    const { server } = await renderScreen(GameDayScreen, {
      ...buildTabOptions([]),
      profile: { favoriteSportIds: ['volleyball'] },
    });

    expect(server.getRequests('GET /game-day').map(({ query }) => query)).toEqual([
      { sportId: 'volleyball' },
    ]);
  });

  test('says when no games are scheduled', async () => {
    await renderScreen(GameDayScreen, buildTabOptions([]));

    expect(screen.getByText('No games scheduled')).toBeVisible();
  });

  test('an empty list of all games leads to the teams', async () => {
    const { onNavigate } = await renderScreen(AllGamesScreen, {
      ...buildTabOptions([]),
      params: { sportId: 'football' },
    });

    await pressControl('Meet the teams');

    expect(onNavigate).toHaveBeenCalledWith({ name: 'Teams' });
  });

  test('a row opens its game', async () => {
    const { onNavigate } = await renderScreen(GameDayScreen, buildTabOptions([liveGame]));

    await pressControl('Lakeview 17, Cardinals 24, Q3 8:42');

    expect(onNavigate).toHaveBeenCalledWith({ name: 'Game', params: { gameId: liveGame.id } });
  });

  test('the poll shows movement since last week', async () => {
    await renderScreen(GameDayScreen, buildTabOptions([]));

    await pressControl('AP Top 25', 'tab');

    for (const label of ['1. Cardinals, 6–0, up 2', '2. Mesa, 5–1, down 1', '3. Bayou, 5–1, new this week']) {
      expect(screen.getByLabelText(label)).toBeVisible();
    }
  });

  test('a new score renders only its own row', async () => {
    const otherGame = { ...liveGame, id: 'other' };
    const { server } = await renderScreen(GameDayScreen, buildTabOptions([liveGame, otherGame]));
    const describeGame = jest.spyOn(gameFormat, 'describeGame');

    server.setResponses({ 'GET /games': { items: [gameAfterTouchdown, { ...otherGame }] } });
    await advanceTime(POLL_WAIT_MS);

    expect(screen.getByText('17 – 31')).toBeVisible();
    expect(describeGame.mock.calls).toEqual([[gameAfterTouchdown]]);
  });

  test('a live game that is postponed reloads the schedule', async () => {
    const { server } = await renderScreen(GameDayScreen, buildTabOptions([liveGame]));

    server.setResponses({
      'GET /games': { items: [] },
      'GET /game-day': { games: [buildGame({ status: 'postponed' })], polls },
    });
    await advanceTime(2 * POLL_WAIT_MS);

    expect(screen.getByText('Postponed')).toBeVisible();
  });

  test('polling starts 15 minutes before the game', async () => {
    const { server } = await renderScreen(
      GameDayScreen,
      buildTabOptions([buildGame({ startAt: '2026-10-14T16:16:00Z' })]),
    );
    await advanceTime(50 * SECOND_MS);
    expect(server.getRequests('GET /games')).toEqual([]);

    await advanceTime(20 * SECOND_MS);

    expect(server.getRequests('GET /games')).not.toEqual([]);
  });
});

describe('game page', () => {
  testOnPhone(GameScreen, buildPageOptions(liveGame));

  test.each<[string, Game, string[]]>([
    ['live', liveGame, ['Q3 · 8:42', '2nd & 6', 'Cardinals ball', 'CSN']],
    ['scheduled', buildGame({ isTimeTba: true }), ['Time TBA', 'Saturday, Oct 17']],
    ['final', buildGame({ status: 'final' }), ['Final']],
    ['postponed', buildGame({ status: 'postponed' }), ['Postponed', 'New date to be announced']],
    ['canceled', buildGame({ status: 'canceled' }), ['Canceled']],
  ])('shows a %s game', async (_status, game, expectedTexts) => {
    await renderScreen(GameScreen, buildPageOptions(game));

    expectedTexts.forEach(text => expect(screen.getByText(text)).toBeVisible());
  });

  test.each([
    ['reconnecting', () => setOnline(false), () => setOnline(true)],
    ['returning to the foreground', () => setAppState('background'), () => setAppState('active')],
  ])('the score resumes after %s', async (_event, pausePolling, resumePolling) => {
    const { server } = await renderScreen(GameScreen, buildPageOptions(liveGame));
    await pausePolling();
    server.setResponses({ 'GET /games/{gameId}': gameAfterTouchdown });
    await advanceTime(2 * POLL_WAIT_MS);
    expect(screen.getByLabelText(/Cardinals 24/)).toBeVisible();

    await resumePolling();

    expect(screen.getByLabelText(/Cardinals 31/)).toBeVisible();
  });

  test('a final game is not polled', async () => {
    const { server } = await renderScreen(GameScreen, buildPageOptions(buildGame({ status: 'final' })));

    await advanceTime(MINUTE_MS);

    expect(server.getRequests('GET /games/{gameId}')).toHaveLength(1);
  });

  test('live data shows its age once it is over two minutes old', async () => {
    await renderScreen(GameScreen, buildPageOptions({ ...liveGame, updatedAt: '2026-10-14T15:58:05Z' }));
    expect(screen.queryByText(/^Updated/)).toBeNull();

    await advanceTime(12 * SECOND_MS);

    expect(screen.getByText('Updated 2m ago')).toBeVisible();
  });

  test('the standings have both records', async () => {
    await renderScreen(GameScreen, buildPageOptions(liveGame));

    await pressControl('Standings', 'tab');

    expect(screen.getByLabelText('1. Cardinals, 3–0 in the conference, 5–1 overall')).toBeVisible();
  });

  test('the forecast shows zero values', async () => {
    await renderScreen(GameScreen, buildPageOptions(liveGame));

    await pressControl('Weather', 'tab');

    expect(screen.getByText('0°F')).toBeVisible();
    expect(screen.getByLabelText('Wind: 0 mph')).toBeVisible();
  });

  test('sharing sends the score and the clock', async () => {
    const { platform } = await renderScreen(GameScreen, buildPageOptions(liveGame));

    await pressControl('Share this game');

    expect(platform.shareText).toHaveBeenCalledWith(
      expect.stringContaining('Lakeview 17, Cardinals 24, Q3 8:42'),
    );
  });
});

test('a link opens the game page at its segment', async () => {
  const game = buildGame();

  await renderScreen(GameScreen, {
    ...buildPageOptions(game),
    params: { gameId: game.id, segment: 'Weather' },
  });

  expect(screen.getByRole('tab', { name: 'Weather' })).toBeSelected();
});
