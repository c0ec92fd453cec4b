import { StyleSheet, View } from 'react-native';
import type { InsiderItem } from '../../api/schema';
import { radii, spacing } from '../../styles';
import { VideoPlayer } from '../video/VideoPlayer';
import { ItemCover } from './ItemCover';

/** The top of the reader: an episode's square art, or else the video or cover from edge to edge. */
export function ItemHero({ item }: { item: InsiderItem }) {
  if (item.kind === 'podcast') return <ItemCover item={item} isLarge style={styles.square} />;
  const cover = <ItemCover item={item} isLarge style={styles.unrounded} />;
  return (
    <View style={styles.fullBleed}>
      {item.mediaUrl ? (
        <VideoPlayer url={item.mediaUrl} autoPlays poster={cover} style={styles.unrounded} />
      ) : (
        cover
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fullBleed: { marginHorizontal: -spacing.gutter },
  unrounded: { borderRadius: 0 },
  square: { width: '58%', aspectRatio: 1, alignSelf: 'center', borderRadius: radii.sheet },
});
