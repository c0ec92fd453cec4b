import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { Board } from '../../api/schema';
import { PostButton } from '../../components/community/PostButton';
import { PostListSkeleton } from '../../components/community/PostSkeletons';
import { PremiumLock } from '../../components/community/PremiumLock';
import { ThreadList } from '../../components/community/ThreadList';
import { TicketExchange } from '../../components/tickets/TicketExchange';
import { EmptyState, QueryView, Screen } from '../../components/ui';
import { useBoards } from '../../hooks/community/useBoards';
import type { ScreenProps } from '../../navigation/types';

function BoardContent({ board }: { board: Board | undefined }) {
  if (!board) {
    return (
      <EmptyState icon={EyeSlashIcon} color="muted" title="Not available" message="There's no such board." />
    );
  }
  if (board.locked) return <PremiumLock nextPath={`/boards/${board.id}`} />;
  return board.kind === 'tickets' ? <TicketExchange /> : <ThreadList board={board} />;
}

export function BoardScreen({ navigation, route }: ScreenProps<'Board'>) {
  const { boardId } = route.params;
  const boards = useBoards();
  const board = boards.data?.find(({ id }) => id === boardId);
  const actionsByKind = {
    discussion: { label: 'New thread', onPress: () => navigation.navigate('NewThread', { boardId }) },
    tickets: { label: 'List tickets', onPress: () => navigation.navigate('NewListing') },
    games: undefined,
  };
  const action = board && !board.locked && actionsByKind[board.kind];

  return (
    <Screen title={board?.name} scrolls={false} footer={action && <PostButton icon={PlusIcon} {...action} />}>
      <QueryView query={boards} skeleton={<PostListSkeleton />}>
        {() => <BoardContent board={board} />}
      </QueryView>
    </Screen>
  );
}
