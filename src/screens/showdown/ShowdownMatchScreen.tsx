import { ArcadeGameLoader } from '../../components/arcade/ArcadeGameLoader';
import { ShowdownRound } from '../../components/showdown/ShowdownRound';
import { ShowdownSkeleton } from '../../components/showdown/ShowdownSkeleton';
import { useShowdownMatch } from '../../hooks/showdown/useShowdownMatch';
import type { ScreenProps } from '../../navigation/types';

export function ShowdownMatchScreen({ route, navigation }: ScreenProps<'ShowdownMatch'>) {
  const query = useShowdownMatch(route.params.gameId);
  const { dataUpdatedAt, refetch } = query;
  return (
    <ArcadeGameLoader kind="showdown" query={query} skeleton={<ShowdownSkeleton />}>
      {match => (
        <ShowdownRound
          key={match.summary.gameId}
          match={match}
          receivedAtMs={dataUpdatedAt}
          reloadMatch={refetch}
          loadNewGame={() => navigation.popTo('Showdown')}
        />
      )}
    </ArcadeGameLoader>
  );
}
