import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { rootDirectory } from './paths';
import { createOutputDirectory, runReactNativeCli } from './reactNativeCli';

const MAX_BYTECODE_MEGABYTES = 6;

const hermescPath = path.join(
  rootDirectory,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin/hermesc' : 'linux64-bin/hermesc',
);

test(`the release bundle compiles to at most ${MAX_BYTECODE_MEGABYTES} MB of Hermes bytecode`, context => {
  const outputDirectory = createOutputDirectory();
  const bundlePath = path.join(outputDirectory, 'main.jsbundle');
  const bytecodePath = path.join(outputDirectory, 'main.hbc');

  // These options equal those of the Xcode build phase in the Release configuration.
  runReactNativeCli('bundle', {
    platform: 'ios',
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
  });
  execFileSync(hermescPath, [
    '-emit-binary',
    '-O',
    '-output-source-map',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  const megabytes = statSync(bytecodePath).size / 1_000_000;
  context.diagnostic(`Hermes bytecode: ${megabytes.toFixed(2)} MB`);
  assert.ok(
    megabytes <= MAX_BYTECODE_MEGABYTES,
    `bytecode size ${megabytes} MB exceeds ${MAX_BYTECODE_MEGABYTES} MB`,
  );
});
