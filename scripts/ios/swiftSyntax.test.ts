import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { listFiles } from './paths';
import { findSyntaxErrorLines } from './swiftSource';

test('the parser reports a missing parenthesis', () => {
  assert.deepEqual(findSyntaxErrorLines('func start(gameId: String {}'), [1]);
});

for (const filePath of listFiles(['Redcrest', 'GameActivity', 'Shared'], /\.swift$/)) {
  test(`${path.basename(filePath)} has valid syntax`, () => {
    assert.deepEqual(findSyntaxErrorLines(readFileSync(filePath, 'utf8')), []);
  });
}
