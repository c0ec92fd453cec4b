import { answerTrivia, expectBalance, playTrivia, voteInPoll } from './support/arcade';
import { expect, test } from './support/test';

const fan = { handle: 'card_fan1' };

test('acceptance 4: finished trivia says "Come back tomorrow" and pays nothing more', async ({ phone }) => {
  await phone.launch(fan, '/arcade/trivia');
  await playTrivia(phone, [true, true, true, true, true]);
  await expect(phone.getText('Perfect game')).toBeVisible();

  await phone.relaunch('/arcade');
  await phone.tap(/^Daily Trivia, 5 of 5 correct/);

  await expect(phone.getText('Come back tomorrow')).toBeVisible();
  await expectBalance(phone, 50);
});

test('acceptance 5: a poll on the seventh day of a streak pays 35 coins', async ({ phone }) => {
  await phone.launch({ ...fan, coins: 100, streakDays: 6, lastPlayDate: '2026-10-15' }, '/arcade');

  await phone.tap(/^Fan Poll/);
  await voteInPoll(phone);

  await expect(phone.getText('7 day streak')).toBeVisible();
  await expectBalance(phone, 135);
});

test('lost trivia resumes on another phone and pays nothing', async ({ phone }) => {
  await phone.launch(fan, '/arcade/trivia');
  await playTrivia(phone, [false, false]);

  await phone.launch(fan, '/arcade/trivia');
  await playTrivia(phone, [false, false, false], 2);

  await expect(phone.getText('Tough day')).toBeVisible();
  await expectBalance(phone, 0);
});

test("an answer after midnight is refused, and the new day's trivia is offered", async ({
  phone,
  server,
}) => {
  await phone.launch(fan, '/arcade/trivia');
  await expect(phone.getText(/^Question 1 of 5/)).toBeVisible();
  await phone.page.route(
    '**/answers',
    route => server.setTime('2026-10-17T00:00:05-04:00').then(() => route.continue()),
    { times: 1 },
  );

  await answerTrivia(phone, 0, true);
  await phone.tap("Play today's game");
  await answerTrivia(phone, 0, true);

  await expectBalance(phone, 10);
});

test('a play puts the fan on the leaderboard', async ({ phone }) => {
  await phone.launch(fan, '/arcade');
  await phone.tap(/^Leaderboard/);
  await expect(phone.getByLabel(/^Your rank: none/)).toBeVisible();
  await phone.tap('Back');

  await phone.tap(/^Fan Poll/);
  await voteInPoll(phone);
  await phone.tap(/^Weekly rank/);

  await expect(phone.getByLabel(/^Your rank: \d+, 5 coins/)).toBeVisible();
});
