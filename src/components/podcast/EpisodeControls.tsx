import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { StopIcon } from 'phosphor-react-native/src/icons/Stop';
import { StyleSheet } from 'react-native';
import type { InsiderItem } from '../../api/schema';
import { useEpisodePlayback } from '../../hooks/podcast/useEpisodePlayback';
import { useStore } from '../../hooks/useStore';
import {
  cyclePlaybackRate,
  podcastProgress,
  podcastRate,
  seekPodcast,
  skipPodcast,
  stopPodcast,
  toggleEpisode,
} from '../../services/podcastPlayer';
import { sizes } from '../../styles';
import { Column, ErrorNotice, Icon, IconButton, Row, Text, Touchable } from '../ui';
import { SeekSlider } from '../video/SeekSlider';
import { EpisodePlayButton } from './EpisodePlayButton';

function SkipButton({ offsetSeconds, disabled }: { offsetSeconds: number; disabled: boolean }) {
  const isForward = offsetSeconds > 0;
  const color = disabled ? 'muted' : 'text';
  return (
    <Touchable
      aria-label={`Skip ${isForward ? 'forward' : 'back'} ${Math.abs(offsetSeconds)} seconds`}
      disabled={disabled}
      onPress={() => skipPodcast(offsetSeconds)}
      style={styles.control}
    >
      <Icon
        source={isForward ? ArrowClockwiseIcon : ArrowCounterClockwiseIcon}
        size={42}
        color={color}
        weight="light"
      />
      <Text variant="badge" color={color} allowFontScaling={false} style={styles.skipLabel}>
        {Math.abs(offsetSeconds)}
      </Text>
    </Touchable>
  );
}

export function EpisodeControls({ episode }: { episode: InsiderItem }) {
  const { isCurrent, hasFailed } = useEpisodePlayback(episode.id);
  const progress = useStore(podcastProgress);
  const rate = useStore(podcastRate);
  return (
    <Column gap="sm">
      <Row aria-hidden={!isCurrent} style={!isCurrent && styles.inert}>
        <SeekSlider
          positionSeconds={isCurrent ? progress.positionSeconds : 0}
          durationSeconds={isCurrent ? progress.durationSeconds : (episode.durationSec ?? 0)}
          onSeek={seekPodcast}
        />
      </Row>
      <Row justify="space-between">
        <Touchable
          aria-label={`Playback speed: ${rate} times`}
          onPress={cyclePlaybackRate}
          style={styles.control}
        >
          <Text variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
            {rate}×
          </Text>
        </Touchable>
        <SkipButton offsetSeconds={-15} disabled={!isCurrent} />
        <EpisodePlayButton episode={episode} size={68} />
        <SkipButton offsetSeconds={30} disabled={!isCurrent} />
        <IconButton icon={StopIcon} label="Stop" weight="fill" disabled={!isCurrent} onPress={stopPodcast} />
      </Row>
      {hasFailed && (
        <ErrorNotice
          message="This episode won't play right now."
          action={{ label: 'Retry', onPress: () => toggleEpisode(episode) }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  control: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  skipLabel: { position: 'absolute' },
  inert: { pointerEvents: 'none' },
});
