import { useState } from 'react';
import type { Redemption } from '../../api/schema';
import { CoinBalance } from '../../components/arcade/CoinBalance';
import { OwnRedemptionList } from '../../components/rewards/OwnRedemptionList';
import { RedeemSheet } from '../../components/rewards/RedeemSheet';
import { RewardCatalog } from '../../components/rewards/RewardCatalog';
import { CatalogSkeleton } from '../../components/rewards/RewardSkeletons';
import { QueryView, Screen, SegmentedControl, SheetPresence } from '../../components/ui';
import { useRewardCatalog } from '../../hooks/rewards/useRewards';
import type { ScreenProps } from '../../navigation/types';

const segments = [
  { value: 'catalog', label: 'Catalog' },
  { value: 'redemptions', label: 'My rewards' },
] as const;

export function RewardsScreen({ navigation }: ScreenProps<'Rewards'>) {
  const [segment, setSegment] = useState<'catalog' | 'redemptions'>('catalog');
  const [selectedRewardId, setSelectedRewardId] = useState<string>();
  const catalog = useRewardCatalog();
  const selectedReward = catalog.data?.find(({ id }) => id === selectedRewardId);
  const showsCatalog = segment === 'catalog';
  const closeSheet = () => setSelectedRewardId(undefined);

  function openRedemption(redemption: Redemption) {
    closeSheet();
    navigation.navigate('Redemption', { redemptionId: redemption.id });
  }

  return (
    <>
      <Screen
        title="Rewards"
        headerRight={<CoinBalance />}
        scrolls={showsCatalog}
        onRefresh={catalog.refetch}
      >
        <SegmentedControl options={segments} value={segment} onChange={setSegment} />
        {showsCatalog ? (
          <QueryView query={catalog} skeleton={<CatalogSkeleton />}>
            {rewards => <RewardCatalog rewards={rewards} onSelect={setSelectedRewardId} />}
          </QueryView>
        ) : (
          <OwnRedemptionList onBrowseCatalog={() => setSegment('catalog')} />
        )}
      </Screen>
      <SheetPresence>
        {selectedReward && (
          <RedeemSheet reward={selectedReward} onRedeemed={openRedemption} onClose={closeSheet} />
        )}
      </SheetPresence>
    </>
  );
}
