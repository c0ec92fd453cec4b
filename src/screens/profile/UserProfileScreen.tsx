import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { StyleSheet } from 'react-native';
import type { PublicProfile } from '../../api/schema';
import { MuteControls } from '../../components/moderation/MuteControls';
import { ProfileSkeleton } from '../../components/profile/ProfileSkeletons';
import { UserBadge } from '../../components/profile/UserLabel';
import { getSportAppearance } from '../../components/sports/sportAppearance';
import {
  Avatar,
  Button,
  Column,
  IconTile,
  ListRow,
  Notice,
  OfflineNotice,
  QueryView,
  RowGroup,
  Screen,
  SectionHeader,
  StatGroup,
  Text,
} from '../../components/ui';
import { useBlockUser, useUnblockUser } from '../../hooks/profile/useBlockedUsers';
import { useProfile } from '../../hooks/profile/useProfile';
import { usePublicProfile } from '../../hooks/profile/usePublicProfile';
import { useSports } from '../../hooks/sports/useSports';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../styles';
import { isWithdrawn } from '../../utils/errors';
import { formatDate } from '../../utils/time';

const AVATAR_SIZE = 96;

function ProfileDetails({ profile }: { profile: PublicProfile }) {
  const { user } = profile;
  const canMute = useProfile().role === 'moderator' && user.role !== 'moderator';
  const favoriteSports = useSports().data?.filter(({ id }) => profile.favoriteSportIds.includes(id)) ?? [];
  return (
    <>
      <Column align="center" gap="sm" style={styles.hero}>
        <Avatar name={user.handle} frameId={user.frameId} size={AVATAR_SIZE} />
        <Text variant="title" role="heading" align="center">
          {user.handle}
        </Text>
        <UserBadge user={user} />
        <Text variant="caption" color="muted">
          Joined {formatDate(profile.createdAt, 'monthYear')}
        </Text>
      </Column>
      {profile.isBlocked && (
        <Notice color="danger" icon={ProhibitIcon}>
          You blocked this fan. Their posts and messages are hidden from you.
        </Notice>
      )}
      <StatGroup
        stats={[
          { label: 'Day streak', value: profile.streakDays },
          { label: 'Longest streak', value: profile.longestStreakDays },
        ]}
      />
      {canMute && <MuteControls user={user} />}
      {favoriteSports.length > 0 && (
        <>
          <SectionHeader title="Favorite sports" />
          <RowGroup>
            {favoriteSports.map(({ id, name }) => (
              <ListRow key={id} title={name} leading={<IconTile {...getSportAppearance(id)} size={36} />} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

function ProfileAction({ profile: { user, isBlocked } }: { profile: PublicProfile }) {
  const navigation = useAppNavigation();
  const blockUser = useBlockUser();
  const unblockUser = useUnblockUser();
  if (user.id === useProfile().id) {
    return (
      <Button
        label="Edit profile"
        icon={PencilSimpleIcon}
        onPress={() => navigation.navigate('EditProfile')}
      />
    );
  }
  const mutation = isBlocked ? unblockUser : blockUser;
  return (
    <>
      <OfflineNotice action={isBlocked ? 'unblock' : 'block'} />
      <Button
        label={isBlocked ? 'Unblock' : 'Block'}
        variant={isBlocked ? 'secondary' : 'danger'}
        icon={isBlocked ? undefined : ProhibitIcon}
        requiresNetwork
        busy={mutation.isPending}
        onPress={() => mutation.mutate(user)}
      />
    </>
  );
}

export function UserProfileScreen({ route }: ScreenProps<'UserProfile'>) {
  const query = usePublicProfile(route.params.userId);
  return (
    <Screen
      title="Profile"
      tint="accent"
      onRefresh={query.refetch}
      footer={query.data && !isWithdrawn(query.error) && <ProfileAction profile={query.data} />}
    >
      <QueryView query={query} skeleton={<ProfileSkeleton />}>
        {profile => <ProfileDetails profile={profile} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { paddingVertical: spacing.md },
});
