import { Coin } from '../../assets/art/Coin';
import { useProfile } from '../../hooks/profile/useProfile';
import { useCountUp } from '../../hooks/useCountUp';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatCount, formatNumber } from '../../utils/text';
import { HeaderPill } from '../ui';

/** The balance in a screen's header. It opens the coin history. */
export function CoinBalance() {
  const { coins } = useProfile();
  const navigation = useAppNavigation();
  return (
    <HeaderPill
      icon={<Coin size={18} />}
      text={formatNumber(useCountUp(coins))}
      label={`Balance: ${formatCount(coins, 'coin')}`}
      onPress={() => navigation.navigate('CoinHistory')}
    />
  );
}
