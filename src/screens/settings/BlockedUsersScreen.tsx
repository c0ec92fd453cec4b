import { HandshakeIcon } from 'phosphor-react-native/src/icons/Handshake';
import type { UserSummary } from '../../api/schema';
import { UserAvatar } from '../../components/profile/UserAvatar';
import {
  Button,
  EmptyState,
  ListRow,
  ListSkeleton,
  OfflineNotice,
  PagedList,
  Screen,
} from '../../components/ui';
import { useBlockedUsers, useUnblockUser } from '../../hooks/profile/useBlockedUsers';

function BlockedUserRow({ user }: { user: UserSummary }) {
  const unblockUser = useUnblockUser();
  return (
    <ListRow
      leading={<UserAvatar user={user} />}
      title={user.handle}
      titleLineCount={1}
      trailing={
        <Button
          label="Unblock"
          aria-label={`Unblock ${user.handle}`}
          variant="secondary"
          size="small"
          requiresNetwork
          busy={unblockUser.isPending && unblockUser.variables.id === user.id}
          onPress={() => unblockUser.mutate(user)}
        />
      }
    />
  );
}

export function BlockedUsersScreen() {
  return (
    <Screen title="Blocked users" scrolls={false}>
      <OfflineNotice action="unblock someone" />
      <PagedList
        query={useBlockedUsers()}
        getKey={user => user.id}
        renderItem={user => <BlockedUserRow user={user} />}
        skeleton={<ListSkeleton count={4} trailing="button" />}
        empty={
          <EmptyState
            icon={HandshakeIcon}
            title="You haven't blocked anyone"
            message="To stop seeing a fan's posts, tap their avatar and choose Block."
          />
        }
      />
    </Screen>
  );
}
