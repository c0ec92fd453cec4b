import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, type ScrollView } from 'react-native';
import type { NamePlayerGame } from '../../api/schema';
import { Jersey } from '../../assets/art/Jersey';
import { useGuessPlayer } from '../../hooks/namePlayer/useNamePlayerGame';
import { useScrollToSearch } from '../../hooks/namePlayer/useScrollToSearch';
import { usePlatform } from '../../platform';
import { spacing } from '../../styles';
import { formatCount } from '../../utils/text';
import { ArcadeGameLayout } from '../arcade/ArcadeGameLayout';
import { ResultActions } from '../arcade/ResultActions';
import { ShakeView, type ShakeHandle } from '../arcade/ShakeView';
import { Button, Column, Row, SearchField, Text } from '../ui';
import { CandidateMatches } from './CandidateMatches';
import { ClueCard } from './ClueCard';
import { buildNamePlayerShareMessage, NamePlayerSummary } from './NamePlayerSummary';
import { WrongGuessChips } from './WrongGuessChips';

export function NamePlayerRound({ game, loadNewGame }: { game: NamePlayerGame; loadNewGame(): unknown }) {
  const { triggerHaptic } = usePlatform();
  const scrollRef = useRef<ScrollView>(null);
  const jerseyRef = useRef<ShakeHandle>(null);
  const { move, session } = useGuessPlayer(game.id);
  const [searchText, setSearchText] = useState('');
  const [selectedId, setSelectedId] = useState<string>();
  const selectedPlayer = game.candidates.find(({ id }) => id === selectedId);
  const isSearching = searchText.trim() !== '';
  const handleSearchLayout = useScrollToSearch(scrollRef, isSearching);
  const layoutProps = {
    kind: 'nameplayer' as const,
    session,
    scrollRef,
    day: { locksAt: game.locksAt, loadNewGame },
  };

  function changeSearchText(text: string) {
    setSearchText(text);
    setSelectedId(undefined);
  }

  function selectPlayer(playerId: string) {
    triggerHaptic('selection');
    setSelectedId(playerId);
  }

  function showOutcome() {
    changeSearchText('');
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: 0 });
    jerseyRef.current?.startShake();
  }

  if (game.result) {
    return (
      <ArcadeGameLayout
        {...layoutProps}
        footer={<ResultActions kind="nameplayer" shareMessage={buildNamePlayerShareMessage(game)} />}
      >
        <NamePlayerSummary game={game} result={game.result} session={session} />
      </ArcadeGameLayout>
    );
  }

  return (
    <ArcadeGameLayout
      {...layoutProps}
      footer={
        <Button
          label={selectedPlayer ? `Guess ${selectedPlayer.name}` : 'Pick a player to guess'}
          disabled={!selectedPlayer}
          busy={move.isPending}
          requiresNetwork
          onPress={() => selectedPlayer && move.mutate(selectedPlayer.id, { onSuccess: showOutcome })}
        />
      }
    >
      <ShakeView ref={jerseyRef} style={styles.jersey}>
        <Jersey text={game.jerseyNumber || '?'} height={160} />
      </ShakeView>
      <ClueCard clues={game.clues} />
      <Row wrap gap="sm">
        <WrongGuessChips players={game.wrongGuesses} />
        <Text variant="caption" color="muted" style={styles.remainingCount}>
          {formatCount(game.maxGuessCount - game.wrongGuesses.length, 'guess', 'guesses')} left
        </Text>
      </Row>
      <Column gap="md" onLayout={handleSearchLayout}>
        <SearchField
          label="Search the rosters"
          value={searchText}
          onChangeText={changeSearchText}
          spellCheck={false}
        />
        {isSearching && (
          <CandidateMatches
            candidates={game.candidates}
            searchText={searchText}
            selectedId={selectedId}
            disabled={move.isPending}
            onSelect={selectPlayer}
          />
        )}
      </Column>
    </ArcadeGameLayout>
  );
}

const styles = StyleSheet.create({
  jersey: { alignSelf: 'center', marginVertical: spacing.xs },
  remainingCount: { marginLeft: 'auto' },
});
