import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { ScorekeepingForm } from '../../components/gameDay/ScorekeepingForm';
import { EmptyState, QueryView, Screen, SkeletonBlocks } from '../../components/ui';
import { useGame } from '../../hooks/gameDay/useGame';
import { useProfile } from '../../hooks/profile/useProfile';
import type { ScreenProps } from '../../navigation/types';

export function ScorekeepingScreen({ route }: ScreenProps<'Scorekeeping'>) {
  const query = useGame(route.params.gameId);
  const isStaff = useProfile().role !== 'fan';
  if (isStaff && query.data) return <ScorekeepingForm game={query.data} />;
  return (
    <Screen title="Keep score">
      <QueryView query={query} skeleton={<SkeletonBlocks heights={[34, 34, 72, 96, [220, 220]]} />}>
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
