import type { Game } from '../../api/schema';
import { useClock } from '../../hooks/useClock';
import { formatDuration, MINUTE_MS } from '../../utils/time';
import { Text } from '../ui';

const STALE_AFTER_MS = 2 * MINUTE_MS;

/** Shows the age of a live game's data once it is over two minutes old. */
export function LastUpdated({ game }: { game: Game }) {
  const age = useClock(nowMs => {
    const ageMs = nowMs - Date.parse(game.updatedAt);
    return ageMs > STALE_AFTER_MS && formatDuration(ageMs);
  });
  return age ? (
    <Text variant="badge" color="warning" align="center">
      Updated {age} ago
    </Text>
  ) : null;
}
