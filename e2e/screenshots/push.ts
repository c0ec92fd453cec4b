import { expect, sampleUsers, test } from '../support/screenshotTest';

const FOLLOW_LABEL = 'Follow on lock screen';

test('follow row and lock screen', async ({ phone, server, camera }) => {
  await phone.launch(sampleUsers.fan, '/games/football-other');
  await phone.useDevControls(panel => panel.getByLabel('Allow Live Activities').uncheck());
  await phone.tap(FOLLOW_LABEL, 'switch');
  await expect(phone.getControl('Open Settings')).toBeVisible();
  await camera.capture('push-follow-hint');
  await phone.tap('Get score alerts instead');
  await expect(phone.getText('Sending score alerts instead')).toBeVisible();
  await camera.capture('push-follow-alerts');
  await server.send('POST', '/dev/games/football-other/advance');
  await expect(phone.page.locator('.lock-screen .notification')).toHaveCount(1);

  await phone.useDevControls(panel => panel.getByLabel('Allow Live Activities').check());
  await phone.relaunch('/games/football-live');
  await phone.tap(FOLLOW_LABEL, 'switch');
  await expect(phone.page.locator('.lock-screen .activity')).toHaveCount(2);
  await camera.capture('push-follow-live');
  await phone.useDevControls(async panel => {
    await panel.locator('.gateway-calls').scrollIntoViewIfNeeded();
    await camera.capture('push-lock-screen');
  });
});

test('followed games', async ({ phone, server, camera }) => {
  await phone.launch(sampleUsers.fan, '/following');
  await camera.capture('push-following-empty');
  for (const name of ['live', 'other', 'next']) {
    await server.sendAs(sampleUsers.fan, 'PUT', `/games/football-${name}/follow`);
  }
  await phone.launch(sampleUsers.fan, '/following');
  await phone.tap('Allow');
  await phone.getText('On your lock screen').waitFor();
  await camera.capture('push-following');
  await camera.captureQueryStates('push-following', sampleUsers.fan, '/following', '/me/follows');
});

test('notification settings', async ({ phone, camera }) => {
  await phone.launch(sampleUsers.fan, '/notifications');
  await camera.capture('push-settings-prompt');
  await phone.tap('Turn on notifications');
  await phone.tap('Shows going live', 'switch');
  await camera.capture('push-settings');
  await camera.captureQueryStates(
    'push-settings',
    sampleUsers.fan,
    '/notifications',
    '/me/notification-settings',
  );
  await phone.denyPermissions();
  await phone.relaunch('/notifications');
  await camera.capture('push-settings-denied');
});
