import { PaywallScreen } from '../../screens/billing/PaywallScreen';
import { SubscriptionScreen } from '../../screens/billing/SubscriptionScreen';
import { EditProfileScreen } from '../../screens/profile/EditProfileScreen';
import { UserProfileScreen } from '../../screens/profile/UserProfileScreen';
import { AccountScreen } from '../../screens/settings/AccountScreen';
import { AppearanceScreen } from '../../screens/settings/AppearanceScreen';
import { BlockedUsersScreen } from '../../screens/settings/BlockedUsersScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import type { Routes } from './RouteDefinition';

export type SettingsParamList = {
  Account: undefined;
  Appearance: undefined;
  BlockedUsers: undefined;
  DeleteAccount: undefined;
  EditProfile: undefined;
  Paywall: { nextPath?: string } | undefined;
  Subscription: undefined;
  UserProfile: { userId: string };
};

export const settingsRoutes: Routes<SettingsParamList> = {
  Account: { component: AccountScreen, path: 'account' },
  Appearance: { component: AppearanceScreen, path: 'appearance' },
  BlockedUsers: { component: BlockedUsersScreen, path: 'blocked-users' },
  DeleteAccount: { component: DeleteAccountScreen, path: 'account/delete' },
  EditProfile: { component: EditProfileScreen, path: 'account/profile' },
  Paywall: { component: PaywallScreen, path: 'premium', presentation: 'cover' },
  Subscription: { component: SubscriptionScreen, path: 'account/subscription' },
  UserProfile: { component: UserProfileScreen, path: 'users/:userId' },
};
