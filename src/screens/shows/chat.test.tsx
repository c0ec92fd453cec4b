import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { io } from 'socket.io-client';
import {
  advanceTime,
  buildProfile,
  buildUserSummary,
  findPhoneRuleViolations,
  getMenuActions,
  pressControl,
  renderScreen,
  selectMenuAction,
  setAppState,
  setOnline,
  testOnPhone,
  typeText,
  type RenderOptions,
} from '../../testing';
import { FakeChatSocket } from '../../testing/FakeChatSocket';
import { buildChatMessage, buildChatPage, buildShow, testHost } from '../../testing/showFixtures';
import { ShowScreen } from './ShowScreen';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
const createSocket = (io as jest.Mock).mockImplementation((_url, { auth }) => new FakeChatSocket(auth));

const MESSAGES = 'GET /shows/{showId}/messages';
const defaultOptions = {
  params: { showId: 'show-id' },
  responses: {
    'GET /shows/{showId}': buildShow(),
    [MESSAGES]: buildChatPage(1, 2),
    'GET /me/blocked-users': { items: [] },
  },
};

async function joinChat(options: RenderOptions = {}) {
  const rendered = await renderScreen(ShowScreen, {
    ...defaultOptions,
    ...options,
    responses: { ...defaultOptions.responses, ...options.responses },
  });
  const socket: FakeChatSocket = createSocket.mock.results[0]?.value;
  await socket.receiveEvent('ready');
  return { ...rendered, socket };
}

async function sendMessage(text: string) {
  await typeText('Say something', text);
  await pressControl('Send');
}

function openFirstMessageMenu() {
  fireEvent(screen.getByText('Message 1'), 'longPress');
}

testOnPhone(ShowScreen, defaultOptions);

test('joining shows the viewer count', async () => {
  const { socket } = await joinChat();

  expect(socket.emitWithAck).toHaveBeenCalledWith('join', { chatChannelId: 'channel-id' });
  expect(screen.getByText('with dana_reports · 412 watching')).toBeOnTheScreen();
});

test('the avatar and name appear only when the sender changes', async () => {
  const { socket } = await joinChat();

  await socket.receiveEvent('message', buildChatMessage(3, { author: testHost }));

  expect(screen.getAllByLabelText("pick6's profile")).toHaveLength(1);
  expect(screen.getByText('Host')).toBeOnTheScreen();
});

test('a message is pending until its broadcast replaces it', async () => {
  const { socket } = await joinChat();
  socket.emitWithAck.mockReturnValueOnce(new Promise(() => {}));
  await sendMessage('Go Cards');
  expect(screen.getByText('Sending')).toBeOnTheScreen();

  await socket.receiveEvent('message', buildChatMessage(3, socket.emitWithAck.mock.lastCall[1]));

  expect(screen.queryByText('Sending')).toBeNull();
  expect(screen.getAllByText('Go Cards')).toHaveLength(1);
});

test('a failed message is retried with the same key', async () => {
  const { socket } = await joinChat();
  socket.emitWithAck.mockClear().mockRejectedValue(new Error('operation has timed out'));
  await sendMessage('Go Cards');

  await pressControl('Retry');

  const [firstAttempt, secondAttempt] = socket.emitWithAck.mock.calls;
  expect(secondAttempt).toEqual(firstAttempt);
});

test('a failed message follows the phone rules', async () => {
  const { socket } = await joinChat();
  socket.emitWithAck.mockRejectedValue(new Error('operation has timed out'));

  await sendMessage('Go Cards');

  expect(findPhoneRuleViolations()).toEqual([]);
});

