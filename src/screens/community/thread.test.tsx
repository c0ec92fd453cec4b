import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import type { GameStatus } from '../../api/schema';
import { GameThread } from '../../components/community/GameThread';
import { ReplyComposer } from '../../components/community/ReplyComposer';
import { Button } from '../../components/ui';
import { useReplyComposer } from '../../hooks/community/useReplyComposer';
import {
  advanceTime,
  buildProfile,
  buildUserSummary,
  getMenuActions,
  PREVIOUS_SCREEN_TEXT,
  pressControl,
  ProblemResponse,
  renderScreen,
  selectMenuAction,
  setOnline,
  testOnPhone,
  typeText,
  type Responses,
} from '../../testing';
import { buildReply, buildThread, ownSummary } from '../../testing/communityFixtures';
import { buildGame } from '../../testing/gameFixtures';
import { SECOND_MS } from '../../utils/time';
import { ThreadScreen } from './ThreadScreen';

const CREATE_REPLY = 'POST /threads/{threadId}/replies';
const REPLY_MENU_LABEL = "Options for tailgate_ty's reply";
const params = { threadId: 'thread-id' };
const responses: Responses = {
  'GET /threads/{threadId}': buildThread(),
  'GET /threads/{threadId}/replies': { items: [buildReply({ quote: { replyId: 'removed-id' } })] },
  [CREATE_REPLY]: buildReply(),
};

function renderThread(overrides: Responses = {}) {
  return renderScreen(ThreadScreen, { params, responses: { ...responses, ...overrides } });
}

async function sendReply(text: string) {
  await typeText('Write a reply', text);
  await pressControl('Send');
}

testOnPhone(ThreadScreen, { params, responses });

describe('of a live game', () => {
  const thread = buildThread({
    kind: 'games',
    author: undefined,
    body: '',
    game: buildGame({ status: 'live' }),
  });
  testOnPhone(ThreadScreen, { params, responses: { ...responses, 'GET /threads/{threadId}': thread } });
});

test('a reaction shows before the server answers', async () => {
  await renderThread({ 'PUT /posts/{postId}/reactions/{emoji}': 'noResponse' });

  await pressControl('Fire, 2');

  expect(screen.getByRole('button', { name: 'Fire, 3' })).toBeSelected();
});

