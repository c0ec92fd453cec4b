import type { ShowListing } from '../../src/api/schema';
import { expect, sampleUsers, test } from '../support/screenshotTest';
import { openMessageMenu, scrollToOldestMessage, sendChatMessage, watchShow } from '../support/shows';

test('shows for fans', async ({ phone, camera }) => {
  await camera.captureQueryStates('shows-list', sampleUsers.fan, '/shows', '/shows');
  await camera.capture('shows-list');
  await phone.tap(/Portal Watch/);
  await camera.capture('shows-upcoming');
  await watchShow(phone, sampleUsers.fan, /Film Room/);
  await camera.capture('shows-replay');

  const video = phone.page.locator('video');
  await video.dispatchEvent('waiting');
  await camera.capture('shows-video-buffering');
  await video.evaluate((element: HTMLVideoElement) => (element.src = 'data:video/mp4,'));
  await camera.capture('shows-video-failed');
});

test('live chat', async ({ phone, camera }) => {
  let isReachable = true;
  let closeSocket = async () => {};
  await phone.page.routeWebSocket(/socket\.io/, async socket => {
    closeSocket = () => socket.close();
    if (!isReachable) return closeSocket();
    const upstream = socket.connectToServer();
    socket.onMessage(packet => isReachable && upstream.send(packet));
  });
  await watchShow(phone, sampleUsers.fan);
  await camera.capture('shows-live');
  await openMessageMenu(phone, 'Run the ball and we win by ten.');
  await camera.capture('shows-live-menu');
  await phone.tap('Cancel');
  await scrollToOldestMessage(phone);
  await camera.capture('shows-live-scrolled');

  isReachable = false;
  await sendChatMessage(phone, 'Who returns punts?');
  await camera.capture('shows-live-pending');
  await closeSocket();
  await camera.capture('shows-live-failed');
  await phone.setOffline(true);
  await camera.capture('shows-live-offline');
});

test('shows for hosts', async ({ phone, camera }) => {
  await phone.launch(sampleUsers.insider, '/manage-shows');
  await camera.capture('shows-manage');
  await phone.tap('Edit The Fifth Quarter');
  await camera.capture('shows-manage-edit');
  await phone.tap('Back');
  await phone.tap('Change replay');
  await camera.capture('shows-manage-replay');

  await watchShow(phone, sampleUsers.insider);
  await camera.capture('shows-manage-live');
  await phone.tap('End show');
  await expect(phone.getText('End this show?')).toBeVisible();
  await phone.tap('End show');
  await expect(phone.getText("That's a wrap")).toBeVisible();
  await camera.capture('shows-ended');
});

test('query states', async ({ server, camera }) => {
  const { fan, insider } = sampleUsers;
  const { upcomingShows } = await server.sendAs<ShowListing>(insider, 'GET', '/managed-shows');
  const { id } = upcomingShows[0];
  await camera.captureQueryStates('shows-room', fan, `/shows/${id}`, `/shows/${id}`);
  await camera.captureQueryStates('shows-manage', insider, '/manage-shows', '/managed-shows');
  await camera.captureQueryStates('shows-manage-edit', insider, `/manage-shows/editor/${id}`, `/shows/${id}`);
});

test.describe('without shows', () => {
  test.use({ hasSampleSeason: false });

  test('empty show lists', async ({ phone, camera }) => {
    await phone.launch({ handle: 'new_host', role: 'insider' }, '/shows');
    await camera.capture('shows-list-empty');
    await phone.tap('Manage shows');
    await camera.capture('shows-manage-empty');
    await phone.tap('Schedule a show');
    await phone.tap('Schedule show');
    await camera.capture('shows-manage-invalid');
  });
});
