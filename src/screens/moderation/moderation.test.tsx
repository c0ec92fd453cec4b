import { screen } from '@testing-library/react-native';
import type { ModeratorAction, ReportedContent } from '../../api/schema';
import {
  buildUserSummary,
  PREVIOUS_SCREEN_TEXT,
  pressControl,
  ProblemResponse,
  renderScreen,
  setOnline,
  TEST_TIME,
  testOnPhone,
  typeText,
  type RenderOptions,
  type Responses,
} from '../../testing';
import { UserProfileScreen } from '../profile/UserProfileScreen';
import { ActionLogScreen } from './ActionLogScreen';
import { BlockedTermsScreen } from './BlockedTermsScreen';
import { ModerationQueueScreen } from './ModerationQueueScreen';
import { MutedUsersScreen } from './MutedUsersScreen';
import { MuteUserScreen } from './MuteUserScreen';
import { ReportScreen } from './ReportScreen';

const REMOVAL_OPERATION = 'POST /moderation/targets/{targetId}/removal';

const user = buildUserSummary('pick6');
const reportedThread: ReportedContent = {
  targetId: 'thread-id',
  kind: 'thread',
  author: user,
  location: 'The Tailgate',
  threadId: 'thread-id',
  title: 'Cheap jerseys',
  body: '',
  media: [],
  isHidden: true,
  createdAt: TEST_TIME,
  reportCount: 3,
  reports: [{ id: 'report-id', reason: 'Spam or scam' }],
};
const muteAction: ModeratorAction = {
  id: 'action-id',
  kind: 'muteUser',
  moderator: buildUserSummary('mod_marcus'),
  targetUser: user,
  detail: '1 day',
  createdAt: TEST_TIME,
};

function buildOptions(responses: Responses = {}): RenderOptions {
  return {
    profile: { role: 'moderator' },
    params: { targetId: 'thread-id', userId: user.id, user },
    responses: {
      'POST /reports': {
        id: 'report-id',
        targetId: 'thread-id',
        reporterId: 'own-user-id',
        reason: '',
        state: 'open',
      },
      'GET /moderation/counts': { reportedContentCount: 1, redemptionCount: 4 },
      'GET /pending-ticket-listings': { items: [], totalCount: 0 },
      'GET /moderation/reports': { items: [reportedThread] },
      'POST /moderation/targets/{targetId}/approval': undefined,
      [REMOVAL_OPERATION]: undefined,
      'GET /moderation/mutes': { items: [{ user, mutedUntil: '2026-10-15T16:00:00Z' }] },
      'GET /moderation/mutes/{userId}': {},
      'PUT /moderation/mutes/{userId}': undefined,
      'DELETE /moderation/mutes/{userId}': undefined,
      'GET /moderation/blocked-terms': { items: ['scalper'] },
      'GET /moderation/actions': { items: [muteAction] },
      'GET /users/{userId}': {
        user,
        streakDays: 0,
        longestStreakDays: 0,
        favoriteSportIds: [],
        createdAt: TEST_TIME,
        isBlocked: false,
      },
      ...responses,
    },
  };
}

const fanOptions: RenderOptions = { ...buildOptions(), profile: { role: 'fan' } };

testOnPhone(ReportScreen, buildOptions());
testOnPhone(ModerationQueueScreen, buildOptions());
testOnPhone(MuteUserScreen, buildOptions());
testOnPhone(MutedUsersScreen, buildOptions());
testOnPhone(BlockedTermsScreen, buildOptions());
testOnPhone(ActionLogScreen, buildOptions());

test('a report sends the picked reason and closes the sheet', async () => {
  const { server } = await renderScreen(ReportScreen, fanOptions);

  await pressControl('Spam or scam', 'radio');
  await pressControl('Send report');

  expect(server.getRequests('POST /reports')[0]?.body).toEqual({
    targetId: 'thread-id',
    reason: 'Spam or scam',
  });
  expect(screen.getByText(PREVIOUS_SCREEN_TEXT)).toBeVisible();
});

test('another reason needs a description', async () => {
  await renderScreen(ReportScreen, fanOptions);

  await pressControl('Something else', 'radio');
  await pressControl('Send report');

  expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
});

