import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import type { Game } from '../../api/schema';
import { usePushCapability } from '../../hooks/push/useDeviceRegistration';
import { useFollowOnLockScreen, useIsFollowing, useUnfollowGame } from '../../hooks/push/useFollows';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Icon, SwitchRow } from '../ui';
import { describeFollowStart } from './describeFollowStart';
import { FollowHint } from './FollowHint';

/** The toggle of a scheduled or live game, with a hint when the phone cannot show it on the lock screen. */
export function FollowRow({ game }: { game: Game }) {
  const isOnline = useIsOnline();
  const capability = usePushCapability();
  const isFollowing = useIsFollowing(game.id);
  const follow = useFollowOnLockScreen(game);
  const unfollow = useUnfollowGame(game.id);
  const isLimited = capability !== undefined && capability !== 'liveActivities';

  function getSubtitle(): string | undefined {
    if (!isOnline) return 'Reconnect to change this';
    if (!isFollowing) return undefined;
    if (capability === 'alertsOnly') return 'Sending score alerts instead';
    return game.status === 'live' || isLimited ? undefined : describeFollowStart(game);
  }

  function changeFollow(shouldFollow: boolean): void {
    if (shouldFollow) return follow.mutate();
    follow.reset();
    unfollow.mutate();
  }

  return (
    <>
      <SwitchRow
        leading={<Icon source={DeviceMobileIcon} color="muted" weight="fill" />}
        title="Follow on lock screen"
        subtitle={getSubtitle()}
        value={follow.isPending || (isFollowing && !unfollow.isPending)}
        disabled={!isOnline || follow.isPending || unfollow.isPending}
        onChange={changeFollow}
      />
      {isLimited && (isFollowing || follow.isSuccess) && (
        <FollowHint gameId={game.id} capability={capability} isFollowing={isFollowing} />
      )}
    </>
  );
}
