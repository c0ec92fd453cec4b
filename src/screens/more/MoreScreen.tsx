import { Avatar, Button, ListRow, RowGroup, Screen } from '../../components/ui';
import { useSignOut } from '../../hooks/auth/useSession';
import { useProfile } from '../../hooks/profile/useProfile';
import { formatCount } from '../../utils/text';

export function MoreScreen() {
  const profile = useProfile();
  const signOut = useSignOut();
  return (
    <Screen kind="tab" title="More">
      <RowGroup>
        <ListRow
          leading={<Avatar name={profile.handle} size={56} />}
          title={profile.handle ?? ''}
          subtitle={`${formatCount(profile.coins, 'coin')} · ${profile.streakDays} day streak`}
        />
      </RowGroup>
      <Button label="Sign out" variant="secondary" onPress={signOut.mutate} />
    </Screen>
  );
}
