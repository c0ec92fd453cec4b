import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import type { WordGame, WordGuess } from '../../api/schema';
import { LetterStateMark } from '../../components/word/LetterStateMark';
import { ROW_FLIP_DURATION_MS } from '../../hooks/word/useTileAnimation';
import { getContrastRatio, themes } from '../../styles';
import { getKeyColors, getTileColors } from '../../styles/wordColors';
import {
  advanceTime,
  buildProfile,
  findPhoneRuleViolations,
  pressControl,
  ProblemResponse,
  renderScreen,
  setOnline,
  testOnPhone,
  type Responses,
} from '../../testing';
import { buildOverview, buildReceipt, TEST_MIDNIGHT } from '../../testing/arcadeFixtures';
import { computeKeyStates } from '../../utils/wordRules';
import { WordScreen } from './WordScreen';

const GUESS_OPERATION = 'POST /arcade/word/{arcadeGameId}/guesses';
const sacks: WordGuess = { word: 'SACKS', states: ['absent', 'correct', 'present', 'absent', 'correct'] };
const cards: WordGuess = { word: 'CARDS', states: ['correct', 'correct', 'correct', 'correct', 'correct'] };
const newGame: WordGame = { id: 'word-1', date: '2026-10-14', locksAt: TEST_MIDNIGHT, guesses: [] };
const startedGame: WordGame = { ...newGame, guesses: [sacks] };
const solvedGame: WordGame = {
  ...newGame,
  guesses: [sacks, cards],
  result: {
    solved: true,
    word: 'CARDS',
    definition: 'The home team, for short.',
    coinsAwarded: 20,
    statistics: { playedCount: 5, solvedCount: 4, solvedPercent: 80, distribution: [0, 1, 0, 3, 0, 0] },
  },
};

function buildResponses(game: WordGame, guessReply?: Responses[typeof GUESS_OPERATION]): Responses {
  return { 'GET /arcade': buildOverview(), 'GET /arcade/word': game, [GUESS_OPERATION]: guessReply };
}

function renderGame(game: WordGame, guessReply?: Responses[typeof GUESS_OPERATION]) {
  return renderScreen(WordScreen, { responses: buildResponses(game, guessReply) });
}

function typeLetters(letters: string) {
  for (const letter of letters) fireEvent.press(screen.getByLabelText(new RegExp(`^${letter}(,|$)`)));
}

async function submitWord(word: string) {
  typeLetters(word);
  await pressControl('Enter');
}

async function enableHighContrast() {
  await pressControl('How to play');
  fireEvent(screen.getByLabelText('High contrast'), 'valueChange', true);
  await pressControl('Got it');
}

testOnPhone(WordScreen, { responses: buildResponses(startedGame) });

describe('typing', () => {
  test('Delete removes the fifth letter after a sixth was ignored', async () => {
    await renderGame(newGame);
    typeLetters('SACKSX');

    await pressControl('Delete');

    expect(screen.getAllByLabelText(/^Guess 1/)).toHaveLength(4);
  });

  test.each([
    ['CAR', 'Not enough letters'],
    ['SACKS', 'You already tried that word'],
  ])('%s is rejected without a request', async (word, expectedMessage) => {
    const { server } = await renderGame(startedGame);

    await submitWord(word);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(server.getRequests(GUESS_OPERATION)).toEqual([]);
  });

  test('a word outside the dictionary is explained', async () => {
    await renderGame(newGame, new ProblemResponse(400, 'unknown_word'));

    await submitWord('ZZZZZ');

    expect(screen.getByText('Not in our dictionary')).toBeOnTheScreen();
  });

  test('the letters can be sent again after a network failure', async () => {
    const { server } = await renderGame(newGame, 'networkError');
    await submitWord('SACKS');

    await pressControl('Enter');

    expect(server.getRequests(GUESS_OPERATION).map(({ body }) => body)).toEqual([
      { guess: 'SACKS' },
      { guess: 'SACKS' },
    ]);
  });

  test('keys are ignored while a guess is being sent', async () => {
    await renderGame(newGame, 'noResponse');
    await submitWord('SACKS');

    await pressControl('Delete');

    expect(screen.getAllByLabelText(/^Guess 1/)).toHaveLength(5);
  });

  test('the keyboard is disabled offline', async () => {
    await renderGame(newGame);

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Enter' })).toBeDisabled();
  });
});

