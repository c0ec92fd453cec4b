import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';
import type { ScreenshotOptions } from './support/screenshotTest';

const largePhone = { width: 393, height: 852 };
const smallPhone = { width: 375, height: 667 };

export default defineConfig<ScreenshotOptions>({
  ...baseConfig,
  testMatch: 'screenshots/*.ts',
  timeout: 300_000,
  projects: [
    { name: 'blackout', use: { themeId: 'blackout', viewport: largePhone } },
    { name: 'blackout-small', use: { themeId: 'blackout', viewport: smallPhone } },
    { name: 'whiteout', use: { themeId: 'whiteout', viewport: largePhone } },
    { name: 'whiteout-small', use: { themeId: 'whiteout', viewport: smallPhone } },
    { name: 'midnight', use: { themeId: 'midnight', viewport: largePhone } },
    { name: 'vintage-large-text', use: { themeId: 'vintage', viewport: largePhone, textScale: 1.3 } },
  ],
});
