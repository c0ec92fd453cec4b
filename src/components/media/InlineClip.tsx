import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { CornersOutIcon } from 'phosphor-react-native/src/icons/CornersOut';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Video, type VideoRef } from 'react-native-video';
import type { Media } from '../../api/schema';
import { useOffScreenCallback } from '../../hooks/media/useOffScreenCallback';
import { useVideoPlayback } from '../../hooks/video/useVideoPlayback';
import { fixedColors, radii, spacing, useTheme } from '../../styles';
import { Column, Icon, IconButton, Text, Touchable } from '../ui';
import { VideoFrame } from '../video/VideoFrame';
import { DurationBadge } from './DurationBadge';
import { getPreviewAspectRatio } from './getPreviewAspectRatio';

interface InlineClipProps {
  clip: Media;
  onExpand(): void;
  onLongPress(): void;
}

/** A clip that plays in place. It pauses when it scrolls off screen or another player starts. */
export function InlineClip({ clip, onExpand, onLongPress }: InlineClipProps) {
  const { colors } = useTheme();
  const videoRef = useRef<VideoRef>(null);
  const { status, isPlaying, ...playback } = useVideoPlayback(videoRef, false);
  const containerRef = useOffScreenCallback(isPlaying, playback.togglePlayback);
  const hasFailed = status === 'failed';
  const toggleLabel = isPlaying ? 'Pause clip' : 'Play clip';

  return (
    <View ref={containerRef} collapsable={false}>
      <VideoFrame style={[styles.frame, { aspectRatio: getPreviewAspectRatio(clip) }]}>
        <Video
          {...playback.videoProps}
          key={playback.attemptIndex}
          ref={videoRef}
          source={{ uri: clip.url }}
          resizeMode="cover"
          ignoreSilentSwitch="ignore"
          style={StyleSheet.absoluteFill}
        />
        <Touchable
          aria-label={hasFailed ? "Clip won't play. Retry" : toggleLabel}
          onPress={hasFailed ? playback.reloadVideo : playback.togglePlayback}
          onLongPress={onLongPress}
          style={styles.surface}
        >
          {isPlaying && status === 'buffering' && <ActivityIndicator size="large" color={colors.onDark} />}
          {!isPlaying && (
            <Column align="center" justify="center" style={[styles.disc, styles.playMark]}>
              <Icon source={hasFailed ? ArrowClockwiseIcon : PlayIcon} size={26} weight="fill" />
            </Column>
          )}
          {hasFailed && <Text variant="captionStrong">This clip won't play. Tap to retry.</Text>}
          <DurationBadge
            seconds={Math.ceil((clip.durationSec ?? 0) - (isPlaying ? playback.positionSeconds : 0))}
          />
        </Touchable>
        <View style={[styles.disc, styles.expandButton]}>
          <IconButton icon={CornersOutIcon} label="Open clip" onPress={onExpand} />
        </View>
      </VideoFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.card },
  surface: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  disc: { borderRadius: radii.round, backgroundColor: fixedColors.scrim },
  playMark: { width: 60, height: 60 },
  expandButton: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
