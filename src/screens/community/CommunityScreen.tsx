import type { Board } from '../../api/schema';
import { BoardRow } from '../../components/community/BoardRow';
import { BoardsSkeleton } from '../../components/community/PostSkeletons';
import { QueryView, RowGroup, Screen, SectionHeader } from '../../components/ui';
import { useBoards } from '../../hooks/community/useBoards';

function renderBoard(board: Board) {
  return <BoardRow key={board.id} board={board} />;
}

export function CommunityScreen() {
  const query = useBoards();
  return (
    <Screen kind="tab" title="Community" onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<BoardsSkeleton />}>
        {boards => (
          <>
            <RowGroup>{boards.filter(board => !board.premium).map(renderBoard)}</RowGroup>
            <SectionHeader title="Premium rooms" />
            <RowGroup>{boards.filter(board => board.premium).map(renderBoard)}</RowGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
