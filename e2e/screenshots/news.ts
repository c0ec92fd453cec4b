import type { InsiderItemPage } from '../../src/api/schema';
import { expect, sampleUsers, test } from '../support/screenshotTest';

test('insider feed', async ({ phone, server, camera }) => {
  await phone.page.clock.install();
  await phone.launch(sampleUsers.fan, '/insider');
  await camera.capture('news-feed');
  const post = {
    title: 'A decision is close',
    body: 'More soon.',
    sportId: 'football',
    tag: 'Portal',
    premium: true,
  };
  await server.sendAs(sampleUsers.insider, 'POST', '/insider-items', post);
  await phone.page.clock.fastForward('01:01');
  await expect(phone.getControl('1 new post')).toBeVisible();
  await camera.capture('news-feed-new-posts');
  await phone.tap('Soccer');
  await camera.capture('news-feed-no-match');

  const { items } = await server.sendAs<InsiderItemPage>(
    sampleUsers.fan,
    'GET',
    '/insider-items?tag=recruiting',
  );
  await phone.relaunch(`/news/${items[0].id}`);
  await camera.capture('news-reader-locked');
  await camera.captureQueryStates('news-feed', sampleUsers.premium, '/insider', '/insider-items');
});

test('media and reader', async ({ phone, camera }) => {
  await phone.launch(sampleUsers.fan, '/media');
  await camera.capture('news-media-articles');
  await phone.tap(/Three matchups/);
  await camera.capture('news-reader');
  await phone.getText('The left side against the blitz').scrollIntoViewIfNeeded();
  await camera.capture('news-reader-body');
  await phone.tap('Back');

  await phone.tap('Photos', 'tab');
  await camera.capture('news-media-photos');
  await phone.tap('Video', 'tab');
  await camera.capture('news-media-video');
  await phone.tap(/Film room/);
  await camera.capture('news-video');
  await phone.tap('Back');

  await phone.tap('Podcasts', 'tab');
  await phone.tap(/^Play The Redcrest Report/);
  await camera.capture('news-media-podcasts');
  await phone.tap(/^Open The Redcrest Report/);
  await phone.tap('Skip forward 30 seconds');
  await camera.capture('news-podcast');
  await phone.tap('Back');
  await phone.tap('Back');
  await camera.capture('news-mini-player');
});

test('desk and composer', async ({ phone, camera }) => {
  await phone.launch(sampleUsers.insider, '/desk');
  await phone.tap(/^Manage The starting left tackle/);
  await phone.tap('Unpublish');
  await expect(phone.getText('Unpublish this?')).toBeVisible();
  await phone.tap('Unpublish');
  await expect(phone.getText('Unpublished')).toBeVisible();
  await camera.capture('news-desk');
  await phone.tap(/^Manage The Redcrest Report/);
  await phone.tap('Edit');
  await camera.capture('news-editor');
  await phone.tap('Close');

  await phone.tap('New post');
  await phone.tap('Publish');
  await camera.capture('news-composer-invalid');
  await phone.getControl('Use a photo').scrollIntoViewIfNeeded();
  await camera.capture('news-composer-cover');
});

test('query states', async ({ phone, server, camera }) => {
  const { fan, insider } = sampleUsers;
  const { items } = await server.sendAs<InsiderItemPage>(insider, 'GET', '/insider-desk');
  const { id } = items[0];
  await camera.captureQueryStates('news-reader', insider, `/news/${id}`, `/insider-items/${id}`);
  await camera.captureQueryStates('news-editor', insider, `/news/${id}/edit`, `/insider-items/${id}`);
  await camera.captureQueryStates('news-desk', insider, '/desk', '/insider-desk');
  await camera.captureQueryStates('news-articles', fan, '/media', '/insider-items');
  await camera.captureQueryStates('news-podcasts', fan, '/media', '/insider-items', () =>
    phone.tap('Podcasts', 'tab'),
  );
  await camera.captureQueryStates('news-videos', fan, '/media', '/insider-items', () =>
    phone.tap('Video', 'tab'),
  );
});

test.describe('empty database', () => {
  test.use({ hasSampleSeason: false });

  test('empty lists', async ({ phone, camera }) => {
    for (const path of ['insider', 'media', 'desk']) {
      await phone.launch({ handle: 'new_writer', role: 'insider' }, `/${path}`);
      await camera.capture(`news-${path}-empty`);
    }
  });
});
