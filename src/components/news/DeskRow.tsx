import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { StyleSheet } from 'react-native';
import type { InsiderItem } from '../../api/schema';
import { useItemMenu } from '../../hooks/news/useItemMenu';
import { useOpenItem } from '../../hooks/news/useOpenItem';
import { spacing } from '../../styles';
import { Age, Badge, Column, IconButton, Row, Text, Touchable } from '../ui';
import { ItemCover } from './ItemCover';
import { itemKinds } from './itemKinds';

export function DeskRow({ item }: { item: InsiderItem }) {
  const openItem = useOpenItem();
  const showMenu = useItemMenu(item);
  return (
    <Row style={styles.row}>
      <Touchable onPress={() => openItem(item)} style={styles.summary}>
        <ItemCover item={item} style={styles.cover} />
        <Column fill gap="xs">
          <Text variant="bodyStrong" color={item.published ? 'text' : 'muted'} numberOfLines={2}>
            {item.title}
          </Text>
          <Row gap="sm" wrap>
            <Text variant="caption" color="muted">
              {itemKinds[item.kind].label} · <Age timestamp={item.publishedAt} />
            </Text>
            {item.premium && <Badge label="Premium" color="coin" />}
            {!item.published && <Badge label="Unpublished" />}
          </Row>
        </Column>
      </Touchable>
      {showMenu && (
        <IconButton icon={DotsThreeIcon} label={`Manage ${item.title}`} color="muted" onPress={showMenu} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -spacing.sm },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  cover: { width: 52, aspectRatio: 1 },
});
