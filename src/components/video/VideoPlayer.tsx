import { useRef, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Video, type VideoRef } from 'react-native-video';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useVideoPlayback } from '../../hooks/video/useVideoPlayback';
import { usePlatform } from '../../platform';
import { useTheme } from '../../styles';
import { resolveUrl } from '../../utils/resolveUrl';
import { Button, Text } from '../ui';
import { VideoControls } from './VideoControls';
import { VideoFrame, VideoOverlay } from './VideoFrame';

const FAILURE_MESSAGE = "This video won't play right now";

interface VideoPlayerProps {
  /** An absolute URL, or a path on the API server. */
  url: string;
  /** Shows the live mark instead of the seek slider. */
  isLive?: boolean;
  autoPlays?: boolean;
  /** Fills the frame until playback begins. */
  poster?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A 16:9 video with the app's controls. It pauses when its screen is not active or another player starts. */
export function VideoPlayer(props: VideoPlayerProps) {
  // The key resets the playback state when the URL changes, as it does in a recycled list row.
  return <SingleSourcePlayer key={props.url} {...props} />;
}

function SingleSourcePlayer({ url, isLive = false, autoPlays = false, poster, style }: VideoPlayerProps) {
  const { apiBaseUrl } = usePlatform();
  const { colors } = useTheme();
  const videoRef = useRef<VideoRef>(null);
  const playback = useVideoPlayback(videoRef, autoPlays);
  const hasFailed = playback.status === 'failed';
  useAnnouncement(hasFailed ? FAILURE_MESSAGE : undefined);
  return (
    <VideoFrame style={style}>
      <Video
        key={playback.attemptIndex}
        ref={videoRef}
        source={{ uri: resolveUrl(url, apiBaseUrl) }}
        resizeMode="contain"
        ignoreSilentSwitch="ignore"
        style={StyleSheet.absoluteFill}
        {...playback.videoProps}
      />
      {(playback.positionSeconds === 0 || hasFailed) && <View style={StyleSheet.absoluteFill}>{poster}</View>}
      {playback.status === 'buffering' && playback.isPlaying && (
        <VideoOverlay>
          <ActivityIndicator accessible accessibilityLabel="Buffering" size="large" color={colors.onDark} />
        </VideoOverlay>
      )}
      {hasFailed ? (
        <VideoOverlay>
          <Text variant="bodyStrong">{FAILURE_MESSAGE}</Text>
          <Button label="Retry" size="small" onPress={playback.reloadVideo} />
        </VideoOverlay>
      ) : (
        <VideoControls
          playback={playback}
          isLive={isLive}
          onEnterFullScreen={() => videoRef.current?.presentFullscreenPlayer()}
        />
      )}
    </VideoFrame>
  );
}
