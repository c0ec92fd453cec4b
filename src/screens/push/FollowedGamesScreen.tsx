import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { FollowedGamesSkeleton } from '../../components/gameDay/GameSkeletons';
import { FollowedGameList } from '../../components/push/FollowedGameList';
import { EmptyState, QueryView, Screen } from '../../components/ui';
import { useFollows } from '../../hooks/push/useFollows';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function FollowedGamesScreen() {
  const navigation = useAppNavigation();
  const query = useFollows();
  return (
    <Screen title="Followed games" onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<FollowedGamesSkeleton />}>
        {list =>
          list.items.length > 0 ? (
            <FollowedGameList list={list} />
          ) : (
            <EmptyState
              icon={BellRingingIcon}
              title="No followed games"
              message={`Follow up to ${list.limit} games to keep the score and clock on your lock screen.`}
              action={{
                label: 'Find a game',
                onPress: () => navigation.popTo('Tabs', { screen: 'GameDay' }),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
