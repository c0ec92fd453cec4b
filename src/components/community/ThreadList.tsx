import type { Board } from '../../api/schema';
import { useThreads } from '../../hooks/community/useThreads';
import { EmptyState, PagedList } from '../ui';
import { getBoardAppearance } from './boardAppearance';
import { PostListSkeleton } from './PostSkeletons';
import { ThreadRow } from './ThreadRow';

export function ThreadList({ board }: { board: Board }) {
  const emptyText =
    board.kind === 'games'
      ? { title: 'No game threads yet', message: 'One opens here two days before every Cardinals game.' }
      : { title: 'No threads yet, start one', message: `${board.description}.` };
  return (
    <PagedList
      query={useThreads(board.id)}
      appearance="divided"
      getKey={thread => thread.id}
      renderItem={thread => <ThreadRow thread={thread} />}
      skeleton={<PostListSkeleton />}
      empty={<EmptyState {...getBoardAppearance(board)} {...emptyText} />}
    />
  );
}
