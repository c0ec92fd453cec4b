import { expect, test } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { buildScratchSettings } from './support/serverSettings';

test.use({ viewport: { width: 1280, height: 900 } });

test('`npm run dev` serves a working preview and stops on Ctrl-C', async ({ page }) => {
  const settings = {
    ...buildScratchSettings().settings,
    DATABASE_TEMPLATE: process.env.E2E_DATABASE_TEMPLATE,
  };
  const command = spawn('npm', ['run', 'dev'], {
    env: { ...process.env, ...settings, PREVIEW_PORT: '0', NODE_ENV: 'development' },
    stdio: ['ignore', 'pipe', 'inherit'],
    detached: true,
  });
  const closed = once(command, 'close');
  let output = '';
  command.stdout.on('data', chunk => (output += chunk));
  const getUrls = () => output.match(/http:\/\/[\d.:]+/g) ?? [];

  try {
    await expect.poll(getUrls, { timeout: 60_000 }).toHaveLength(2);
    await page.goto(String(getUrls()[0]));
    await page.getByRole('button', { name: 'Fan with history' }).click({ timeout: 60_000 });
    await expect(page.getByRole('tab', { name: 'Arcade' })).toBeVisible({ timeout: 60_000 });
  } finally {
    // A terminal sends Ctrl-C to the whole process group.
    process.kill(-Number(command.pid), 'SIGINT');
    await closed;
  }

  for (const url of getUrls()) await expect(fetch(url)).rejects.toThrow();
});
