import { ArcadeGameLoader } from '../../components/arcade/ArcadeGameLoader';
import { NamePlayerRound } from '../../components/namePlayer/NamePlayerRound';
import { SkeletonBlocks } from '../../components/ui';
import { useNamePlayerGame } from '../../hooks/namePlayer/useNamePlayerGame';

export function NamePlayerScreen() {
  const query = useNamePlayerGame();
  return (
    <ArcadeGameLoader
      kind="nameplayer"
      query={query}
      skeleton={<SkeletonBlocks heights={[168, 199, 18, 50]} />}
      unavailableMessage="The mystery player arrives as soon as this season's rosters are in."
    >
      {game => <NamePlayerRound key={game.id} game={game} loadNewGame={query.refetch} />}
    </ArcadeGameLoader>
  );
}
