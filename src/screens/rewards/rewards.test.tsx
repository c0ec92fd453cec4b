import { screen } from '@testing-library/react-native';
import type { Redemption, Reward } from '../../api/schema';
import {
  advanceTime,
  buildProfile,
  findPhoneRuleViolations,
  pressControl,
  ProblemResponse,
  renderScreen,
  setOnline,
  testOnPhone,
} from '../../testing';
import { buildApprovedRedemption, buildRedemption, buildReward } from '../../testing/rewardFixtures';
import { SECOND_MS } from '../../utils/time';
import { RedemptionScreen } from './RedemptionScreen';
import { RewardsScreen } from './RewardsScreen';

const REDEEM_OPERATION = 'POST /rewards/{rewardId}/redemptions';
const CANCEL_OPERATION = 'POST /redemptions/{redemptionId}/cancel';

function buildCatalogOptions(coins: number, items: Reward[] = [buildReward()]) {
  return {
    profile: { coins },
    responses: {
      'GET /rewards': { items },
      'GET /me/redemptions': { items: [buildRedemption()] },
      [REDEEM_OPERATION]: buildRedemption(),
    },
  };
}

function buildStatusOptions(redemption: Redemption) {
  return {
    params: { redemptionId: redemption.id },
    responses: { 'GET /redemptions/{redemptionId}': redemption, [CANCEL_OPERATION]: redemption },
  };
}

async function openConfirmation() {
  const view = await renderScreen(RewardsScreen, buildCatalogOptions(120));
  await pressControl('Redeem Sticker pack');
  return view;
}

testOnPhone(RewardsScreen, buildCatalogOptions(40));
testOnPhone(RedemptionScreen, buildStatusOptions(buildApprovedRedemption()));

test.each([
  ['Need 10 more coins', 40, {}],
  ['Need 1 more coin', 49, {}],
  ['Need 65 more coins', -15, {}],
  ['Need 1,260 more', 40, { costCoins: 1300 }],
  ['Out of stock', 40, { stock: 0 }],
  ['Limit reached', 120, { isLimitReached: true }],
])('the Redeem button is disabled and says "%s"', async (label, coins, overrides) => {
  await renderScreen(RewardsScreen, buildCatalogOptions(coins, [buildReward(overrides)]));

  expect(screen.getByRole('button', { name: label })).toBeDisabled();
});

test('the progress card skips rewards that are affordable or out of stock', async () => {
  const rewards = [
    buildReward({ id: 'affordable', costCoins: 40 }),
    buildReward({ id: 'out-of-stock', costCoins: 45, stock: 0 }),
    buildReward({ costCoins: 60 }),
  ];
  await renderScreen(RewardsScreen, buildCatalogOptions(40, rewards));

  expect(screen.getByRole('progressbar', { name: '20 coins to go' })).toBeOnTheScreen();
});

test('redeeming is disabled while offline', async () => {
  await renderScreen(RewardsScreen, buildCatalogOptions(120));

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Redeem Sticker pack' })).toBeDisabled();
});

test('the confirmation sheet follows the phone rules', async () => {
  await openConfirmation();

  expect(findPhoneRuleViolations()).toEqual([]);
});

test('the confirmation shows the balance afterwards', async () => {
  await openConfirmation();

  expect(screen.getByLabelText('70 coins')).toBeOnTheScreen();
});

test('a redemption opens its status', async () => {
  const { onNavigate } = await openConfirmation();

  await pressControl('Redeem for 50 coins');

  expect(onNavigate).toHaveBeenCalledWith({ name: 'Redemption', params: { redemptionId: 'redemption-id' } });
});

test('a redemption refreshes the balance', async () => {
  const { server } = await openConfirmation();
  server.setResponses({ 'GET /me': buildProfile({ coins: 70 }) });

  await pressControl('Redeem for 50 coins');

  expect(screen.getByLabelText('Balance: 70 coins')).toBeOnTheScreen();
});

test('a retry after a network error reuses the idempotency key', async () => {
  const { server } = await openConfirmation();
  server.setResponses({ [REDEEM_OPERATION]: 'networkError' });

  await pressControl('Redeem for 50 coins');
  await pressControl('Redeem for 50 coins');

  const keys = server.getRequests(REDEEM_OPERATION).map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('a changed price is shown for a new confirmation', async () => {
  const { server } = await openConfirmation();
  server.setResponses({
    [REDEEM_OPERATION]: new ProblemResponse(409, 'reward_price_changed'),
    'GET /rewards': { items: [buildReward({ costCoins: 60 })] },
  });

  await pressControl('Redeem for 50 coins');

  expect(screen.getByRole('button', { name: 'Redeem for 60 coins' })).toBeEnabled();
});

test('a row of My rewards opens its status', async () => {
  const { onNavigate } = await renderScreen(RewardsScreen, buildCatalogOptions(0));

  await pressControl('My rewards', 'tab');
  await pressControl(/Sticker pack/);

  expect(onNavigate).toHaveBeenCalledWith({ name: 'Redemption', params: { redemptionId: 'redemption-id' } });
});

test('an approval appears while the status is open', async () => {
  const { server } = await renderScreen(RedemptionScreen, buildStatusOptions(buildRedemption()));
  server.setResponses({ 'GET /redemptions/{redemptionId}': buildApprovedRedemption() });

  await advanceTime(20 * SECOND_MS);

  expect(screen.getByText('K7QM-42XD')).toBeOnTheScreen();
});

test.each(['fulfilled', 'rejected'] as const)('a %s redemption hides its claim code', async state => {
  const redemption = buildApprovedRedemption({ state, closedAt: '2026-10-14T12:00:00Z' });
  await renderScreen(RedemptionScreen, buildStatusOptions(redemption));

  expect(screen.getByText('Sticker pack')).toBeOnTheScreen();
  expect(screen.queryByText('K7QM-42XD')).toBeNull();
});

test('declining the cancel dialog keeps the request', async () => {
  const { server, platform } = await renderScreen(RedemptionScreen, buildStatusOptions(buildRedemption()));
  jest.mocked(platform.dialogs.confirm).mockResolvedValue(false);

  await pressControl('Cancel request');

  expect(server.getRequests(CANCEL_OPERATION)).toEqual([]);
});

test('a pending request offers notifications', async () => {
  await renderScreen(RedemptionScreen, buildStatusOptions(buildRedemption()));

  expect(screen.getByText('Hear as soon as your claim code is ready.')).toBeOnTheScreen();
});
