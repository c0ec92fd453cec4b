import type { ChatMessage, ChatMessagePage, Show } from '../api/schema';
import { buildUserSummary, TEST_TIME } from './fixtures';

export const testHost = buildUserSummary('dana_reports', { role: 'insider' });

export function buildShow(overrides: Partial<Show> = {}): Show {
  return {
    id: 'show-id',
    title: 'Friday Walkthrough',
    description: '',
    host: testHost,
    startAt: TEST_TIME,
    state: 'live',
    streamUrl: 'https://video.example.com/live.m3u8',
    chatChannelId: 'channel-id',
    ...overrides,
  };
}

export function buildChatMessage(sequence: number, overrides: Partial<ChatMessage> = {}): ChatMessage {
  return {
    id: `message-${sequence}`,
    sequence,
    author: buildUserSummary('pick6'),
    text: `Message ${sequence}`,
    idempotencyKey: `key-${sequence}`,
    createdAt: TEST_TIME,
    ...overrides,
  };
}

export function buildChatPage(oldestSequence: number, newestSequence: number): ChatMessagePage {
  return {
    items: Array.from({ length: newestSequence - oldestSequence + 1 }, (_, index) =>
      buildChatMessage(newestSequence - index),
    ),
    nextCursor: oldestSequence > 1 ? String(oldestSequence) : undefined,
    removedMessageIds: [],
  };
}
