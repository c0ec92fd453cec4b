import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { EmptyState, Screen } from '../../components/ui';

export function CommunityScreen() {
  return (
    <Screen kind="tab" title="Community">
      <EmptyState icon={ChatsCircleIcon} title="No threads yet, start one" message="The boards are quiet." />
    </Screen>
  );
}
