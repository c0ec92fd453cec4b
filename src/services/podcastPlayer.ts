import AsyncStorage from '@react-native-async-storage/async-storage';
import type { InsiderItem } from '../api/schema';
import { createStore } from '../utils/createStore';
import { acquirePlayback, activePlayerId, releasePlayback } from './activePlayer';

export const PODCAST_PLAYER_ID = 'podcast';
const PLAYBACK_RATES = [1, 1.25, 1.5, 2];
const SAVE_INTERVAL_SECONDS = 5;

export type PodcastStatus = 'buffering' | 'ready' | 'ended' | 'failed';

export const podcastEpisode = createStore<InsiderItem | null>(null);
export const podcastStatus = createStore<PodcastStatus>('buffering');
export const podcastRate = createStore(1);
export const podcastProgress = createStore({ positionSeconds: 0, durationSeconds: 0 });
/** Each value that is set is a command to the audio element. */
export const podcastSeekSeconds = createStore(0);

function getPositionKey(): string {
  return `podcast-position:${podcastEpisode.getValue()?.id}`;
}

export function setPodcastPlaying(isPlaying: boolean): void {
  if (isPlaying) acquirePlayback(PODCAST_PLAYER_ID);
  else releasePlayback(PODCAST_PLAYER_ID);
}

/** Plays or pauses `episode`. It is loaded first when it is not the current one, or has failed. */
export function toggleEpisode(episode: InsiderItem): void {
  const status = podcastStatus.getValue();
  if (episode.id !== podcastEpisode.getValue()?.id || status === 'failed') {
    podcastEpisode.setValue(episode);
    podcastStatus.setValue('buffering');
    podcastProgress.setValue({ positionSeconds: 0, durationSeconds: episode.durationSec ?? 0 });
    setPodcastPlaying(true);
    return;
  }
  if (status === 'ended') seekPodcast(0);
  setPodcastPlaying(activePlayerId.getValue() !== PODCAST_PLAYER_ID);
}

export function stopPodcast(): void {
  setPodcastPlaying(false);
  podcastEpisode.setValue(null);
}

export function seekPodcast(seconds: number): void {
  const positionSeconds = Math.max(0, Math.min(seconds, podcastProgress.getValue().durationSeconds));
  if (podcastStatus.getValue() === 'ended') podcastStatus.setValue('ready');
  recordPosition(positionSeconds);
  podcastSeekSeconds.setValue(positionSeconds);
}

export function skipPodcast(offsetSeconds: number): void {
  seekPodcast(podcastProgress.getValue().positionSeconds + offsetSeconds);
}

export function cyclePlaybackRate(): void {
  podcastRate.setValue(PLAYBACK_RATES.find(rate => rate > podcastRate.getValue()) ?? 1);
}

/** Updates the position, and stores it every few seconds so that the episode resumes after a restart. */
export function recordPosition(positionSeconds: number): void {
  const progress = podcastProgress.getValue();
  const getInterval = (seconds: number) => Math.floor(seconds / SAVE_INTERVAL_SECONDS);
  if (getInterval(positionSeconds) !== getInterval(progress.positionSeconds)) {
    void AsyncStorage.setItem(getPositionKey(), String(positionSeconds));
  }
  podcastProgress.setValue({ ...progress, positionSeconds });
}

/** Sets the loaded episode's duration and seeks to its stored position, unless it was played to the end. */
export async function resumeLoadedEpisode(durationSeconds: number): Promise<void> {
  podcastStatus.setValue('ready');
  if (!Number.isFinite(durationSeconds)) return;
  podcastProgress.setValue({ ...podcastProgress.getValue(), durationSeconds });
  const key = getPositionKey();
  const storedSeconds = Number(await AsyncStorage.getItem(key));
  const isUnfinished = storedSeconds > 0 && storedSeconds < durationSeconds - SAVE_INTERVAL_SECONDS;
  if (isUnfinished && key === getPositionKey()) seekPodcast(storedSeconds);
}

export function recordBuffering(isBuffering: boolean): void {
  const status = podcastStatus.getValue();
  if (status === 'ready' || status === 'buffering')
    podcastStatus.setValue(isBuffering ? 'buffering' : 'ready');
}

export function finishPlayback(status: 'ended' | 'failed'): void {
  podcastStatus.setValue(status);
  setPodcastPlaying(false);
}
