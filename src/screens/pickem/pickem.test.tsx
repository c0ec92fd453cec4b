import { fireEvent, screen } from '@testing-library/react-native';
import type { PickemMatchup, PickemPick, PickemPickInput, PickemWeek } from '../../api/schema';
import {
  advanceTime,
  pressControl,
  ProblemResponse,
  renderScreen,
  setOnline,
  testOnPhone,
  type Responses,
} from '../../testing';
import { buildOverview, buildReceipt } from '../../testing/arcadeFixtures';
import { buildGame } from '../../testing/gameFixtures';
import { SECOND_MS } from '../../utils/time';
import { PickemScreen } from './PickemScreen';
import { PickemWeekScreen } from './PickemWeekScreen';

const SAVE_PICK = 'PUT /arcade/pickem/{arcadeGameId}/pick';
const record = { pickCount: 1, correctCount: 1, wrongCount: 0, coins: 15 };
const pendingPick: PickemPick = { teamId: 'cardinals', outcome: 'pending', coinsAwarded: 0 };
const openMatchup: PickemMatchup = {
  id: 'matchup-1',
  game: buildGame(),
  state: 'open',
  locksAt: buildGame().startAt,
};
const wonMatchup: PickemMatchup = {
  ...openMatchup,
  state: 'decided',
  game: buildGame({ status: 'final', homeScore: 31, awayScore: 17 }),
  pick: { ...pendingPick, outcome: 'correct', coinsAwarded: 15 },
  crowd: { pickCount: 12, homePercent: 58, awayPercent: 42 },
};

function buildWeek(...matchups: PickemMatchup[]): PickemWeek {
  return { weekStart: '2026-10-12', endsAt: '2026-10-19T04:00:00Z', matchups, record, seasonRecord: record };
}

const responses: Responses = {
  'GET /arcade': buildOverview(),
  'GET /arcade/pickem': buildWeek(
    { ...openMatchup, id: 'live', state: 'locked', game: buildGame({ status: 'live' }), pick: pendingPick },
    { ...wonMatchup, id: 'won' },
    openMatchup,
  ),
  'GET /arcade/pickem/weeks': { seasonRecord: record, weeks: [{ weekStart: '2026-10-05', record }] },
  'GET /arcade/pickem/weeks/{weekStart}': buildWeek(wonMatchup),
  [SAVE_PICK]: ({ body }) => ({
    pick: { ...pendingPick, ...(body as PickemPickInput) },
    receipt: buildReceipt(),
  }),
};

function renderPickem(matchups: PickemMatchup[], overrides: Responses = {}) {
  return renderScreen(PickemScreen, {
    responses: { ...responses, 'GET /arcade/pickem': buildWeek(...matchups), ...overrides },
  });
}

testOnPhone(PickemScreen, { responses });
testOnPhone(PickemWeekScreen, { responses, params: { weekStart: '2026-10-05' } });

describe('picking', () => {
  test('a pick shows with a haptic before the server answers', async () => {
    const { platform } = await renderPickem([openMatchup], { [SAVE_PICK]: 'noResponse' });

    await pressControl(/^Lakeview/);

    expect(screen.getByLabelText(/^Lakeview, your pick/)).toBeOnTheScreen();
    expect(platform.triggerHaptic).toHaveBeenCalledWith('selection');
  });

  test('a failed change rolls back to the stored pick', async () => {
    await renderPickem([{ ...openMatchup, pick: pendingPick }], { [SAVE_PICK]: 'networkError' });

    await pressControl(/^Lakeview/);

    expect(screen.getByLabelText(/^Cardinals, your pick/)).toBeOnTheScreen();
  });

  test('a second tap waits for the answer to the first', async () => {
    const { server } = await renderPickem([openMatchup], { [SAVE_PICK]: 'noResponse' });

    await pressControl(/^Lakeview/);
    await pressControl(/^Cardinals/);

    expect(server.getRequests(SAVE_PICK)).toHaveLength(1);
    expect(screen.getByLabelText(/^Cardinals, your pick/)).toBeOnTheScreen();
  });

  test('rapid taps are saved in order', async () => {
    const { server } = await renderPickem([openMatchup]);

    [/^Lakeview/, /^Cardinals/, /^Lakeview/].forEach(name => fireEvent.press(screen.getByLabelText(name)));
    await advanceTime();

    const expectedBodies = ['lakeview', 'cardinals', 'lakeview'].map(teamId => ({ teamId }));
    expect(server.getRequests(SAVE_PICK).map(({ body }) => body)).toEqual(expectedBodies);
    expect(screen.getByLabelText(/^Lakeview, your pick/)).toBeOnTheScreen();
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  test('a refusal after an early start reloads the matchup as locked', async () => {
    const { server } = await renderPickem([openMatchup], {
      [SAVE_PICK]: new ProblemResponse(409, 'game_locked'),
    });
    server.setResponses({ 'GET /arcade/pickem': buildWeek({ ...openMatchup, state: 'locked' }) });

    await pressControl(/^Lakeview/);

    expect(screen.getByText('No pick')).toBeOnTheScreen();
  });

  test('a matchup locks when its countdown ends', async () => {
    await renderPickem([{ ...openMatchup, locksAt: '2026-10-14T16:00:05Z' }]);
    expect(screen.getByText(/^Locks in \ds$/)).toBeOnTheScreen();

    await advanceTime(6 * SECOND_MS);

    expect(screen.getByLabelText(/^Lakeview/)).toBeDisabled();
  });

  test('picks are disabled offline, with the notice', async () => {
    await renderPickem([openMatchup]);

    await setOnline(false);

    expect(screen.getByLabelText(/^Lakeview/)).toBeDisabled();
    expect(screen.getByText("You're offline. Reconnect to play.")).toBeOnTheScreen();
  });

  test('the last pick leads on to the next game', async () => {
    const { onNavigate } = await renderPickem([openMatchup]);

    await pressControl(/^Lakeview/);
    await pressControl('Play Daily Trivia');

    expect(onNavigate).toHaveBeenCalledWith({ name: 'Trivia' });
  });

  test('a game without a time shows its own day', async () => {
    await renderPickem([{ ...openMatchup, game: buildGame({ isTimeTba: true }) }]);

    expect(screen.getByText('Sat · Time TBA')).toBeOnTheScreen();
  });

  test('a week without a schedule says so', async () => {
    await renderPickem([]);

    expect(screen.getByText('No games to pick this week')).toBeOnTheScreen();
  });
});

describe('results', () => {
  test('a final game is polled until its pick is settled', async () => {
    const { server } = await renderPickem([{ ...wonMatchup, state: 'locked', pick: pendingPick }]);
    server.setResponses({ 'GET /arcade/pickem': buildWeek(wonMatchup) });

    await advanceTime(4 * SECOND_MS);

    expect(screen.getByLabelText('Cardinals, your pick, right, Won 31–17 · 58%')).toBeOnTheScreen();
  });

  test('the shared result names no team', async () => {
    const { platform } = await renderPickem([wonMatchup]);

    await pressControl('Share');

    expect(platform.shareText).toHaveBeenCalledWith("Redcrest Pick'em, week of Oct 12: 1–0\n🟩");
  });

  test('a past week opens from the season results', async () => {
    const { onNavigate } = await renderPickem([]);

    await pressControl('Results', 'tab');
    await pressControl(/^Oct 5 – Oct 11/);

    expect(onNavigate).toHaveBeenCalledWith({ name: 'PickemWeek', params: { weekStart: '2026-10-05' } });
  });
});
