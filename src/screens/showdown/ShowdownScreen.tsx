import { ArcadeGameLayout } from '../../components/arcade/ArcadeGameLayout';
import { ArcadeGameLoader } from '../../components/arcade/ArcadeGameLoader';
import { LobbyActions } from '../../components/showdown/LobbyActions';
import { LobbySections } from '../../components/showdown/LobbySections';
import { ShowdownSkeleton } from '../../components/showdown/ShowdownSkeleton';
import { useShowdownLobby } from '../../hooks/showdown/useShowdownLobby';

export function ShowdownScreen() {
  const query = useShowdownLobby();
  return (
    <ArcadeGameLoader kind="showdown" query={query} skeleton={<ShowdownSkeleton />}>
      {lobby => (
        <ArcadeGameLayout
          kind="showdown"
          day={{ locksAt: lobby.locksAt, loadNewGame: query.refetch }}
          onRefresh={query.refetch}
          footer={<LobbyActions lobby={lobby} />}
        >
          <LobbySections lobby={lobby} />
        </ArcadeGameLayout>
      )}
    </ArcadeGameLoader>
  );
}
