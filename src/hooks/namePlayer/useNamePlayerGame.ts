import { useQueryClient } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';
import type { NamePlayerGame } from '../../api/schema';
import { usePlatform } from '../../platform';
import { getQueryKey, useApi, useApiQuery, useInvalidateQueries } from '../api';
import { dailyGameQueryOptions, usePlayMove } from '../arcade/usePlayMove';

function describeOutcome({ clues, result }: NamePlayerGame): string {
  if (result) return `${result.solved ? "That's right" : 'Out of guesses'}. It's ${result.player.name}.`;
  const newClue = clues.filter(({ value }) => value !== undefined).pop();
  return `Wrong guess. New clue, ${newClue?.label}: ${newClue?.value}`;
}

export function useNamePlayerGame() {
  return useApiQuery('/arcade/nameplayer', {}, dailyGameQueryOptions);
}

export function useGuessPlayer(arcadeGameId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const invalidateQueries = useInvalidateQueries();
  const { triggerHaptic } = usePlatform();
  return usePlayMove({
    sendMove: (playerId: string) =>
      api.post('/arcade/nameplayer/{arcadeGameId}/guesses', { path: { arcadeGameId }, body: { playerId } }),
    onMove({ game }) {
      queryClient.setQueryData(getQueryKey('/arcade/nameplayer', {}), game);
      triggerHaptic(game.result?.solved ? 'success' : 'error');
      AccessibilityInfo.announceForAccessibility(describeOutcome(game));
    },
    reloadGame: () => invalidateQueries('/arcade/nameplayer'),
  });
}
