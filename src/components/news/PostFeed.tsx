import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { usePostFeed, type PostFilter } from '../../hooks/news/usePostFeed';
import { durations, spacing } from '../../styles';
import { formatCount } from '../../utils/text';
import { Chip, Column, PagedList } from '../ui';
import { PostFeedSkeleton } from './NewsSkeletons';
import { PostCard } from './PostCard';

/** Give it a new `key` when `filter` changes. */
export function PostFeed({ filter, empty }: { filter: PostFilter; empty: ReactElement }) {
  const { query, newPostCount, revealNewPosts } = usePostFeed(filter);
  // A new key mounts the list again, at its top.
  const [listKey, setListKey] = useState(0);

  function showNewPosts() {
    revealNewPosts();
    setListKey(listKey + 1);
  }

  return (
    <Column fill>
      <PagedList
        key={listKey}
        query={query}
        appearance="spaced"
        getKey={item => item.id}
        renderItem={item => <PostCard item={item} />}
        skeleton={<PostFeedSkeleton />}
        empty={empty}
      />
      {newPostCount > 0 && (
        <Animated.View entering={FadeInDown.duration(durations.medium)} style={styles.pill}>
          <Chip
            selected
            icon={ArrowUpIcon}
            label={formatCount(newPostCount, 'new post')}
            onPress={showNewPosts}
          />
        </Animated.View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  pill: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
});
