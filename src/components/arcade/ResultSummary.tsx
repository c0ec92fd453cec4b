import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import { Coin } from '../../assets/art/Coin';
import { useArcadeOverview } from '../../hooks/arcade/useArcade';
import type { PlaySession } from '../../hooks/arcade/usePlayMove';
import { useHasPassed } from '../../hooks/useClock';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatNumber, formatSignedNumber } from '../../utils/text';
import { Badge, Column, Countdown, Icon, ListRow, Row, RowGroup, Text } from '../ui';

/** What a finished game earned, and where that leaves the fan this week. */
export function ResultSummary({ coinsEarned, session }: { coinsEarned: number; session: PlaySession }) {
  const navigation = useAppNavigation();
  const { streak, weeklyRank } = useArcadeOverview().data ?? {};
  const ranksGained = weeklyRank && session.weeklyRankAtStart ? session.weeklyRankAtStart - weeklyRank : 0;

  return (
    <RowGroup>
      <ListRow
        leading={<Coin size={24} />}
        title="Coins earned"
        trailing={<Text variant="bodyStrong">{formatSignedNumber(coinsEarned)}</Text>}
      />
      {streak?.playedToday && (
        <ListRow
          leading={<Icon source={FireIcon} size={24} color="streak" weight="fill" />}
          title={`${streak.days} day streak${streak.bonusEarnedToday ? ' bonus' : ''}`}
          trailing={
            streak.bonusEarnedToday ? (
              <Text variant="bodyStrong">+{streak.bonusCoins}</Text>
            ) : (
              <Text variant="caption" color="muted">
                Bonus on day {streak.nextBonusDay}
              </Text>
            )
          }
        />
      )}
      {weeklyRank !== undefined && (
        <ListRow
          leading={<Icon source={TrophyIcon} size={24} color="coin" weight="fill" />}
          title="Weekly rank"
          onPress={() => navigation.navigate('Leaderboard')}
          trailing={
            <Row gap="sm">
              {ranksGained > 0 && (
                <Badge label={`Up ${formatNumber(ranksGained)}`} color="success" icon={CaretUpIcon} />
              )}
              <Text variant="bodyStrong">#{formatNumber(weeklyRank)}</Text>
            </Row>
          }
        />
      )}
    </RowGroup>
  );
}

/** `subject` completes "Next … in 14h 16m". */
export function NextGameCountdown({ subject, startsAt }: { subject: string; startsAt: string }) {
  if (useHasPassed(startsAt)) return null;
  return (
    <Column align="center">
      <Text variant="bodyStrong">Come back tomorrow</Text>
      <Text variant="caption" color="muted">
        Next {subject} in <Countdown endsAt={startsAt} />
      </Text>
    </Column>
  );
}
