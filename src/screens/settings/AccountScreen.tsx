import { CrownIcon } from 'phosphor-react-native/src/icons/Crown';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';
import { Linking } from 'react-native';
import { legalDocuments } from '../../assets/legalDocuments';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { RowGroup, Screen, SectionHeader } from '../../components/ui';
import { useSignOut } from '../../hooks/auth/useSession';
import { useProfile } from '../../hooks/profile/useProfile';
import { useContactEmail } from '../../hooks/settings/useAccount';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { usePlatform } from '../../platform';
import { showToast } from '../../services/toast';

function composeEmail(address: string): void {
  Linking.openURL(`mailto:${address}`).catch(() =>
    showToast(`No mail app found. Write to ${address}.`, 'error'),
  );
}

export function AccountScreen() {
  const { navigate } = useAppNavigation();
  const { dialogs } = usePlatform();
  const { isPremium } = useProfile();
  const contactEmail = useContactEmail();
  const signOut = useSignOut();

  async function confirmSignOut() {
    const isConfirmed = await dialogs.confirm({
      title: 'Sign out of Redcrest?',
      message: 'Your coins and streak stay with your account. Unsent drafts are removed from this phone.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) signOut.mutate();
  }

  return (
    <Screen title="Account">
      <RowGroup>
        <SettingsRow
          icon={UserCircleIcon}
          title="Edit profile"
          subtitle="Handle, flair and favorite sports"
          onPress={() => navigate('EditProfile')}
        />
        <SettingsRow
          icon={CrownIcon}
          title="Subscription"
          subtitle={`${isPremium ? 'Premium' : 'Free plan'} · Restore purchases`}
          onPress={() => navigate('Subscription')}
        />
      </RowGroup>
      <SectionHeader title="About" />
      <RowGroup>
        <SettingsRow
          icon={FileTextIcon}
          title={legalDocuments.terms.title}
          onPress={() => navigate('Legal', { documentId: 'terms' })}
        />
        <SettingsRow
          icon={ShieldCheckIcon}
          title={legalDocuments.privacy.title}
          onPress={() => navigate('Legal', { documentId: 'privacy' })}
        />
        {contactEmail ? (
          <SettingsRow
            icon={EnvelopeSimpleIcon}
            title="Contact us"
            subtitle={contactEmail}
            onPress={() => composeEmail(contactEmail)}
          />
        ) : null}
      </RowGroup>
      <RowGroup>
        <SettingsRow icon={SignOutIcon} title="Sign out" trailing={false} onPress={confirmSignOut} />
        <SettingsRow
          icon={TrashIcon}
          title="Delete account"
          titleColor="danger"
          onPress={() => navigate('DeleteAccount')}
        />
      </RowGroup>
    </Screen>
  );
}
