import { buildChatMessage, buildChatPage } from '../testing/showFixtures';
import { addMessages, emptyHistory, mergeLatestPage, removeMessages, trimHistory } from './chatHistory';

const heldHistory = mergeLatestPage(emptyHistory, buildChatPage(1, 50));

function buildMessages(oldestSequence: number, newestSequence: number) {
  return buildChatPage(oldestSequence, newestSequence).items.reverse();
}

test('a reconnect does not repeat history', () => {
  const history = mergeLatestPage(heldHistory, buildChatPage(4, 53));

  expect(history).toMatchObject({ messages: buildMessages(1, 53), hasOlderMessages: false });
});

test('a reload that leaves a gap drops the messages before it', () => {
  const history = mergeLatestPage(heldHistory, buildChatPage(52, 101));

  expect(history).toMatchObject({ messages: buildMessages(52, 101), hasOlderMessages: true });
});

test('a message that arrives ahead of the reload does not hide the gap', () => {
  const history = mergeLatestPage(addMessages(heldHistory, [buildChatMessage(120)]), buildChatPage(71, 120));

  expect(history.messages).toEqual(buildMessages(71, 120));
});

test('a reload keeps a message that is newer than its page', () => {
  const history = mergeLatestPage(addMessages(emptyHistory, [buildChatMessage(121)]), buildChatPage(71, 120));

  expect(history.messages).toEqual(buildMessages(71, 121));
});

test('messages that arrive twice or out of order are held once, in sequence', () => {
  const history = [52, 51, 52].reduce(
    (previous, sequence) => addMessages(previous, [buildChatMessage(sequence)]),
    heldHistory,
  );

  expect(history).toMatchObject({ messages: buildMessages(1, 52), continuousSequence: 52 });
});

test('a reload applies a removal that was missed', () => {
  const history = mergeLatestPage(heldHistory, { ...buildChatPage(4, 53), removedMessageIds: ['message-1'] });

  expect(history.messages).toEqual(buildMessages(2, 53));
});

test('a stale page does not restore a removed message', () => {
  const history = mergeLatestPage(removeMessages(heldHistory, ['message-50']), buildChatPage(1, 50));

  expect(history.messages).toEqual(buildMessages(1, 49));
});

test('trimmed messages can be loaded again', () => {
  expect(trimHistory(heldHistory, 10)).toMatchObject({
    messages: buildMessages(41, 50),
    hasOlderMessages: true,
  });
});
