import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { PaletteIcon } from 'phosphor-react-native/src/icons/Palette';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { PremiumBanner } from '../../components/billing/PremiumBanner';
import { FeatureLinks } from '../../components/more/FeatureLinks';
import { OwnProfileCard } from '../../components/more/OwnProfileCard';
import { StaffLinks } from '../../components/more/StaffLinks';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { RowGroup, Screen } from '../../components/ui';
import { useInvalidateQueries } from '../../hooks/api';
import { useProfile, useProfileRefresh } from '../../hooks/profile/useProfile';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function MoreScreen() {
  const { navigate } = useAppNavigation();
  const { isPremium, role } = useProfile();
  useProfileRefresh();
  const invalidateQueries = useInvalidateQueries();
  return (
    <Screen kind="tab" title="More" onRefresh={() => invalidateQueries('/me')}>
      <OwnProfileCard />
      <FeatureLinks />
      {isPremium ? (
        <PremiumBanner
          title="Premium member"
          subtitle="See your plan and benefits"
          onPress={() => navigate('Subscription')}
        />
      ) : (
        <PremiumBanner
          title="Go Premium"
          subtitle={role === 'fan' ? 'The insider feed, rooms and themes' : 'Themes, frames and app icons'}
          onPress={() => navigate('Paywall')}
        />
      )}
      <RowGroup>
        <SettingsRow icon={PaletteIcon} title="Appearance" onPress={() => navigate('Appearance')} />
        <SettingsRow icon={BellIcon} title="Notifications" onPress={() => navigate('NotificationSettings')} />
        <SettingsRow icon={ProhibitIcon} title="Blocked users" onPress={() => navigate('BlockedUsers')} />
        <SettingsRow icon={GearSixIcon} title="Account" onPress={() => navigate('Account')} />
      </RowGroup>
      <StaffLinks />
    </Screen>
  );
}
