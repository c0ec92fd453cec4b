import { StyleSheet } from 'react-native';
import type { InsiderItem } from '../../api/schema';
import { useOpenItem } from '../../hooks/news/useOpenItem';
import { spacing } from '../../styles';
import { formatDate } from '../../utils/time';
import { ItemCover } from '../news/ItemCover';
import { ItemOverline } from '../news/ItemOverline';
import { UnlockLabel } from '../news/UnlockLabel';
import { getDisplayName } from '../profile/UserLabel';
import { Column, Row, Text, Touchable } from '../ui';
import { EpisodePlayButton } from './EpisodePlayButton';

export function EpisodeRow({ item }: { item: InsiderItem }) {
  const openItem = useOpenItem();
  return (
    <Row gap="md">
      <Touchable onPress={() => openItem(item)} style={styles.summary}>
        <ItemCover item={item} style={styles.cover} />
        <Column fill gap="xxs">
          <ItemOverline item={item} />
          <Text variant="bodyStrong" numberOfLines={3}>
            {item.title}
          </Text>
          {item.locked ? (
            <UnlockLabel />
          ) : (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {formatDate(item.publishedAt, 'monthDay')} · {getDisplayName(item.author)}
            </Text>
          )}
        </Column>
      </Touchable>
      {!item.locked && <EpisodePlayButton episode={item} size={40} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  cover: { width: 80, aspectRatio: 1 },
});
