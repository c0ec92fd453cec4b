import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { rootDirectory } from './paths';

/** Creates a directory that is deleted after the tests of the calling file. */
export function createOutputDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'redcrest-ios-'));
  after(() => rmSync(directory, { recursive: true }));
  return directory;
}

export function runReactNativeCli(command: string, options: Record<string, string>): void {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  execFileSync('npx', ['react-native', command, ...flags], {
    cwd: rootDirectory,
    stdio: 'pipe',
    encoding: 'utf8',
  });
}
