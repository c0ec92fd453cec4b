import { ArcadeGameLoader } from '../../components/arcade/ArcadeGameLoader';
import { NamePlayerRound } from '../../components/namePlayer/NamePlayerRound';
import { NamePlayerSkeleton } from '../../components/namePlayer/NamePlayerSkeleton';
import { useNamePlayerGame } from '../../hooks/namePlayer/useNamePlayerGame';

export function NamePlayerScreen() {
  const query = useNamePlayerGame();
  return (
    <ArcadeGameLoader
      kind="nameplayer"
      query={query}
      skeleton={<NamePlayerSkeleton />}
      unavailableMessage="The mystery player arrives as soon as this season's rosters are in."
    >
      {game => <NamePlayerRound key={game.id} game={game} loadNewGame={query.refetch} />}
    </ArcadeGameLoader>
  );
}
