import { expectBalance } from './support/arcade';
import {
  getPlayerAnswer,
  getWordAnswer,
  guessPlayers,
  guessWords,
  lockBeforeNextGuess,
  selectPlayer,
  typeWord,
  wrongWords,
} from './support/puzzles';
import { expect, test } from './support/test';

const fan = { handle: 'card_fan1' };
const OFFLINE_NOTICE = "You're offline. Reconnect to play.";

test.describe('with motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('solving the word pays 20 coins', async ({ phone, server }) => {
    await phone.launch(fan, '/arcade');
    await phone.tap(/^Word Game/);

    await guessWords(phone, [wrongWords[0], await getWordAnswer(server)]);

    await expect(phone.getText('Slam dunk')).toBeVisible();
    await expectBalance(phone, 20);
  });
});

test('a lost word game resumes after a reload and reveals the word', async ({ phone, server }) => {
  await phone.launch(fan, '/arcade/word');
  await guessWords(phone, wrongWords.slice(0, 2));

  await phone.launch(fan, '/arcade/word');
  await guessWords(phone, wrongWords.slice(2), 2);

  await expect(phone.getByLabel(`The word is ${await getWordAnswer(server)}`)).toBeVisible();
  await expectBalance(phone, 0);
});

test('a word is disabled offline, and refused once midnight has passed', async ({ phone, server }) => {
  await phone.launch(fan, '/arcade/word');
  await typeWord(phone, await getWordAnswer(server));
  await phone.setOffline(true);
  await expect(phone.getText(OFFLINE_NOTICE)).toBeVisible();
  await expect(phone.getControl('Enter')).toBeDisabled();

  await phone.setOffline(false);
  await lockBeforeNextGuess(phone);
  await phone.tap('Enter');
  await phone.tap("Play today's game");

  await expect(phone.getByLabel(/^Guess 1/)).toHaveCount(0);
  await expectBalance(phone, 0);
});

test("naming the player pays 10 coins and leads to the player's page", async ({ phone, server }) => {
  const { answer } = await getPlayerAnswer(server);
  await phone.launch(fan, '/arcade/name-the-player');

  await guessPlayers(phone, [answer]);
  await expectBalance(phone, 10);
  await phone.tap(/See bio and stats/);

  await expect(phone.page).toHaveURL(new RegExp(`/players/${answer.id}$`));
});

test('a lost Name the Player resumes after a reload and reveals the player', async ({ phone, server }) => {
  const { answer, wrongPlayers } = await getPlayerAnswer(server);
  await phone.launch(fan, '/arcade/name-the-player');
  await guessPlayers(phone, wrongPlayers.slice(0, 1));

  await phone.launch(fan, '/arcade/name-the-player');
  await guessPlayers(phone, wrongPlayers.slice(1));

  await expect(phone.getText('Out of guesses')).toBeVisible();
  await expect(phone.getText(answer.name)).toBeVisible();
  await expectBalance(phone, 0);
});

test('a player guess is disabled offline, and refused once midnight has passed', async ({
  phone,
  server,
}) => {
  const { answer } = await getPlayerAnswer(server);
  await phone.launch(fan, '/arcade/name-the-player');
  await selectPlayer(phone, answer);
  await phone.setOffline(true);
  await expect(phone.getText(OFFLINE_NOTICE)).toBeVisible();
  await expect(phone.getControl(`Guess ${answer.name}`)).toBeDisabled();

  await phone.setOffline(false);
  await lockBeforeNextGuess(phone);
  await phone.tap(`Guess ${answer.name}`);
  await phone.tap("Play today's game");

  await expect(phone.getControl('Pick a player to guess')).toBeVisible();
  await expectBalance(phone, 0);
});
