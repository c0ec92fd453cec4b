import { HomeSections } from '../../components/home/HomeSections';
import { HomeSkeleton } from '../../components/home/HomeSkeleton';
import { HomeTopBar } from '../../components/home/HomeTopBar';
import { QueryView, Screen } from '../../components/ui';
import { useHomeFeed } from '../../hooks/home/useHomeFeed';

export function HomeScreen() {
  const query = useHomeFeed();
  return (
    <Screen kind="tab" header={<HomeTopBar />} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<HomeSkeleton />}>
        {feed => <HomeSections feed={feed} />}
      </QueryView>
    </Screen>
  );
}