test('a refused message can be taken back into the composer', async () => {
  const { socket } = await joinChat();
  socket.emitWithAck.mockResolvedValueOnce({ errorCode: 'blocked_term' });
  await sendMessage('Ask a scalper');
  expect(screen.getByText(/word we don't allow/)).toBeOnTheScreen();

  await pressControl('Edit');

  expect(screen.getByLabelText('Say something')).toHaveDisplayValue('Ask a scalper');
});

test('a mute on an open socket replaces the composer with the notice', async () => {
  const { socket, server } = await joinChat();
  server.setResponses({ 'GET /me': buildProfile({ mutedUntil: '2026-10-15T16:00:00Z' }) });
  socket.emitWithAck.mockResolvedValueOnce({ errorCode: 'muted' });

  await sendMessage('Go Cards');

  expect(screen.getByText(/You're muted until/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Say something')).toBeNull();
});

test('an interruption shows until a reload has filled the gap', async () => {
  const { socket, server } = await joinChat();
  await socket.receiveEvent('interrupted');
  server.setResponses({ [MESSAGES]: 'networkError' });
  await socket.receiveEvent('resync');
  expect(screen.getByText('Reconnecting to chat…')).toBeOnTheScreen();

  server.setResponses({ [MESSAGES]: buildChatPage(1, 3) });
  await advanceTime(6000);

  expect(screen.getAllByText(/^Message/)).toHaveLength(3);
  expect(screen.queryByText('Reconnecting to chat…')).toBeNull();
});

test('a refused handshake is repeated with a refreshed token', async () => {
  const { socket, server } = await joinChat();
  server.setResponses({ 'POST /auth/refresh': { accessToken: 'refreshed-token', refreshToken: 'next' } });
  socket.disconnect();

  await socket.receiveEvent('connect_error', new Error('unauthenticated'));
  await advanceTime();

  expect(socket.onHandshake).toHaveBeenLastCalledWith({ token: 'refreshed-token' });
});

test('the socket closes in the background and reopens in the foreground', async () => {
  const { socket } = await joinChat();

  await setAppState('background');
  expect(socket.emit).toHaveBeenCalledWith('leave');
  expect(socket.connected).toBe(false);

  await setAppState('active');
  expect(createSocket).toHaveBeenCalledTimes(2);
});

test('sending is disabled while offline', async () => {
  await joinChat();
  await typeText('Say something', 'Go Cards');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('earlier messages load from the oldest one held', async () => {
  await joinChat({
    responses: {
      [MESSAGES]: ({ query }) => (query.cursor === '3' ? buildChatPage(1, 2) : buildChatPage(3, 4)),
    },
  });

  await pressControl('Load earlier messages');

  expect(screen.getAllByText(/^Message/)).toHaveLength(4);
});

test('the title gives its space to the chat while the keyboard is open', async () => {
  await joinChat();

  await act(async () =>
    DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 500, height: 352 } }),
  );

  expect(screen.queryByText('Friday Walkthrough')).toBeNull();
});

test.each([
  ['a fan', {}, false],
  ['another insider', { role: 'insider' }, false],
  ['the host', { role: 'insider', id: testHost.id }, true],
  ['a moderator', { role: 'moderator' }, true],
] as const)('removal is offered to %s: %j, %s', async (_, profile, expectedToRemove) => {
  const { platform } = await joinChat({ profile });

  openFirstMessageMenu();

  expect(getMenuActions(platform).some(({ label }) => label === 'Remove message')).toBe(expectedToRemove);
});

test('Report opens the report screen for the message', async () => {
  const { platform, onNavigate } = await joinChat();

  openFirstMessageMenu();
  await selectMenuAction(platform, 'Report');

  expect(onNavigate).toHaveBeenCalledWith({ name: 'Report', params: { targetId: 'message-1' } });
});

test('blocking hides the messages that are already shown', async () => {
  const { platform, server } = await joinChat();
  server.setResponses({
    'PUT /me/blocked-users/{userId}': undefined,
    'GET /me/blocked-users': { items: [buildUserSummary('pick6')] },
  });

  openFirstMessageMenu();
  await selectMenuAction(platform, 'Block pick6');

  expect(screen.queryByText(/^Message/)).toBeNull();
});

test('an ended show has its messages, but no input and no socket', async () => {
  await renderScreen(ShowScreen, {
    ...defaultOptions,
    responses: { ...defaultOptions.responses, 'GET /shows/{showId}': buildShow({ state: 'ended' }) },
  });

  expect(screen.getByText('Message 1')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Say something')).toBeNull();
  expect(createSocket).not.toHaveBeenCalled();
});

test('closing the show asks before discarding a message that was not sent', async () => {
  const { socket, platform } = await joinChat();
  socket.emitWithAck.mockResolvedValue({ errorCode: 'rate_limited' });
  await sendMessage('Go Cards');

  await pressControl('Close');

  expect(platform.dialogs.confirm).toHaveBeenCalledWith(expect.objectContaining({ confirmLabel: 'Discard' }));
});
