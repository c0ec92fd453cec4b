import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { View } from 'react-native';
import type { InsiderItem } from '../../api/schema';
import { useOpenItem } from '../../hooks/news/useOpenItem';
import { useSaveMenu } from '../../hooks/news/useSaveMenu';
import { createThemedStyles, fixedColors, radii, spacing } from '../../styles';
import { getDisplayName } from '../profile/UserLabel';
import { Age, Column, Icon, Text, Touchable } from '../ui';
import { ItemCover } from './ItemCover';
import { ItemOverline } from './ItemOverline';
import { UnlockLabel } from './UnlockLabel';

/** A video or a lead article, under its cover at full width. */
export function CoverCard({ item }: { item: InsiderItem }) {
  const styles = useStyles();
  const showSaveMenu = useSaveMenu(item);
  const openItem = useOpenItem();
  return (
    <Touchable
      onPress={() => openItem(item)}
      onLongPress={showSaveMenu}
      accessibilityActions={showSaveMenu && [{ name: 'save', label: 'Save to camera roll' }]}
      onAccessibilityAction={showSaveMenu}
      style={styles.card}
    >
      <ItemCover item={item} isLarge style={styles.cover}>
        {item.kind === 'video' && (
          <View style={styles.playMark}>
            <Icon source={item.locked ? LockKeyIcon : PlayIcon} size={26} color="onDark" weight="fill" />
          </View>
        )}
      </ItemCover>
      <Column gap="xs" style={styles.caption}>
        <ItemOverline item={item} />
        <Text variant="subtitle">{item.title}</Text>
        <Text variant="caption" color="muted">
          {getDisplayName(item.author)} · <Age timestamp={item.publishedAt} />
        </Text>
        {item.locked && <UnlockLabel />}
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderRadius: radii.card, overflow: 'hidden', backgroundColor: colors.surface },
  cover: { borderRadius: 0 },
  playMark: { padding: spacing.lg, borderRadius: radii.round, backgroundColor: fixedColors.scrim },
  caption: { padding: spacing.lg },
}));
