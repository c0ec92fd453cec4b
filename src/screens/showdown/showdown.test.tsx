import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import type { ShowdownLobby, ShowdownMatch, ShowdownQuestion, ShowdownSummary } from '../../api/schema';
import {
  advanceTime,
  buildUserSummary,
  findPhoneRuleViolations,
  pressControl,
  renderScreen,
  setAppState,
  setOnline,
  testOnPhone,
  typeText,
  type Responses,
} from '../../testing';
import { buildOverview, buildReceipt, TEST_MIDNIGHT } from '../../testing/arcadeFixtures';
import { ShowdownChallengeScreen } from './ShowdownChallengeScreen';
import { ShowdownHistoryScreen } from './ShowdownHistoryScreen';
import { ShowdownMatchScreen } from './ShowdownMatchScreen';
import { ShowdownScreen } from './ShowdownScreen';

const GET_MATCH = 'GET /arcade/showdown/matches/{arcadeGameId}';
const POST_ANSWER = 'POST /arcade/showdown/matches/{arcadeGameId}/answers';
const POST_TIMER = 'POST /arcade/showdown/matches/{arcadeGameId}/timers';
const POST_DECLINE = 'POST /arcade/showdown/matches/{arcadeGameId}/challenges/{userId}/decline';

const params = { gameId: 'showdown-2026-10-14' };
const opponent = buildUserSummary('filmroom');
const prompt = {
  category: 'Football',
  text: 'Points for a touchdown?',
  options: ['Six', 'Seven', 'Three', 'Two'],
};
const result = {
  correctOptionIndex: 0,
  explanation: 'It is the rule.',
  ownAnswer: { optionIndex: 0, isCorrect: true, timeMs: 4200 },
};
const answeredQuestion: ShowdownQuestion = { ...prompt, result };
const comparedQuestion: ShowdownQuestion = {
  ...prompt,
  result: { ...result, opponentAnswer: { optionIndex: 1, isCorrect: false, timeMs: 3000 } },
};
const timedOutQuestion: ShowdownQuestion = {
  ...prompt,
  result: { ...result, ownAnswer: { isCorrect: false, timeMs: 20_000 } },
};

function buildMatch(questions: ShowdownQuestion[], summary: Partial<ShowdownSummary> = {}): ShowdownMatch {
  const completedCount = questions.filter(question => question.result).length;
  const ownScore = { correctCount: completedCount, timeMs: completedCount * 4200 };
  return {
    summary: {
      ...params,
      date: '2026-10-14',
      pairing: 'paired',
      opponent,
      questionCount: 5,
      completedCount,
      ownScore,
      coinsAwarded: 0,
      ...summary,
    },
    locksAt: TEST_MIDNIGHT,
    timeLimitMs: 20_000,
    soloWinCorrectCount: 4,
    questions,
    hasUnannouncedCoins: false,
  };
}

const runningMatch = buildMatch([{ ...prompt, remainingMs: 12_000 }]);
const waitingMatch = buildMatch(Array(5).fill(answeredQuestion));
const wonMatch = buildMatch(Array(5).fill(comparedQuestion), {
  outcome: 'won',
  coinsAwarded: 25,
  opponentScore: { correctCount: 0, timeMs: 15_000 },
});
const lobby: ShowdownLobby = {
  ...params,
  date: '2026-10-14',
  locksAt: TEST_MIDNIGHT,
  challengers: [buildUserSummary('tailgate_ty')],
  recentResults: [
    { ...wonMatch.summary, gameId: 'showdown-2026-10-13', date: '2026-10-13' },
    {
      ...wonMatch.summary,
      gameId: 'showdown-2026-10-12',
      date: '2026-10-12',
      opponentScore: { correctCount: 5, timeMs: 50_000 },
    },
  ],
  record: { wonCount: 12, lostCount: 7, tiedCount: 0 },
};

const responses: Responses = {
  'GET /arcade': buildOverview(),
  'POST /arcade/announcements/dismissals': undefined,
  'GET /arcade/showdown': lobby,
  'GET /arcade/showdown/matches': { items: lobby.recentResults },
  'GET /arcade/showdown/opponents': {
    ...params,
    items: [
      { user: opponent, isAvailable: true },
      { user: buildUserSummary('finn'), isAvailable: false },
    ],
  },
  'POST /arcade/showdown/matches/{arcadeGameId}/challenges/{userId}/accept': buildMatch([]),
  [POST_DECLINE]: undefined,
  [GET_MATCH]: runningMatch,
  [POST_ANSWER]: { match: buildMatch([timedOutQuestion]), receipt: buildReceipt() },
};

function renderMatch(match: ShowdownMatch, overrides: Responses = {}) {
  return renderScreen(ShowdownMatchScreen, {
    params,
    responses: { ...responses, [GET_MATCH]: match, ...overrides },
  });
}

testOnPhone(ShowdownScreen, { responses });
testOnPhone(ShowdownChallengeScreen, { responses });
testOnPhone(ShowdownHistoryScreen, { responses });
testOnPhone(ShowdownMatchScreen, { responses, params });

