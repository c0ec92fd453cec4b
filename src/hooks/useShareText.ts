import { usePlatform } from '../platform';
import { showToast } from '../services/toast';

/** Returns a function that opens the share sheet and reports its failure. */
export function useShareText(): (message: string) => void {
  const { shareText } = usePlatform();
  return message =>
    void shareText(message).catch(() => showToast("Couldn't share that. Try again.", 'error'));
}
