import { longPressControl, pickSampleFiles } from './support/media';
import type { Phone } from './support/Phone';
import { expect, sampleUsers, test } from './support/test';

const NEWEST_PHOTO = /^Photo by sec114_sam/;
const CENTER = { x: 196, y: 400 };

async function swipePhoto(phone: Phone, distanceX: number, distanceY: number): Promise<void> {
  const { mouse } = phone.page;
  await phone.getByLabel(/^Full-size photo/).hover();
  await mouse.move(CENTER.x, CENTER.y);
  await mouse.down();
  await mouse.move(CENTER.x + distanceX, CENTER.y + distanceY, { steps: 20 });
  await mouse.up();
}

test.beforeEach(({ phone }) => phone.launch(sampleUsers.fan, '/fan-photos'));

test('acceptance 12: saving a fan photo without permission shows an error notice with a settings link', async ({
  phone,
}) => {
  await phone.denyPermissions();
  await phone.tap(NEWEST_PHOTO);
  await phone.tap('Save');

  await expect(phone.getText(/^Couldn't save\. Allow Redcrest/)).toBeVisible();
  await phone.tap('Open Settings');
  await expect(phone.getText(/opens Redcrest's page in Settings/)).toBeVisible();
});

test('a long press saves a photo to the camera roll', async ({ phone }) => {
  await longPressControl(phone, NEWEST_PHOTO);
  const download = phone.page.waitForEvent('download');
  await phone.tap('Save to camera roll');

  await expect(phone.getText('Saved to your camera roll')).toBeVisible();
  expect((await download).suggestedFilename()).toBe('redcrest-photo.jpg');
});

test('the viewer pages with a sideways swipe and closes with a downward one', async ({ phone }) => {
  await phone.tap(NEWEST_PHOTO);

  await swipePhoto(phone, -180, 0);
  await expect(phone.getText(/^Lot C is up/)).toBeVisible();

  await swipePhoto(phone, 0, 250);
  await expect(phone.getControl('Add photo')).toBeVisible();
});

test('a pinch zooms the photo', async ({ phone }) => {
  await phone.tap(NEWEST_PHOTO);
  const image = phone
    .getByLabel(/^Full-size photo/)
    .locator('img')
    .first();
  await image.waitFor();

  const session = await phone.page.context().newCDPSession(phone.page);
  for (let radius = 30; radius <= 180; radius += 10) {
    const touchPoints = [-radius, radius].map(offset => ({ x: CENTER.x + offset, y: CENTER.y }));
    await session.send('Input.dispatchTouchEvent', {
      type: radius === 30 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(async () => (await image.boundingBox())?.width).toBeGreaterThan(800);
});

test('a fan shares a photo after a failed upload', async ({ phone, server }) => {
  await phone.page.route(`${server.url}/media`, route => route.abort(), { times: 1 });
  await phone.tap('Add photo');
  await phone.getByLabel('Caption').fill('Homecoming');
  await pickSampleFiles(phone, 'Choose a photo', 'band.jpg');
  await phone.tap('Retry');
  await phone.tap('Share photo');

  await expect(phone.getControl('Photo by cardinal_casey: Homecoming').locator('img')).toHaveJSProperty(
    'naturalWidth',
    768,
  );
});

test('a fan deletes their own photo', async ({ phone }) => {
  await phone.tap(/^Photo by cardinal_casey/);
  await phone.tap('Photo options');
  await phone.tap('Delete photo');
  await phone.tap('Delete');

  await expect(phone.getControl('Add photo')).toBeVisible();
  await expect(phone.getControl(/^Photo by cardinal_casey/)).toHaveCount(0);
});
