import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import type { PublicProfile } from '../../api/schema';
import { REFRESH_TOKEN_KEY } from '../../api/Session';
import { themes } from '../../styles';
import {
  advanceTime,
  buildProfile,
  buildUserSummary,
  pressControl,
  PREVIOUS_SCREEN_TEXT,
  renderScreen,
  testOnPhone,
  typeText,
  type RenderOptions,
  type Responses,
} from '../../testing';
import { EditProfileScreen } from '../profile/EditProfileScreen';
import { UserProfileScreen } from '../profile/UserProfileScreen';
import { AccountScreen } from './AccountScreen';
import { AppearanceScreen } from './AppearanceScreen';
import { BlockedUsersScreen } from './BlockedUsersScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';

const otherUser = buildUserSummary('tailgate_ty');
const responses: Responses = {
  'GET /contact': { email: 'help@example.com' },
  'GET /me/blocked-users': { items: [otherUser] },
  'PUT /me/blocked-users/{userId}': undefined,
  'DELETE /me/blocked-users/{userId}': undefined,
  'PATCH /me': ({ body }) => buildProfile(body as object),
  'DELETE /me': undefined,
  'POST /auth/sign-out': undefined,
};

describe('appearance', () => {
  testOnPhone(AppearanceScreen);

  test.each(['Gold icon', 'Midnight theme', 'Ice frame'])('the locked %s opens the paywall', async name => {
    const { onNavigate } = await renderScreen(AppearanceScreen);

    await pressControl(`${name}, locked`);

    expect(onNavigate).toHaveBeenCalledWith({ name: 'Paywall', params: { nextPath: '/appearance' } });
  });

  test('a saved theme restyles the screen', async () => {
    await renderScreen(AppearanceScreen, { profile: { isPremium: true }, responses });

    await pressControl('Whiteout theme', 'radio');

    expect(screen.getByText('Appearance')).toHaveStyle({ color: themes.whiteout.colors.text });
  });

  test("a light theme makes the system's dialogs light", async () => {
    const { platform } = await renderScreen(AppearanceScreen, { profile: { isPremium: true }, responses });

    await pressControl('Whiteout theme', 'radio');

    expect(platform.setColorScheme).toHaveBeenLastCalledWith('light');
  });

  test('a failed save restores the previous selection', async () => {
    await renderScreen(AppearanceScreen, { responses: { 'PATCH /me': 'networkError' } });

    await pressControl('Garnet icon', 'radio');

    expect(screen.getByRole('radio', { name: 'Classic icon' })).toBeChecked();
  });
});

describe('edit profile', () => {
  testOnPhone(EditProfileScreen);

  test('saving sends the changes and goes back', async () => {
    const { server } = await renderScreen(EditProfileScreen, { responses });

    await pressControl('Alum', 'radio');
    await pressControl('Football', 'checkbox');
    await pressControl('Save');

    expect(server.getRequests('PATCH /me')[0]?.body).toEqual({
      flairId: 'alum',
      favoriteSportIds: ['football'],
    });
    expect(screen.getByText(PREVIOUS_SCREEN_TEXT)).toBeVisible();
  });

  test.each(['taken_handle', 'a b', ''])('the handle "%s" cannot be saved', async handle => {
    await renderScreen(EditProfileScreen, { responses: { 'GET /handles/{handle}': { available: false } } });

    await typeText('Handle', handle);
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('user profile', () => {
  function buildOptions(overrides: Partial<PublicProfile> = {}): RenderOptions {
    const profile = {
      user: otherUser,
      streakDays: 3,
      longestStreakDays: 9,
      favoriteSportIds: ['football'],
      createdAt: '2026-08-15T12:00:00Z',
      isBlocked: false,
      ...overrides,
    };
    return {
      params: { userId: profile.user.id },
      responses: { ...responses, 'GET /users/{userId}': profile },
    };
  }

  testOnPhone(UserProfileScreen, buildOptions());

  test('another fan can be blocked', async () => {
    const { server } = await renderScreen(UserProfileScreen, buildOptions());

    await pressControl('Block');

    expect(server.getRequests('PUT /me/blocked-users/{userId}')).toMatchObject([
      { url: `/me/blocked-users/${otherUser.id}` },
    ]);
  });

  test("the user's own profile offers editing instead of blocking", async () => {
    await renderScreen(UserProfileScreen, buildOptions({ user: { ...otherUser, id: buildProfile().id } }));

    expect(screen.getByText('Edit profile')).toBeVisible();
    expect(screen.queryByText('Block')).toBeNull();
  });
});

describe('blocked users', () => {
  testOnPhone(BlockedUsersScreen, { responses });

  test('unblocking the last user shows the empty state', async () => {
    const { server } = await renderScreen(BlockedUsersScreen, { responses });
    server.setResponses({ 'GET /me/blocked-users': { items: [] } });

    await pressControl('Unblock tailgate_ty');

    expect(screen.getByText("You haven't blocked anyone")).toBeVisible();
  });
});

describe('account', () => {
  testOnPhone(AccountScreen, { responses });
  testOnPhone(DeleteAccountScreen);

  test("Contact us opens a message to the server's address", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await renderScreen(AccountScreen, { responses });

    await pressControl(/Contact us/);

    expect(openUrl).toHaveBeenCalledWith('mailto:help@example.com');
  });

  test('signing out removes the refresh token', async () => {
    const { platform } = await renderScreen(AccountScreen, { responses });

    await pressControl('Sign out');

    expect(await platform.secureStorage.getItem(REFRESH_TOKEN_KEY)).toBeNull();
  });

  test('deletion sends the choice to delete posts', async () => {
    const { server } = await renderScreen(DeleteAccountScreen, { responses });

    fireEvent(screen.getByLabelText('Also delete my posts'), 'valueChange', true);
    await pressControl('Delete my account');

    expect(server.getRequests('DELETE /me')).toMatchObject([{ query: { deletePosts: true } }]);
  });

  test('a canceled confirmation deletes nothing', async () => {
    const { server, platform } = await renderScreen(DeleteAccountScreen, { responses });
    jest.mocked(platform.dialogs.confirm).mockResolvedValue(false);

    await pressControl('Delete my account');

    expect(server.getRequests('DELETE /me')).toEqual([]);
  });

  test('a failed deletion keeps the session', async () => {
    const { platform } = await renderScreen(DeleteAccountScreen, {
      responses: { 'DELETE /me': 'networkError' },
    });

    await pressControl('Delete my account');

    expect(await platform.secureStorage.getItem(REFRESH_TOKEN_KEY)).not.toBeNull();
  });
});
