import { CornersOutIcon } from 'phosphor-react-native/src/icons/CornersOut';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { StyleSheet } from 'react-native';
import type { VideoPlayback } from '../../hooks/video/useVideoPlayback';
import { applyOpacity, fixedColors, spacing } from '../../styles';
import { Gradient, IconButton, LiveIndicator, Row } from '../ui';
import { SeekSlider } from './SeekSlider';

interface VideoControlsProps {
  playback: VideoPlayback;
  isLive: boolean;
  onEnterFullScreen(): void;
}

export function VideoControls({ playback, isLive, onEnterFullScreen }: VideoControlsProps) {
  const { isPlaying, positionSeconds, durationSeconds } = playback;
  return (
    <Row gap="xs" style={styles.bar}>
      <Gradient colors={[applyOpacity(fixedColors.black, 0), applyOpacity(fixedColors.black, 0.9)]} />
      <IconButton
        icon={isPlaying ? PauseIcon : PlayIcon}
        label={isPlaying ? 'Pause' : 'Play'}
        weight="fill"
        // Reloading resumes a live stream at its live edge instead of the paused position.
        onPress={isLive && !isPlaying ? playback.reloadVideo : playback.togglePlayback}
      />
      {isLive ? (
        <Row fill>
          <LiveIndicator label="LIVE" />
        </Row>
      ) : (
        <SeekSlider
          positionSeconds={positionSeconds}
          durationSeconds={durationSeconds}
          onSeek={playback.seekTo}
        />
      )}
      <IconButton icon={CornersOutIcon} label="Full screen" onPress={onEnterFullScreen} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.xs,
  },
});
