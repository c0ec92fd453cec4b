import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { UserSummary } from '../../api/schema';
import { useAcceptChallenge, useDeclineChallenge } from '../../hooks/showdown/useShowdownLobby';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { usePlatform } from '../../platform';
import { UserAvatar } from '../profile/UserAvatar';
import { Button, IconButton, ListRow, Row } from '../ui';

export function ChallengeRow({ gameId, challenger }: { gameId: string; challenger: UserSummary }) {
  const navigation = useAppNavigation();
  const { dialogs } = usePlatform();
  const isOnline = useIsOnline();
  const acceptance = useAcceptChallenge(gameId, challenger.id);
  const refusal = useDeclineChallenge(gameId, challenger.id);

  async function confirmDecline() {
    const isConfirmed = await dialogs.confirm({
      title: `Decline ${challenger.handle}'s challenge?`,
      message: "They'll move to quick match, and you can still play someone else today.",
      confirmLabel: 'Decline',
      destructive: true,
    });
    if (isConfirmed) refusal.mutate();
  }

  return (
    <ListRow
      leading={<UserAvatar user={challenger} />}
      title={challenger.handle}
      titleLineCount={1}
      subtitle="Challenged you"
      trailing={
        <Row gap="xs">
          <IconButton
            icon={XIcon}
            color="muted"
            label={`Decline ${challenger.handle}'s challenge`}
            disabled={!isOnline || acceptance.isPending || refusal.isPending}
            onPress={confirmDecline}
          />
          <Button
            label="Play"
            aria-label={`Play ${challenger.handle}`}
            size="small"
            requiresNetwork
            busy={acceptance.isPending}
            disabled={refusal.isPending}
            onPress={() =>
              acceptance.mutate(undefined, {
                onSuccess: () => navigation.navigate('ShowdownMatch', { gameId }),
              })
            }
          />
        </Row>
      }
    />
  );
}
