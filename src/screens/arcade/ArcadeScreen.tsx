import { useIsFocused } from '@react-navigation/native';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { ChartLineUpIcon } from 'phosphor-react-native/src/icons/ChartLineUp';
import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import { useEffect } from 'react';
import { ArcadeSkeleton } from '../../components/arcade/ArcadeSkeletons';
import { CoinBalance } from '../../components/arcade/CoinBalance';
import { GameGrid } from '../../components/arcade/GameGrid';
import { ShortcutCard } from '../../components/arcade/ShortcutCard';
import { StreakCard } from '../../components/streak/StreakCard';
import {
  Countdown,
  Grid,
  Icon,
  ListRow,
  OfflineNotice,
  QueryView,
  RowGroup,
  Screen,
  SectionHeader,
} from '../../components/ui';
import { useArcadeOverview } from '../../hooks/arcade/useArcade';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatNumber } from '../../utils/text';

export function ArcadeScreen() {
  const navigation = useAppNavigation();
  const query = useArcadeOverview();

  const isFocused = useIsFocused();
  const announcements = query.fetchStatus === 'idle' ? query.data?.announcements : undefined;
  useEffect(() => {
    if (isFocused && announcements?.length) navigation.navigate('SettledCoins', { announcements });
  }, [isFocused, announcements, navigation]);

  return (
    <Screen kind="tab" title="Arcade" headerRight={<CoinBalance />} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<ArcadeSkeleton />}>
        {({ streak, games, resetsAt, weeklyRank, rewardsInReachCount }) => (
          <>
            <OfflineNotice action="play" />
            <StreakCard streak={streak} onPress={() => navigation.navigate('Streak')} />
            <Grid columnCount={2}>
              <ShortcutCard
                icon={TrophyIcon}
                color="coin"
                title="Leaderboard"
                detail={weeklyRank ? `#${formatNumber(weeklyRank)} this week` : 'Not ranked yet'}
                onPress={() => navigation.navigate('Leaderboard')}
              />
              <ShortcutCard
                icon={GiftIcon}
                color="pink"
                title="Rewards"
                detail={rewardsInReachCount > 0 ? `${rewardsInReachCount} in reach` : 'See the catalog'}
                onPress={() => navigation.navigate('Rewards')}
              />
            </Grid>
            <SectionHeader
              title="Today"
              detail={
                <>
                  New games in <Countdown endsAt={resetsAt} />
                </>
              }
            />
            <GameGrid tiles={games} section="today" />
            <SectionHeader title="Compete" />
            <GameGrid tiles={games} section="compete" />
            <RowGroup>
              <ListRow
                leading={<Icon source={ChartLineUpIcon} />}
                title="Streak and stats"
                onPress={() => navigation.navigate('Streak')}
              />
              <ListRow
                leading={<Icon source={ReceiptIcon} />}
                title="Coin history"
                onPress={() => navigation.navigate('CoinHistory')}
              />
              <ListRow
                leading={<Icon source={BookOpenIcon} />}
                title="Arcade rules"
                onPress={() => navigation.navigate('ArcadeRules')}
              />
            </RowGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
