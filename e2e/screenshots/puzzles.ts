import {
  getPlayerAnswer,
  getWordAnswer,
  guessPlayers,
  guessWords,
  lockBeforeNextGuess,
  selectPlayer,
  typeWord,
  wrongWords,
} from '../support/puzzles';
import { expect, sampleUsers, test } from '../support/screenshotTest';

const newFan = { handle: 'first_fan' };

test('the word game', async ({ phone, server, camera }) => {
  const answer = await getWordAnswer(server);
  await phone.launch(sampleUsers.fan, '/arcade/word');
  await guessWords(phone, wrongWords.slice(0, 1));
  await phone.tap('Keep playing');
  await guessWords(phone, wrongWords.slice(1, 3), 1);
  await typeWord(phone, answer.slice(0, 4));
  await camera.capture('puzzles-word-playing');
  await phone.tap('Enter');
  await camera.capture('puzzles-word-rejected');
  await guessWords(phone, [answer.slice(4)], 3);
  await expect(phone.getControl('Share')).toBeVisible();
  await camera.capture('puzzles-word-won');

  await phone.launch(newFan, '/arcade/word');
  await phone.tap('How to play');
  await camera.capture('puzzles-word-help');
  await phone.getByLabel('High contrast').last().click();
  await phone.tap('Got it');
  await guessWords(phone, wrongWords.slice(0, 5));
  await camera.capture('puzzles-word-high-contrast');
  await guessWords(phone, wrongWords.slice(5), 5);
  await expect(phone.getControl('Share')).toBeVisible();
  await camera.capture('puzzles-word-lost');
});

test('Name the Player', async ({ phone, server, camera }) => {
  const { answer, wrongPlayers } = await getPlayerAnswer(server);
  await phone.launch(sampleUsers.fan, '/arcade/name-the-player');
  await camera.capture('puzzles-player-new');
  await guessPlayers(phone, wrongPlayers.slice(0, 1));
  await phone.tap('Keep playing');
  await selectPlayer(phone, answer, answer.name.slice(0, 4));
  await camera.capture('puzzles-player-selected');
  await phone.getByLabel('Search the rosters').fill('ma');
  await camera.capture('puzzles-player-search');
  await guessPlayers(phone, [answer]);
  await camera.capture('puzzles-player-won');

  await phone.launch(newFan, '/arcade/name-the-player');
  await guessPlayers(phone, wrongPlayers.slice(0, 2));
  await phone.getByLabel('Search the rosters').fill('zzz');
  await camera.capture('puzzles-player-no-match');
  await guessPlayers(phone, wrongPlayers.slice(2));
  await camera.capture('puzzles-player-lost');
});

test('puzzle query states', async ({ phone, camera }) => {
  await camera.captureQueryStates(
    'puzzles-state-player',
    newFan,
    '/arcade/name-the-player',
    '/arcade/nameplayer',
  );
  await camera.captureQueryStates('puzzles-state-word', newFan, '/arcade/word', '/arcade/word');
  await typeWord(phone, wrongWords[0]);
  await lockBeforeNextGuess(phone);
  await phone.tap('Enter');
  await expect(phone.getControl("Play today's game")).toBeVisible();
  await camera.capture('puzzles-state-word-closed');
});

test.describe('on an empty database', () => {
  test.use({ hasSampleSeason: false });

  test('Name the Player without a roster', async ({ phone, camera }) => {
    await phone.launch(newFan, '/arcade/name-the-player');
    await camera.capture('puzzles-state-player-empty');
  });
});
