import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { useState } from 'react';
import type { RankingPollId } from '../../api/schema';
import { PollList } from '../../components/gameDay/PollList';
import { ScheduleList } from '../../components/gameDay/ScheduleList';
import { ScheduleSkeleton } from '../../components/gameDay/GameSkeletons';
import { buildSportOptions } from '../../components/sports/sportOptions';
import {
  ChipPicker,
  HeaderPill,
  Icon,
  ListSkeleton,
  QueryView,
  Screen,
  SegmentedControl,
} from '../../components/ui';
import { useGameDay } from '../../hooks/gameDay/useGameDay';
import { useProfile } from '../../hooks/profile/useProfile';
import { useSports } from '../../hooks/sports/useSports';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { FOOTBALL_ID } from '../../utils/gameFormat';

type Segment = 'schedule' | RankingPollId;

const segments: { value: Segment; label: string }[] = [
  { value: 'schedule', label: 'Schedule' },
  { value: 'ap', label: 'AP Top 25' },
  { value: 'coaches', label: 'Coaches' },
];

export function GameDayScreen() {
  const navigation = useAppNavigation();
  const { favoriteSportIds } = useProfile();
  const sportsQuery = useSports();
  const sports = sportsQuery.data ?? [];
  const [selectedSportId, setSelectedSportId] = useState<string>();
  const [segment, setSegment] = useState<Segment>('schedule');
  const sportId = selectedSportId ?? sports[0]?.id ?? favoriteSportIds[0] ?? FOOTBALL_ID;
  const { data, error, fetchStatus, refetch: refetchGameDay } = useGameDay(sportId);
  const refetch = () => Promise.all([refetchGameDay(), sportsQuery.refetch()]);

  const followedGamesButton = (
    <HeaderPill
      icon={<Icon source={BellRingingIcon} size={16} weight="fill" />}
      text="Following"
      label="Followed games"
      onPress={() => navigation.navigate('FollowedGames')}
    />
  );

  return (
    <Screen kind="tab" title="Game Day" headerRight={followedGamesButton} scrolls={false}>
      <ChipPicker options={buildSportOptions(sports)} value={sportId} onChange={setSelectedSportId} />
      <SegmentedControl options={segments} value={segment} onChange={setSegment} />
      <QueryView
        key={`${sportId}:${segment}`}
        query={{ data, error, fetchStatus, refetch }}
        skeleton={segment === 'schedule' ? <ScheduleSkeleton /> : <ListSkeleton trailing="badge" />}
      >
        {({ games, polls }) =>
          segment === 'schedule' ? (
            <ScheduleList sportId={sportId} games={games} onRefresh={refetch} />
          ) : (
            <PollList
              poll={polls.find(({ poll }) => poll === segment)}
              onRefresh={refetch}
              onShowSchedule={() => setSegment('schedule')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
