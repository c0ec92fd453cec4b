import { useMutation } from '@tanstack/react-query';
import { usePlatform } from '../../platform';
import { showToast } from '../../services/toast';
import { useApi, useApiQuery } from '../api';
import { useInvalidateContent } from './useBanks';

export function useRecentTrivia() {
  return useApiQuery(
    '/arcade-content/trivia',
    {},
    { select: ({ items }) => items, meta: { isTransient: true } },
  );
}

/** Asks for confirmation, then voids the question. */
export function useVoidQuestion(arcadeGameId: string, questionIndex: number) {
  const api = useApi();
  const invalidateContent = useInvalidateContent();
  const { dialogs } = usePlatform();
  return useMutation({
    async mutationFn() {
      const isConfirmed = await dialogs.confirm({
        title: `Void question ${questionIndex + 1}?`,
        message: "Everyone who answers it gets its 10 coins, and it leaves the bank. This can't be undone.",
        confirmLabel: 'Void and pay',
        destructive: true,
      });
      if (!isConfirmed) return;
      await api.post('/arcade-content/trivia/{arcadeGameId}/voids', {
        path: { arcadeGameId },
        body: { questionIndex },
      });
      showToast('Voided. Coins go out in about a minute.');
    },
    onSettled: invalidateContent,
  });
}
