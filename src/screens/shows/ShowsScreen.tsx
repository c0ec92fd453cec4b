import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { MonitorPlayIcon } from 'phosphor-react-native/src/icons/MonitorPlay';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import { ShowBanner } from '../../components/shows/ShowBanner';
import { ShowRow } from '../../components/shows/ShowRow';
import { ShowsSkeleton } from '../../components/shows/ShowSkeletons';
import {
  Column,
  EmptyState,
  HeaderIcons,
  IconButton,
  IconTile,
  ListRow,
  PagedList,
  RowGroup,
  Screen,
  SectionHeader,
} from '../../components/ui';
import { useProfile } from '../../hooks/profile/useProfile';
import { useShows } from '../../hooks/shows/useShows';
import type { ScreenProps } from '../../navigation/types';

export function ShowsScreen({ navigation }: ScreenProps<'Shows'>) {
  const query = useShows();
  const isStaff = useProfile().role !== 'fan';
  const { liveShows = [], upcomingShows = [] } = query.data?.pages[0] ?? {};

  const header = (
    <Column gap="md">
      {liveShows.map(show => (
        <ShowBanner key={show.id} show={show} isLarge />
      ))}
      <SectionHeader title="Upcoming" />
      <RowGroup>
        {upcomingShows.map(show => (
          <ShowRow key={show.id} show={show} />
        ))}
        {upcomingShows.length === 0 && (
          <ListRow
            title="No shows scheduled"
            subtitle="Check back closer to game day."
            leading={<IconTile icon={CalendarBlankIcon} color="success" />}
          />
        )}
      </RowGroup>
      <SectionHeader title="Replays" />
    </Column>
  );

  return (
    <Screen
      title="Live shows"
      scrolls={false}
      headerRight={
        isStaff && (
          <HeaderIcons>
            <IconButton
              icon={SlidersHorizontalIcon}
              label="Manage shows"
              onPress={() => navigation.navigate('ManageShows')}
            />
          </HeaderIcons>
        )
      }
    >
      <PagedList
        query={query}
        header={header}
        getKey={show => show.id}
        renderItem={show => <ShowRow show={show} />}
        skeleton={<ShowsSkeleton />}
        empty={
          <EmptyState
            icon={MonitorPlayIcon}
            title="No replays"
            message="Missed a show? Catch it here."
            action={{ label: 'Browse media', onPress: () => navigation.navigate('Media') }}
          />
        }
      />
    </Screen>
  );
}
