import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import type { CoinReason } from '../../api/schema';
import type { ColorToken } from '../../styles';
import { CoinAmount, IconTile, ListRow, type IconSource } from '../ui';
import { arcadeGames } from './arcadeGames';

const reasons: Record<CoinReason, { title: string; icon: IconSource; color: ColorToken }> = {
  ...arcadeGames,
  streak: { title: 'Streak bonus', icon: FireIcon, color: 'streak' },
  redemption: { title: 'Reward', icon: GiftIcon, color: 'pink' },
  refund: { title: 'Refund', icon: ArrowCounterClockwiseIcon, color: 'coin' },
};

export function CoinTxnRow({
  reason,
  amount,
  detail,
}: {
  reason: CoinReason;
  amount: number;
  detail: string;
}) {
  const { title, icon, color } = reasons[reason];
  const isCorrection = amount < 0 && reason !== 'redemption';
  return (
    <ListRow
      leading={<IconTile icon={icon} color={color} size={36} />}
      title={isCorrection ? `${title} correction` : title}
      subtitle={detail}
      subtitleLineCount={2}
      trailing={<CoinAmount amount={amount} signed color={amount > 0 ? 'text' : 'muted'} />}
    />
  );
}
