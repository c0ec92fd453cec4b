import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import type { InsiderItem } from '../../api/schema';
import { useOpenItem } from '../../hooks/news/useOpenItem';
import { mixColors, useTheme } from '../../styles';
import { Button, Card, Column, Gradient, IconTile, Text } from '../ui';
import { itemKinds } from './itemKinds';

export function LockedPanel({ item }: { item: InsiderItem }) {
  const { colors } = useTheme();
  const openItem = useOpenItem();
  return (
    <Card>
      <Gradient colors={[mixColors(colors.surface, colors.coin, 0.14), colors.surface]} />
      <Column gap="lg">
        <Column align="center" gap="sm">
          <IconTile icon={LockKeyIcon} color="coin" size={52} />
          <Text variant="subtitle" align="center">
            This {itemKinds[item.kind].label.toLowerCase()} is for members
          </Text>
          <Text color="muted" align="center">
            Premium opens every insider report, plus the members-only rooms.
          </Text>
        </Column>
        <Button label="Unlock with Premium" onPress={() => openItem(item)} />
      </Column>
    </Card>
  );
}
