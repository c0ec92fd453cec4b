import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import type { ShowdownMatch } from '../../api/schema';
import { useJoinQuickMatch } from '../../hooks/showdown/useShowdownLobby';
import { usePlatform } from '../../platform';
import { Button, Countdown, IconTile, ListRow, RowGroup } from '../ui';
import { QuestionComparison } from './QuestionComparison';
import { describeProgress, getOpponentName } from './showdownText';
import { VersusCard } from './VersusCard';

/** A match that the fan has finished and the opponent has not. */
export function MatchWaiting({ match }: { match: ShowdownMatch }) {
  const { summary, locksAt, soloWinCorrectCount } = match;
  const { correctCount } = summary.ownScore;
  const { dialogs } = usePlatform();
  const quickMatch = useJoinQuickMatch(summary.gameId);

  async function confirmQuickMatch() {
    const isConfirmed = await dialogs.confirm({
      title: 'Switch to quick match?',
      message: `This withdraws your challenge to ${getOpponentName(summary)}. Your answers stand.`,
      confirmLabel: 'Switch',
    });
    if (isConfirmed) quickMatch.mutate();
  }

  return (
    <>
      <VersusCard summary={summary} status={describeProgress(summary)} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon={HourglassMediumIcon} color="red" />}
          title="Your score is in"
          subtitle={
            <>
              The result comes within <Countdown endsAt={locksAt} />.
            </>
          }
        />
        <ListRow
          leading={<IconTile icon={MoonStarsIcon} color="coin" />}
          title="If nobody plays by midnight"
          subtitle={
            correctCount >= soloWinCorrectCount
              ? `Your score of ${correctCount} is enough to win.`
              : `It takes ${soloWinCorrectCount} right to win unopposed.`
          }
        />
      </RowGroup>
      {summary.pairing === 'challenging' && (
        <Button
          label="Switch to quick match"
          variant="secondary"
          requiresNetwork
          busy={quickMatch.isPending}
          onPress={confirmQuickMatch}
        />
      )}
      <QuestionComparison match={match} />
    </>
  );
}
