import { useEffect, useRef, useState, type RefObject } from 'react';
import type { ReactVideoProps, VideoRef } from 'react-native-video';
import { useIsScreenActive } from '../useIsScreenActive';
import { useExclusivePlayback } from './useExclusivePlayback';

export type VideoStatus = 'buffering' | 'ready' | 'ended' | 'failed';

export type VideoPlayback = ReturnType<typeof useVideoPlayback>;

/** The state of one `Video` element. Spread `videoProps` onto it and use `attemptIndex` as its key. */
export function useVideoPlayback(videoRef: RefObject<VideoRef | null>, autoPlays: boolean) {
  const [isPlaying, setIsPlaying] = useExclusivePlayback();
  const [status, setStatus] = useState<VideoStatus>('buffering');
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [positionSeconds, setPositionSeconds] = useState(0);
  const [durationSeconds, setDurationSeconds] = useState(0);
  const isScreenActive = useIsScreenActive();
  const playsOnActivation = useRef(autoPlays);

  useEffect(() => {
    if (isScreenActive && playsOnActivation.current) {
      playsOnActivation.current = false;
      setIsPlaying(true);
    } else if (!isScreenActive && isPlaying) {
      // A video that starts by itself also resumes by itself.
      playsOnActivation.current = autoPlays;
      setIsPlaying(false);
    }
  }, [autoPlays, isPlaying, isScreenActive, setIsPlaying]);

  function seekTo(seconds: number) {
    videoRef.current?.seek(seconds);
    setPositionSeconds(seconds);
    if (status === 'ended') setStatus('ready');
  }

  function togglePlayback() {
    if (status === 'ended') seekTo(0);
    setIsPlaying(!isPlaying);
  }

  function reloadVideo() {
    setAttemptIndex(attemptIndex + 1);
    setStatus('buffering');
    setIsPlaying(true);
  }

  function stopPlayback(finalStatus: VideoStatus) {
    setStatus(finalStatus);
    setIsPlaying(false);
  }

  const videoProps = {
    paused: !isPlaying,
    onLoad({ duration }) {
      // A live stream reports an infinite or zero duration.
      const isSeekable = Number.isFinite(duration) && duration > 0;
      setDurationSeconds(isSeekable ? duration : 0);
      setStatus('ready');
      if (isSeekable && attemptIndex > 0 && positionSeconds > 0) videoRef.current?.seek(positionSeconds);
    },
    onBuffer: ({ isBuffering }) =>
      setStatus(current => {
        if (current === 'failed' || current === 'ended') return current;
        return isBuffering ? 'buffering' : 'ready';
      }),
    onProgress: ({ currentTime }) => setPositionSeconds(currentTime),
    // The system's full-screen controls and audio interruptions also start and stop playback.
    onPlaybackStateChanged(state) {
      if (!state.isSeeking) setIsPlaying(state.isPlaying && isScreenActive);
    },
    onEnd: () => stopPlayback('ended'),
    onError: () => stopPlayback('failed'),
  } satisfies ReactVideoProps;

  return {
    status,
    isPlaying,
    positionSeconds,
    durationSeconds,
    attemptIndex,
    videoProps,
    seekTo,
    togglePlayback,
    reloadVideo,
  };
}
