import { createStore } from '../utils/createStore';

/** The ID of the one video or podcast player that is playing, or null. */
export const activePlayerId = createStore<string | null>(null);

/** Makes `playerId` the active player, which pauses every other one. */
export function acquirePlayback(playerId: string): void {
  activePlayerId.setValue(playerId);
}

export function releasePlayback(playerId: string): void {
  if (activePlayerId.getValue() === playerId) activePlayerId.setValue(null);
}
