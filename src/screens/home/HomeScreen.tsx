import { HomeSections } from '../../components/home/HomeSections';
import { HomeTopBar } from '../../components/home/HomeTopBar';
import { QueryView, Screen, SkeletonBlocks } from '../../components/ui';
import { useHomeFeed } from '../../hooks/home/useHomeFeed';

export function HomeScreen() {
  const query = useHomeFeed();
  return (
    <Screen kind="tab" header={<HomeTopBar />} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<SkeletonBlocks heights={[124, 68, 46, 24, 134, 24, 76, 76]} />}>
        {feed => <HomeSections feed={feed} />}
      </QueryView>
    </Screen>
  );
}
