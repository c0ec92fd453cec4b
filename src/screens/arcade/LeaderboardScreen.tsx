import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import { useState } from 'react';
import type { LeaderboardPeriod } from '../../api/schema';
import { LeaderboardRow, OwnLeaderboardRow } from '../../components/leaderboard/LeaderboardRows';
import { LeaderboardSkeleton } from '../../components/leaderboard/LeaderboardSkeleton';
import { Podium, PODIUM_SIZE } from '../../components/leaderboard/Podium';
import {
  Column,
  Countdown,
  EmptyState,
  PagedList,
  Screen,
  SegmentedControl,
  Text,
} from '../../components/ui';
import { useLeaderboard } from '../../hooks/arcade/useArcade';
import type { ScreenProps } from '../../navigation/types';
import { formatDate } from '../../utils/time';

const periods: { value: LeaderboardPeriod; label: string }[] = [
  { value: 'weekly', label: 'This week' },
  { value: 'last-week', label: 'Last week' },
  { value: 'season', label: 'Season' },
];

export function LeaderboardScreen({ navigation }: ScreenProps<'Leaderboard'>) {
  const [period, setPeriod] = useState<LeaderboardPeriod>('weekly');
  const query = useLeaderboard(period);
  const firstPage = query.data?.pages[0];
  const isFinal = period === 'last-week';

  return (
    <Screen
      title="Leaderboard"
      scrolls={false}
      footer={firstPage && <OwnLeaderboardRow entry={firstPage.currentUserEntry} isFinal={isFinal} />}
    >
      <SegmentedControl options={periods} value={period} onChange={setPeriod} />
      <PagedList
        key={period}
        query={query}
        getKey={entry => String(entry.rank)}
        renderItem={entry => <LeaderboardRow entry={entry} />}
        headerItemCount={PODIUM_SIZE}
        header={
          firstPage && (
            <Column gap="sm">
              <Text variant="caption" color="muted" align="center">
                {formatDate(firstPage.firstDay, 'monthDay')} – {formatDate(firstPage.lastDay, 'monthDay')} ·{' '}
                {isFinal ? (
                  'final standings'
                ) : (
                  <>
                    ends in <Countdown endsAt={firstPage.endsAt} />
                  </>
                )}
              </Text>
              {firstPage.items.length > 0 && <Podium entries={firstPage.items} />}
            </Column>
          )
        }
        skeleton={<LeaderboardSkeleton />}
        empty={
          <EmptyState
            icon={TrophyIcon}
            color="coin"
            title={isFinal ? 'No standings last week' : 'First place is open'}
            message={isFinal ? 'Nobody earned coins that week.' : 'Earn any coins to take the top spot.'}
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
