import { useContext } from 'react';
import type { WordLetterState } from '../../api/schema';
import { HighContrastContext } from '../../hooks/word/useHighContrast';
import { applyOpacity, useTheme } from '../../styles';
import { getTileColors } from '../../styles/wordColors';
import { Column, Text } from '../ui';
import { LetterStateMark } from './LetterStateMark';

export interface TileFaceProps {
  letter: string;
  /** Undefined until the guess has been evaluated. */
  state?: WordLetterState;
  size: number;
}

/** A static tile. Its parent supplies the VoiceOver label. */
export function TileFace({ letter, state, size }: TileFaceProps) {
  const theme = useTheme();
  const isHighContrast = useContext(HighContrastContext);
  const stateColors = state && getTileColors(theme, state, isHighContrast);
  const color = stateColors?.text ?? theme.colors.text;
  const surfaceStyle = stateColors
    ? { backgroundColor: stateColors.fill }
    : { borderWidth: 2, borderColor: applyOpacity(color, letter ? 0.6 : 0.17) };
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[{ width: size, height: size, borderRadius: size / 6 }, surfaceStyle]}
    >
      <Text
        variant="score"
        allowFontScaling={false}
        style={{ color, fontSize: size * 0.56, lineHeight: size * 0.7 }}
      >
        {letter}
      </Text>
      {state && isHighContrast && (
        <LetterStateMark state={state} size={Math.max(7, size / 4)} color={color} />
      )}
    </Column>
  );
}
