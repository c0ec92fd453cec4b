import { ShowRoom } from '../../components/shows/ShowRoom';
import { ShowRoomSkeleton } from '../../components/shows/ShowSkeletons';
import { QueryView, Screen } from '../../components/ui';
import { useShow } from '../../hooks/shows/useShows';
import type { ScreenProps } from '../../navigation/types';
import { isWithdrawn } from '../../utils/errors';

export function ShowScreen({ route }: ScreenProps<'Show'>) {
  const query = useShow(route.params.showId);
  if (query.data && !isWithdrawn(query.error)) return <ShowRoom key={query.data.id} show={query.data} />;
  return (
    <Screen kind="cover">
      <QueryView query={query} skeleton={<ShowRoomSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