test('a failed reaction is rolled back', async () => {
  await renderThread({ 'PUT /posts/{postId}/reactions/{emoji}': 'networkError' });

  await pressControl('Fire, 2');

  expect(screen.getByRole('button', { name: 'Fire, 2' })).not.toBeSelected();
  expect(screen.getByText(/can't reach Redcrest/)).toBeOnTheScreen();
});

test('taking back the only reaction removes its pill', async () => {
  await renderThread({ 'DELETE /posts/{postId}/reactions/{emoji}': undefined });

  await pressControl('Clap, 1');

  expect(screen.queryByRole('button', { name: /^Clap/ })).toBeNull();
});

test('reactions are disabled while offline', async () => {
  await renderThread();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Fire, 2' })).toBeDisabled();
});

test('a reply draft keeps its text and quote across a restart', async () => {
  const { platform } = await renderThread();
  await pressControl(REPLY_MENU_LABEL);
  await selectMenuAction(platform, 'Quote');
  await typeText('Write a reply', 'Agreed');
  screen.unmount();

  const { server } = await renderThread();
  await pressControl('Send');

  expect(server.getRequests(CREATE_REPLY)[0]?.body).toEqual({ body: 'Agreed', quotedReplyId: 'reply-id' });
});

test('each sent reply has its own idempotency key', async () => {
  const { server } = await renderThread();

  await sendReply('Go Cards');
  await sendReply('Go Cards');

  expect(
    new Set(server.getRequests(CREATE_REPLY).map(({ headers }) => headers['Idempotency-Key'])).size,
  ).toBe(2);
});

test('a reply refused for a new mute shows when the mute ends', async () => {
  const { server } = await renderThread({ [CREATE_REPLY]: new ProblemResponse(403, 'muted') });
  server.setResponses({ 'GET /me': buildProfile({ mutedUntil: '2026-10-21T16:00:00Z' }) });

  await sendReply('Go Cards');

  expect(screen.getByText(/muted until Oct 21/)).toBeOnTheScreen();
});

test.each([
  ["another fan's thread", buildThread(), ['Share', 'Report', 'Block redzone_rae']],
  ["the fan's own thread", buildThread({ author: ownSummary }), ['Share', 'Edit', 'Delete thread']],
  ["a deleted user's thread", buildThread({ author: undefined }), ['Share', 'Report']],
  ['a game thread', buildThread({ kind: 'games', author: undefined, game: buildGame() }), ['Share']],
])('the menu of %s', async (_, thread, expectedLabels) => {
  const { platform } = await renderThread({ 'GET /threads/{threadId}': thread });

  await pressControl('Thread options');

  expect(getMenuActions(platform).map(({ label }) => label)).toEqual(expectedLabels);
});

test('Report opens the report screen for the reply', async () => {
  const { platform, onNavigate } = await renderThread();

  await pressControl(REPLY_MENU_LABEL);
  await selectMenuAction(platform, 'Report');

  expect(onNavigate).toHaveBeenCalledWith({ name: 'Report', params: { targetId: 'reply-id' } });
});

test('a shared reply links to its position', async () => {
  const { platform } = await renderThread();

  await pressControl(REPLY_MENU_LABEL);
  await selectMenuAction(platform, 'Share');

  expect(platform.shareText).toHaveBeenCalledWith(
    expect.stringContaining('redcrest://threads/thread-id?cursor=1'),
  );
});

test('deleting a thread asks first and leaves its screen', async () => {
  const { platform } = await renderThread({
    'GET /threads/{threadId}': buildThread({ author: ownSummary }),
    'DELETE /threads/{threadId}': undefined,
  });

  await pressControl('Thread options');
  await selectMenuAction(platform, 'Delete thread');

  expect(platform.dialogs.confirm).toHaveBeenCalledTimes(1);
  expect(screen.getByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});

test('a link to a premium thread offers the paywall', async () => {
  const refusal = new ProblemResponse(403, 'premium_required');
  const { onNavigate } = await renderThread({
    'GET /threads/{threadId}': refusal,
    'GET /threads/{threadId}/replies': refusal,
  });

  await pressControl('See Premium');

  expect(onNavigate).toHaveBeenCalledWith({ name: 'Paywall', params: { nextPath: '/threads/thread-id' } });
});

test.each<[GameStatus, number]>([
  ['live', 2],
  ['final', 1],
])('the thread of a %s game is requested %i times in six seconds', async (status, expectedCount) => {
  const { server } = await renderScreen(
    () => <GameThread game={buildGame({ status })} onQuote={jest.fn()} />,
    {
      responses: {
        'GET /games/{gameId}/thread': { threadId: 'thread-id', replyCount: 1, latestReplies: [buildReply()] },
      },
    },
  );

  await advanceTime(6 * SECOND_MS);

  expect(server.getRequests('GET /games/{gameId}/thread')).toHaveLength(expectedCount);
});

function GameSwitcher() {
  const [isFirstGame, setIsFirstGame] = useState(true);
  const composer = useReplyComposer({ gameId: isFirstGame ? 'first' : 'second' });
  return (
    <>
      <Button label="Switch game" onPress={() => setIsFirstGame(!isFirstGame)} />
      <ReplyComposer composer={composer} placeholder="Write a reply" />
    </>
  );
}

test('a reply draft stays with its game when the page changes to another', async () => {
  await renderScreen(GameSwitcher);
  await typeText('Write a reply', 'Run the ball');

  await pressControl('Switch game');
  expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue('');

  await pressControl('Switch game');
  expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue('Run the ball');
});

test('replies that are counted but blocked are explained', async () => {
  await renderThread({
    'GET /threads/{threadId}/replies': { items: [] },
    'GET /me/blocked-users': { items: [buildUserSummary('tailgate_ty')] },
  });

  expect(screen.getByText('Replies from fans you blocked are hidden.')).toBeOnTheScreen();
});
