import { resolve } from 'node:path';
import { buildApiServer, startApiServer } from './apiServer';

const previewPort = Number(process.env.PREVIEW_PORT ?? 5173);

/** Runs the API and the preview until either stops. Returns the exit code. */
async function runDevServers(): Promise<number> {
  console.log('Starting. The first run builds the server and loads the sample season: allow a few minutes.');
  buildApiServer();
  const api = await startApiServer();
  if (!api) return 1;

  try {
    process.env.VITE_API_BASE_URL = api.url;
    const { createServer } = await import('vite');
    const preview = await createServer({
      configFile: resolve(__dirname, 'vite.config.mts'),
      logLevel: 'warn',
      server: { host: '127.0.0.1', port: previewPort, strictPort: true },
    });
    await preview.listen().catch(() => {
      throw new Error(`port ${previewPort} is not available: set PREVIEW_PORT to a free one`);
    });
    console.log(
      `\nRedcrest is running at ${preview.resolvedUrls?.local[0]} (API: ${api.url}). Ctrl-C stops it.`,
    );

    const stopRequested = new Promise<number>(resolveExitCode => {
      process.on('SIGINT', () => resolveExitCode(0));
      process.on('SIGTERM', () => resolveExitCode(0));
    });
    return await Promise.race([stopRequested, api.exited.then(() => 1)]);
  } finally {
    await api.stop();
  }
}

runDevServers().then(process.exit, (error: Error) => {
  console.error(error.message);
  process.exit(1);
});
