import { resolve } from 'node:path';
import type { ThemeId } from '../../src/api/schema';
import { expect, test as browserTest } from './test';
import type { TestUser } from './TestServer';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../screenshots');
const ANIMATION_SETTLE_MS = 700;

export interface ScreenshotOptions {
  themeId: ThemeId;
  /** Approximates Dynamic Type. */
  textScale: number;
}

interface Camera {
  /** Waits for skeletons and animations to end, then saves `screenshots/<project>/<name>.png`. */
  capture(name: string): Promise<void>;
  /** Captures the screen at `path` while the requests to `apiPath` hang, while they fail, and offline. */
  captureQueryStates(name: string, user: TestUser, path: string, apiPath: string): Promise<void>;
}

/** Runs in the page. Scales each text element once. */
function scaleText(scale: number): void {
  const elements = [
    ...document.querySelectorAll<HTMLElement>('.phone :is([dir], input, textarea):not([data-scaled])'),
  ];
  const scalable = elements.filter(element => !element.closest('[aria-hidden], a[role=tab]'));
  const sizes = scalable
    .map(element => getComputedStyle(element))
    .map(({ fontSize, lineHeight }) => [fontSize, lineHeight]);
  scalable.forEach((element, index) => {
    const [fontSize, lineHeight] = sizes[index].map(size => `${parseFloat(size) * scale}px`);
    Object.assign(element.style, { fontSize, lineHeight });
    element.dataset.scaled = '';
  });
}

export const test = browserTest.extend<ScreenshotOptions & { camera: Camera }>({
  themeId: ['blackout', { option: true }],
  textScale: [1, { option: true }],

  async camera({ phone, server, themeId, textScale }, provide, testInfo) {
    const { page } = phone;
    // The theme is forced in the response, so that the screens of free fans can be seen in every theme too.
    if (themeId !== 'blackout') {
      await page.route(`${server.url}/me`, async route => {
        const response = await route.fetch();
        await route.fulfill(
          response.status() === 200
            ? { response, json: { ...(await response.json()), themeId } }
            : { response },
        );
      });
    }

    async function saveScreenshot(name: string): Promise<void> {
      if (textScale !== 1) await page.evaluate(scaleText, textScale);
      await page.waitForTimeout(ANIMATION_SETTLE_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${testInfo.project.name}/${name}.png`,
        style: '.panel-toggle { visibility: hidden }',
      });
    }

    async function waitForNavigation(): Promise<void> {
      await expect(phone.getControl(/./).or(phone.getControl(/./, 'tab')).first()).toBeVisible();
    }

    async function capture(name: string): Promise<void> {
      await waitForNavigation();
      await expect(phone.getByLabel('Loading')).toHaveCount(0);
      await saveScreenshot(name);
    }

    async function captureQueryStates(
      name: string,
      user: TestUser,
      path: string,
      apiPath: string,
    ): Promise<void> {
      const matchesApiPath = (url: URL) => url.origin === server.url && url.pathname === apiPath;
      let failRequests = () => {};
      const failure = new Promise<void>(resolveFailure => (failRequests = resolveFailure));
      await page.route(matchesApiPath, route => failure.then(() => route.abort()));
      await phone.launch(user, path);
      await waitForNavigation();
      await saveScreenshot(`${name}-loading`);

      failRequests();
      await expect(phone.getControl('Retry').first()).toBeVisible();
      await saveScreenshot(`${name}-error`);

      await page.unroute(matchesApiPath);
      await phone.relaunch(path);
      await waitForNavigation();
      await expect(phone.getByLabel('Loading')).toHaveCount(0);
      await phone.setOffline(true);
      await saveScreenshot(`${name}-offline`);
      await phone.setOffline(false);
    }

    await provide({ capture, captureQueryStates });
  },
});

export { expect, sampleUsers } from './test';
