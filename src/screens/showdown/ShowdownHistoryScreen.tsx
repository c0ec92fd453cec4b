import { SwordIcon } from 'phosphor-react-native/src/icons/Sword';
import { ResultRow } from '../../components/showdown/ResultRow';
import { EmptyState, ListSkeleton, PagedList, Screen } from '../../components/ui';
import { useShowdownHistory } from '../../hooks/showdown/useShowdownLobby';
import type { ScreenProps } from '../../navigation/types';

export function ShowdownHistoryScreen({ navigation }: ScreenProps<'ShowdownHistory'>) {
  const query = useShowdownHistory();
  return (
    <Screen title="All matches" tint="red" scrolls={false}>
      <PagedList
        query={query}
        getKey={summary => summary.gameId}
        renderItem={summary => <ResultRow summary={summary} showsDate />}
        skeleton={<ListSkeleton trailing="badge" />}
        empty={
          <EmptyState
            icon={SwordIcon}
            color="red"
            title="No results yet"
            message="Every showdown you finish is kept here."
            action={{ label: 'Play Showdown', onPress: () => navigation.popTo('Showdown') }}
          />
        }
      />
    </Screen>
  );
}
