import { ArcadeGameLoader } from '../../components/arcade/ArcadeGameLoader';
import { WordRound } from '../../components/word/WordRound';
import { WordSkeleton } from '../../components/word/WordSkeleton';
import { HighContrastContext, useStoredHighContrast } from '../../hooks/word/useHighContrast';
import { useWordGame } from '../../hooks/word/useWordGame';

export function WordScreen() {
  const query = useWordGame();
  const isHighContrast = useStoredHighContrast();
  return (
    <HighContrastContext value={isHighContrast}>
      <ArcadeGameLoader kind="word" query={query} skeleton={<WordSkeleton />}>
        {game => <WordRound key={game.id} game={game} loadNewGame={query.refetch} />}
      </ArcadeGameLoader>
    </HighContrastContext>
  );
}
