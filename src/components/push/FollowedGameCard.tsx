import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { StyleSheet } from 'react-native';
import type { GameFollow } from '../../api/schema';
import { usePushCapability, type PushCapability } from '../../hooks/push/useDeviceRegistration';
import { useUnfollowGame } from '../../hooks/push/useFollows';
import { spacing } from '../../styles';
import { GameRow } from '../gameDay/GameRow';
import { Button, Icon, Row, RowGroup, Text } from '../ui';
import { describeFollowStart } from './describeFollowStart';

function describeFollow({ state, game, activityToken }: GameFollow, capability?: PushCapability): string {
  if (state === 'pending') return describeFollowStart(game);
  if (game.status === 'final') return 'Ends 15 minutes after the final';
  if (capability === 'alertsOnly') return 'Sending score alerts';
  return activityToken ? 'On your lock screen' : 'Following';
}

/** A pending or active follow. */
export function FollowedGameCard({ follow }: { follow: GameFollow }) {
  const { game } = follow;
  const capability = usePushCapability();
  const unfollow = useUnfollowGame(game.id);
  const isActive = follow.state === 'active';
  return (
    <RowGroup>
      <GameRow game={game} />
      <Row gap="sm" style={styles.footer}>
        <Icon
          source={isActive ? BellRingingIcon : ClockIcon}
          size={18}
          color={isActive ? 'success' : 'muted'}
          weight="fill"
        />
        <Text variant="caption" color="muted" style={styles.status}>
          {describeFollow(follow, capability)}
        </Text>
        <Button
          label="Unfollow"
          aria-label={`Unfollow ${game.awayTeam} at ${game.homeTeam}`}
          variant="secondary"
          size="small"
          requiresNetwork
          busy={unfollow.isPending}
          onPress={unfollow.mutate}
        />
      </Row>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: spacing.sm },
  status: { flex: 1 },
});