test('a refused report shows why and keeps the description', async () => {
  await renderScreen(
    ReportScreen,
    buildOptions({ 'POST /reports': new ProblemResponse(409, 'already_reported') }),
  );

  await pressControl('Something else', 'radio');
  await typeText('Tell us more', 'Fake tickets');
  await pressControl('Send report');

  expect(screen.getByText(/You reported this before/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Fake tickets')).toBeOnTheScreen();
});

test('a moderator removes content from the report sheet', async () => {
  const { server } = await renderScreen(ReportScreen, buildOptions());

  await pressControl('Remove it now');

  expect(server.getRequests(REMOVAL_OPERATION)).toHaveLength(1);
});

test('each section of the queue shows its count', async () => {
  await renderScreen(ModerationQueueScreen, buildOptions());

  for (const name of ['Reports, 1 waiting', 'Listings, 0 waiting', 'Rewards, 4 waiting']) {
    expect(screen.getByRole('tab', { name })).toBeOnTheScreen();
  }
});

test('an unknown section opens the reports', async () => {
  await renderScreen(ModerationQueueScreen, { ...buildOptions(), params: { section: 'constructor' } });

  expect(screen.getByText('Cheap jerseys')).toBeOnTheScreen();
});

test('approved content leaves the queue', async () => {
  const { server } = await renderScreen(ModerationQueueScreen, buildOptions());
  server.setResponses({ 'GET /moderation/reports': { items: [] } });

  await pressControl('Approve');

  expect(screen.getByText('No open reports')).toBeOnTheScreen();
});

test('canceling the confirmation removes nothing', async () => {
  const { server, platform } = await renderScreen(ModerationQueueScreen, buildOptions());
  jest.mocked(platform.dialogs.confirm).mockResolvedValue(false);

  await pressControl('Remove');

  expect(server.getRequests(REMOVAL_OPERATION)).toEqual([]);
});

test('reviews are disabled while offline', async () => {
  await renderScreen(ModerationQueueScreen, buildOptions());

  await setOnline(false);

  for (const name of ['Approve', 'Remove', 'Mute'])
    expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('a fan who follows a link to the queue is told that it is for moderators', async () => {
  await renderScreen(ModerationQueueScreen, fanOptions);

  expect(screen.getByText('For moderators only')).toBeOnTheScreen();
});

test('a mute sends the picked duration', async () => {
  const { server } = await renderScreen(MuteUserScreen, buildOptions());

  await pressControl('7 days');
  await pressControl(/^Mute until Oct 21/);

  expect(server.getRequests('PUT /moderation/mutes/{userId}')[0]?.body).toEqual({ durationHours: 168 });
});

test('an unmuted fan leaves the list', async () => {
  const { server } = await renderScreen(MutedUsersScreen, buildOptions());
  server.setResponses({ 'GET /moderation/mutes': { items: [] } });

  await pressControl('Unmute pick6');

  expect(screen.getByText('Nobody is muted')).toBeOnTheScreen();
});

test("a moderator opens the mute sheet from a fan's profile", async () => {
  const { onNavigate } = await renderScreen(UserProfileScreen, buildOptions());

  await pressControl('Mute');

  expect(onNavigate).toHaveBeenCalledWith({ name: 'MuteUser', params: { user } });
});

test('a fan has no Mute on a profile', async () => {
  await renderScreen(UserProfileScreen, fanOptions);

  expect(screen.queryByRole('button', { name: 'Mute' })).toBeNull();
});

test('a term that failed to save stays in the field', async () => {
  await renderScreen(BlockedTermsScreen, buildOptions({ 'POST /moderation/blocked-terms': 'networkError' }));

  await typeText('Word or phrase', 'promo code');
  await pressControl('Block');

  expect(screen.getByDisplayValue('promo code')).toBeOnTheScreen();
  expect(screen.getByText(/can't reach Redcrest/)).toBeOnTheScreen();
});

test.each([
  [{}, 'mod_marcus muted pick6'],
  [{ kind: 'removeReply', targetUser: undefined }, "mod_marcus removed a deleted user's reply"],
  [{ kind: 'kindOfANewerServer' }, 'mod_marcus made a change'],
])('the log describes %j as "%s"', async (overrides, expectedLine) => {
  await renderScreen(
    ActionLogScreen,
    buildOptions({ 'GET /moderation/actions': { items: [{ ...muteAction, ...overrides }] } }),
  );

  expect(screen.getByText(expectedLine)).toBeOnTheScreen();
});
