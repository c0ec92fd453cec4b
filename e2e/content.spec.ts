import type { RecentTriviaList, TriviaGame } from '../src/api/schema';
import { expect, test } from './support/test';
import type { TestUser } from './support/TestServer';

const fan: TestUser = { handle: 'card_fan1' };
const insider: TestUser = { handle: 'test_insider', role: 'insider' };

test.use({ hasSampleSeason: false });

test('a poll scheduled by an insider reaches fans on its day', async ({ phone, server }) => {
  await phone.launch(insider, '/arcade-content');
  await phone.tap('Schedule a new poll');
  await phone.getByLabel('Question').fill('Best dish in Lot C?');
  await phone.getByLabel('Option A').fill('Brisket');
  await phone.getByLabel('Option B').fill('Wings');
  await phone.getByLabel('Day').fill('2026-10-18');
  await phone.tap('Save poll');
  await phone.tap('Sun, Oct 18', 'tab');
  await expect(phone.getText('Scheduled for Sun, Oct 18')).toBeVisible();

  await server.setTime('2026-10-18T16:00:00Z');
  await phone.launch(fan, '/arcade/poll');

  await expect(phone.getText('Best dish in Lot C?')).toBeVisible();
});

test('an insider adds a word, finds it and retires it', async ({ phone }) => {
  await phone.launch(insider, '/arcade-content/words');
  await phone.tap('Add a word');
  await phone.getByLabel('Word').fill('plume');
  await phone.getByLabel('Definition').fill('The feather on a band hat.');
  await phone.tap('Save word');
  await phone.getByLabel('Search words').fill('band hat');
  await phone.tap(/^PLUME/);
  await phone.tap('Retire word');
  await phone.tap('Retire');
  await expect(phone.getText('No matches')).toBeVisible();

  await phone.tap('Retired', 'tab');

  await expect(phone.getText('PLUME')).toBeVisible();
});

test('voiding a question pays a fan who got it wrong', async ({ phone, server }) => {
  const { id } = await server.sendAs<TriviaGame>(fan, 'GET', '/arcade/trivia');
  const { items } = await server.sendAs<RecentTriviaList>(insider, 'GET', '/arcade-content/trivia');
  const optionIndex = (items[0].questions[0].correctOptionIndex + 1) % 4;
  await server.sendAs(fan, 'POST', `/arcade/trivia/${id}/answers`, { questionIndex: 0, optionIndex });

  await phone.launch(insider, '/arcade-content');
  await phone.tap('Void a trivia question');
  await phone.tap('Void question 1');
  await phone.tap('Void and pay');
  await expect(phone.getText('Voided')).toBeVisible();
  await server.runJobs();

  await phone.launch(fan, '/rewards');
  await expect(phone.getControl('Balance: 10 coins')).toBeVisible();
});