describe('the lobby', () => {
  test('it shows the latest result, tiebreaks and the record', async () => {
    await renderScreen(ShowdownScreen, { responses });

    expect(screen.getByText('You won yesterday')).toBeOnTheScreen();
    expect(screen.getByText('5–5 · you were faster')).toBeOnTheScreen();
    expect(screen.getByText('Record 12–7 · See all')).toBeOnTheScreen();
  });

  test('accepting a challenge opens the match', async () => {
    const { onNavigate } = await renderScreen(ShowdownScreen, { responses });

    await pressControl('Play tailgate_ty');

    expect(onNavigate).toHaveBeenCalledWith({ name: 'ShowdownMatch', params });
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('a decline with confirmation %s sends %i requests', async (isConfirmed, expectedCount) => {
    const { server, platform } = await renderScreen(ShowdownScreen, { responses });
    jest.mocked(platform.dialogs.confirm).mockResolvedValue(isConfirmed);

    await pressControl("Decline tailgate_ty's challenge");

    expect(server.getRequests(POST_DECLINE)).toHaveLength(expectedCount);
  });
});

describe('the search', () => {
  test('it drops characters that no handle has', async () => {
    const { server } = await renderScreen(ShowdownChallengeScreen, { responses });

    await typeText('Search by handle', '@film ');

    expect(server.getRequests('GET /arcade/showdown/opponents').at(-1)?.query).toEqual({ prefix: 'film' });
  });

  test('an unavailable fan cannot be challenged', async () => {
    await renderScreen(ShowdownChallengeScreen, { responses });

    expect(screen.getByText('Not available today')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Challenge finn')).toBeNull();
  });
});

describe('a timed question', () => {
  test("the countdown starts from the server's remaining time", async () => {
    await renderMatch(runningMatch);

    await advanceTime(3000);

    expect(screen.getByLabelText('9 seconds left')).toBeOnTheScreen();
  });

  test('time in the background counts before the server replies', async () => {
    const { server } = await renderMatch(runningMatch);
    server.setResponses({ [GET_MATCH]: 'noResponse' });

    await setAppState('background');
    await advanceTime(7400);
    await setAppState('active');

    expect(screen.getByLabelText('4 seconds left')).toBeOnTheScreen();
  });

  test('a timeout is reported once', async () => {
    const { server } = await renderMatch(runningMatch);

    await advanceTime(20_000);

    expect(server.getRequests(POST_ANSWER).map(({ body }) => body)).toEqual([{ questionIndex: 0 }]);
    expect(screen.getByText("Time's up")).toBeOnTheScreen();
  });

  test('no timeout is reported while an answer is being sent', async () => {
    const { server } = await renderMatch(runningMatch, { [POST_ANSWER]: 'noResponse' });

    await pressControl('Six');
    await advanceTime(20_000);

    expect(server.getRequests(POST_ANSWER)).toHaveLength(1);
  });

  test('a failed timeout report can be retried', async () => {
    const { server } = await renderMatch(buildMatch([{ ...prompt, remainingMs: 0 }]), {
      [POST_ANSWER]: 'networkError',
    });
    await advanceTime();
    server.setResponses(responses);

    await pressControl('Continue');

    expect(screen.getByText("Time's up")).toBeOnTheScreen();
  });

  test('a start whose response is lost still shows the question', async () => {
    const { server } = await renderMatch(buildMatch([]), { [POST_TIMER]: 'networkError' });
    server.setResponses({ [GET_MATCH]: runningMatch });

    await pressControl('Start the clock');

    expect(screen.getByText(prompt.text)).toBeOnTheScreen();
  });

  test('a right answer shows its time, with a haptic', async () => {
    const { platform } = await renderMatch(runningMatch, {
      [POST_ANSWER]: { match: buildMatch([answeredQuestion]), receipt: buildReceipt() },
    });

    await pressControl('Six');

    expect(screen.getByText('Right in 4.2s')).toBeOnTheScreen();
    expect(platform.triggerHaptic).toHaveBeenCalledWith('success');
  });

  test('VoiceOver announces the verdict', async () => {
    await renderMatch(runningMatch, {
      [POST_ANSWER]: { match: buildMatch([answeredQuestion]), receipt: buildReceipt() },
    });

    await pressControl('Six');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Right in 4.2s');
  });

  test('answers are disabled offline', async () => {
    await renderMatch(runningMatch);

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Six' })).toBeDisabled();
  });
});

describe('a finished round', () => {
  test.each([
    ['waiting', waitingMatch],
    ['the result', wonMatch],
  ])('%s follows the phone rules', async (_, match) => {
    await renderMatch(match);

    expect(findPhoneRuleViolations()).toEqual([]);
  });

  test('the result replaces waiting when the opponent finishes', async () => {
    const { server } = await renderMatch(waitingMatch);
    server.setResponses({ [GET_MATCH]: wonMatch });

    await advanceTime(20_000);

    expect(screen.getAllByLabelText('filmroom: wrong, Seven · 3.0s')).toHaveLength(5);
  });

  test('a win that is shown is not announced again', async () => {
    const { server } = await renderMatch({ ...wonMatch, hasUnannouncedCoins: true });
    await advanceTime();

    expect(server.getRequests('POST /arcade/announcements/dismissals').map(({ body }) => body)).toEqual([
      { gameIds: [params.gameId] },
    ]);
  });

  test('the shared result holds no answer', async () => {
    const { platform } = await renderMatch(wonMatch);

    await pressControl('Share');

    expect(platform.shareText).toHaveBeenCalledWith(
      'Redcrest Showdown, Oct 14: I won\n🟩🟩🟩🟩🟩 21.0s me\n🟥🟥🟥🟥🟥 15.0s filmroom',
    );
  });
});
