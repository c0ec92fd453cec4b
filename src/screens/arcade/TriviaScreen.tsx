import { ArcadeGameLoader } from '../../components/arcade/ArcadeGameLoader';
import { QuestionSkeleton } from '../../components/arcade/ArcadeSkeletons';
import { TriviaRound } from '../../components/trivia/TriviaRound';
import { useTrivia } from '../../hooks/arcade/useTrivia';

export function TriviaScreen() {
  const query = useTrivia();
  return (
    <ArcadeGameLoader kind="trivia" query={query} skeleton={<QuestionSkeleton stepCount={5} />}>
      {game => <TriviaRound key={game.id} game={game} loadNewGame={query.refetch} />}
    </ArcadeGameLoader>
  );
}
