import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { useOwnRedemptions } from '../../hooks/rewards/useRedemptions';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { EmptyState, ListSkeleton, PagedList } from '../ui';
import { RedemptionRow } from './RedemptionRow';

export function OwnRedemptionList({ onBrowseCatalog }: { onBrowseCatalog(): void }) {
  const navigation = useAppNavigation();
  return (
    <PagedList
      query={useOwnRedemptions()}
      getKey={redemption => redemption.id}
      renderItem={redemption => (
        <RedemptionRow
          redemption={redemption}
          onPress={() => navigation.navigate('Redemption', { redemptionId: redemption.id })}
        />
      )}
      skeleton={<ListSkeleton count={4} leading="tile" trailing="badge" />}
      empty={
        <EmptyState
          icon={TicketIcon}
          color="coin"
          title="Nothing redeemed yet"
          message="Your rewards and their claim codes will show up here."
          action={{ label: 'Browse the catalog', onPress: onBrowseCatalog }}
        />
      }
    />
  );
}
