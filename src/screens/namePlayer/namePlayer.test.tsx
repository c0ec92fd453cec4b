import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, ScrollView } from 'react-native';
import type { NamePlayerGame } from '../../api/schema';
import { searchCandidates } from '../../components/namePlayer/searchCandidates';
import {
  findPhoneRuleViolations,
  pressControl,
  ProblemResponse,
  renderScreen,
  setOnline,
  testOnPhone,
  typeText,
  type Responses,
} from '../../testing';
import { buildOverview, buildReceipt, TEST_MIDNIGHT } from '../../testing/arcadeFixtures';
import { NamePlayerScreen } from './NamePlayerScreen';

const GUESS_OPERATION = 'POST /arcade/nameplayer/{arcadeGameId}/guesses';
const angel = { id: 'angel', name: 'Ángel O’Núñez', sportName: 'Soccer' };
const jamar = { id: 'jamar', name: 'Jamar Whitlock', sportName: 'Football' };
const marcus = { id: 'marcus', name: 'Marcus Oyelaran', sportName: 'Football' };
const clues = [
  { label: 'Sport', value: 'Football' },
  { label: 'Position', value: 'Wide Receiver' },
  { label: 'Class', value: 'Junior' },
  { label: '2026 season', value: '612 yds, 7 TD' },
  { label: 'Number', value: '87' },
];

function buildGame(unlockedCount: number, overrides: Partial<NamePlayerGame> = {}): NamePlayerGame {
  return {
    id: 'nameplayer-1',
    date: '2026-10-14',
    locksAt: TEST_MIDNIGHT,
    clues: clues.map((clue, index) => (index < unlockedCount ? clue : { label: clue.label })),
    candidates: [angel, jamar, marcus],
    wrongGuesses: [],
    maxGuessCount: 3,
    ...overrides,
  };
}

const solvedGame = buildGame(5, {
  candidates: [],
  wrongGuesses: [jamar],
  jerseyNumber: '87',
  result: {
    solved: true,
    player: marcus,
    coinsAwarded: 10,
    statistics: { playedCount: 1, solvedCount: 1, solvedPercent: 100, distribution: [0, 1, 0] },
  },
});

const responses: Responses = {
  'GET /arcade': buildOverview(),
  'GET /arcade/nameplayer': buildGame(3),
  [GUESS_OPERATION]: {
    game: buildGame(4, { candidates: [angel, marcus], wrongGuesses: [jamar] }),
    receipt: buildReceipt(),
  },
};

function renderGame(overrides: Responses = {}) {
  return renderScreen(NamePlayerScreen, { responses: { ...responses, ...overrides } });
}

async function selectJamar() {
  await typeText('Search the rosters', 'mar');
  await pressControl('Jamar Whitlock, Football', 'radio');
}

testOnPhone(NamePlayerScreen, { responses });

describe('the search', () => {
  test.each([
    ["O'NUNEZ", [angel]],
    ['whit jam', [jamar]],
    ['mar', [marcus, jamar]],
    ['.', []],
  ])('for "%s" lists its matches in order', (searchText, expectedMatches) => {
    expect(searchCandidates([angel, jamar, marcus], searchText)).toEqual(expectedMatches);
  });

  test('says when no name matches', async () => {
    await renderGame();

    await typeText('Search the rosters', '87');

    expect(screen.getByText('No player left by that name')).toBeOnTheScreen();
  });

  test('drops the selection when its text changes', async () => {
    await renderGame();
    await selectJamar();

    await typeText('Search the rosters', 'angel');

    expect(screen.getByRole('button', { name: 'Pick a player to guess' })).toBeDisabled();
  });

  test('scrolls into view when the keyboard opens', async () => {
    await renderGame();
    fireEvent(screen.getByLabelText('Search the rosters'), 'layout', { nativeEvent: { layout: { y: 420 } } });

    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));

    expect(screen.UNSAFE_getByType(ScrollView).instance.scrollTo).toHaveBeenCalledWith({ y: 420 });
  });

  test('follows the phone rules with matches showing', async () => {
    await renderGame();

    await selectJamar();

    expect(findPhoneRuleViolations()).toEqual([]);
  });
});

describe('a guess', () => {
  test('that is wrong shows and announces the next clue', async () => {
    await renderGame();
    await selectJamar();

    await pressControl('Guess Jamar Whitlock');

    expect(screen.getByLabelText('2026 season: 612 yds, 7 TD')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Wrong guess. New clue, 2026 season: 612 yds, 7 TD',
    );
  });

  test('stays selected after a network failure', async () => {
    await renderGame({ [GUESS_OPERATION]: 'networkError' });
    await selectJamar();

    await pressControl('Guess Jamar Whitlock');

    expect(screen.getByRole('button', { name: 'Guess Jamar Whitlock' })).toBeEnabled();
  });

  test('is disabled offline', async () => {
    await renderGame();
    await selectJamar();

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Guess Jamar Whitlock' })).toBeDisabled();
  });
});

describe('the result', () => {
  test("links to the player's page", async () => {
    const { onNavigate } = await renderGame({ 'GET /arcade/nameplayer': solvedGame });

    await pressControl(/Marcus Oyelaran/);

    expect(onNavigate).toHaveBeenCalledWith({ name: 'Player', params: { playerId: 'marcus' } });
  });

  test('is shared without a name', async () => {
    const { platform } = await renderGame({ 'GET /arcade/nameplayer': solvedGame });

    await pressControl('Share');

    expect(platform.shareText).toHaveBeenCalledWith('Redcrest Name the Player, Oct 14: 2/3\n🟥🟩');
  });

  test('follows the phone rules', async () => {
    await renderGame({ 'GET /arcade/nameplayer': solvedGame });

    expect(findPhoneRuleViolations()).toEqual([]);
  });
});

test('without a roster, the screen offers another game', async () => {
  await renderGame({ 'GET /arcade/nameplayer': new ProblemResponse(409, 'game_unavailable') });

  expect(screen.getByText('No game today')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Play Daily Trivia' })).toBeOnTheScreen();
});
