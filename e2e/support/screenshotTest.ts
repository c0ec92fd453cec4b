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
  /** Captures the skeleton that is on screen. */
  captureSkeleton(name: string): Promise<void>;
  /** Runs `submit`, captures the screen while its request to `apiPath` hangs, and again after that has failed. */
  captureSubmitStates(name: string, apiPath: RegExp, submit: () => Promise<void>): Promise<void>;
  /**
   * Captures the screen at `path` while the requests to `apiPath` hang, while they fail, and offline.
   * `openSection` goes on from `path` to a part that has no deep link.
   */
  captureQueryStates(
    name: string,
    user: TestUser,
    path: string,
    apiPath: string | RegExp,
    openSection?: () => Promise<void>,
  ): Promise<void>;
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

    async function captureSkeleton(name: string): Promise<void> {
      await expect(phone.getByLabel('Loading').first()).toBeVisible();
      await saveScreenshot(name);
    }

    /** Makes the requests to `apiPath` hang until `fail`, and fail until `restore`. */
    async function holdRequests(apiPath: string | RegExp) {
      const matchesApiPath = ({ origin, pathname }: URL) =>
        origin === server.url &&
        (typeof apiPath === 'string' ? pathname === apiPath : apiPath.test(pathname));
      let fail = () => {};
      const failure = new Promise<void>(resolveFailure => (fail = resolveFailure));
      await page.route(matchesApiPath, route => failure.then(() => route.abort()));
      return { fail, restore: () => page.unroute(matchesApiPath) };
    }

    async function captureSubmitStates(
      name: string,
      apiPath: RegExp,
      submit: () => Promise<void>,
    ): Promise<void> {
      const requests = await holdRequests(apiPath);
      await submit();
      await saveScreenshot(`${name}-busy`);

      requests.fail();
      await expect(phone.getText(/can't reach Redcrest/).first()).toBeVisible();
      await saveScreenshot(`${name}-failed`);
      await requests.restore();
    }

    async function captureQueryStates(
      name: string,
      user: TestUser,
      path: string,
      apiPath: string | RegExp,
      openSection?: () => Promise<void>,
    ): Promise<void> {
      const requests = await holdRequests(apiPath);
      await phone.launch(user, path);
      await openSection?.();
      await waitForNavigation();
      await captureSkeleton(`${name}-loading`);

      requests.fail();
      await expect(phone.getControl('Retry').first()).toBeVisible();
      await saveScreenshot(`${name}-error`);

      await requests.restore();
      await phone.relaunch(path);
      await openSection?.();
      await waitForNavigation();
      await expect(phone.getByLabel('Loading')).toHaveCount(0);
      await phone.setOffline(true);
      await saveScreenshot(`${name}-offline`);
      await phone.setOffline(false);
    }

    await provide({ capture, captureSkeleton, captureSubmitStates, captureQueryStates });
  },
});

export { expect, sampleUsers } from './test';
