import { expect, sampleUsers, test } from './support/test';

const LIVE_GAME_LABEL = 'Lakeview 17, Cardinals 24, Q3 8:42';

test('the schedule opens offline after a cold start', async ({ phone }) => {
  await phone.launch(sampleUsers.fan, '/game-day');
  await expect(phone.getControl(LIVE_GAME_LABEL)).toBeVisible();
  await phone.page.waitForFunction(() => JSON.stringify(localStorage).includes('football-tba'));
  await phone.setOffline(true);

  await phone.relaunch('/game-day');

  await expect(phone.getText('Offline')).toBeVisible();
  await expect(phone.getControl(/^Cardinals at Granite Tech/)).toBeVisible();
});

test('feed changes reach an open game page, up to the final', async ({ phone, server }) => {
  await phone.launch(sampleUsers.fan, '/game-day');
  await phone.tap(LIVE_GAME_LABEL);
  await expect(phone.getText('2nd & 6')).toBeVisible();

  await server.send('POST', '/dev/games/football-live/advance');
  await expect(phone.getByLabel('Lakeview 17, Cardinals 31, Q4 2:10')).toBeVisible();

  await phone.useDevControls(panel => panel.getByRole('button', { name: 'Advance game' }).click());
  await expect(phone.getByLabel('Lakeview 17, Cardinals 31, Final')).toBeVisible();
});

test('an unchanged live score is answered with 304 and stays on screen', async ({ phone }) => {
  await phone.launch(sampleUsers.fan, '/games/football-live');

  await phone.page.waitForResponse(
    response => response.url().endsWith('/games/football-live') && response.status() === 304,
  );

  await expect(phone.getByLabel(LIVE_GAME_LABEL)).toBeVisible();
});

test("a score that staff publish reaches a fan's open schedule", async ({ phone, openPhone }) => {
  await phone.launch(sampleUsers.fan, '/game-day');
  const staffPhone = await openPhone();
  await staffPhone.launch(sampleUsers.insider, '/games/football-live');

  await staffPhone.tap('Keep score');
  await staffPhone.tap('Add 3 for Lakeview');
  await staffPhone.tap('Publish');

  await expect(phone.getText('20 – 24')).toBeVisible();
});

test.describe('on a phone in Chicago', () => {
  test.use({ timezoneId: 'America/Chicago' });

  test('a Saturday game with time TBA shows Saturday', async ({ phone }) => {
    await phone.launch(sampleUsers.fan, '/games/football-tba');

    await expect(phone.getText('Saturday, Oct 31')).toBeVisible();
    await expect(phone.getText('Time TBA')).toBeVisible();
  });
});
