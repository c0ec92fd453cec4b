import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Game, GameFollow, Team } from '../../api/schema';
import { usePlatform, type ActivityContent, type ActivityTeam } from '../../platform';
import { showToast } from '../../services/toast';
import { getQueryKey, useApi, useApiQuery } from '../api';
import { useScorePollInterval } from '../gameDay/useScorePollInterval';
import { useRegisterDevice } from './useDeviceRegistration';
import { useSaveTopic } from './useNotificationSettings';

const followsQueryKey = getQueryKey('/me/follows', {});

/** Reads the followed games, and polls them while one is live or due to start. */
export function useFollows() {
  const follows = useQueryClient().getQueryData(followsQueryKey)?.items ?? [];
  const refetchInterval = useScorePollInterval(follows.map(follow => follow.game));
  return useApiQuery('/me/follows', {}, { refetchInterval });
}

export function useIsFollowing(gameId: string): boolean {
  const follows = useApiQuery('/me/follows', {}).data?.items ?? [];
  return follows.some(follow => follow.gameId === gameId && follow.state !== 'ended');
}

/** Returns a function that shows a saved follow or unfollow at once, then refetches the list for its order. */
function useCacheFollow(): (follow: GameFollow) => Promise<void> {
  const queryClient = useQueryClient();
  return async follow => {
    await queryClient.cancelQueries({ queryKey: followsQueryKey });
    queryClient.setQueryData(followsQueryKey, list => {
      if (!list) return undefined;
      const otherFollows = list.items.filter(item => item.gameId !== follow.gameId);
      return { ...list, items: follow.state === 'ended' ? otherFollows : [...otherFollows, follow] };
    });
    void queryClient.invalidateQueries({ queryKey: followsQueryKey });
  };
}

function buildActivityTeam({ name, abbreviation, color, crestUrl, isUniversity }: Team): ActivityTeam {
  return { name, abbreviation, color, crestUrl, isUniversity };
}

function buildActivityContent(game: Game): ActivityContent {
  const { status, homeScore, awayScore, period, clock, down, distance, possession, broadcast } = game;
  return {
    homeTeam: buildActivityTeam(game.home),
    awayTeam: buildActivityTeam(game.away),
    state: { status, homeScore, awayScore, period, clock, down, distance, possession, broadcast },
  };
}

/** Asks for permission, then follows the game. It saves nothing when the phone cannot show a Live Activity. */
export function useFollowOnLockScreen(game: Game) {
  const api = useApi();
  const { pushGateway } = usePlatform();
  const registerDevice = useRegisterDevice();
  const cacheFollow = useCacheFollow();
  return useMutation({
    async mutationFn() {
      if ((await registerDevice()) !== 'liveActivities') return;
      const follow = await api.put('/games/{gameId}/follow', {
        path: { gameId: game.id },
        query: { startsOnDevice: true },
      });
      await cacheFollow(follow);
      void pushGateway.cacheCrests([game.home, game.away].flatMap(team => team.crestUrl ?? []));
      if (follow.state !== 'active') return;
      await pushGateway
        .startActivity(game.id, buildActivityContent(follow.game))
        .catch(() =>
          showToast("Couldn't add the game to your lock screen. You'll get score alerts instead.", 'error'),
        );
    },
  });
}

export function useFollowWithAlerts(gameId: string) {
  const api = useApi();
  const saveScoresTopic = useSaveTopic('scores');
  return useMutation({
    async mutationFn() {
      await saveScoresTopic(true);
      return api.put('/games/{gameId}/follow', { path: { gameId } });
    },
    onSuccess: useCacheFollow(),
  });
}

export function useUnfollowGame(gameId: string) {
  const api = useApi();
  const { pushGateway } = usePlatform();
  const cacheFollow = useCacheFollow();
  return useMutation({
    async mutationFn() {
      const follow = await api.delete('/games/{gameId}/follow', { path: { gameId } });
      await cacheFollow(follow);
      if (follow.activityToken) await pushGateway.endActivity(follow.activityToken);
    },
  });
}
