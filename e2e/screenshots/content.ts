import { expect, sampleUsers, test } from '../support/screenshotTest';

const { insider } = sampleUsers;

test('overview and voiding', async ({ phone, camera }) => {
  await phone.launch(insider, '/arcade-content');
  await camera.capture('content-overview');
  await phone.tap('Sat, Oct 17', 'tab');
  await phone.tap('Schedule a new poll');
  await phone.getByLabel('Question').fill('Which uniform for homecoming?');
  await phone.getByLabel('Option A').fill('All red');
  await phone.getByLabel('Option B').fill('Blackout');
  await camera.capture('content-edit-poll');
  await phone.tap('Save poll');
  await phone.getText('Scheduled for Sat, Oct 17').scrollIntoViewIfNeeded();
  await camera.capture('content-overview-scheduled');
  await phone.relaunch('/arcade-content/recent-trivia');
  await phone.tap('Void question 1');
  await phone.tap('Void and pay');
  await expect(phone.getText('Voided')).toBeVisible();
  await camera.capture('content-trivia');
});

test('banks and editors', async ({ phone, camera }) => {
  await phone.launch(insider, '/arcade-content/questions');
  await camera.capture('content-bank-questions');
  await phone.getControl(/ · /).first().click();
  await camera.capture('content-edit-question');
  await phone.relaunch('/arcade-content/words');
  await camera.capture('content-bank-words');
  await phone.tap('Scheduled', 'tab');
  await camera.capture('content-bank-empty');
  await phone.tap('Add a word');
  await phone.getByLabel('Word').fill('REF');
  await phone.tap('Save word');
  await camera.capture('content-edit-word-invalid');
});

test('query states', async ({ camera }) => {
  await camera.captureQueryStates('content', insider, '/arcade-content', '/arcade-content');
  await camera.captureQueryStates(
    'content-bank',
    insider,
    '/arcade-content/polls',
    '/arcade-content/banks/polls/items',
  );
  await camera.captureQueryStates(
    'content-trivia',
    insider,
    '/arcade-content/recent-trivia',
    '/arcade-content/trivia',
  );
});
