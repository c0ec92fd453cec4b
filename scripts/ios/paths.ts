import { readdirSync } from 'node:fs';
import path from 'node:path';

export const rootDirectory = path.resolve(__dirname, '../..');
export const iosDirectory = path.join(rootDirectory, 'ios');

/** Returns the sorted absolute paths that match `pattern` under `directories`, which are relative to ios/. */
export function listFiles(directories: string[], pattern: RegExp): string[] {
  return directories
    .map(directory => path.join(iosDirectory, directory))
    .flatMap(directory =>
      readdirSync(directory, { recursive: true, encoding: 'utf8' }).map(entry => path.join(directory, entry)),
    )
    .filter(filePath => pattern.test(filePath))
    .sort();
}
