import { StyleSheet } from 'react-native';
import type { InsiderItem } from '../../api/schema';
import { useOpenItem } from '../../hooks/news/useOpenItem';
import { spacing } from '../../styles';
import { Column, Row, Text, Touchable } from '../ui';
import { ItemCover } from './ItemCover';
import { ItemOverline } from './ItemOverline';
import { UnlockLabel } from './UnlockLabel';

export function ArticleRow({ item }: { item: InsiderItem }) {
  const openItem = useOpenItem();
  return (
    <Touchable onPress={() => openItem(item)}>
      <Row gap="sm">
        <Column fill gap="xs" style={styles.summary}>
          <ItemOverline item={item} />
          <Text variant="button" numberOfLines={3}>
            {item.title}
          </Text>
          {item.locked && <UnlockLabel />}
        </Column>
        <ItemCover item={item} style={styles.cover} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.xs },
  cover: { width: 104, aspectRatio: 104 / 76 },
});
