import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import ts from 'typescript';
import { rootDirectory } from './paths';
import { readActivityEnumCases, readActivityProperties } from './swiftSource';

const TYPESCRIPT_TYPES: Record<string, string> = {
  Bool: 'boolean',
  Int: 'number',
  Side: readActivityEnumCases('Side')
    .map(side => `'${side}'`)
    .join(' | '),
  Status: 'string',
  String: 'string',
  Team: 'ActivityTeam',
};

const TYPE_PAIRS = [
  ['ContentState', 'ActivityState', 'src/platform/PushGateway.ts'],
  ['Team', 'ActivityTeam', 'src/platform/PushGateway.ts'],
  ['GameActivityAttributes', 'GameActivityAttributes', 'src/platform/native/pushGateway.ts'],
] as const;

function readInterfaceProperties(filePath: string, interfaceName: string) {
  const source = readFileSync(path.join(rootDirectory, filePath), 'utf8');
  const sourceFile = ts.createSourceFile(filePath, source, ts.ScriptTarget.Latest);
  return sourceFile.statements
    .filter(ts.isInterfaceDeclaration)
    .find(declaration => declaration.name.text === interfaceName)
    ?.members.filter(ts.isPropertySignature)
    .map(property => ({
      name: property.name.getText(sourceFile),
      type: property.type?.getText(sourceFile),
      isOptional: property.questionToken !== undefined,
    }));
}

for (const [structName, interfaceName, filePath] of TYPE_PAIRS) {
  test(`Swift ${structName} matches TypeScript ${interfaceName}`, () => {
    const properties = readActivityProperties(structName).map(property => ({
      ...property,
      type: TYPESCRIPT_TYPES[property.type],
    }));
    assert.deepEqual(properties, readInterfaceProperties(filePath, interfaceName));
  });
}

test('Swift Status has every game status', () => {
  assert.deepEqual(readActivityEnumCases('Status'), ['scheduled', 'live', 'final', 'postponed', 'canceled']);
});
