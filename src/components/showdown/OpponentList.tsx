import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { SwordIcon } from 'phosphor-react-native/src/icons/Sword';
import type { ShowdownOpponentList } from '../../api/schema';
import { useSendChallenge } from '../../hooks/showdown/useShowdownLobby';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { UserAvatar } from '../profile/UserAvatar';
import { Button, EmptyState, ListRow, RowGroup, SectionHeader, Text } from '../ui';

export function OpponentList({ opponents, prefix }: { opponents: ShowdownOpponentList; prefix: string }) {
  const navigation = useAppNavigation();
  const { gameId, items } = opponents;
  const challenge = useSendChallenge(gameId);

  function sendChallenge(handle: string) {
    if (challenge.isPending) return;
    challenge.mutate(handle, { onSuccess: () => navigation.replace('ShowdownMatch', { gameId }) });
  }

  if (items.length === 0) {
    return prefix ? (
      <EmptyState
        icon={MagnifyingGlassIcon}
        color="muted"
        title="No fan found"
        message={`No handle starts with "${prefix}". Check the spelling.`}
      />
    ) : (
      <EmptyState
        icon={SwordIcon}
        color="red"
        title="Pick your rival"
        message="Type the start of a handle to find a fan."
      />
    );
  }
  return (
    <>
      <SectionHeader title={prefix ? 'Fans' : 'Rematch'} />
      <RowGroup>
        {items.map(({ user, isAvailable }) => (
          <ListRow
            key={user.id}
            leading={<UserAvatar user={user} />}
            title={user.handle}
            titleLineCount={1}
            subtitle={isAvailable ? 'Open to a challenge' : 'Not available today'}
            trailing={
              isAvailable && (
                <Button
                  label="Challenge"
                  aria-label={`Challenge ${user.handle}`}
                  size="small"
                  requiresNetwork
                  busy={challenge.isPending && challenge.variables === user.handle}
                  onPress={() => sendChallenge(user.handle)}
                />
              )
            }
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="muted" align="center">
        A challenge is your showdown for today. If they decline, you move to quick match.
      </Text>
    </>
  );
}
