import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { ScorekeepingSkeleton } from '../../components/gameDay/GameSkeletons';
import { ScorekeepingForm } from '../../components/gameDay/ScorekeepingForm';
import { EmptyState, QueryView, Screen } from '../../components/ui';
import { useGame } from '../../hooks/gameDay/useGame';
import { useProfile } from '../../hooks/profile/useProfile';
import type { ScreenProps } from '../../navigation/types';

export function ScorekeepingScreen({ route }: ScreenProps<'Scorekeeping'>) {
  const query = useGame(route.params.gameId);
  const isStaff = useProfile().role !== 'fan';
  if (isStaff && query.data) return <ScorekeepingForm game={query.data} />;
  return (
    <Screen title="Keep score">
      <QueryView query={query} skeleton={<ScorekeepingSkeleton />}>
        {() => (
          <EmptyState
            icon={LockSimpleIcon}
            color="muted"
            title="Staff only"
            message="Insiders and moderators keep score."
          />
        )}
      </QueryView>
    </Screen>
  );
}
