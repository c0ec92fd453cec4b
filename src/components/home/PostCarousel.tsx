import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { InsiderItem } from '../../api/schema';
import { spacing } from '../../styles';
import { PostCard } from '../news/PostCard';

const CARD_GAP = spacing.sm;
/** Narrows each card so that the edge of the next one shows. */
const PEEK_WIDTH = spacing.lg;
const MIN_VIEWPORT_WIDTH = 320;

export function PostCarousel({ posts }: { posts: InsiderItem[] }) {
  const [viewportWidth, setViewportWidth] = useState(0);
  const cardWidth =
    Math.max(MIN_VIEWPORT_WIDTH, viewportWidth) - 2 * spacing.gutter - (posts.length > 1 ? PEEK_WIDTH : 0);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      decelerationRate="fast"
      snapToInterval={cardWidth + CARD_GAP}
      onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
      style={styles.viewport}
      contentContainerStyle={styles.content}
    >
      {posts.map(post => (
        <PostCard key={post.id} item={post} isCompact style={{ width: cardWidth }} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: { gap: CARD_GAP, paddingHorizontal: spacing.gutter },
});
