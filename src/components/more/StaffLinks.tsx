import { GameControllerIcon } from 'phosphor-react-native/src/icons/GameController';
import { GavelIcon } from 'phosphor-react-native/src/icons/Gavel';
import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import { PenNibIcon } from 'phosphor-react-native/src/icons/PenNib';
import { useProfile } from '../../hooks/profile/useProfile';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SettingsRow } from '../settings/SettingsRow';
import { RowGroup, SectionHeader } from '../ui';

export function StaffLinks() {
  const { navigate } = useAppNavigation();
  const { role } = useProfile();
  if (role === 'fan') return null;
  return (
    <>
      <SectionHeader title="Staff" />
      <RowGroup>
        {role === 'moderator' && (
          <SettingsRow
            icon={GavelIcon}
            title="Moderation queue"
            onPress={() => navigate('ModerationQueue')}
          />
        )}
        {role === 'moderator' && (
          <SettingsRow icon={GiftIcon} title="Manage rewards" onPress={() => navigate('ManageRewards')} />
        )}
        <SettingsRow icon={PenNibIcon} title="Insider desk" onPress={() => navigate('InsiderDesk')} />
        <SettingsRow
          icon={GameControllerIcon}
          title="Arcade content"
          onPress={() => navigate('ArcadeContent')}
        />
      </RowGroup>
    </>
  );
}
