import { expect, sampleUsers, test } from '../support/screenshotTest';
import { answerShowdown, playShowdown } from '../support/showdown';

test('an accepted showdown', async ({ phone, camera }) => {
  await phone.launch(sampleUsers.fan, '/arcade/showdown');
  await camera.capture('showdown-lobby');
  await phone.tap(/See all$/);
  await camera.capture('showdown-history');
  await phone.tap(/Lost$/);
  await camera.capture('showdown-result-lost');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Challenge a fan');
  await camera.capture('showdown-challenge');
  await phone.tap('Back');

  await phone.tap('Play tailgate_ty');
  await expect(phone.getControl('Start the clock')).toBeVisible();
  await camera.capture('showdown-intro');
  await playShowdown(phone, [true]);
  await phone.tap('Keep playing');
  await phone.tap('Next question');
  await camera.capture('showdown-question');
  await answerShowdown(phone, 1, true);
  await camera.capture('showdown-question-right');
  await playShowdown(phone, [true, true, true], 2);
  await phone.tap('See results');
  await camera.capture('showdown-result-won');
  await phone.getText('Come back tomorrow').scrollIntoViewIfNeeded();
  await camera.capture('showdown-result-comparison');
});

test('a first showdown', async ({ phone, camera }) => {
  await phone.launch({ handle: 'WWWWWWWWWWWWWWWWWWWW', coins: 128_450 }, '/arcade/showdown');
  await camera.capture('showdown-first-lobby');
  await phone.tap('Challenge a fan');
  await camera.capture('showdown-first-challenge');
  await phone.getByLabel('Search by handle').fill('w');
  await expect(phone.getText('walkon_wes')).toBeVisible();
  await camera.capture('showdown-first-search');
  await phone.tap('Challenge WestStandsWilhelmina');
  await playShowdown(phone, [true, true, true, true, false]);
  await camera.capture('showdown-first-question-wrong');
  await phone.tap('See results');
  await camera.capture('showdown-first-waiting');
  await phone.tap('Back');
  await camera.capture('showdown-first-lobby-waiting');
  await phone.relaunch('/arcade/showdown/history');
  await camera.capture('showdown-first-history');
});

test('showdown query states', async ({ phone, camera }) => {
  const { fan } = sampleUsers;
  await camera.captureQueryStates('showdown-state', fan, '/arcade/showdown', '/arcade/showdown');
  await camera.captureQueryStates(
    'showdown-challenge',
    fan,
    '/arcade/showdown/challenge',
    '/arcade/showdown/opponents',
  );
  await camera.captureQueryStates(
    'showdown-history',
    fan,
    '/arcade/showdown/history',
    '/arcade/showdown/matches',
  );
  await camera.captureQueryStates(
    'showdown-match',
    fan,
    '/arcade/showdown/history',
    /^\/arcade\/showdown\/matches\//,
    () => phone.tap(/Lost$/),
  );
});
