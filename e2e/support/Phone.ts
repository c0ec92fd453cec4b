import type { Locator, Page } from '@playwright/test';
import type { TestServer, TestUser } from './TestServer';

type Role = Parameters<Page['getByRole']>[0];

/** The app in one browser page. Its locators match only what is visible inside the phone, and match strings exactly. */
export class Phone {
  readonly consoleErrors: string[] = [];
  private readonly screen: Locator;

  constructor(
    readonly page: Page,
    readonly server: TestServer,
  ) {
    this.screen = page.locator('main.phone');
    page.on('pageerror', error => this.consoleErrors.push(error.stack ?? error.message));
    page.on('console', message => {
      // Chromium logs each refused or failed request, which tests cause on purpose.
      const isRequestFailure = /^(Failed to load resource|WebSocket connection to)/.test(message.text());
      if (['error', 'warning'].includes(message.type()) && !isRequestFailure)
        this.consoleErrors.push(message.text());
    });
  }

  /** Starts the app with empty storage at a deep link, signed in as `user` unless that is null. */
  async launch(user: TestUser | null, path = '/'): Promise<void> {
    const tokens = user && (await this.server.issueTokens(user));
    const blankUrl = new URL('/blank', process.env.E2E_PREVIEW_URL).href;
    await this.page.route(blankUrl, route => route.fulfill({ contentType: 'text/html', body: '' }), {
      times: 1,
    });
    await this.page.goto(blankUrl);
    await this.page.evaluate(
      ({ apiBaseUrl, refreshToken }) => {
        localStorage.clear();
        sessionStorage.setItem('preview.apiBaseUrl', JSON.stringify(apiBaseUrl));
        if (refreshToken) localStorage.setItem('keychain.refreshToken', refreshToken);
      },
      { apiBaseUrl: this.server.url, refreshToken: tokens?.refreshToken },
    );
    await this.relaunch(path);
  }

  /** Restarts the app at a deep link, keeping its session and caches. */
  async relaunch(path: string): Promise<void> {
    await this.page.goto(new URL(path, process.env.E2E_PREVIEW_URL).href);
  }

  getText(text: string | RegExp): Locator {
    return this.screen.getByText(text, { exact: true }).filter({ visible: true });
  }

  getByLabel(label: string | RegExp): Locator {
    return this.screen.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  getControl(name: string | RegExp, role: Role = 'button'): Locator {
    return this.screen.getByRole(role, { name, exact: true }).filter({ visible: true });
  }

  /** Taps the last match, which is the one on top when a sheet or dialog is open. */
  async tap(name: string | RegExp, role: Role = 'button'): Promise<void> {
    await this.getControl(name, role).last().click();
  }

  /** Opens the dev controls, passes them to `operate`, and closes them. */
  async useDevControls(operate: (panel: Locator) => Promise<unknown>): Promise<void> {
    await this.page.locator('.panel-toggle').click();
    await operate(this.page.locator('.panel'));
    await this.page.locator('.panel-toggle').click();
  }

  /** Changes the reported connectivity, which lasts across a relaunch, and blocks the API while offline. */
  async setOffline(isOffline: boolean): Promise<void> {
    const apiUrls = `${this.server.url}/**`;
    if (!isOffline) await this.page.unroute(apiUrls);
    await this.useDevControls(panel => panel.getByLabel('Offline').setChecked(isOffline));
    if (isOffline) await this.page.route(apiUrls, route => route.abort());
  }

  async denyPermissions(): Promise<void> {
    await this.useDevControls(panel => panel.getByLabel('Deny permissions').check());
  }
}
