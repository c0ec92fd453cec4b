import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { Game } from '../../api/schema';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Badge, Icon, ListRow } from '../ui';

export function ScorekeepingRow({ game }: { game: Game }) {
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<Icon source={PencilSimpleIcon} color="muted" weight="fill" />}
      title="Keep score"
      trailing={game.isOverridden ? <Badge label="Feed paused" color="warning" /> : undefined}
      onPress={() => navigation.navigate('Scorekeeping', { gameId: game.id })}
    />
  );
}
