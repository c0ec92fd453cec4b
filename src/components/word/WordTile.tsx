import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTileAnimation } from '../../hooks/word/useTileAnimation';
import { describeLetter } from '../../utils/wordRules';
import { TileFace, type TileFaceProps } from './TileFace';

interface WordTileProps extends TileFaceProps {
  rowIndex: number;
  columnIndex: number;
  isBouncing: boolean;
}

function AnimatedTile({ letter, state, size, rowIndex, columnIndex, isBouncing }: WordTileProps) {
  const hasLetter = letter !== '';
  const { tileStyle, frontFaceStyle, backFaceStyle } = useTileAnimation({
    columnIndex,
    hasLetter,
    isEvaluated: state !== undefined,
    isBouncing,
  });
  const label = `Guess ${rowIndex + 1}, letter ${columnIndex + 1}: ${describeLetter(letter, state)}`;
  return (
    <Animated.View accessible={hasLetter} aria-label={hasLetter ? label : undefined} style={tileStyle}>
      <Animated.View style={frontFaceStyle}>
        <TileFace letter={letter} size={size} />
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, backFaceStyle]}>
        {state && <TileFace letter={letter} state={state} size={size} />}
      </Animated.View>
    </Animated.View>
  );
}

/** Memoized, so that a key press renders one tile instead of thirty. */
export const WordTile = memo(AnimatedTile);
