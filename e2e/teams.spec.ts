import { expect, sampleUsers, test } from './support/test';

test('a fan finds a player on the roster and charts his seasons', async ({ phone }) => {
  await phone.launch(sampleUsers.fan, '/teams');

  await phone.getByLabel('Search the roster').fill('oyel');
  await phone.tap(/Marcus Oyelaran/);
  await phone.tap('Touchdowns');

  await expect(phone.getByLabel('Touchdowns by season. 2024: 2, 2025: 5, 2026: 7')).toBeVisible();
});

test('every roster opens offline after a cold start', async ({ phone }) => {
  await phone.launch(sampleUsers.fan, '/teams');
  await phone.page.waitForFunction(() => Object.values(localStorage).some(value => value.includes('Libero')));
  await phone.setOffline(true);

  await phone.relaunch('/teams');
  await phone.tap('Volleyball');

  await expect(phone.getText('Offline')).toBeVisible();
  await expect(phone.getControl(/Libero/).first()).toBeVisible();
});

test("a free fan reads a prospect's notes after subscribing", async ({ phone }) => {
  await phone.launch(sampleUsers.fan, '/recruiting');

  await phone.tap('Unlock the insider notes on Jaylen Thornquist');
  await phone.tap(/^Subscribe for/);

  await expect(phone.getText(/^Stayed an extra day/)).toBeVisible();
});

test('an insider adds a prospect and then records the commitment', async ({ phone }) => {
  await phone.launch(sampleUsers.insider, '/recruiting');
  await phone.tap('Volleyball');
  await phone.tap('Add prospect');
  await phone.getByLabel('Name').fill('Wren Okada');
  await phone.getByLabel('Position').fill('MB');
  await phone.tap('Add to the board');

  await phone.tap('Edit Wren Okada');
  await expect(phone.getByLabel('Name')).toHaveValue('Wren Okada');
  await phone.tap('Committed');
  await phone.tap('Save changes');

  await expect(phone.getByLabel('Commits: 1')).toBeVisible();
});
