import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { rootDirectory } from './paths';
import { readActivityProperties } from './swiftSource';

const goSource = readFileSync(path.join(rootDirectory, 'server/internal/follow/activity_payload.go'), 'utf8');

const SWIFT_TYPES: Record<string, string> = {
  activityTeam: 'Team',
  'apitypes.GameSide': 'Side',
  'apitypes.GameStatus': 'Status',
  bool: 'Bool',
  int: 'Int',
  string: 'String',
};

const STRUCT_PAIRS = [
  ['ContentState', 'contentState'],
  ['Team', 'activityTeam'],
  ['GameActivityAttributes', 'activityAttributes'],
] as const;

function readJsonFields(structName: string) {
  const body = new RegExp(`^type ${structName} struct \\{([^}]+)\\}`, 'm').exec(goSource)?.[1];
  assert.ok(body, `activity_payload.go does not declare struct ${structName}`);
  return body
    .trim()
    .split('\n')
    .map(line => {
      const [, goType, name, omitEmpty] =
        /^\s*\w+\s+\*?([\w.]+)\s+`json:"(\w+)(,omitempty)?"`$/.exec(line) ?? [];
      assert.ok(goType, `"${line}" is not a field with a JSON tag`);
      return { name, type: SWIFT_TYPES[goType], isOptional: omitEmpty !== undefined };
    });
}

for (const [swiftName, goName] of STRUCT_PAIRS) {
  test(`the JSON keys of Go ${goName} match Swift ${swiftName}`, () => {
    assert.deepEqual(readJsonFields(goName), readActivityProperties(swiftName));
  });
}

test('the attributes-type of a start push is the name of the Swift struct', () => {
  assert.match(goSource, /attributesTypeName\s+= "GameActivityAttributes"/);
});
