import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WordLetterState } from '../../api/schema';
import { HighContrastContext } from '../../hooks/word/useHighContrast';
import { useTheme } from '../../styles';
import { getKeyColors } from '../../styles/wordColors';
import { describeLetter } from '../../utils/wordRules';
import { Icon, Text, Touchable, type IconSource } from '../ui';
import { LetterStateMark } from './LetterStateMark';

export const KEY_HEIGHT = 58;

interface WordKeyProps {
  label: string;
  /** Replaces the visible label. */
  icon?: IconSource;
  state?: WordLetterState;
  isWide?: boolean;
  disabled: boolean;
  onPress(): void;
}

/** The gap between keys is inside the touch target, so that no tap falls between two. */
export function WordKey({ label, icon, state, isWide, disabled, onPress }: WordKeyProps) {
  const isHighContrast = useContext(HighContrastContext);
  const { fill, text } = getKeyColors(useTheme(), state, isHighContrast);
  return (
    <Touchable
      aria-label={describeLetter(label, state)}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, isWide && styles.wide]}
    >
      <View style={[styles.face, { backgroundColor: fill }, disabled && styles.disabled]}>
        {icon ? (
          <Icon source={icon} />
        ) : (
          <Text variant={isWide ? 'badge' : 'headline'} maxFontSizeMultiplier={1.2} style={{ color: text }}>
            {label.toUpperCase()}
          </Text>
        )}
        {state && isHighContrast && <LetterStateMark state={state} size={11} color={text} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: '10%', height: KEY_HEIGHT, paddingHorizontal: 2.5, paddingVertical: 3 },
  wide: { width: '15%' },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 8 },
  disabled: { opacity: 0.45 },
});
