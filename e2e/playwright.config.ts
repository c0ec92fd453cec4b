import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

function findChromium(): string {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  // The headless shell comes first because it needs far less CPU per page.
  const candidates = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'].flatMap(
    name => directories.map(directory => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  return executablePath;
}

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/globalSetup.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 393, height: 852 },
    timezoneId: process.env.TZ ?? 'America/New_York',
    locale: 'en-US',
    // Endless animations, such as the live pulse, keep a core busy without a GPU.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--font-render-hinting=none'] },
  },
});