describe('an accepted guess', () => {
  test('colors the keys only after the row has flipped', async () => {
    await renderGame(newGame, { game: startedGame, receipt: buildReceipt() });
    await submitWord('SACKS');
    expect(screen.queryByLabelText('C, in another spot')).toBeNull();

    await advanceTime(ROW_FLIP_DURATION_MS);

    expect(screen.getByLabelText('C, in another spot')).toBeOnTheScreen();
  });

  test('is read out by VoiceOver', async () => {
    await renderGame(newGame, { game: startedGame, receipt: buildReceipt() });

    await submitWord('SACKS');
    await advanceTime(ROW_FLIP_DURATION_MS);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining('A, right spot. C, in another spot'),
    );
  });

  test('never lowers the state of a key', () => {
    const score: WordGuess = { word: 'SCORE', states: ['present', 'present', 'absent', 'present', 'absent'] };

    expect(computeKeyStates([sacks, score]).S).toBe('correct');
  });

  test('that solves the game ends in a success haptic and the definition', async () => {
    const { platform } = await renderGame(startedGame, { game: solvedGame, receipt: buildReceipt() });

    await submitWord('CARDS');
    await advanceTime(3 * ROW_FLIP_DURATION_MS);

    expect(platform.triggerHaptic).toHaveBeenLastCalledWith('success');
    expect(screen.getByText('The home team, for short.')).toBeOnTheScreen();
  });
});

describe('the result', () => {
  test("shows the statistics with today's game", async () => {
    await renderGame(solvedGame);

    expect(screen.getByLabelText("2 guesses: 1 game, including today's")).toBeOnTheScreen();
    expect(screen.getByLabelText('Avg. guesses: 3.5')).toBeOnTheScreen();
  });

  test('is shared without letters', async () => {
    const { platform } = await renderGame(solvedGame);

    await pressControl('Share');

    expect(platform.shareText).toHaveBeenCalledWith(
      'Redcrest Word Game, Oct 14: 2/6\n⬛🟩🟨⬛🟩\n🟩🟩🟩🟩🟩',
    );
  });

  test('follows the phone rules with the help sheet open', async () => {
    await renderGame(solvedGame);

    await pressControl('How to play');

    expect(findPhoneRuleViolations()).toEqual([]);
  });
});

test('high contrast marks the five tiles and four keys of a guess, also after a restart', async () => {
  await renderGame(startedGame);
  await enableHighContrast();
  screen.unmount();

  await renderGame(startedGame);

  expect(screen.UNSAFE_getAllByType(LetterStateMark)).toHaveLength(9);
});

test.each(Object.values(themes))('tiles and keys have a contrast of 4.5 in $name', theme => {
  const letterColors = [false, true].flatMap(isHighContrast =>
    (['absent', 'present', 'correct'] as const).flatMap(state => [
      getTileColors(theme, state, isHighContrast),
      getKeyColors(theme, state, isHighContrast),
    ]),
  );

  expect(letterColors.filter(({ fill, text }) => getContrastRatio(fill, text) < 4.5)).toEqual([]);
});

test('the balance rises only after the tiles have flipped', async () => {
  const { server } = await renderGame(startedGame, {
    game: solvedGame,
    receipt: buildReceipt({ balance: 20 }),
  });
  server.setResponses({ 'GET /me': buildProfile({ coins: 20 }) });

  await submitWord('CARDS');
  expect(screen.getByLabelText('Balance: 0 coins')).toBeOnTheScreen();

  await advanceTime(1000);
  expect(screen.getByLabelText('Balance: 20 coins')).toBeOnTheScreen();
});
