import { screen } from '@testing-library/react-native';
import type { PollGame, TriviaGame, TriviaResult } from '../../api/schema';
import {
  advanceTime,
  findPhoneRuleViolations,
  pressControl,
  renderScreen,
  setAppState,
  setOnline,
  testOnPhone,
  type Responses,
} from '../../testing';
import { buildOverview, buildReceipt, TEST_MIDNIGHT, testStatistics } from '../../testing/arcadeFixtures';
import { PollScreen } from './PollScreen';
import { TriviaScreen } from './TriviaScreen';

const day = { date: '2026-10-14', locksAt: TEST_MIDNIGHT };
const correctResult: TriviaResult = {
  optionIndex: 0,
  correctOptionIndex: 0,
  explanation: 'It is the rule.',
  correctPercent: 71,
  voided: false,
  coinsAwarded: 10,
};
const wrongResult: TriviaResult = { ...correctResult, optionIndex: 1, coinsAwarded: 0 };
const poll: PollGame = { id: 'poll-1', ...day, question: 'Best seat?', options: ['End zone', 'Midfield'] };
const votedPoll: PollGame = {
  ...poll,
  result: { optionIndex: 1, voteCount: 4, percents: [25, 75], coinsAwarded: 5 },
};

function buildTrivia(results: TriviaResult[]): TriviaGame {
  const score = results.filter(result => result.coinsAwarded > 0).length;
  const questions = [0, 1, 2, 3, 4].map(index => ({
    category: 'Football',
    text: `Question text ${index + 1}`,
    options: ['Six', 'Seven', 'Three', 'Two'],
    result: results[index],
  }));
  return { id: 'trivia-1', ...day, questions, score, coinsAwarded: score * 10 };
}

const finishedTrivia = buildTrivia([correctResult, wrongResult, correctResult, correctResult, correctResult]);

const responses: Responses = {
  'GET /arcade': buildOverview(),
  'GET /arcade/statistics': testStatistics,
  'GET /arcade/trivia': buildTrivia([]),
  'GET /arcade/poll': poll,
  'POST /arcade/poll/{arcadeGameId}/votes': { game: votedPoll, receipt: buildReceipt() },
};

function renderTrivia(overrides: Responses = {}) {
  return renderScreen(TriviaScreen, { responses: { ...responses, ...overrides } });
}

testOnPhone(TriviaScreen, { responses });
testOnPhone(PollScreen, { responses });

describe('trivia', () => {
  test('it resumes at the first unanswered question', async () => {
    await renderTrivia({ 'GET /arcade/trivia': buildTrivia([correctResult, wrongResult]) });

    expect(screen.getByText('Question text 3')).toBeOnTheScreen();
  });

  test('a wrong answer shows the right option and the explanation', async () => {
    await renderTrivia({
      'POST /arcade/trivia/{arcadeGameId}/answers': {
        game: buildTrivia([wrongResult]),
        receipt: buildReceipt(),
      },
    });

    await pressControl('Seven');

    expect(screen.getByLabelText('Six, right answer')).toBeOnTheScreen();
    expect(screen.getByText('It is the rule. 71% of fans got this one.')).toBeOnTheScreen();
  });

  test('a right answer raises the balance', async () => {
    const receipt = buildReceipt({ coinsAwarded: 10, balance: 10 });
    await renderTrivia({
      'POST /arcade/trivia/{arcadeGameId}/answers': { game: buildTrivia([correctResult]), receipt },
    });

    await pressControl('Six');

    expect(screen.getByLabelText('Balance: 10 coins')).toBeOnTheScreen();
  });

  test('a second tap is ignored while an answer is being sent', async () => {
    const { server } = await renderTrivia({ 'POST /arcade/trivia/{arcadeGameId}/answers': 'noResponse' });

    await pressControl('Six');
    await pressControl('Seven');

    expect(server.getRequests('POST /arcade/trivia/{arcadeGameId}/answers')).toHaveLength(1);
  });

  test('answers are disabled offline, with the notice', async () => {
    await renderTrivia();

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Six' })).toBeDisabled();
    expect(screen.getByText("You're offline. Reconnect to play.")).toBeOnTheScreen();
  });

  test('the shared result holds no answer', async () => {
    const { platform } = await renderTrivia({ 'GET /arcade/trivia': finishedTrivia });

    await pressControl('Share');

    expect(platform.shareText).toHaveBeenCalledWith('Redcrest Daily Trivia, Oct 14: 4/5\n🟩🟥🟩🟩🟩');
  });

  test('the result leads to the next unplayed game', async () => {
    const { onNavigate } = await renderTrivia({ 'GET /arcade/trivia': finishedTrivia });

    await pressControl('Play Fan Poll');

    expect(onNavigate).toHaveBeenCalledWith({ name: 'Poll' });
  });
});

describe('the poll', () => {
  test('results show after voting', async () => {
    await renderScreen(PollScreen, { responses });

    await pressControl('Midfield');

    expect(screen.getByLabelText('Midfield, your choice, 75%')).toBeOnTheScreen();
  });

  test('a streak bonus opens a celebration that follows the phone rules', async () => {
    const receipt = buildReceipt({
      coinsAwarded: 5,
      streakBonusCoins: 30,
      streakDays: 7,
      streakExtended: true,
    });
    await renderScreen(PollScreen, {
      responses: { ...responses, 'POST /arcade/poll/{arcadeGameId}/votes': { game: votedPoll, receipt } },
    });

    await pressControl('Midfield');

    expect(screen.getByText('7 day streak')).toBeOnTheScreen();
    expect(findPhoneRuleViolations()).toEqual([]);
  });

  test("left open across midnight, it offers the new day's poll", async () => {
    const { server } = await renderScreen(PollScreen, { responses });
    await setAppState('background');
    jest.setSystemTime(new Date(TEST_MIDNIGHT));
    server.setResponses({
      'GET /arcade/poll': { ...poll, id: 'poll-2', question: 'Best snack?', locksAt: '2026-10-16T04:00:00Z' },
    });
    await setAppState('active');
    await advanceTime();

    await pressControl("Play today's game");

    expect(screen.getByText('Best snack?')).toBeOnTheScreen();
  });
});

test('a voided question marks no option as the right answer', async () => {
  const voidedResult = { ...wrongResult, voided: true, coinsAwarded: 10 };
  await renderTrivia({ 'GET /arcade/trivia': buildTrivia(Array(5).fill(voidedResult)) });

  await pressControl(/^Review question 1/);

  expect(screen.getByRole('button', { name: 'Seven, your choice' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /right answer/ })).toBeNull();
});
