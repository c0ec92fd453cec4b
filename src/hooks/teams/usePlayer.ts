import { useApiQuery } from '../api';

export function usePlayer(playerId: string) {
  return useApiQuery('/players/{playerId}', { path: { playerId } });
}
