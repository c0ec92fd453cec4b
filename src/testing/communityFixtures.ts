import type { Board, BoardList, Reply, Thread, TicketListing } from '../api/schema';
import { buildProfile, buildUserSummary, TEST_TIME } from './fixtures';
import { buildGame } from './gameFixtures';

export const ownSummary = buildUserSummary('card_fan1', { id: buildProfile().id });

function buildBoard(id: string, name: string, overrides: Partial<Board> = {}): Board {
  return { id, name, description: 'Talk', kind: 'discussion', premium: false, locked: false, ...overrides };
}

export const testBoards: BoardList = {
  items: [
    buildBoard('tailgate', 'The Tailgate', { latestThread: { title: 'Parking', lastActivityAt: TEST_TIME } }),
    buildBoard('ticket-exchange', 'Ticket Exchange', { kind: 'tickets', listingCount: 1 }),
    buildBoard('football', 'Football', { premium: true, locked: true, sportId: 'football' }),
  ],
};

export function buildThread(overrides: Partial<Thread> = {}): Thread {
  return {
    id: 'thread-id',
    boardId: 'tailgate',
    boardName: 'The Tailgate',
    kind: 'discussion',
    author: buildUserSummary('redzone_rae', { flairId: 'alum', frameId: 'gold' }),
    title: 'The view from 114',
    body: 'Bring your voice.',
    media: [],
    reactions: [{ emoji: 'fire', count: 2, reacted: false }],
    replyCount: 1,
    hidden: false,
    createdAt: TEST_TIME,
    lastActivityAt: TEST_TIME,
    ...overrides,
  };
}

export function buildReply(overrides: Partial<Reply> = {}): Reply {
  return {
    id: 'reply-id',
    threadId: 'thread-id',
    cursor: '1',
    author: buildUserSummary('tailgate_ty'),
    body: 'Best seats in the house.',
    reactions: [{ emoji: 'clap', count: 1, reacted: true }],
    createdAt: TEST_TIME,
    ...overrides,
  };
}

/** Returns a listing of the signed-in user. */
export function buildListingThread(overrides: Partial<TicketListing> = {}): Thread {
  return buildThread({
    boardId: 'ticket-exchange',
    kind: 'tickets',
    author: ownSummary,
    game: buildGame(),
    listing: {
      section: '114',
      quantity: 2,
      faceValueNote: '$45 each',
      state: 'approved',
      revision: 3,
      ...overrides,
    },
  });
}
