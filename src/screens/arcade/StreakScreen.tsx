import type { ArcadeGameTotals } from '../../api/schema';
import { arcadeGameKinds, arcadeGames } from '../../components/arcade/arcadeGames';
import { StreakSkeleton } from '../../components/arcade/ArcadeSkeletons';
import { PermissionOffer } from '../../components/push/PermissionCard';
import { PlayCalendar } from '../../components/streak/PlayCalendar';
import { StreakCard } from '../../components/streak/StreakCard';
import {
  CoinAmount,
  IconTile,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  SectionHeader,
  StatGroup,
} from '../../components/ui';
import { useArcadeStatistics } from '../../hooks/arcade/useArcade';
import { formatNumber } from '../../utils/text';

function describeTotals({ kind, playedCount, paidCount }: ArcadeGameTotals): string {
  const { winLabel } = arcadeGames[kind];
  return `${formatNumber(playedCount)} played${winLabel ? ` · ${formatNumber(paidCount)} ${winLabel}` : ''}`;
}

export function StreakScreen() {
  const query = useArcadeStatistics();
  return (
    <Screen title="Streak and stats" onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<StreakSkeleton />}>
        {({ today, streak, playedDates, games, bestWeeklyFinish }) => (
          <>
            <StreakCard streak={streak} />
            <PermissionOffer benefit="Get a reminder before your streak ends." />
            <StatGroup
              stats={[
                { label: 'Longest streak', value: streak.longestDays },
                { label: 'Days played', value: playedDates.length },
                {
                  label: 'Best week',
                  value: bestWeeklyFinish ? `#${formatNumber(bestWeeklyFinish.rank)}` : '–',
                },
              ]}
            />
            <PlayCalendar today={today} playedDates={playedDates} />
            <SectionHeader title="By game" detail="All time" />
            <RowGroup>
              {arcadeGameKinds.map(kind => {
                const { title, icon, color } = arcadeGames[kind];
                const totals = games.find(game => game.kind === kind);
                return (
                  <ListRow
                    key={kind}
                    leading={<IconTile icon={icon} color={color} size={36} />}
                    title={title}
                    subtitle={totals ? describeTotals(totals) : 'Not played yet'}
                    trailing={totals && <CoinAmount amount={totals.coins} />}
                  />
                );
              })}
            </RowGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
