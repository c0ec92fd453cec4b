import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';
import type { Show } from '../../api/schema';
import { ManagedShowCard } from '../../components/shows/ManagedShowCard';
import { ReplaySheet } from '../../components/shows/ReplaySheet';
import {
  ActionCardsSkeleton,
  Button,
  Column,
  EmptyState,
  OfflineNotice,
  PagedList,
  Screen,
  SectionHeader,
  SheetPresence,
} from '../../components/ui';
import { useProfile } from '../../hooks/profile/useProfile';
import { useManagedShows } from '../../hooks/shows/useShows';
import type { ScreenProps } from '../../navigation/types';

export function ManageShowsScreen({ navigation }: ScreenProps<'ManageShows'>) {
  const query = useManagedShows();
  const isInsider = useProfile().role === 'insider';
  const [replayShow, setReplayShow] = useState<Show>();
  const { liveShows = [], upcomingShows = [], items = [] } = query.data?.pages[0] ?? {};
  const hasCurrentShows = liveShows.length + upcomingShows.length > 0;

  const renderCard = (show: Show) => (
    <ManagedShowCard key={show.id} show={show} onEditReplay={() => setReplayShow(show)} />
  );

  const header = (
    <Column gap="md">
      {liveShows.map(renderCard)}
      {upcomingShows.length > 0 && <SectionHeader title="Scheduled" />}
      {upcomingShows.map(renderCard)}
      {items.length > 0 && <SectionHeader title="Past shows" />}
    </Column>
  );
  const footer = isInsider && query.data && (
    <>
      <OfflineNotice action="manage shows" />
      <Button
        label="Schedule a show"
        icon={PlusIcon}
        requiresNetwork
        onPress={() => navigation.navigate('ShowEditor')}
      />
    </>
  );

  return (
    <>
      <Screen title="Manage shows" scrolls={false} footer={footer}>
        <PagedList
          query={query}
          appearance="spaced"
          header={header}
          getKey={show => show.id}
          renderItem={renderCard}
          skeleton={<ActionCardsSkeleton leading="thumbnail" buttonCount={2} />}
          empty={
            <EmptyState
              icon={BroadcastIcon}
              title={hasCurrentShows ? 'No past shows' : 'No shows yet'}
              message={
                hasCurrentShows
                  ? 'Add a replay here after each show.'
                  : 'Schedule one, then go live from here.'
              }
            />
          }
        />
      </Screen>
      <SheetPresence>
        {replayShow && <ReplaySheet show={replayShow} onClose={() => setReplayShow(undefined)} />}
      </SheetPresence>
    </>
  );
}
