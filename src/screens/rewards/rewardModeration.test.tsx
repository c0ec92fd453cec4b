import { screen } from '@testing-library/react-native';
import type { RedemptionRequester } from '../../api/schema';
import { RedemptionQueue } from '../../components/rewards/RedemptionQueue';
import {
  advanceTime,
  buildProfile,
  buildUserSummary,
  pressControl,
  ProblemResponse,
  renderScreen,
  setAppState,
  testOnPhone,
  typeText,
} from '../../testing';
import { buildRedemption, buildReward } from '../../testing/rewardFixtures';
import { MINUTE_MS } from '../../utils/time';
import { ModerationQueueScreen } from '../moderation/ModerationQueueScreen';
import { EditRewardScreen } from './EditRewardScreen';
import { ManageRewardsScreen } from './ManageRewardsScreen';
import { ReviewRedemptionScreen } from './ReviewRedemptionScreen';

const UPDATE_OPERATION = 'PUT /rewards/{rewardId}';

const editorOptions = {
  params: { rewardId: 'reward-id' },
  responses: { 'GET /moderation/rewards': { items: [buildReward()] }, [UPDATE_OPERATION]: buildReward() },
};
const reducedStockResponses = { 'GET /moderation/rewards': { items: [buildReward({ stock: 2 })] } };
const rejectionOptions = { params: { redemption: buildRedemption(), handle: 'pick6', decision: 'reject' } };

function buildQueueOptions(overrides: Partial<RedemptionRequester> = {}) {
  const requester = {
    user: buildUserSummary('pick6'),
    accountCreatedAt: '2026-10-02T12:00:00Z',
    coins: 70,
    recentEarnedCoins: 95,
    ...overrides,
  };
  return {
    responses: { 'GET /moderation/redemptions': { items: [{ redemption: buildRedemption(), requester }] } },
  };
}

testOnPhone(ManageRewardsScreen, editorOptions);
testOnPhone(EditRewardScreen, editorOptions);
testOnPhone(ModerationQueueScreen, buildQueueOptions());
testOnPhone(ReviewRedemptionScreen, rejectionOptions);

test('the queue shows account age and recent earnings', async () => {
  await renderScreen(RedemptionQueue, buildQueueOptions());

  expect(screen.getByText(/Joined 12 days ago/)).toBeOnTheScreen();
  expect(screen.getByText('Earned 95 coins in the last 7 days')).toBeOnTheScreen();
});

test('Approve is disabled while the balance is negative', async () => {
  await renderScreen(RedemptionQueue, buildQueueOptions({ coins: -5 }));

  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

test("a moderator's own request has no actions", async () => {
  await renderScreen(
    RedemptionQueue,
    buildQueueOptions({ user: buildUserSummary('card_fan1', { id: buildProfile().id }) }),
  );

  expect(screen.getByText(/Another moderator/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test("a request's Mute opens the mute sheet for its requester", async () => {
  const { onNavigate } = await renderScreen(RedemptionQueue, buildQueueOptions());

  await pressControl('Mute');

  expect(onNavigate).toHaveBeenCalledWith({ name: 'MuteUser', params: { user: buildUserSummary('pick6') } });
});

test("another moderator's request has no Mute", async () => {
  await renderScreen(
    RedemptionQueue,
    buildQueueOptions({ user: buildUserSummary('mod_max', { role: 'moderator' }) }),
  );

  expect(screen.queryByRole('button', { name: 'Mute' })).toBeNull();
});

test('a rejection requires a reason', async () => {
  await renderScreen(ReviewRedemptionScreen, rejectionOptions);

  await pressControl('Reject request');

  expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
});

test('a failed rejection keeps the reason', async () => {
  const { server } = await renderScreen(ReviewRedemptionScreen, rejectionOptions);
  server.setResponses({ 'POST /redemptions/{redemptionId}/reject': 'networkError' });

  await typeText('Reason', 'Misprinted.');
  await pressControl('Reject request');

  expect(screen.getByText(/can't reach Redcrest/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Misprinted.')).toBeOnTheScreen();
});

test('an edit omits an untouched stock, even after a refetch', async () => {
  const { server } = await renderScreen(EditRewardScreen, editorOptions);
  server.setResponses(reducedStockResponses);
  await setAppState('background');
  await advanceTime(MINUTE_MS);
  await setAppState('active');

  await typeText('Name', 'Decals');
  await pressControl('Save reward');

  const body = server.getRequests(UPDATE_OPERATION)[0]?.body;
  expect(body).toMatchObject({ name: 'Decals' });
  expect(body).not.toHaveProperty('stockUpdate');
});

test('saving after a stock conflict expects the stock that was reported', async () => {
  const { server } = await renderScreen(EditRewardScreen, editorOptions);
  server.setResponses({
    ...reducedStockResponses,
    [UPDATE_OPERATION]: new ProblemResponse(409, 'reward_stock_changed'),
  });
  await typeText('Stock', '10');
  await pressControl('Save reward');
  expect(screen.getByText('The stock is now 2.')).toBeOnTheScreen();

  await pressControl('Save reward');

  expect(server.getRequests(UPDATE_OPERATION).map(({ body }) => body)).toMatchObject([
    { stockUpdate: { expectedStock: 3, stock: 10 } },
    { stockUpdate: { expectedStock: 2, stock: 10 } },
  ]);
});
