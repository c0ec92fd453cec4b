import { activePlayerId } from '../../services/activePlayer';
import { PODCAST_PLAYER_ID, podcastEpisode, podcastStatus } from '../../services/podcastPlayer';
import { useStore } from '../useStore';

/** The player's state as it concerns one episode. Progress is left out, so that lists do not render on every tick. */
export function useEpisodePlayback(episodeId: string | undefined) {
  const isCurrent = useStore(podcastEpisode)?.id === episodeId && episodeId !== undefined;
  const isPlaying = useStore(activePlayerId) === PODCAST_PLAYER_ID && isCurrent;
  const status = useStore(podcastStatus);
  return {
    isCurrent,
    isPlaying,
    isBuffering: isPlaying && status === 'buffering',
    hasFailed: isCurrent && status === 'failed',
  };
}
