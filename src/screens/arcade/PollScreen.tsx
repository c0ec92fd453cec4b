import { ArcadeGameLoader } from '../../components/arcade/ArcadeGameLoader';
import { PollRound } from '../../components/poll/PollRound';
import { SkeletonBlocks } from '../../components/ui';
import { usePoll } from '../../hooks/arcade/usePoll';

export function PollScreen() {
  const query = usePoll();
  return (
    <ArcadeGameLoader kind="poll" query={query} skeleton={<SkeletonBlocks heights={[64, 56, 56, 56, 56]} />}>
      {game => <PollRound key={game.id} game={game} loadNewGame={query.refetch} />}
    </ArcadeGameLoader>
  );
}
