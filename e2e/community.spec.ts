import type { ThreadPage } from '../src/api/schema';
import { createLongThread } from './support/community';
import { pickSampleFiles } from './support/media';
import { expect, sampleUsers, test } from './support/test';

test('acceptance 2: a free fan who opens a premium board gets the paywall and no threads', async ({
  phone,
}) => {
  const requestUrls: string[] = [];
  phone.page.on('request', request => requestUrls.push(request.url()));
  await phone.launch(sampleUsers.fan, '/community');

  await phone.tap(/^Recruiting & Portal/);

  await expect(phone.getText('Hear it first')).toBeVisible();
  expect(requestUrls.filter(url => url.includes('/threads'))).toEqual([]);
});

test('acceptance 9: offline, the cached schedule shows with the badge and "New thread" is disabled', async ({
  phone,
}) => {
  const cachedGame = phone.getControl(/Cardinals at Granite Tech/);
  await phone.launch(sampleUsers.fan, '/community');
  await expect(phone.getText('Film Review')).toBeVisible();
  await phone.tap('Game Day', 'tab');
  await expect(cachedGame).toBeVisible();
  await phone.page.waitForFunction(() => JSON.stringify(localStorage).includes('football-next'));

  await phone.setOffline(true);
  await phone.relaunch('/community');
  await phone.tap('Game Day', 'tab');

  await expect(cachedGame).toBeVisible();
  await expect(phone.getText('Offline').last()).toBeVisible();
  await phone.tap('Community', 'tab');
  await phone.tap(/^Film Review/);
  await expect(phone.getControl('New thread')).toBeDisabled();
});

test('a thread whose response was lost is posted once after a restart', async ({ phone, server }) => {
  const title = '🔥'.repeat(120);
  await phone.launch(sampleUsers.fan, '/boards/tailgate/new');
  await phone.getByLabel('Title').fill(title);
  await pickSampleFiles(phone, 'Add photos', 'sunset.jpg');
  await phone.page.route(
    `${server.url}/boards/tailgate/threads`,
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await phone.tap('Post thread');
  await expect(phone.getText(/can't reach Redcrest/)).toBeVisible();

  await phone.relaunch('/boards/tailgate/new');
  await expect(phone.getByLabel('Title')).toHaveValue(title);
  await phone.tap('Post thread');

  await expect(phone.getControl('Photo')).toBeVisible();
  const { items } = await server.sendAs<ThreadPage>(sampleUsers.fan, 'GET', '/boards/tailgate/threads');
  expect(items.filter(thread => thread.title === title)).toHaveLength(1);
});

test('a long thread jumps to its latest reply and pages back from there', async ({ phone, server }) => {
  const { path } = await createLongThread(server, 120);
  await phone.launch(sampleUsers.fan, path);

  await phone.tap('Jump to the latest reply');
  await expect(phone.getText('Reply 120')).toBeInViewport();

  await phone.getText('Reply 120').hover();
  for (const text of ['Reply 72', 'Reply 68']) {
    await expect(async () => {
      await phone.page.mouse.wheel(0, -400);
      await expect(phone.getText(text)).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0] });
  }
});

test('a link opens at its reply, and an answer to it comes into view', async ({ phone, server }) => {
  const { path, replies } = await createLongThread(server, 90);
  await phone.launch(sampleUsers.fan, `${path}?cursor=${replies[19].cursor}`);
  await phone.page.waitForLoadState('networkidle');
  await expect(phone.getText('Reply 20')).toBeInViewport();

  await phone.getByLabel('Write a reply').fill('Present');
  await phone.tap('Send');

  await expect(phone.getByLabel('Write a reply')).toHaveValue('');
  await expect(phone.getText('Present')).toBeInViewport();
});

test("the live game page takes a reply and shows another fan's without a reload", async ({
  phone,
  server,
}) => {
  await phone.launch(sampleUsers.fan, '/games/football-live');
  await phone.getByLabel('Join the game thread').fill('Run the ball');
  await phone.tap('Send');
  await expect(phone.getControl(`Options for ${sampleUsers.fan.handle}'s reply`)).toBeVisible();

  await server.sendAs(sampleUsers.premium, 'POST', '/games/football-live/thread/replies', {
    body: 'Throw it deep',
  });

  await expect(phone.getText('Throw it deep')).toBeVisible({ timeout: 15_000 });
});

test('a listing reaches the exchange once a moderator approves it', async ({ phone, server }) => {
  const seller = { handle: 'new_seller' };
  await phone.launch(seller, '/boards/ticket-exchange');
  await phone.tap('List tickets');
  await phone.tap('Pick a game');
  await phone.tap(/Bayou at Cardinals/, 'radio');
  await phone.getByLabel('Section').fill('301');
  await phone.getByLabel('Face value').fill('$19 each');
  await phone.tap('Submit for approval');
  await expect(phone.getText('Pending')).toBeVisible();

  const { items } = await server.sendAs<ThreadPage>(seller, 'GET', '/me/ticket-listings');
  await server.sendAs(sampleUsers.moderator, 'POST', `/ticket-listings/${items[0].id}/approval`, {
    revision: 1,
  });

  await phone.launch(sampleUsers.fan, '/boards/ticket-exchange');
  await expect(phone.getText('$19 each')).toBeVisible();
});
