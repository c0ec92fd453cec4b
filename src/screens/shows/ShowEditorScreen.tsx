import { ShowForm } from '../../components/shows/ShowForm';
import { QueryView, Screen, SkeletonBlocks } from '../../components/ui';
import { useShow } from '../../hooks/shows/useShows';
import type { ScreenProps } from '../../navigation/types';

function StoredShowForm({ showId }: { showId: string }) {
  const query = useShow(showId);
  // The form reads its values once, so it waits for the refetch of a stale copy.
  const show = query.isFetching && !query.isFetchedAfterMount ? undefined : query.data;
  if (show) return <ShowForm show={show} />;
  const skeleton = <SkeletonBlocks heights={[72, 128, 52, 72]} />;
  return (
    <Screen title="Edit show">
      <QueryView query={query} skeleton={skeleton}>
        {() => skeleton}
      </QueryView>
    </Screen>
  );
}

export function ShowEditorScreen({ route }: ScreenProps<'ShowEditor'>) {
  const showId = route.params?.showId;
  return showId ? <StoredShowForm key={showId} showId={showId} /> : <ShowForm />;
}
