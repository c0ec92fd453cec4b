import { createLongThread } from '../support/community';
import { pickSampleFiles } from '../support/media';
import { expect, sampleUsers, test } from '../support/screenshotTest';

test('boards and threads', async ({ phone, camera }) => {
  await phone.launch(sampleUsers.fan, '/community');
  await camera.capture('community-boards');
  await phone.tap(/^The Tailgate/);
  await camera.capture('community-thread-list');
  await phone.tap(/The view from 114/);
  await camera.capture('community-thread');
  await phone.tap("Options for tailgate_ty's reply");
  await camera.capture('community-reply-menu');
  await phone.tap('Quote');
  await phone.getByLabel('Write a reply').fill('Save me some brisket.');
  await phone.tap('Add a reaction');
  await camera.capture('community-thread-quoting');
  await phone.tap('Send');
  await phone.tap(`Options for ${sampleUsers.fan.handle}'s reply`);
  await phone.tap('Edit');
  await camera.capture('community-edit-reply');

  await phone.relaunch('/boards/football');
  await camera.capture('community-locked');
});

test('game threads', async ({ phone, camera }) => {
  await phone.launch(sampleUsers.fan, '/boards/game-threads');
  await camera.capture('community-game-threads');
  await phone.tap(/Football Lakeview at Cardinals/);
  await camera.capture('community-game-thread');
  await phone.relaunch('/games/football-live');
  await camera.capture('community-game-page');
});

test('composer and premium rooms', async ({ phone, camera }) => {
  await phone.launch(sampleUsers.premium, '/community');
  await camera.capture('community-boards-premium');
  await phone.tap(/^Football/);
  await phone.tap('New thread');
  await phone.tap('Post thread');
  await camera.capture('community-composer-invalid');
  await phone.getByLabel('Title').fill('Sunset over the practice field');
  await phone.getByLabel('Post').fill('The receivers were still out there when the lights came on.');
  await pickSampleFiles(phone, 'Add photos', 'sunset.jpg', 'band.jpg');
  await camera.capture('community-composer');
  await camera.captureSubmitStates('community-composer', /\/threads$/, () => phone.tap('Post thread'));
  await phone.tap('Post thread');
  await camera.capture('community-thread-no-replies');
  await phone.tap('Thread options');
  await phone.tap('Edit');
  await camera.capture('community-edit-thread');
});

test('a long thread, for a muted fan', async ({ phone, camera, server, themeId }) => {
  const title =
    'Roll call for everyone making the trip to Granite Tech, with where you are leaving from and how many seats you have free';
  const { path } = await createLongThread(server, 60, title);
  await phone.page.route(`${server.url}/me`, async route => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), themeId, mutedUntil: '2026-10-17T19:00:00Z' },
    });
  });
  await phone.launch(sampleUsers.fan, path);
  await camera.capture('community-long-thread-muted');
  await phone.relaunch('/boards/tailgate');
  await camera.capture('community-long-title-muted');
});

test('ticket exchange', async ({ phone, camera }) => {
  await phone.launch(sampleUsers.fan, '/boards/ticket-exchange');
  await camera.capture('tickets-exchange');
  await phone.tap(/WestStandsWilhelmina/);
  await camera.capture('tickets-listing');
  await phone.tap('Back');
  await phone.tap('My listings', 'tab');
  await camera.capture('tickets-own');
  for (const state of ['Pending', 'Approved', 'Rejected', 'Sold', 'Expired']) {
    await phone.tap(new RegExp(` ${state} `));
    await camera.capture(`tickets-state-${state.toLowerCase()}`);
    await phone.tap('Back');
  }
  await phone.tap(/ Rejected /);
  await phone.tap(/^Edit/);
  await camera.capture('tickets-edit');
});

test('listing form', async ({ phone, camera }) => {
  await phone.launch(sampleUsers.fan, '/tickets/new');
  await phone.tap('Submit for approval');
  await camera.capture('tickets-form-invalid');
  await phone.tap('Pick a game');
  await camera.capture('tickets-game-picker');
  await phone.tap(/Harbor at Cardinals/, 'radio');
  await phone.getByLabel('Section').fill('117');
  await phone.getByLabel('Face value').fill('$55 each');
  await camera.capture('tickets-form');
});

test('query states', async ({ phone, server, camera }) => {
  const { fan } = sampleUsers;
  const { path } = await createLongThread(server, 3);
  await camera.captureQueryStates('community-boards', fan, '/community', '/boards');
  await camera.captureQueryStates('community-thread', fan, path, path);
  await camera.captureQueryStates('tickets-exchange', fan, '/boards/ticket-exchange', '/ticket-listings');
  await camera.captureQueryStates('tickets-form', fan, '/tickets/new', '/ticket-games');
  await phone.relaunch('/threads/00000000-0000-4000-8000-000000000000');
  await camera.capture('community-thread-removed');
});

test.describe('without posts', () => {
  test.use({ hasSampleSeason: false });

  test('empty, loading, error and offline', async ({ phone, camera }) => {
    await camera.captureQueryStates(
      'community-board',
      sampleUsers.fan,
      '/boards/film-review',
      '/boards/film-review/threads',
    );
    await phone.relaunch('/boards/ticket-exchange');
    await expect(phone.getText('No tickets listed')).toBeVisible();
    await camera.capture('tickets-empty');
    await phone.tap('My listings', 'tab');
    await camera.capture('tickets-own-empty');
  });
});
