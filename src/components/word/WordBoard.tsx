import { useState, type Ref } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { WordGuess } from '../../api/schema';
import { MAX_GUESS_COUNT, WORD_LENGTH } from '../../utils/wordRules';
import { ShakeView, type ShakeHandle } from '../arcade/ShakeView';
import { WordTile } from './WordTile';

const MAX_TILE_SIZE = 62;
const TILE_GAP = 6;

interface WordBoardProps {
  guesses: WordGuess[];
  typedLetters?: string;
  isWinRevealed?: boolean;
  currentRowRef?: Ref<ShakeHandle>;
}

/** Sizes its tiles to the space that the keyboard leaves, so that the game never scrolls. */
export function WordBoard({
  guesses,
  typedLetters = '',
  isWinRevealed = false,
  currentRowRef,
}: WordBoardProps) {
  const [tileSize, setTileSize] = useState(MAX_TILE_SIZE);

  function fitTiles({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const cellSize = Math.min(layout.width / WORD_LENGTH, layout.height / MAX_GUESS_COUNT);
    // A covered screen can report an empty layout.
    if (cellSize > TILE_GAP) setTileSize(Math.min(MAX_TILE_SIZE, Math.ceil(cellSize - TILE_GAP)));
  }

  return (
    <View onLayout={fitTiles} style={styles.board}>
      {Array.from({ length: MAX_GUESS_COUNT }, (_row, rowIndex) => {
        const guess = guesses[rowIndex];
        const isCurrentRow = rowIndex === guesses.length;
        const letters = isCurrentRow ? typedLetters : (guess?.word ?? '');
        return (
          <ShakeView key={rowIndex} ref={isCurrentRow ? currentRowRef : undefined} style={styles.row}>
            {Array.from({ length: WORD_LENGTH }, (_column, columnIndex) => (
              <WordTile
                key={columnIndex}
                letter={letters.charAt(columnIndex)}
                state={guess?.states[columnIndex]}
                size={tileSize}
                rowIndex={rowIndex}
                columnIndex={columnIndex}
                isBouncing={isWinRevealed && rowIndex === guesses.length - 1}
              />
            ))}
          </ShakeView>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, alignItems: 'center', gap: TILE_GAP },
  row: { flexDirection: 'row', gap: TILE_GAP },
});
