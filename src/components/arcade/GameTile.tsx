import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { View } from 'react-native';
import type { ArcadeTile } from '../../api/schema';
import { Coin } from '../../assets/art/Coin';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { applyOpacity, createThemedStyles, mixColors, radii, spacing, useTheme } from '../../styles';
import { Card, Column, Gradient, Icon, Row, Text } from '../ui';
import { arcadeGames } from './arcadeGames';

export function GameTile({ tile }: { tile: ArcadeTile }) {
  const styles = useStyles();
  const { colors, fills, isDark } = useTheme();
  const navigation = useAppNavigation();
  const { title, route, color, icon, award } = arcadeGames[tile.kind];
  const isDone = tile.state === 'done';
  const doneLabel = tile.coinsEarned > 0 ? `Done · +${tile.coinsEarned}` : 'Done';
  const tintOpacity = (tile.state === 'playable' ? 0.42 : 0.18) * (isDark ? 1 : 0.55);

  return (
    <Card
      aria-label={`${title}, ${tile.detail}, ${isDone ? doneLabel : `coins: ${award}`}`}
      onPress={() => navigation.navigate(route)}
      style={styles.tile}
    >
      <Gradient
        direction="diagonal"
        colors={[tintOpacity, 0.07].map(opacity => mixColors(colors.surface, fills[color], opacity))}
      />
      <View style={[styles.art, tile.state !== 'playable' && styles.faded]}>
        <Icon source={icon} size={56} color={color} weight="duotone" />
      </View>
      <Row gap="xs" style={styles.pill}>
        {isDone ? (
          <Icon source={CheckCircleIcon} size={14} color="success" weight="fill" />
        ) : (
          <Coin size={13} />
        )}
        <Text variant="badge">{isDone ? doneLabel : award}</Text>
      </Row>
      <Column>
        <Text variant="section">{title}</Text>
        <Text variant="caption" style={styles.detail}>
          {tile.detail}
        </Text>
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minHeight: 110,
    padding: spacing.md,
    justifyContent: 'space-between',
    gap: spacing.xl,
  },
  art: { position: 'absolute', top: spacing.xs, right: spacing.xs, transform: [{ rotate: '10deg' }] },
  faded: { opacity: 0.45 },
  pill: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.round,
    backgroundColor: applyOpacity(colors.background, 0.5),
  },
  detail: { opacity: 0.82 },
}));
