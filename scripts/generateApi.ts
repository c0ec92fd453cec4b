import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import openapiTypeScript, { astToString } from 'openapi-typescript';
import { parse, stringify } from 'yaml';

const SOURCE_DIRECTORY = 'server/openapi';
const BASE_FILE_NAME = 'base.yaml';
const GENERATED_NOTICE = `Generated from ${SOURCE_DIRECTORY}/ by \`npm run generate\`. Do not edit.`;
const RULE_KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum', 'minItems', 'maxItems', 'pattern'];

interface Schema {
  $ref?: string;
  enum?: string[];
  items?: Schema;
  properties?: Record<string, Schema>;
}

interface Operation {
  tags?: string[];
  responses: Record<string, unknown>;
}

interface ApiDocument {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, Schema> };
  'x-problem-codes'?: string[];
}

function readDocument(fileName: string): ApiDocument {
  return parse(readFileSync(`${SOURCE_DIRECTORY}/${fileName}`, 'utf8'));
}

function addUnique<Value>(target: Record<string, Value>, key: string, value: Value, fileName: string): void {
  if (key in target) throw new Error(`${fileName}: ${key} is already defined in another file`);
  target[key] = value;
}

/** Merges one file per tag into the base document, and gives every operation the problem response. */
function bundleDocument(): ApiDocument {
  const bundle = readDocument(BASE_FILE_NAME);
  const problemCodes = new Set(bundle.components.schemas.ProblemCode?.enum);
  for (const fileName of readdirSync(SOURCE_DIRECTORY).sort()) {
    if (fileName === BASE_FILE_NAME) continue;
    const part = readDocument(fileName);
    for (const [path, operations] of Object.entries(part.paths)) {
      for (const [method, operation] of Object.entries(operations)) {
        operation.tags = [basename(fileName, '.yaml')];
        operation.responses.default = { $ref: '#/components/responses/ProblemResponse' };
        addUnique((bundle.paths[path] ??= {}), method, operation, `${fileName} ${path}`);
      }
    }
    for (const [name, schema] of Object.entries(part.components.schemas)) {
      addUnique(bundle.components.schemas, name, schema, fileName);
    }
    part['x-problem-codes']?.forEach(code => problemCodes.add(code));
  }
  bundle.components.schemas.ProblemCode = {
    ...bundle.components.schemas.ProblemCode,
    enum: [...problemCodes].sort(),
  };
  return bundle;
}

/** Collects the bounds of each property of the schemas named `...Input`, for the app's forms. */
function collectInputRules(schemas: Record<string, Schema>): object {
  function getRules(schema: Schema): object {
    const resolved = (schema.$ref && schemas[basename(schema.$ref)]) || schema;
    const rules = Object.fromEntries(Object.entries(resolved).filter(([key]) => RULE_KEYWORDS.includes(key)));
    return resolved.items ? { ...rules, items: getRules(resolved.items) } : rules;
  }
  return Object.fromEntries(
    Object.entries(schemas)
      .filter(([name]) => name.endsWith('Input'))
      .map(([name, { properties = {} }]) => [
        name,
        Object.fromEntries(Object.entries(properties).map(([key, schema]) => [key, getRules(schema)])),
      ]),
  );
}

async function generateApi(): Promise<void> {
  const bundle = bundleDocument();
  const bundleText = stringify(bundle, { lineWidth: 0, aliasDuplicateObjects: false });
  const types = astToString(
    await openapiTypeScript(bundleText, {
      defaultNonNullable: false,
      rootTypes: true,
      rootTypesNoSchemaPrefix: true,
    }),
  );
  const inputRules = JSON.stringify(collectInputRules(bundle.components.schemas), null, 2);
  const schemaHash = createHash('sha256').update(bundleText).digest('hex').slice(0, 16);

  writeFileSync('server/openapi.yaml', `# ${GENERATED_NOTICE}\n${bundleText}`);
  writeFileSync(
    'src/api/schema.ts',
    `// ${GENERATED_NOTICE}\n${types}export const schemaHash = '${schemaHash}';\n`,
  );
  writeFileSync(
    'src/api/inputRules.ts',
    `// ${GENERATED_NOTICE}\nexport const inputRules = ${inputRules} as const;\n`,
  );
  execFileSync('go', ['-C', 'server', 'generate', '.'], { stdio: 'inherit' });
}

void generateApi();
