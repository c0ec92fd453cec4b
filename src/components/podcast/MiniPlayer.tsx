import { XIcon } from 'phosphor-react-native/src/icons/X';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useEpisodePlayback } from '../../hooks/podcast/useEpisodePlayback';
import { useStore } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { podcastEpisode, podcastProgress, stopPodcast } from '../../services/podcastPlayer';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../styles';
import { formatPlaybackTime } from '../../utils/formatPlaybackTime';
import { ItemCover } from '../news/ItemCover';
import { Column, IconButton, ProgressFill, Row, Text, Touchable } from '../ui';
import { EpisodePlayButton } from './EpisodePlayButton';

/** The current episode, in a bar above the tabs. */
export function MiniPlayer({ style }: { style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const episode = useStore(podcastEpisode);
  const { positionSeconds, durationSeconds } = useStore(podcastProgress);
  const { hasFailed } = useEpisodePlayback(episode?.id);
  if (!episode) return null;
  return (
    <Row gap="xs" style={[styles.bar, style]}>
      <View style={styles.track}>
        <ProgressFill
          fraction={positionSeconds / Math.max(1, durationSeconds)}
          backgroundColor={colors.accent}
        />
      </View>
      <Touchable
        aria-label={`Open ${episode.title}`}
        onPress={() => navigation.navigate('InsiderItem', { itemId: episode.id })}
        style={styles.summary}
      >
        <ItemCover item={episode} style={styles.cover} />
        <Column fill>
          <Text variant="captionStrong" numberOfLines={1}>
            {episode.title}
          </Text>
          <Text variant="caption" color={hasFailed ? 'danger' : 'muted'} numberOfLines={1} tabular>
            {hasFailed
              ? "Couldn't play. Try again."
              : `${formatPlaybackTime(durationSeconds - positionSeconds)} left`}
          </Text>
        </Column>
      </Touchable>
      <EpisodePlayButton episode={episode} size={36} />
      <IconButton icon={XIcon} label="Close player" color="muted" weight="regular" onPress={stopPodcast} />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
  track: { position: 'absolute', top: 0, left: 0, right: 0, height: 2, backgroundColor: colors.border },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginRight: spacing.sm,
  },
  cover: { width: 40, aspectRatio: 1, borderRadius: radii.badge },
}));
