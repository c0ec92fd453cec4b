import type { Profile } from '../../src/api/schema';
import { expect, sampleUsers, test } from '../support/screenshotTest';

test('More and account', async ({ phone, camera }) => {
  await phone.launch(sampleUsers.fan, '/more');
  await camera.capture('settings-more');
  await phone.tap('Account');
  await camera.capture('settings-account');
  for (const [title, name] of [
    [/^Edit profile/, 'edit-profile'],
    [/^Subscription/, 'subscription-free'],
    [/^Delete account/, 'delete-account'],
  ] as const) {
    await phone.tap(title);
    await camera.capture(`settings-${name}`);
    await phone.tap('Back');
  }

  await phone.launch(sampleUsers.moderator, '/more');
  await phone.getControl('Arcade content').scrollIntoViewIfNeeded();
  await camera.capture('settings-more-staff');

  await phone.launch(
    { handle: 'WWWWWWWWWWWWWWWWWWWW', flairId: 'alum', coins: 128_450, streakDays: 120 },
    '/more',
  );
  await camera.capture('settings-more-extremes');
  await camera.captureQueryStates('settings-edit-profile', sampleUsers.fan, '/account/profile', '/sports');
});

test('paywall without prices', async ({ phone, camera }) => {
  async function openPaywall(priceOutcome: string) {
    await phone.useDevControls(panel => panel.getByLabel('Price outcome').selectOption(priceOutcome));
    await phone.relaunch('/premium');
  }
  await phone.launch(sampleUsers.fan);
  await openPaywall('pending');
  await camera.captureSkeleton('settings-paywall-loading');
  await openPaywall('failed');
  await expect(phone.getControl('Retry')).toBeVisible();
  await camera.capture('settings-paywall-error');
});

test('paywall and appearance', async ({ phone, camera }) => {
  await phone.launch(sampleUsers.fan, '/appearance');
  await camera.capture('settings-appearance-free');
  await phone.relaunch('/premium');
  await camera.capture('settings-paywall');
  await phone.setOffline(true);
  await camera.capture('settings-paywall-offline');
  await phone.setOffline(false);
  for (const outcome of ['pending', 'canceled', 'failed', 'success']) {
    await phone.useDevControls(panel => panel.getByLabel('Purchase outcome').selectOption(outcome));
    await phone.tap(/^Subscribe for/);
    await camera.capture(`settings-paywall-${outcome}`);
  }

  await phone.launch(sampleUsers.fan, '/account/subscription');
  await expect(phone.getText('Premium · Yearly')).toBeVisible();
  await camera.capture('settings-subscription-premium');
  await phone.relaunch('/appearance');
  await phone.tap('Gold frame', 'radio');
  await camera.capture('settings-appearance-premium');
});

test('profiles and blocked users', async ({ phone, server, camera }) => {
  const { id } = await server.sendAs<Profile>(sampleUsers.premium, 'GET', '/me');
  await camera.captureQueryStates('settings-profile', sampleUsers.fan, `/users/${id}`, `/users/${id}`);
  await camera.capture('settings-profile');
  await phone.tap('Block');
  await expect(phone.getText(/^Block .+\?$/)).toBeVisible();
  await phone.tap('Block');
  await expect(phone.getControl('Unblock')).toBeVisible();
  await camera.capture('settings-profile-blocked');

  await camera.captureQueryStates(
    'settings-blocked-users',
    sampleUsers.fan,
    '/blocked-users',
    '/me/blocked-users',
  );
  await camera.capture('settings-blocked-users');
  await phone.tap(/^Unblock/);
  await camera.capture('settings-blocked-users-empty');
});
