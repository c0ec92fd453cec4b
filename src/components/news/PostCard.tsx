import { CrownSimpleIcon } from 'phosphor-react-native/src/icons/CrownSimple';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { InsiderItem } from '../../api/schema';
import { useOpenItem } from '../../hooks/news/useOpenItem';
import { spacing } from '../../styles';
import { UserLabel } from '../profile/UserLabel';
import { Age, Avatar, Badge, Card, Row, Text } from '../ui';
import { ItemOverline } from './ItemOverline';
import { UnlockLabel } from './UnlockLabel';

interface PostCardProps {
  item: InsiderItem;
  /** Limits the card to the height of a teaser. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PostCard({ item, isCompact = false, style }: PostCardProps) {
  const openItem = useOpenItem();
  return (
    <Card onPress={() => openItem(item)} style={[styles.card, style]}>
      <Row gap="sm">
        <Avatar name={item.author?.handle} size={30} />
        <UserLabel user={item.author}>
          <Text variant="caption" color="muted">
            <Age timestamp={item.publishedAt} />
          </Text>
        </UserLabel>
      </Row>
      <Text variant="button" numberOfLines={isCompact ? 2 : undefined}>
        {item.title}
      </Text>
      {item.locked ? (
        <UnlockLabel />
      ) : (
        <Text variant={isCompact ? 'caption' : 'body'} color="muted" numberOfLines={isCompact ? 1 : 3}>
          {item.body}
        </Text>
      )}
      {!isCompact && (
        <Row gap="sm" justify="space-between" wrap>
          <ItemOverline item={item} />
          {item.premium && !item.locked && <Badge label="Premium" color="coin" icon={CrownSimpleIcon} />}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md + spacing.xxs },
});
