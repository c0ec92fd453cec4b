import { RedemptionQueue } from '../../components/rewards/RedemptionQueue';
import { Screen } from '../../components/ui';

export function ModerationQueueScreen() {
  return (
    <Screen title="Moderation queue" scrolls={false}>
      <RedemptionQueue />
    </Screen>
  );
}
