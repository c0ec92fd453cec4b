import type { GameFollowList } from '../src/api/schema';
import type { Phone } from './support/Phone';
import { expect, sampleUsers, test } from './support/test';

const FOLLOW_LABEL = 'Follow on lock screen';

async function advanceGame({ server }: Phone, gameId: string): Promise<void> {
  await server.send('POST', `/dev/games/${gameId}/advance`);
}

function getActivities({ page }: Phone) {
  return page.locator('.lock-screen .activity');
}

async function followLiveGame(phone: Phone): Promise<void> {
  await phone.launch(sampleUsers.fan, '/games/football-live');
  await phone.tap(FOLLOW_LABEL, 'switch');
  await expect(getActivities(phone)).toContainText('17 – 24');
}

test('acceptance 7: a followed game is pending, then shows on the lock screen at kickoff', async ({
  phone,
  server,
}) => {
  await phone.launch(sampleUsers.fan, '/games/football-other');
  await phone.tap(FOLLOW_LABEL, 'switch');
  await expect(phone.getText('Starts at kickoff')).toBeVisible();
  const { items } = await server.sendAs<GameFollowList>(sampleUsers.fan, 'GET', '/me/follows');
  expect(items).toMatchObject([{ state: 'pending', game: { involvesUniversity: false } }]);
  await expect(getActivities(phone)).toHaveCount(0);

  await advanceGame(phone, 'football-other');
  await expect(getActivities(phone)).toContainText(/0 – 0.*1st & 10/);

  await advanceGame(phone, 'football-other');
  await expect(getActivities(phone)).toContainText('0 – 7');
});

test('a live game has one activity, which ends 15 minutes after the final', async ({ phone, server }) => {
  await followLiveGame(phone);
  await advanceGame(phone, 'football-live');
  await advanceGame(phone, 'football-live');
  await expect(getActivities(phone)).toContainText(/17 – 31.*Final/);

  await server.setTime('2026-10-16T15:20:00-04:00');

  await expect(getActivities(phone)).toHaveCount(0);
});

test('without Live Activities, a score alert arrives and opens its game', async ({ phone }) => {
  await phone.launch(sampleUsers.fan, '/games/football-live');
  await phone.useDevControls(panel => panel.getByLabel('Allow Live Activities').uncheck());
  await phone.tap(FOLLOW_LABEL, 'switch');
  await phone.tap('Get score alerts instead');
  await expect(phone.getText('Sending score alerts instead')).toBeVisible();
  await phone.tap('Back');

  await advanceGame(phone, 'football-live');
  await phone.useDevControls(panel =>
    panel.getByRole('button', { name: 'Lakeview 17, Cardinals 31' }).click(),
  );

  await expect(phone.getControl(FOLLOW_LABEL, 'switch')).toBeChecked();
});

test('a notification opens its screen from a cold start', async ({ phone }) => {
  await phone.launch(sampleUsers.fan);
  await phone.page.evaluate(() => sessionStorage.setItem('preview.openedPath', '"games/football-other"'));

  await phone.relaunch('/');

  await expect(phone.getText('Pine State')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.getControl(/Game Day/, 'tab')).toBeVisible();
});

test('signing out clears the lock screen', async ({ phone }) => {
  await followLiveGame(phone);
  await phone.relaunch('/account');

  await phone.tap('Sign out');
  await phone.tap('Sign out');

  await expect(getActivities(phone)).toHaveCount(0);
});

test('a notification toggle is kept on the server', async ({ phone }) => {
  await phone.launch(sampleUsers.fan, '/more');
  await phone.tap('Notifications');
  await Promise.all([
    phone.page.waitForResponse(response => response.request().method() === 'PUT'),
    phone.tap('Replies', 'switch'),
  ]);

  await phone.launch(sampleUsers.fan, '/notifications');

  await expect(phone.getControl('Replies', 'switch')).not.toBeChecked();
  await expect(phone.getControl('Scores', 'switch')).toBeChecked();
});
