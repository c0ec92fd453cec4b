import { ArrowsLeftRightIcon } from 'phosphor-react-native/src/icons/ArrowsLeftRight';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { StyleSheet, View } from 'react-native';
import type { WordLetterState } from '../../api/schema';

const ICONS_BY_STATE = { correct: CheckIcon, present: ArrowsLeftRightIcon, absent: XIcon };

interface LetterStateMarkProps {
  state: WordLetterState;
  size: number;
  color: string;
}

/** The corner symbol of a high-contrast tile or key, which tells the states apart without color. */
export function LetterStateMark({ state, size, color }: LetterStateMarkProps) {
  const StateIcon = ICONS_BY_STATE[state];
  return (
    <View aria-hidden style={[styles.corner, { padding: Math.floor(size / 4) }]}>
      <StateIcon size={size} color={color} weight="bold" />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: 0 },
});
