import { ArcadeGameLoader } from '../../components/arcade/ArcadeGameLoader';
import { QuestionSkeleton } from '../../components/arcade/ArcadeSkeletons';
import { PollRound } from '../../components/poll/PollRound';
import { usePoll } from '../../hooks/arcade/usePoll';

export function PollScreen() {
  const query = usePoll();
  return (
    <ArcadeGameLoader kind="poll" query={query} skeleton={<QuestionSkeleton />}>
      {game => <PollRound key={game.id} game={game} loadNewGame={query.refetch} />}
    </ArcadeGameLoader>
  );
}
