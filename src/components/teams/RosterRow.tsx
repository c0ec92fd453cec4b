import type { RosterPlayer } from '../../api/schema';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { joinDetails } from '../../utils/text';
import { Column, ListRow, Text } from '../ui';
import { JerseyNumber } from './JerseyNumber';
import { formatHeight } from './playerText';

export function RosterRow({ player }: { player: RosterPlayer }) {
  const navigation = useAppNavigation();
  const { heightInches, weightPounds } = player;
  return (
    <ListRow
      title={player.name}
      subtitle={joinDetails(player.positionName, player.classYear)}
      leading={<JerseyNumber number={player.number} />}
      trailing={
        <Column align="flex-end">
          {heightInches !== undefined && <Text variant="captionStrong">{formatHeight(heightInches)}</Text>}
          {weightPounds !== undefined && (
            <Text variant="caption" color="muted">
              {weightPounds} lb
            </Text>
          )}
        </Column>
      }
      onPress={() => navigation.navigate('Player', { playerId: player.id })}
    />
  );
}
