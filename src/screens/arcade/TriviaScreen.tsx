import { ArcadeGameLoader } from '../../components/arcade/ArcadeGameLoader';
import { TriviaRound } from '../../components/trivia/TriviaRound';
import { SkeletonBlocks } from '../../components/ui';
import { useTrivia } from '../../hooks/arcade/useTrivia';

export function TriviaScreen() {
  const query = useTrivia();
  return (
    <ArcadeGameLoader
      kind="trivia"
      query={query}
      skeleton={<SkeletonBlocks heights={[6, 96, 56, 56, 56, 56]} />}
    >
      {game => <TriviaRound key={game.id} game={game} loadNewGame={query.refetch} />}
    </ArcadeGameLoader>
  );
}
