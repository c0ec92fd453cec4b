import { StyleSheet } from 'react-native';
import type { DepthChartPosition, RosterPlayer } from '../../api/schema';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../styles';
import { Badge, Column, ListRow, Row, RowGroup, Text } from '../ui';
import { JerseyNumber } from './JerseyNumber';

const depthLabels = ['Starter', '2nd', '3rd'];

interface DepthChartCardProps {
  position: DepthChartPosition;
  /** The starter first. */
  players: RosterPlayer[];
}

export function DepthChartCard({ position, players }: DepthChartCardProps) {
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <Row gap="sm" wrap accessible role="heading" style={styles.heading}>
        <Text variant="section">{position.position}</Text>
        {position.positionName !== position.position && (
          <Text variant="caption" color="muted">
            {position.positionName}
          </Text>
        )}
      </Row>
      {players.map((player, index) => (
        <ListRow
          key={player.id}
          title={player.name}
          subtitle={player.classYear}
          leading={<JerseyNumber number={player.number} isSubdued={index > 0} />}
          trailing={
            <Column>
              <Badge
                label={depthLabels[index] ?? `${index + 1}th`}
                color={index === 0 ? 'success' : 'muted'}
              />
            </Column>
          }
          onPress={() => navigation.navigate('Player', { playerId: player.id })}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.md },
});
