import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ArcadeGameKind } from '../../api/schema';
import { Coin } from '../../assets/art/Coin';
import { Button, Column, ListRow, Row, RowGroup, Sheet, Text } from '../ui';
import { arcadeGames } from './arcadeGames';

interface HowToPlaySheetProps {
  kind: ArcadeGameKind;
  onClose(): void;
  children?: ReactNode;
}

export function HowToPlaySheet({ kind, onClose, children }: HowToPlaySheetProps) {
  const { color, instructions, awardRule } = arcadeGames[kind];
  return (
    <Sheet title="How to play" onClose={onClose} footer={<Button label="Got it" onPress={onClose} />}>
      {instructions.map((instruction, index) => (
        <Row key={instruction} gap="md" align="flex-start">
          <Text variant="scoreSmall" color={color} align="center" style={styles.stepNumber}>
            {index + 1}
          </Text>
          <Column fill>
            <Text>{instruction}</Text>
          </Column>
        </Row>
      ))}
      {children}
      <RowGroup raised>
        <ListRow leading={<Coin size={24} />} title={awardRule} />
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepNumber: { minWidth: 16, marginTop: -2 },
});
