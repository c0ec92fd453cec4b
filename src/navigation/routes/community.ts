import type { Reply, Thread } from '../../api/schema';
import { BoardScreen } from '../../screens/community/BoardScreen';
import { EditReplyScreen } from '../../screens/community/EditReplyScreen';
import { EditThreadScreen } from '../../screens/community/EditThreadScreen';
import { NewThreadScreen } from '../../screens/community/NewThreadScreen';
import { ThreadScreen } from '../../screens/community/ThreadScreen';
import { EditListingScreen } from '../../screens/tickets/EditListingScreen';
import { NewListingScreen } from '../../screens/tickets/NewListingScreen';
import type { Routes } from './RouteDefinition';

export type CommunityParamList = {
  Board: { boardId: string };
  /** `cursor` opens the thread at a reply. */
  Thread: { threadId: string; cursor?: string };
  NewThread: { boardId: string };
  EditThread: { thread: Thread };
  EditReply: { reply: Reply };
  NewListing: undefined;
  EditListing: { thread: Thread };
};

export const communityRoutes: Routes<CommunityParamList> = {
  Board: { component: BoardScreen, path: 'boards/:boardId' },
  Thread: { component: ThreadScreen, path: 'threads/:threadId' },
  NewThread: { component: NewThreadScreen, path: 'boards/:boardId/new', presentation: 'cover' },
  EditThread: { component: EditThreadScreen, presentation: 'cover' },
  EditReply: { component: EditReplyScreen, presentation: 'cover' },
  NewListing: { component: NewListingScreen, path: 'tickets/new', presentation: 'cover' },
  EditListing: { component: EditListingScreen, presentation: 'cover' },
};
