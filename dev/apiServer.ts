import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_DIRECTORY = resolve(__dirname, '../server');
const BINARY_PATH = resolve(__dirname, '../build/dev-server');
const READY_LINE_PREFIX = 'API listening on ';

export interface ApiServer {
  url: string;
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

export function buildApiServer(): void {
  const { error, status } = spawnSync('go', ['build', '-tags', 'nomsgpack', '-o', BINARY_PATH, './dev'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  if (error) throw new Error('cannot run go: install Go and add it to PATH');
  if (status !== 0) throw new Error(`go build exited with status ${status}`);
}

/** Starts the built dev server. Resolves to null when it exits first, having printed the reason. */
export async function startApiServer(settings: Record<string, string> = {}): Promise<ApiServer | null> {
  const server = spawn(BINARY_PATH, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');

  async function stop(): Promise<void> {
    server.kill('SIGTERM');
    await exited;
  }

  for await (const line of createInterface({ input: server.stdout })) {
    if (line.startsWith(READY_LINE_PREFIX))
      return { url: line.slice(READY_LINE_PREFIX.length), exited, stop };
  }
  return null;
}
