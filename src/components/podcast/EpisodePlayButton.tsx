import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { ActivityIndicator } from 'react-native';
import type { InsiderItem } from '../../api/schema';
import { useEpisodePlayback } from '../../hooks/podcast/useEpisodePlayback';
import { toggleEpisode } from '../../services/podcastPlayer';
import { createThemedStyles, radii, sizes, useTheme } from '../../styles';
import { Icon, Touchable } from '../ui';

export function EpisodePlayButton({
  episode,
  size = sizes.touchTarget,
}: {
  episode: InsiderItem;
  size?: number;
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isPlaying, isBuffering } = useEpisodePlayback(episode.id);
  return (
    <Touchable
      aria-label={`${isPlaying ? 'Pause' : 'Play'} ${episode.title}`}
      aria-busy={isBuffering}
      hitSlop={Math.max(0, (sizes.touchTarget - size) / 2)}
      onPress={() => toggleEpisode(episode)}
      style={[styles.button, { width: size, height: size }]}
    >
      {isBuffering ? (
        <ActivityIndicator color={colors.inverseText} />
      ) : (
        <Icon
          source={isPlaying ? PauseIcon : PlayIcon}
          size={size * 0.42}
          color="inverseText"
          weight="fill"
        />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
}));
