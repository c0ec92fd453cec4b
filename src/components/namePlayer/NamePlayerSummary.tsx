import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import type { NamePlayerGame, NamePlayerResult } from '../../api/schema';
import { Jersey } from '../../assets/art/Jersey';
import type { PlaySession } from '../../hooks/arcade/usePlayMove';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { durations, spacing } from '../../styles';
import { formatDate } from '../../utils/time';
import { Confetti } from '../arcade/Confetti';
import { GuessDistribution, GuessTotals } from '../arcade/GuessStatisticsCards';
import { NextGameCountdown, ResultSummary } from '../arcade/ResultSummary';
import { Avatar, Column, ListRow, Row, RowGroup, SectionHeader, Text } from '../ui';
import { ClueCard } from './ClueCard';
import { WrongGuessChips } from './WrongGuessChips';

const WIN_HEADLINES = ['Superfan', 'Good eye', 'Just in time'];

export function buildNamePlayerShareMessage({
  date,
  wrongGuesses,
  maxGuessCount,
  result,
}: NamePlayerGame): string {
  const score = `${result?.solved ? wrongGuesses.length + 1 : 'X'}/${maxGuessCount}`;
  const grid = '🟥'.repeat(wrongGuesses.length) + (result?.solved ? '🟩' : '');
  return `Redcrest Name the Player, ${formatDate(date, 'monthDay')}: ${score}\n${grid}`;
}

interface NamePlayerSummaryProps {
  game: NamePlayerGame;
  result: NamePlayerResult;
  session: PlaySession;
}

export function NamePlayerSummary({ game, result, session }: NamePlayerSummaryProps) {
  const navigation = useAppNavigation();
  const { solved, player, statistics } = result;
  const wrongGuessCount = game.wrongGuesses.length;
  return (
    <>
      <Column align="center" gap="sm">
        <Animated.View entering={ZoomIn.duration(durations.long)} style={styles.jersey}>
          {solved && <Confetti />}
          <Jersey text={game.jerseyNumber ?? ''} height={140} />
        </Animated.View>
        <Text variant="display" role="heading">
          {solved ? WIN_HEADLINES[wrongGuessCount] : 'Out of guesses'}
        </Text>
      </Column>
      <RowGroup>
        <ListRow
          leading={<Avatar name={player.name} size={48} />}
          title={player.name}
          subtitle={`${player.sportName} · See bio and stats`}
          onPress={() => navigation.navigate('Player', { playerId: player.id })}
        />
      </RowGroup>
      <ResultSummary coinsEarned={result.coinsAwarded} session={session} />
      <GuessTotals statistics={statistics} />
      <GuessDistribution
        distribution={statistics.distribution}
        todayGuessCount={solved ? wrongGuessCount + 1 : undefined}
        color="orange"
      />
      <SectionHeader title="Today's clues" />
      <ClueCard clues={game.clues} />
      {wrongGuessCount > 0 && (
        <Row wrap gap="sm">
          <WrongGuessChips players={game.wrongGuesses} />
        </Row>
      )}
      <NextGameCountdown subject="player" startsAt={game.locksAt} />
    </>
  );
}

const styles = StyleSheet.create({
  jersey: { marginTop: spacing.sm },
});
