import type { ChatMessage, ChatMessagePage } from '../api/schema';

/** An unbroken range of a show's messages that ends at the latest one. */
export interface ChatHistory {
  /** Oldest first. */
  messages: ChatMessage[];
  hasOlderMessages: boolean;
  /** No message is missing up to this sequence. Events after it may have been lost. */
  continuousSequence: number;
  removedIds: ReadonlySet<string>;
}

export const emptyHistory: ChatHistory = {
  messages: [],
  hasOlderMessages: false,
  continuousSequence: 0,
  removedIds: new Set(),
};

export function addMessages(history: ChatHistory, added: ChatMessage[]): ChatHistory {
  const addedIds = new Set(added.map(({ id }) => id));
  const messages = [...history.messages.filter(({ id }) => !addedIds.has(id)), ...added].sort(
    (first, second) => first.sequence - second.sequence,
  );
  const continuousSequence = messages.reduce(
    (lastSequence, { sequence }) => (sequence === lastSequence + 1 ? sequence : lastSequence),
    history.continuousSequence,
  );
  return {
    ...history,
    continuousSequence,
    messages: messages.filter(({ id }) => !history.removedIds.has(id)),
  };
}

/** Remembers the IDs too, because a page that is still loading may hold one of them. */
export function removeMessages(history: ChatHistory, messageIds: string[]): ChatHistory {
  const removedIds = new Set([...history.removedIds, ...messageIds]);
  return { ...history, removedIds, messages: history.messages.filter(({ id }) => !removedIds.has(id)) };
}

export function mergeOlderPage(history: ChatHistory, page: ChatMessagePage): ChatHistory {
  const merged = addMessages(removeMessages(history, page.removedMessageIds), page.items);
  return { ...merged, hasOlderMessages: page.nextCursor !== undefined };
}

/** Merges a reload. Held messages that the page does not reach are dropped, so that a gap never shows as continuous. */
export function mergeLatestPage(history: ChatHistory, page: ChatMessagePage): ChatHistory {
  const newestSequence = page.items[0]?.sequence ?? 0;
  const oldestSequence = page.items[page.items.length - 1]?.sequence ?? 0;
  const reachesHeldMessages = oldestSequence <= history.continuousSequence + 1;
  const messages = history.messages.filter(
    ({ sequence }) => reachesHeldMessages || sequence >= oldestSequence,
  );
  const continuousSequence = Math.max(history.continuousSequence, newestSequence);
  const merged = mergeOlderPage({ ...history, messages, continuousSequence }, page);
  const holdsOlderMessages = messages.some(({ sequence }) => sequence < oldestSequence);
  return holdsOlderMessages ? { ...merged, hasOlderMessages: history.hasOlderMessages } : merged;
}

export function trimHistory(history: ChatHistory, maxMessageCount: number): ChatHistory {
  if (history.messages.length <= maxMessageCount) return history;
  return { ...history, messages: history.messages.slice(-maxMessageCount), hasOlderMessages: true };
}
