import { PlayerBio } from '../../components/teams/PlayerBio';
import { PlayerHero } from '../../components/teams/PlayerHero';
import { PlayerStats } from '../../components/teams/PlayerStats';
import { PlayerSkeleton } from '../../components/teams/TeamSkeletons';
import { QueryView, Screen } from '../../components/ui';
import { usePlayer } from '../../hooks/teams/usePlayer';
import type { ScreenProps } from '../../navigation/types';

export function PlayerScreen({ route }: ScreenProps<'Player'>) {
  const playerQuery = usePlayer(route.params.playerId);
  return (
    <Screen tint="accent" onRefresh={playerQuery.refetch}>
      <QueryView query={playerQuery} skeleton={<PlayerSkeleton />}>
        {detail => (
          <>
            <PlayerHero player={detail.player} />
            <PlayerStats detail={detail} />
            <PlayerBio detail={detail} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
