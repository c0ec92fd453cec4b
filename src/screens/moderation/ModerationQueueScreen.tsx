import { GavelIcon } from 'phosphor-react-native/src/icons/Gavel';
import { QueueTabs } from '../../components/moderation/QueueTabs';
import { ReportQueue } from '../../components/moderation/ReportQueue';
import { RedemptionQueue } from '../../components/rewards/RedemptionQueue';
import { ListingQueue } from '../../components/tickets/ListingQueue';
import { EmptyState, Screen } from '../../components/ui';
import { useProfile } from '../../hooks/profile/useProfile';
import type { ScreenProps } from '../../navigation/types';

const queues = { reports: ReportQueue, listings: ListingQueue, redemptions: RedemptionQueue };

export function ModerationQueueScreen({ navigation, route }: ScreenProps<'ModerationQueue'>) {
  const { role } = useProfile();
  // A deep link can name any section.
  const linkedSection = route.params?.section;
  const section = linkedSection && Object.keys(queues).includes(linkedSection) ? linkedSection : 'reports';
  const Queue = queues[section];
  return (
    <Screen title="Moderation queue" scrolls={false}>
      {role === 'moderator' ? (
        <>
          <QueueTabs
            value={section}
            onChange={nextSection => navigation.setParams({ section: nextSection })}
          />
          <Queue />
        </>
      ) : (
        <EmptyState
          icon={GavelIcon}
          color="muted"
          title="For moderators only"
          message="To flag a post, open its menu and tap Report."
        />
      )}
    </Screen>
  );
}
