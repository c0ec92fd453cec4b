import { BackspaceIcon } from 'phosphor-react-native/src/icons/Backspace';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../styles';
import type { KeyStates } from '../../utils/wordRules';
import { Row } from '../ui';
import { WordKey } from './WordKey';

interface WordKeyboardProps {
  keyStates: KeyStates;
  onLetter(letter: string): void;
  onDelete(): void;
  onEnter(): void;
}

export function WordKeyboard({ keyStates, onLetter, onDelete, onEnter }: WordKeyboardProps) {
  const disabled = !useIsOnline();

  function renderLetterKeys(letters: string) {
    return Array.from(letters, letter => (
      <WordKey
        key={letter}
        label={letter}
        state={keyStates[letter]}
        disabled={disabled}
        onPress={() => onLetter(letter)}
      />
    ));
  }

  return (
    <View style={styles.keyboard}>
      <Row>{renderLetterKeys('QWERTYUIOP')}</Row>
      <Row justify="center">{renderLetterKeys('ASDFGHJKL')}</Row>
      <Row>
        <WordKey label="Enter" isWide disabled={disabled} onPress={onEnter} />
        {renderLetterKeys('ZXCVBNM')}
        <WordKey label="Delete" icon={BackspaceIcon} isWide disabled={disabled} onPress={onDelete} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  keyboard: { marginHorizontal: -spacing.sm },
});
