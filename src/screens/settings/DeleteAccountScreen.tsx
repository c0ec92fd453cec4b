import { CoinsIcon } from 'phosphor-react-native/src/icons/Coins';
import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';
import { useState } from 'react';
import { StepHeading } from '../../components/auth/StepHeading';
import { openStoreSubscriptions } from '../../components/billing/plans';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { Button, Notice, OfflineNotice, RowGroup, Screen, SwitchRow } from '../../components/ui';
import { useProfile } from '../../hooks/profile/useProfile';
import { useDeleteAccount } from '../../hooks/settings/useAccount';
import { formatCount } from '../../utils/text';

export function DeleteAccountScreen() {
  const { coins, isPremium } = useProfile();
  const [deletePosts, setDeletePosts] = useState(false);
  const deleteAccount = useDeleteAccount();
  return (
    <Screen
      footer={
        <>
          <OfflineNotice action="delete your account" />
          <Button
            label="Delete my account"
            variant="danger"
            requiresNetwork
            busy={deleteAccount.isPending}
            onPress={() => deleteAccount.mutate({ deletePosts })}
          />
        </>
      }
    >
      <StepHeading title="Delete account" message="This is permanent. Here's what goes with it." />
      <RowGroup>
        <SettingsRow icon={UserCircleIcon} title="Your profile and handle" />
        <SettingsRow icon={CoinsIcon} title={`${formatCount(coins, 'coin')}, your streak and ranks`} />
        <SettingsRow icon={GiftIcon} title="Rewards you haven't received yet" />
        <SettingsRow icon={ImagesIcon} title="Photos, clips and Ask Redcrest history" />
      </RowGroup>
      <RowGroup>
        <SwitchRow
          title="Also delete my posts"
          subtitle={'Otherwise they stay up as "deleted user".'}
          value={deletePosts}
          onChange={setDeletePosts}
        />
      </RowGroup>
      <Notice action={isPremium ? { label: 'Manage', onPress: openStoreSubscriptions } : undefined}>
        This doesn't end a subscription. Apple keeps billing you until you cancel in the App Store.
      </Notice>
    </Screen>
  );
}
