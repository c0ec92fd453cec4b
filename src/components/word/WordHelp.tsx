import { useContext } from 'react';
import { HighContrastContext, useSaveHighContrast } from '../../hooks/word/useHighContrast';
import { Column, Row, RowGroup, SwitchRow, Text } from '../ui';
import { TileFace } from './TileFace';

const EXAMPLES = [
  { letter: 'W', state: 'correct', meaning: 'Right spot' },
  { letter: 'I', state: 'present', meaning: 'Another spot' },
  { letter: 'N', state: 'absent', meaning: 'Not in the word' },
] as const;

export function WordHelp() {
  const isHighContrast = useContext(HighContrastContext);
  const saveHighContrast = useSaveHighContrast();
  return (
    <>
      <Row align="flex-start">
        {EXAMPLES.map(({ letter, state, meaning }) => (
          <Column key={state} fill gap="xs" align="center">
            <TileFace letter={letter} state={state} size={52} />
            <Text variant="caption" color="muted" align="center">
              {meaning}
            </Text>
          </Column>
        ))}
      </Row>
      <RowGroup raised>
        <SwitchRow
          title="High contrast"
          subtitle="Orange and blue tiles, with symbols"
          value={isHighContrast}
          onChange={isEnabled => saveHighContrast.mutate(isEnabled)}
        />
      </RowGroup>
    </>
  );
}
