import type { Redemption } from '../../api/schema';
import { formatCount } from '../../utils/text';
import { formatDate } from '../../utils/time';
import { ListRow } from '../ui';
import { RedemptionBadge } from './RedemptionBadge';
import { RewardThumbnail } from './RewardArt';

export function RedemptionRow({ redemption, onPress }: { redemption: Redemption; onPress?(): void }) {
  return (
    <ListRow
      leading={<RewardThumbnail artId={redemption.artId} />}
      title={redemption.rewardName}
      subtitle={`${formatCount(redemption.costCoins, 'coin')} · ${formatDate(redemption.createdAt, 'monthDay')}`}
      trailing={<RedemptionBadge state={redemption.state} />}
      onPress={onPress}
    />
  );
}
