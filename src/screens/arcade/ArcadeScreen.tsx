import { GameControllerIcon } from 'phosphor-react-native/src/icons/GameController';
import { EmptyState, Screen } from '../../components/ui';

export function ArcadeScreen() {
  return (
    <Screen kind="tab" title="Arcade">
      <EmptyState icon={GameControllerIcon} title="No games today" message="New games arrive at midnight." />
    </Screen>
  );
}
