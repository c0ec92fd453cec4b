import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import { StyleSheet, View } from 'react-native';
import type { ShowdownMatch, ShowdownOutcome } from '../../api/schema';
import { useAcknowledgeWin } from '../../hooks/showdown/useShowdownMatch';
import type { PlaySession } from '../../hooks/arcade/usePlayMove';
import { useHasPassed } from '../../hooks/useClock';
import { spacing } from '../../styles';
import { formatDate } from '../../utils/time';
import { Confetti } from '../arcade/Confetti';
import { NextGameCountdown, ResultSummary } from '../arcade/ResultSummary';
import { Column, Icon, Text } from '../ui';
import { QuestionComparison } from './QuestionComparison';
import { explainResult } from './showdownText';
import { VersusCard } from './VersusCard';

interface MatchResultProps {
  match: ShowdownMatch;
  outcome: ShowdownOutcome;
  session: PlaySession;
}

export function MatchResult({ match, outcome, session }: MatchResultProps) {
  const { summary, locksAt } = match;
  const isPastMatch = useHasPassed(locksAt);
  const explanation = explainResult(match);
  useAcknowledgeWin(match);

  return (
    <>
      <Column align="center">
        {outcome === 'won' && (
          <View style={styles.trophy}>
            <Confetti />
            <Icon source={TrophyIcon} size={72} color="coin" weight="fill" />
          </View>
        )}
        <Text variant="displayLarge" role="heading">
          You {outcome}
        </Text>
      </Column>
      <VersusCard summary={summary} status={`Final · ${formatDate(summary.date, 'monthDay')}`} />
      {explanation ? (
        <Text variant="caption" color="muted" align="center">
          {explanation}
        </Text>
      ) : null}
      <QuestionComparison match={match} />
      {!isPastMatch && <ResultSummary coinsEarned={summary.coinsAwarded} session={session} />}
      <NextGameCountdown subject="showdown" startsAt={locksAt} />
    </>
  );
}

const styles = StyleSheet.create({
  trophy: { paddingTop: spacing.xl, paddingBottom: spacing.md },
});
