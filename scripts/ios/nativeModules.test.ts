import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { codegenConfig } from '../../package.json';
import { listFiles } from './paths';
import { createOutputDirectory, runReactNativeCli } from './reactNativeCli';

function generateSpecHeader(): string {
  const outputPath = createOutputDirectory();
  runReactNativeCli('codegen', { platform: 'ios', outputPath });
  const { name } = codegenConfig;
  return readFileSync(path.join(outputPath, `build/generated/ios/ReactCodegen/${name}/${name}.h`), 'utf8');
}

function readModuleFile(fileName: string): string {
  const [filePath] = listFiles(['Redcrest/Modules'], new RegExp(`/${fileName}$`));
  assert.ok(filePath, `${fileName} is not in ios/Redcrest/Modules`);
  return readFileSync(filePath, 'utf8');
}

/** Returns each instance method's selector with its types and parameter names, without whitespace. */
function listMethodSignatures(objcSource: string): string[] {
  return (objcSource.match(/^- \([^;{]+/gm) ?? []).map(signature => signature.replace(/\s/g, ''));
}

/** Returns the selectors that Swift infers for `@objc` methods whose first parameter has no label. */
function listSwiftSelectors(swiftSource: string): string[] {
  return [...swiftSource.matchAll(/@objc (?:static )?func (\w+)\(\s*_ \w+:([^{]*)/g)].map(
    ([, name, parameters = '']) => `${name}:${(parameters.match(/(?<=,\s+)\w+:/g) ?? []).join('')}`,
  );
}

function listServiceCalls(objcSource: string) {
  return [...objcSource.matchAll(/\[(\w+Service)(?:\.shared)? ([^\]^]+)/g)].map(
    ([, serviceName, message = '']) => ({
      serviceName,
      selector: (message.match(/\w+:/g) ?? []).join(''),
    }),
  );
}

const specHeader = generateSpecHeader();
const { modulesProvider } = codegenConfig.ios;

test('codegenConfig registers every generated spec', () => {
  assert.deepEqual(
    Object.keys(modulesProvider).sort(),
    specHeader.match(/(?<=@protocol )\w+(?=Spec )/g)?.sort(),
  );
});

for (const [moduleName, className] of Object.entries(modulesProvider)) {
  const source = readModuleFile(`${className}.mm`);

  test(`${className} implements every method of ${moduleName}Spec`, () => {
    const protocol = new RegExp(`@protocol ${moduleName}Spec .*?@end`, 's').exec(specHeader)?.[0];
    assert.ok(protocol, `codegen did not generate ${moduleName}Spec`);
    const implementedSignatures = listMethodSignatures(source);
    const missingSignatures = listMethodSignatures(protocol).filter(
      signature => !implementedSignatures.includes(signature),
    );
    assert.deepEqual(missingSignatures, []);
  });

  test(`${className} calls only selectors that Swift exports`, () => {
    const unresolvedCalls = listServiceCalls(source).filter(
      ({ serviceName, selector }) =>
        !listSwiftSelectors(readModuleFile(`${serviceName}.swift`)).includes(selector),
    );
    assert.deepEqual(unresolvedCalls, []);
  });
}
