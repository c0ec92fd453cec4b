import { resolve } from 'node:path';
import { buildApiServer, startApiServer } from '../../dev/apiServer';
import { buildScratchSettings } from './serverSettings';

async function startAndStopServer(settings: Record<string, string>): Promise<void> {
  const server = await startApiServer(settings);
  if (!server) throw new Error('the dev server did not start');
  await server.stop();
}

/** Builds the server and the preview, and loads the sample season into the database that each test copies. */
export default async function setUpBrowserTests(): Promise<() => Promise<void>> {
  const { build, preview } = await import('vite');
  const viteConfig = {
    configFile: resolve(__dirname, '../../dev/vite.config.mts'),
    logLevel: 'error' as const,
  };
  const { databaseName, settings } = buildScratchSettings();

  buildApiServer();
  await Promise.all([build(viteConfig), startAndStopServer({ ...settings, DROP_DATABASE_ON_EXIT: 'false' })]);
  const previewServer = await preview({ ...viteConfig, preview: { host: '127.0.0.1', port: 0 } });
  process.env.E2E_PREVIEW_URL = previewServer.resolvedUrls?.local[0];
  process.env.E2E_DATABASE_TEMPLATE = databaseName;

  return async function tearDownBrowserTests() {
    await previewServer.close();
    await startAndStopServer(settings);
  };
}
