import type { InsiderItem } from '../../api/schema';
import { useSportName } from '../../hooks/sports/useSports';
import type { ColorToken } from '../../styles';
import { formatPlaybackTime } from '../../utils/formatPlaybackTime';
import { joinDetails } from '../../utils/text';
import { Text } from '../ui';

/** Returns "4 min read" or "12:30", or undefined for a post or a locked item. */
export function formatItemLength({ readingMinutes, durationSec }: InsiderItem): string | undefined {
  if (readingMinutes) return `${readingMinutes} min read`;
  return durationSec ? formatPlaybackTime(durationSec) : undefined;
}

interface ItemOverlineProps {
  item: InsiderItem;
  /** Follows the sport. The default is the item's length, or else its tag. */
  detail?: string;
  color?: ColorToken;
}

export function ItemOverline({
  item,
  detail = formatItemLength(item) ?? item.tag,
  color = 'muted',
}: ItemOverlineProps) {
  const sportName = useSportName(item.sportId);
  return (
    <Text variant="overline" color={color} numberOfLines={2}>
      {joinDetails(sportName, detail)}
    </Text>
  );
}
