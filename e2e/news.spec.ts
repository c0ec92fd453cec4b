import { resolve } from 'node:path';
import type { Phone } from './support/Phone';
import { expect, sampleUsers, test } from './support/test';

const COVER_PATH = resolve(__dirname, '../server/dev/sample/assets/photos/stadium.jpg');

function getPlayer(phone: Phone, fileName: string) {
  return phone.page.locator(`video[src$="${fileName}"]`);
}

async function waitUntilPlayed(phone: Phone, fileName: string): Promise<void> {
  const player = getPlayer(phone, fileName);
  await expect
    .poll(() => player.evaluate((element: HTMLVideoElement) => element.currentTime))
    .toBeGreaterThan(1);
}

async function startPodcast(phone: Phone) {
  await phone.launch(sampleUsers.fan, '/media');
  await phone.tap('Podcasts', 'tab');
  await phone.tap(/^Play The Redcrest Report/);
  await waitUntilPlayed(phone, 'lakeview-week.m4a');
  return getPlayer(phone, 'lakeview-week.m4a');
}

test("an insider publishes from the app, and a free fan's responses hold no word of the premium body", async ({
  phone,
  server,
  openPhone,
}) => {
  await phone.launch(sampleUsers.insider, '/desk');
  await phone.tap('New post');
  await phone.getByLabel('Title').fill('A decision is close');
  await phone.getByLabel('Body').fill('Quillfeather pledges imminently');
  await phone.tap('Recruiting');
  await phone.tap('Premium', 'switch');
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Use a photo');
  await (await fileChooser).setFiles(COVER_PATH);
  await expect(phone.getControl('Remove cover photo')).toBeVisible();
  await phone.tap('Publish');
  await expect(phone.getControl('A decision is close', 'heading')).toBeVisible();

  const fanPhone = await openPhone();
  const responseBodies: Promise<string>[] = [];
  fanPhone.page.on('response', response => {
    if (response.url().startsWith(server.url)) responseBodies.push(response.text());
  });
  await fanPhone.launch(sampleUsers.fan, new URL(phone.page.url()).pathname);
  await expect(fanPhone.getText('This post is for members')).toBeVisible();
  await fanPhone.tap('Back');
  await fanPhone.getControl('See all').first().click();
  await expect(fanPhone.getControl(/A decision is close.*Unlock with Premium.*Recruiting/i)).toBeVisible();

  const responseText = (await Promise.all(responseBodies)).join('\n');
  expect(responseText).toContain('A decision is close');
  expect(responseText).not.toMatch(/Quillfeather|pledges|imminently/);
});

test('a locked card on Home leads through the paywall to the post', async ({ phone }) => {
  await phone.launch(sampleUsers.fan);

  await phone.tap(/Five-star quarterback/);
  await phone.tap(/^Subscribe for/);

  await expect(phone.getText(/^My read: the Cardinals lead/)).toBeVisible();
});

test('an article that was read opens offline after a restart', async ({ phone }) => {
  await phone.launch(sampleUsers.fan);
  await phone.tap(/Three matchups/);
  await phone.page.waitForFunction(() => JSON.stringify(localStorage).includes('Cardinals 31, Lakeview 24.'));

  await phone.setOffline(true);
  await phone.relaunch('/');
  await phone.tap(/Three matchups/);

  await expect(phone.getText('Cardinals 31, Lakeview 24.')).toBeVisible();
  await expect(phone.getText('Offline')).toBeVisible();
});

test('a podcast plays across tabs until the fan signs out', async ({ phone }) => {
  const audio = await startPodcast(phone);
  await phone.tap('Back');
  await phone.tap('More', 'tab');
  await expect(phone.getControl(/^Pause The Redcrest Report/)).toBeVisible();

  await phone.tap('Account');
  await phone.tap('Sign out');
  await phone.tap('Sign out');

  await expect(audio).toHaveCount(0);
});

test('a video pauses the podcast', async ({ phone }) => {
  const audio = await startPodcast(phone);

  await phone.tap('Video', 'tab');
  await phone.tap(/Film room/);
  await waitUntilPlayed(phone, 'film-room.mp4');

  await expect(audio).toHaveJSProperty('paused', true);
});
