import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Game } from '../../api/schema';
import { useSports } from '../../hooks/sports/useSports';
import { spacing } from '../../styles';
import { GameSummary } from '../community/GameSummary';
import { buildSportOptions } from '../sports/sportOptions';
import { ChipPicker, EmptyState, Icon, Row, RowGroup, Sheet, Touchable } from '../ui';

interface GamePickerSheetProps {
  games: Game[];
  selectedGame: Game | undefined;
  onPick(gameId: string): void;
  onClose(): void;
}

export function GamePickerSheet({ games, selectedGame, onPick, onClose }: GamePickerSheetProps) {
  const sports = (useSports().data ?? []).filter(({ id }) => games.some(game => game.sportId === id));
  const [pickedSportId, setPickedSportId] = useState(selectedGame?.sportId);
  const sportId = pickedSportId ?? sports[0]?.id;

  function pickGame(gameId: string) {
    onPick(gameId);
    onClose();
  }

  return (
    <Sheet title="Pick a game" onClose={onClose}>
      <ChipPicker options={buildSportOptions(sports)} value={sportId} onChange={setPickedSportId} />
      {games.length === 0 && (
        <EmptyState
          icon={CalendarBlankIcon}
          title="No games scheduled"
          message="You can list tickets once the next games are announced."
        />
      )}
      <RowGroup raised>
        {games
          .filter(game => !sportId || game.sportId === sportId)
          .map(game => (
            <Touchable
              key={game.id}
              role="radio"
              aria-checked={game === selectedGame}
              onPress={() => pickGame(game.id)}
            >
              <Row gap="md" style={styles.row}>
                <GameSummary game={game} />
                {game === selectedGame && <Icon source={CheckCircleIcon} color="success" weight="fill" />}
              </Row>
            </Touchable>
          ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
