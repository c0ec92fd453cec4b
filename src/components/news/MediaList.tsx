import { useInsiderItems } from '../../hooks/news/useInsiderItems';
import { EpisodeRow } from '../podcast/EpisodeRow';
import { EmptyState, PagedList } from '../ui';
import { ArticleRow } from './ArticleRow';
import { CoverCard } from './CoverCard';
import { itemKinds } from './itemKinds';
import { ArticleListSkeleton, EpisodeListSkeleton, VideoListSkeleton } from './NewsSkeletons';

const layouts = {
  article: { ItemView: ArticleRow, skeleton: <ArticleListSkeleton />, emptyTitle: 'No articles yet' },
  podcast: { ItemView: EpisodeRow, skeleton: <EpisodeListSkeleton />, emptyTitle: 'No episodes yet' },
  video: { ItemView: CoverCard, skeleton: <VideoListSkeleton />, emptyTitle: 'No videos yet' },
};

export function MediaList({ kind }: { kind: keyof typeof layouts }) {
  const query = useInsiderItems(kind);
  const { ItemView, skeleton, emptyTitle } = layouts[kind];
  const leadArticle = kind === 'article' ? query.data?.pages[0]?.items[0] : undefined;
  return (
    <PagedList
      query={query}
      appearance={kind === 'podcast' ? 'divided' : 'spaced'}
      header={leadArticle && <CoverCard item={leadArticle} />}
      headerItemCount={leadArticle ? 1 : 0}
      getKey={item => item.id}
      renderItem={item => <ItemView item={item} />}
      skeleton={skeleton}
      empty={
        <EmptyState
          icon={itemKinds[kind].icon}
          title={emptyTitle}
          message="Our insiders' coverage lands here as soon as it's out."
          action={{
            label: 'Check again',
            requiresNetwork: true,
            busy: query.isFetching,
            onPress: query.refetch,
          }}
        />
      }
    />
  );
}
