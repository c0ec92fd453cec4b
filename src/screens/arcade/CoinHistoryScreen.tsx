import { CoinsIcon } from 'phosphor-react-native/src/icons/Coins';
import { Coin } from '../../assets/art/Coin';
import { CoinTxnRow } from '../../components/arcade/CoinTxnRow';
import { Column, EmptyState, ListSkeleton, PagedList, Row, Screen, Text } from '../../components/ui';
import { useCoinHistory } from '../../hooks/arcade/useArcade';
import { useProfile } from '../../hooks/profile/useProfile';
import type { ScreenProps } from '../../navigation/types';
import { formatNumber, joinDetails } from '../../utils/text';
import { formatDate } from '../../utils/time';

/** Uses no-break spaces, so that the timestamp wraps as a unit. */
function formatTimestamp(createdAt: string): string {
  return formatDate(createdAt, 'monthDayTime').replace(/ /g, '\u00A0');
}

export function CoinHistoryScreen({ navigation }: ScreenProps<'CoinHistory'>) {
  const { coins } = useProfile();
  return (
    <Screen title="Coin history" tint="coin" scrolls={false}>
      <Column align="center">
        <Row gap="sm">
          <Coin size={40} />
          <Text variant="hero">{formatNumber(coins)}</Text>
        </Row>
        <Text variant="caption" align="center">
          Coins are earned by playing and have no cash value.
        </Text>
      </Column>
      <PagedList
        query={useCoinHistory()}
        getKey={txn => txn.id}
        renderItem={({ reason, amount, description, createdAt }) => (
          <CoinTxnRow
            reason={reason}
            amount={amount}
            detail={joinDetails(formatTimestamp(createdAt), description)}
          />
        )}
        skeleton={<ListSkeleton leading="tile" trailing="badge" />}
        empty={
          <EmptyState
            icon={CoinsIcon}
            color="coin"
            title="No coins yet"
            message="Every coin you earn or spend shows up here."
            action={{
              label: 'Go to the Arcade',
              onPress: () => navigation.popTo('Tabs', { screen: 'Arcade' }),
            }}
          />
        }
      />
    </Screen>
  );
}
