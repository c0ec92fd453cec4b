import type { HomeFeed } from '../../api/schema';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ArticleRow } from '../news/ArticleRow';
import { itemKinds } from '../news/itemKinds';
import { ShowBanner } from '../shows/ShowBanner';
import { IconTile, ListRow, RowGroup, SectionHeader } from '../ui';
import { CatchUpButton } from './CatchUpButton';
import { FeaturedGameCard } from './FeaturedGameCard';
import { NoGameCard } from './NoGameCard';
import { PostCarousel } from './PostCarousel';

export function HomeSections({ feed: { game, forecast, shows, posts, articles } }: { feed: HomeFeed }) {
  const navigation = useAppNavigation();
  return (
    <>
      {game ? <FeaturedGameCard game={game} forecast={forecast} /> : <NoGameCard />}
      {shows.map(show => (
        <ShowBanner key={show.id} show={show} />
      ))}
      <CatchUpButton />

      <SectionHeader
        title="Insider"
        detail="See all"
        onPressDetail={() => navigation.navigate('InsiderFeed')}
      />
      {posts.length > 0 ? (
        <PostCarousel posts={posts} />
      ) : (
        <RowGroup>
          <ListRow
            title="No insider posts yet"
            subtitle="Recruiting and portal news breaks here."
            leading={<IconTile icon={itemKinds.post.icon} color="coin" />}
          />
        </RowGroup>
      )}

      <SectionHeader title="Latest" detail="See all" onPressDetail={() => navigation.navigate('Media')} />
      {articles.map(article => (
        <ArticleRow key={article.id} item={article} />
      ))}
      {articles.length === 0 && (
        <RowGroup>
          <ListRow
            title="No articles yet"
            subtitle="Previews and recaps are on the way."
            leading={<IconTile icon={itemKinds.article.icon} color="blue" />}
          />
        </RowGroup>
      )}
    </>
  );
}
