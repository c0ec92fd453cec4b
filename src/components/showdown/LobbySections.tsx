import type { ShowdownLobby } from '../../api/schema';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatRecord } from '../../utils/gameFormat';
import { RowGroup, SectionHeader } from '../ui';
import { ChallengeRow } from './ChallengeRow';
import { MatchRules } from './MatchRules';
import { ResultRow } from './ResultRow';
import { describeProgress, formatMatchDay } from './showdownText';
import { VersusCard } from './VersusCard';

export function LobbySections({ lobby }: { lobby: ShowdownLobby }) {
  const navigation = useAppNavigation();
  const { openMatch, recentResults, challengers, record } = lobby;
  const [featured, ...earlierResults] = openMatch ? [openMatch, ...recentResults] : recentResults;
  const listedResults = earlierResults.length > 0 ? earlierResults : recentResults;

  return (
    <>
      {featured ? (
        <VersusCard
          summary={featured}
          status={
            featured.outcome
              ? `You ${featured.outcome} ${formatMatchDay(featured.date, lobby.date)}`
              : describeProgress(featured)
          }
          onPress={() => navigation.navigate('ShowdownMatch', { gameId: featured.gameId })}
        />
      ) : (
        <VersusCard status="Your first showdown awaits" />
      )}
      {challengers.length > 0 && (
        <>
          <SectionHeader title="Your turn" detail="Until midnight" />
          <RowGroup>
            {challengers.map(challenger => (
              <ChallengeRow key={challenger.id} gameId={lobby.gameId} challenger={challenger} />
            ))}
          </RowGroup>
        </>
      )}
      {recentResults.length > 0 ? (
        <>
          <SectionHeader
            title="Recent"
            detail={`Record ${formatRecord(record.wonCount, record.lostCount, record.tiedCount)} · See all`}
            onPressDetail={() => navigation.navigate('ShowdownHistory')}
          />
          <RowGroup>
            {listedResults.map(summary => (
              <ResultRow key={summary.gameId} summary={summary} />
            ))}
          </RowGroup>
        </>
      ) : (
        <MatchRules />
      )}
    </>
  );
}
