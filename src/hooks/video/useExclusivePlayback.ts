import { useCallback, useEffect, useId } from 'react';
import { acquirePlayback, activePlayerId, releasePlayback } from '../../services/activePlayer';
import { useStore } from '../useStore';

/** A player's play state, shaped like `useState`. It becomes false when another player starts. */
export function useExclusivePlayback(): [isPlaying: boolean, setIsPlaying: (isPlaying: boolean) => void] {
  const playerId = useId();
  const setIsPlaying = useCallback(
    (isPlaying: boolean) => (isPlaying ? acquirePlayback(playerId) : releasePlayback(playerId)),
    [playerId],
  );
  useEffect(() => () => releasePlayback(playerId), [playerId]);
  return [useStore(activePlayerId) === playerId, setIsPlaying];
}
