import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { UnmuteButton } from '../../components/moderation/UnmuteButton';
import { UserAvatar } from '../../components/profile/UserAvatar';
import { EmptyState, ListRow, ListSkeleton, OfflineNotice, PagedList, Screen } from '../../components/ui';
import { useMutedUsers } from '../../hooks/moderation/useMutes';
import { formatDate } from '../../utils/time';

export function MutedUsersScreen() {
  return (
    <Screen title="Muted fans" scrolls={false}>
      <OfflineNotice action="unmute" />
      <PagedList
        query={useMutedUsers()}
        getKey={({ user }) => user.id}
        renderItem={({ user, mutedUntil }) => (
          <ListRow
            title={user.handle}
            titleLineCount={1}
            subtitle={`Until ${formatDate(mutedUntil, 'monthDayTime')}`}
            leading={<UserAvatar user={user} />}
            trailing={<UnmuteButton key={user.id} user={user} />}
          />
        )}
        skeleton={<ListSkeleton count={4} trailing="button" />}
        empty={
          <EmptyState
            icon={SpeakerHighIcon}
            color="success"
            title="Nobody is muted"
            message="Mute a fan from the queue or a profile."
          />
        }
      />
    </Screen>
  );
}
