import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Video, type VideoRef } from 'react-native-video';
import { useSessionStatus } from '../../hooks/auth/useSession';
import { useEpisodePlayback } from '../../hooks/podcast/useEpisodePlayback';
import { useStore } from '../../hooks/useStore';
import { usePlatform } from '../../platform';
import {
  finishPlayback,
  podcastEpisode,
  podcastRate,
  podcastSeekSeconds,
  recordBuffering,
  recordPosition,
  resumeLoadedEpisode,
  setPodcastPlaying,
  stopPodcast,
} from '../../services/podcastPlayer';
import { resolveUrl } from '../../utils/resolveUrl';

const PROGRESS_INTERVAL_MS = 500;

/** The app's one audio element. It is mounted outside the navigator, so that playback outlasts every screen. */
export function PodcastAudio() {
  const { apiBaseUrl } = usePlatform();
  const audioRef = useRef<VideoRef>(null);
  const episode = useStore(podcastEpisode);
  const rate = useStore(podcastRate);
  const { isPlaying, hasFailed } = useEpisodePlayback(episode?.id);
  const isSignedIn = useSessionStatus() === 'signedIn';

  useEffect(() => (isSignedIn ? stopPodcast : undefined), [isSignedIn]);
  useEffect(
    () => podcastSeekSeconds.subscribe(() => audioRef.current?.seek(podcastSeekSeconds.getValue())),
    [],
  );

  // A failed element cannot recover, so it is unmounted and a retry mounts a new one.
  if (!episode?.mediaUrl || hasFailed) return null;
  return (
    <View aria-hidden style={styles.hidden}>
      <Video
        key={episode.id}
        ref={audioRef}
        source={{
          uri: resolveUrl(episode.mediaUrl, apiBaseUrl),
          metadata: {
            title: episode.title,
            artist: 'Redcrest',
            imageUri: episode.cover && resolveUrl(episode.cover.url, apiBaseUrl),
          },
        }}
        paused={!isPlaying}
        rate={rate}
        playInBackground
        playWhenInactive
        showNotificationControls
        ignoreSilentSwitch="ignore"
        preventsDisplaySleepDuringVideoPlayback={false}
        progressUpdateInterval={PROGRESS_INTERVAL_MS}
        onLoad={({ duration }) => resumeLoadedEpisode(duration)}
        onBuffer={({ isBuffering }) => recordBuffering(isBuffering)}
        onProgress={({ currentTime }) => recordPosition(currentTime)}
        // The lock screen, headphones and phone calls also start and stop playback.
        onPlaybackStateChanged={state => {
          if (!state.isSeeking) setPodcastPlaying(state.isPlaying);
        }}
        onEnd={() => finishPlayback('ended')}
        onError={() => finishPlayback('failed')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 0, height: 0, overflow: 'hidden' },
});
