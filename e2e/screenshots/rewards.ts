import type { Redemption, RewardList } from '../../src/api/schema';
import { expect, sampleUsers, test } from '../support/screenshotTest';
import type { TestServer, TestUser } from '../support/TestServer';

const fan: TestUser = { handle: 'NorthEndzoneMarianne', flairId: 'alum', coins: 1240 };
const { moderator } = sampleUsers;

/** Returns the redemption's path, which is the same in the API and as a deep link. */
async function createRedemption(server: TestServer, rewardName: string): Promise<string> {
  const { items } = await server.sendAs<RewardList>(fan, 'GET', '/rewards');
  const reward = items.find(({ name }) => name === rewardName);
  const body = { expectedCostCoins: reward?.costCoins };
  const { id } = await server.sendAs<Redemption>(fan, 'POST', `/rewards/${reward?.id}/redemptions`, body);
  return `/redemptions/${id}`;
}

test('catalog and request', async ({ phone, camera }) => {
  await phone.launch(fan, '/rewards');
  await camera.capture('rewards-catalog');
  await phone.getText(/no cash value/).scrollIntoViewIfNeeded();
  await camera.capture('rewards-catalog-unavailable');
  await phone.tap('My rewards', 'tab');
  await camera.capture('rewards-own-empty');
  await phone.tap('Browse the catalog');
  await phone.tap('Redeem Felt pennant');
  await camera.capture('rewards-confirmation');
  await camera.captureSubmitStates('rewards-confirmation', /\/redemptions$/, () =>
    phone.tap('Redeem for 450 coins'),
  );
  await expect(phone.getText(/can't reach Redcrest/)).toHaveCount(0);
  await phone.tap('Redeem for 450 coins');
  await expect(phone.getText('Request sent')).toBeVisible();
  await camera.capture('rewards-status-requested');
});

test('redemption states', async ({ phone, camera, server }) => {
  const approvedPath = await createRedemption(server, 'Sticker pack');
  await server.sendAs(moderator, 'POST', `${approvedPath}/approve`, { note: 'Ask for Marcus.' });
  const fulfilledPath = await createRedemption(server, 'Schedule poster');
  await server.sendAs(moderator, 'POST', `${fulfilledPath}/approve`, {});
  await server.sendAs(moderator, 'POST', `${fulfilledPath}/fulfill`);
  const rejectedPath = await createRedemption(server, 'Show shout-out');
  await server.sendAs(moderator, 'POST', `${rejectedPath}/reject`, { reason: 'No show in the bye week.' });

  for (const [state, path] of Object.entries({
    approved: approvedPath,
    fulfilled: fulfilledPath,
    rejected: rejectedPath,
  })) {
    await phone.launch(fan, path);
    await camera.capture(`rewards-status-${state}`);
  }
  await phone.relaunch('/rewards');
  await phone.tap('My rewards', 'tab');
  await camera.capture('rewards-own');
});

test('redemption queue', async ({ phone, camera, server }) => {
  await createRedemption(server, 'Felt pennant');
  await server.sendAs(moderator, 'POST', `${await createRedemption(server, 'Sticker pack')}/approve`, {});
  await phone.launch(moderator, '/moderation?section=redemptions');
  await camera.capture('rewards-queue');
  await phone.getControl('Reject').first().click();
  await camera.capture('rewards-queue-reject');
  await phone.tap('Close sheet');
  await phone.getControl('Approve').first().click();
  await camera.capture('rewards-queue-approve');
  await phone.tap('Close sheet');
  await phone.tap('Awaiting pickup');
  await camera.capture('rewards-queue-pickup');
  await phone.getByLabel('Find a claim code').fill('0000');
  await expect(phone.getText('No such claim code')).toBeVisible();
  await camera.capture('rewards-queue-no-match');
});

test('catalog editor', async ({ phone, camera }) => {
  await phone.launch(moderator, '/moderation/rewards');
  await camera.capture('rewards-manage');
  await phone.tap(/Sideline cap/);
  await camera.capture('rewards-manage-edit');
  await phone.tap('Back');
  await phone.tap('Add a reward');
  await phone.tap('Save reward');
  await camera.capture('rewards-manage-invalid');
});

test('query states', async ({ phone, server, camera }) => {
  const redemptionPath = await createRedemption(server, 'Sticker pack');
  const { items } = await server.sendAs<RewardList>(fan, 'GET', '/rewards');
  const editorPath = `/moderation/rewards/edit/${items[0].id}`;
  await camera.captureQueryStates('rewards-catalog', fan, '/rewards', '/rewards');
  await camera.captureQueryStates('rewards-own', fan, '/rewards', '/me/redemptions', () =>
    phone.tap('My rewards', 'tab'),
  );
  await camera.captureQueryStates('rewards-status', fan, redemptionPath, redemptionPath);
  await camera.captureQueryStates(
    'rewards-queue',
    moderator,
    '/moderation?section=redemptions',
    '/moderation/redemptions',
  );
  await camera.captureQueryStates('rewards-manage', moderator, '/moderation/rewards', '/moderation/rewards');
  await camera.captureQueryStates('rewards-manage-edit', moderator, editorPath, '/moderation/rewards');
});

test.describe('without rewards', () => {
  test.use({ hasSampleSeason: false });

  test('empty states', async ({ phone, camera }) => {
    await phone.launch({ ...moderator, role: 'moderator' }, '/rewards');
    await camera.capture('rewards-catalog-empty');
    await phone.relaunch('/moderation/rewards');
    await camera.capture('rewards-manage-empty');
    await phone.relaunch('/moderation?section=redemptions');
    await camera.capture('rewards-queue-empty');
  });
});
