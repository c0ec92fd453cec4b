import { StyleSheet } from 'react-native';
import { spacing, type ColorToken } from '../../styles';
import { Card, Column, IconTile, Text, type IconSource } from '../ui';

interface ShortcutCardProps {
  icon: IconSource;
  color: ColorToken;
  title: string;
  detail: string;
  onPress(): void;
}

export function ShortcutCard({ icon, color, title, detail, onPress }: ShortcutCardProps) {
  return (
    <Card aria-label={`${title}, ${detail}`} onPress={onPress} style={styles.card}>
      <IconTile icon={icon} color={color} size={36} />
      <Column fill>
        <Text variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + spacing.xxs,
    padding: spacing.md,
  },
});
