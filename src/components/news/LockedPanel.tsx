import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import type { InsiderItem } from '../../api/schema';
import { mixColors, useTheme } from '../../styles';
import { Card, Column, Gradient, IconTile, Row, Text } from '../ui';
import { itemKinds } from './itemKinds';

export function LockedPanel({ item }: { item: InsiderItem }) {
  const { colors, fills } = useTheme();
  return (
    <Card>
      <Gradient colors={[mixColors(colors.surface, fills.coin, 0.14), colors.surface]} />
      <Row gap="md">
        <IconTile icon={LockKeyIcon} color="coin" size={52} />
        <Column fill>
          <Text variant="bodyStrong">This {itemKinds[item.kind].label.toLowerCase()} is for members</Text>
          <Text variant="caption" color="muted">
            Premium opens every insider report, plus the members-only rooms.
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
