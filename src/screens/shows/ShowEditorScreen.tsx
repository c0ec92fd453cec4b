import { ShowForm } from '../../components/shows/ShowForm';
import { FormSkeleton, QueryView, Screen } from '../../components/ui';
import { useShow } from '../../hooks/shows/useShows';
import { useRevalidatedQuery } from '../../hooks/useRevalidatedQuery';
import type { ScreenProps } from '../../navigation/types';

function StoredShowForm({ showId }: { showId: string }) {
  const query = useRevalidatedQuery(useShow(showId));
  if (query.data) return <ShowForm show={query.data} />;

  return (
    <Screen title="Edit show">
      <QueryView query={query} skeleton={<FormSkeleton fields={['line', 'paragraph', 'line', 'line']} />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

export function ShowEditorScreen({ route }: ScreenProps<'ShowEditor'>) {
  const showId = route.params?.showId;
  return showId ? <StoredShowForm key={showId} showId={showId} /> : <ShowForm />;
}
