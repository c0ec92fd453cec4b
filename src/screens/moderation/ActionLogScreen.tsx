import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { ActionRow } from '../../components/moderation/ActionRow';
import { EmptyState, ListSkeleton, PagedList, Screen } from '../../components/ui';
import { useActionLog } from '../../hooks/moderation/useActionLog';

export function ActionLogScreen() {
  return (
    <Screen title="Action log" scrolls={false}>
      <PagedList
        query={useActionLog()}
        getKey={action => action.id}
        renderItem={action => <ActionRow action={action} />}
        skeleton={<ListSkeleton leading="tile" />}
        empty={
          <EmptyState
            icon={ClockCounterClockwiseIcon}
            color="blue"
            title="Nothing logged yet"
            message="Every approval, removal and mute is recorded here."
          />
        }
      />
    </Screen>
  );
}
