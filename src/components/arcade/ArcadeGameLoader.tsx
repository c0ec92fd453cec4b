import type { ReactNode } from 'react';
import type { ArcadeGameKind } from '../../api/schema';
import { hasErrorCode } from '../../utils/errors';
import { EmptyState, QueryView, type QueryState } from '../ui';
import { ArcadeGameLayout } from './ArcadeGameLayout';
import { arcadeGames } from './arcadeGames';
import { ResultActions } from './ResultActions';

interface ArcadeGameLoaderProps<Game> {
  kind: ArcadeGameKind;
  query: QueryState<Game>;
  skeleton: ReactNode;
  unavailableMessage?: string;
  /** Renders the game in its own `ArcadeGameLayout`. */
  children(game: Game): ReactNode;
}

/** Renders a game once it has loaded, and until then its loading, unavailable, offline or error state. */
export function ArcadeGameLoader<Game>({
  kind,
  query,
  skeleton,
  unavailableMessage = 'Check back tomorrow.',
  children,
}: ArcadeGameLoaderProps<Game>) {
  const { icon, color } = arcadeGames[kind];
  if (hasErrorCode(query.error, 'game_unavailable')) {
    return (
      <ArcadeGameLayout kind={kind} footer={<ResultActions kind={kind} />}>
        <EmptyState icon={icon} color={color} title="No game today" message={unavailableMessage} />
      </ArcadeGameLayout>
    );
  }
  if (query.data !== undefined) return children(query.data);
  return (
    <ArcadeGameLayout kind={kind}>
      <QueryView query={query} skeleton={skeleton}>
        {children}
      </QueryView>
    </ArcadeGameLayout>
  );
}
