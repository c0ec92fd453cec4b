import { answerTrivia, playTrivia, voteInPoll } from '../support/arcade';
import { expect, sampleUsers, test } from '../support/screenshotTest';

test('the arcade loop', async ({ phone, camera }) => {
  await phone.launch(sampleUsers.fan, '/arcade');
  await camera.capture('arcade-tab');
  await phone.tap(/^Fan Poll/);
  await camera.capture('arcade-poll');
  await voteInPoll(phone);
  await expect(phone.getText(/Next bonus on day 14/)).toBeVisible();
  await camera.capture('arcade-streak-bonus');
  await phone.tap('Keep playing');
  await camera.capture('arcade-poll-result');

  await phone.tap('Play Daily Trivia');
  await camera.capture('arcade-trivia');
  await phone.tap('How to play');
  await camera.capture('arcade-how-to-play');
  await phone.tap('Got it');
  await playTrivia(phone, [true]);
  await answerTrivia(phone, 1, false);
  await camera.capture('arcade-trivia-wrong');
  await phone.tap('Next question');
  await answerTrivia(phone, 2, true);
  await camera.capture('arcade-trivia-right');
  await phone.tap('Next question');
  await playTrivia(phone, [true, true], 3);
  await camera.capture('arcade-trivia-result');

  await phone.tap(/^Weekly rank/);
  await camera.capture('arcade-leaderboard');
  await phone.tap('Last week', 'tab');
  await camera.capture('arcade-leaderboard-last-week');
  await phone.relaunch('/arcade');
  await camera.capture('arcade-tab-played');
  for (const [row, name] of Object.entries({
    'Streak and stats': 'streak',
    'Coin history': 'coin-history',
    'Arcade rules': 'rules',
  })) {
    await phone.tap(row);
    await camera.capture(`arcade-${name}`);
    await phone.tap('Back');
  }
});

test('arcade query states', async ({ camera }) => {
  const user = { handle: 'WWWWWWWWWWWWWWWWWWWW', coins: 128_450 };
  await camera.captureQueryStates('arcade-state-tab', user, '/arcade', '/arcade');
  await camera.captureQueryStates('arcade-state-trivia', user, '/arcade/trivia', '/arcade/trivia');
  await camera.captureQueryStates('arcade-state-leaderboard', user, '/leaderboard', '/leaderboards/weekly');
  await camera.captureQueryStates('arcade-state-poll', user, '/arcade/poll', '/arcade/poll');
  await camera.captureQueryStates('arcade-state-coins', user, '/coins', '/me/coin-transactions');
  await camera.captureQueryStates('arcade-state-streak', user, '/arcade/streak', '/arcade/statistics');
});

test.describe('on an empty database', () => {
  test.use({ hasSampleSeason: false });

  test('arcade empty states', async ({ phone, camera }) => {
    await phone.launch({ handle: 'first_fan' }, '/arcade');
    await camera.capture('arcade-empty-tab');
    for (const [name, path] of Object.entries({
      leaderboard: '/leaderboard',
      coins: '/coins',
      streak: '/arcade/streak',
    })) {
      await phone.relaunch(path);
      await camera.capture(`arcade-empty-${name}`);
    }
  });
});
