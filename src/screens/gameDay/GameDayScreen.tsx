import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { EmptyState, Screen } from '../../components/ui';

export function GameDayScreen() {
  return (
    <Screen kind="tab" title="Game Day">
      <EmptyState
        icon={CalendarBlankIcon}
        title="No games scheduled"
        message="Check back when the schedule is out."
      />
    </Screen>
  );
}
