import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { useState } from 'react';
import { GameRow } from '../../components/gameDay/GameRow';
import { GameListSkeleton } from '../../components/gameDay/GameSkeletons';
import { EmptyState, PagedList, Screen, SegmentedControl } from '../../components/ui';
import { useGameList } from '../../hooks/gameDay/useGameDay';
import type { ScreenProps } from '../../navigation/types';

const segments = [
  { value: 'scheduled', label: 'Coming up' },
  { value: 'final', label: 'Results' },
] as const;

const emptyTexts = {
  scheduled: { title: 'No games scheduled', message: 'Check back when the schedule is out.' },
  final: { title: 'No results yet', message: 'Check back after the first game.' },
};

export function AllGamesScreen({ navigation, route }: ScreenProps<'AllGames'>) {
  const [status, setStatus] = useState<keyof typeof emptyTexts>('scheduled');
  return (
    <Screen title="All games" scrolls={false}>
      <SegmentedControl options={segments} value={status} onChange={setStatus} />
      <PagedList
        key={status}
        query={useGameList(route.params.sportId, status)}
        getKey={game => game.id}
        renderItem={game => <GameRow game={game} />}
        skeleton={<GameListSkeleton />}
        empty={
          <EmptyState
            icon={CalendarBlankIcon}
            {...emptyTexts[status]}
            action={{ label: 'Meet the teams', onPress: () => navigation.navigate('Teams') }}
          />
        }
      />
    </Screen>
  );
}
