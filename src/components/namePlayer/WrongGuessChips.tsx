import { XIcon } from 'phosphor-react-native/src/icons/X';
import Animated, { ZoomIn } from 'react-native-reanimated';
import type { NamePlayerCandidate } from '../../api/schema';
import { createThemedStyles, durations, radii, spacing } from '../../styles';
import { Icon, Text } from '../ui';

/** Render it in a wrapping `Row`. */
export function WrongGuessChips({ players }: { players: NamePlayerCandidate[] }) {
  const styles = useStyles();
  return players.map(({ id, name }) => (
    <Animated.View
      key={id}
      accessible
      aria-label={`Wrong guess: ${name}`}
      entering={ZoomIn.duration(durations.medium)}
      style={styles.chip}
    >
      <Icon source={XIcon} size={13} color="danger" weight="bold" />
      <Text variant="captionStrong" color="danger" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
    </Animated.View>
  ));
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 32,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    backgroundColor: isDark ? colors.raised : colors.surface,
  },
  name: { flexShrink: 1 },
}));
