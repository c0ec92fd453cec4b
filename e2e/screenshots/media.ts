import type { FanPhotoPage } from '../../src/api/schema';
import { longPressControl, pickSampleFiles } from '../support/media';
import { sampleUsers, test } from '../support/screenshotTest';

test('fan photos', async ({ phone, server, camera }) => {
  await camera.captureQueryStates('media-gallery', sampleUsers.fan, '/fan-photos', '/fan-photos');
  await camera.capture('media-gallery');
  await longPressControl(phone, /^Photo by tailgate_ty/);
  await camera.capture('media-gallery-menu');
  await phone.tap('Cancel');

  await phone.tap(/^Photo by tailgate_ty/);
  await camera.capture('media-viewer');
  await phone.denyPermissions();
  await phone.tap('Save');
  await camera.capture('media-viewer-denied');
  await phone.relaunch('/fan-photos/removed');
  await camera.capture('media-viewer-missing');

  const { items } = await server.sendAs<FanPhotoPage>(sampleUsers.fan, 'GET', '/fan-photos');
  await camera.captureQueryStates(
    'media-viewer',
    sampleUsers.fan,
    `/fan-photos/${items[0].id}`,
    '/fan-photos',
  );
});

test('adding a photo', async ({ phone, server, camera }) => {
  await phone.page.route(`${server.url}/fan-photos`, async route =>
    route.fulfill({ response: await route.fetch(), json: { items: [] } }),
  );
  await phone.launch(sampleUsers.fan, '/fan-photos');
  await camera.capture('media-gallery-empty');
  await phone.tap('Add photo');
  await camera.capture('media-add');

  let failUpload = () => {};
  const failure = new Promise<void>(resolve => (failUpload = resolve));
  await phone.page.route(`${server.url}/media`, route => failure.then(() => route.abort()), { times: 1 });
  await phone.getByLabel('Caption').fill('Champions, at last.');
  await pickSampleFiles(phone, 'Choose a photo', 'confetti.jpg');
  await camera.capture('media-add-uploading');
  failUpload();
  await camera.capture('media-add-failed');
  await phone.tap('Retry');
  await camera.capture('media-add-ready');
});
