import type { WebSocketRoute } from '@playwright/test';
import { io } from 'socket.io-client';
import type { ShowListing } from '../src/api/schema';
import {
  openMessageMenu,
  scrollToOldestMessage,
  sendChatMessage,
  waitForPlayback,
  watchShow,
} from './support/shows';
import { expect, sampleUsers, test } from './support/test';
import type { TestServer } from './support/TestServer';

const VIDEO_PATH = '/dev/assets/shows/walkthrough.mp4';
const MESSAGES_PER_FAN = 10;
/** Covers one connection attempt that times out, the longest backoff and a token refresh. */
const RECONNECT_TIMEOUT_MS = 45_000;

/** Sends "Message 1" and upward to the live show, from enough fans to stay under the rate limit. */
async function sendNumberedMessages(server: TestServer, messageCount: number): Promise<void> {
  const { liveShows } = await server.sendAs<ShowListing>(sampleUsers.fan, 'GET', '/shows');
  for (let offset = 0; offset < messageCount; offset += MESSAGES_PER_FAN) {
    const { accessToken } = await server.issueTokens({ handle: `sender_${offset}` });
    const socket = io(server.url, {
      transports: ['websocket'],
      forceNew: true,
      auth: { token: accessToken },
    });
    await new Promise(resolve => socket.once('ready', resolve));
    await socket.emitWithAck('join', { chatChannelId: liveShows[0].chatChannelId });
    for (let index = 1; index <= MESSAGES_PER_FAN; index++) {
      await socket.emitWithAck('message', {
        text: `Message ${offset + index}`,
        idempotencyKey: String(index),
      });
    }
    socket.disconnect();
  }
}

test('acceptance 10: an ended show plays its replay and hides the chat input', async ({ phone }) => {
  await watchShow(phone, sampleUsers.fan, /Film Room/);

  await expect(phone.getText(/Thanks for watching/)).toBeVisible();
  await expect(phone.getControl('Pause')).toBeVisible();
  await expect(phone.getByLabel('Say something')).toHaveCount(0);
});

test('a replay seeks and enters full screen', async ({ phone }) => {
  await watchShow(phone, sampleUsers.fan, /Film Room/);
  await phone.tap('Pause');

  await phone.page.getByRole('slider').click();
  await waitForPlayback(phone, 20);

  await phone.tap('Full screen');
  await expect(phone.page.locator('video:fullscreen')).toHaveCount(1);
});

test('browsers on two instances chat, and see a removal and the end at once', async ({
  phone,
  server,
  openPhone,
}) => {
  const hostPhone = await openPhone(await server.startInstance());
  await Promise.all([watchShow(phone, sampleUsers.fan), watchShow(hostPhone, sampleUsers.insider)]);
  await expect(phone.getText('with dana_reports · 2 watching')).toBeVisible();

  await sendChatMessage(phone, 'Selling two seats');
  await sendChatMessage(hostPhone, 'Not in chat, please');
  await expect(hostPhone.getText('Selling two seats')).toBeVisible();
  await expect(phone.getText('Not in chat, please')).toBeVisible();

  await openMessageMenu(hostPhone, 'Selling two seats');
  await hostPhone.tap('Remove message');
  await hostPhone.tap('Remove');
  await expect(phone.getText('Selling two seats')).toHaveCount(0);

  await hostPhone.tap('End show');
  await expect(hostPhone.getText('End this show?')).toBeVisible();
  await hostPhone.tap('End show');
  await expect(phone.getText('This show has ended. Chat is read-only.')).toBeVisible();
  await expect(phone.getByLabel('Say something')).toHaveCount(0);
});

test('after a long drop the chat reloads, and older messages load on scrolling up', async ({
  phone,
  server,
}) => {
  let isReachable = true;
  let openSocket: WebSocketRoute | undefined;
  await phone.page.routeWebSocket(/socket\.io/, async socket => {
    openSocket = socket;
    if (isReachable) socket.connectToServer();
    else await socket.close();
  });
  await watchShow(phone, sampleUsers.fan);
  await expect(phone.getText(/1 watching/)).toBeVisible();

  isReachable = false;
  await openSocket?.close();
  await expect(phone.getText('Reconnecting to chat…')).toBeVisible();
  // The access token expires during the drop.
  await server.setTime('2026-10-16T20:00:00Z');
  await sendNumberedMessages(server, 60);
  isReachable = true;

  await expect(phone.getText('Message 60')).toBeVisible({ timeout: RECONNECT_TIMEOUT_MS });
  await expect(phone.getText('Who starts at nickel?')).toHaveCount(0);
  await expect(async () => {
    await scrollToOldestMessage(phone);
    expect(await phone.getText(/^We're on/).count()).toBe(1);
  }).toPass({ intervals: [200] });
  await expect(phone.getText('Message 1')).toHaveCount(1);
  await phone.tap('Jump to latest');
  await expect(phone.getText('Message 60')).toBeInViewport();
});

test.describe('on an empty database', () => {
  test.use({ hasSampleSeason: false });

  test('an insider schedules a show, goes live, ends it and attaches the replay', async ({
    phone,
    openPhone,
  }) => {
    const fanPhone = await openPhone();
    await phone.launch({ handle: 'new_host', role: 'insider' }, '/manage-shows');
    await phone.tap('Schedule a show');
    await phone.getByLabel('Title').fill('Signing Day Special');
    await phone.getByLabel('Stream link').fill(VIDEO_PATH);
    await phone.tap('Schedule show');
    await phone.tap('Go live');
    await fanPhone.launch({ handle: 'early_fan' }, '/shows');
    await expect(fanPhone.getText('No replays')).toBeVisible();
    await fanPhone.tap(/Signing Day Special/);
    await expect(fanPhone.getText('Chat opens when the show goes live.')).toBeVisible();

    await phone.tap('Go live');
    await waitForPlayback(fanPhone);

    await phone.tap('End show');
    await expect(phone.getText('End this show?')).toBeVisible();
    await phone.tap('End show');
    await phone.tap('Attach replay');
    await phone.getByLabel('Replay link').fill(VIDEO_PATH);
    await phone.tap('Save replay');
    await expect(phone.getControl('Change replay')).toBeVisible();
    await watchShow(fanPhone, { handle: 'early_fan' }, /Signing Day Special/);
  });
});
