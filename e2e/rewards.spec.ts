import type { Phone } from './support/Phone';
import { expect, test } from './support/test';
import type { TestUser } from './support/TestServer';

const fan: TestUser = { handle: 'card_fan1', coins: 120 };
const moderator: TestUser = { handle: 'test_mod', role: 'moderator' };

test.use({ hasSampleSeason: false });

test.beforeEach(async ({ server }) => {
  await server.sendAs(moderator, 'POST', '/rewards', {
    name: 'Sticker pack',
    description: 'Six stickers.',
    instructions: 'Pick it up at Gate 4.',
    costCoins: 50,
    stock: 1,
  });
});

async function redeemStickerPack(phone: Phone): Promise<void> {
  await phone.launch(fan, '/rewards');
  await phone.tap('Redeem Sticker pack');
  await phone.tap('Redeem for 50 coins');
  await expect(phone.getText('Request sent')).toBeVisible();
}

test('acceptance 6: with 40 coins, a 50-coin reward is disabled and needs 10 more', async ({ phone }) => {
  await phone.launch({ ...fan, coins: 40 }, '/rewards');

  await expect(phone.getControl('Need 10 more coins')).toBeDisabled();
});

test('redeeming the last unit debits the coins and leaves it out of stock', async ({ phone }) => {
  await redeemStickerPack(phone);

  await phone.tap('Back');

  await expect(phone.getControl('Balance: 70 coins')).toBeVisible();
  await expect(phone.getControl('Out of stock')).toBeDisabled();
});

test('a moderator approves a request and fulfills it by its claim code', async ({ phone, openPhone }) => {
  await redeemStickerPack(phone);
  const moderatorPhone = await openPhone();
  await moderatorPhone.launch(moderator, '/moderation?section=redemptions');
  await moderatorPhone.tap('Approve');
  await moderatorPhone.getByLabel('Note (optional)').fill('Ask for Marcus.');
  await moderatorPhone.tap('Approve request');
  await expect(moderatorPhone.getText('All caught up')).toBeVisible();

  const statusPath = new URL(phone.page.url()).pathname;
  await phone.launch(fan, statusPath);
  await expect(phone.getText(/Ask for Marcus\./)).toBeVisible();
  const claimCode = await phone.getText(/^\w{4}-\w{4}$/).innerText();

  await moderatorPhone.getByLabel('Find a claim code').fill(claimCode.toLowerCase().replace('-', ' '));
  await moderatorPhone.tap('Mark fulfilled');
  await moderatorPhone.tap('Hand over');
  await expect(moderatorPhone.getText(/This code no longer works/)).toBeVisible();

  await phone.launch(fan, statusPath);
  await expect(phone.getText("It's yours")).toBeVisible();
});

test('canceling a request returns the coins and the stock', async ({ phone }) => {
  await redeemStickerPack(phone);

  await phone.tap('Cancel request');
  await phone.tap('Cancel and refund');
  await expect(phone.getText('Refunded')).toBeVisible();
  await phone.tap('Back');

  await expect(phone.getControl('Balance: 120 coins')).toBeVisible();
  await expect(phone.getText('1 left')).toBeVisible();
});

test("a moderator's additions and retirements reach the catalog", async ({ phone }) => {
  await phone.launch(moderator, '/moderation/rewards');
  await phone.tap('Add a reward');
  await phone.getByLabel('Name').fill('Sideline cap');
  await phone.tap('Cap', 'radio');
  await phone.getByLabel('Coins').fill('100');
  await phone.getByLabel('Stock').fill('5');
  await phone.getByLabel('Pickup or delivery').fill('Team store.');
  await phone.tap('Save reward');
  await expect(phone.getText('100 coins · 5 left')).toBeVisible();
  await phone.tap(/Sticker pack/);
  await phone.tap('Retire reward');
  await phone.tap('Retire');
  await expect(phone.getControl('Return to the catalog')).toBeVisible();

  await phone.launch(fan, '/rewards');

  await expect(phone.getControl('Redeem Sideline cap')).toBeEnabled();
  await expect(phone.getText('Sticker pack')).toHaveCount(0);
});
