import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import ts from 'typescript';

const SOURCE_DIRECTORY = join(__dirname, '..');
const WORKLET_HOOKS =
  /^use(Animated(Style|Props|Reaction|ScrollHandler)|DerivedValue|FrameCallback|\w+Gesture)$|^with(Timing|Spring|Decay|Repeat)$/;
const UI_THREAD_FUNCTIONS =
  /^(with[A-Z]\w+|interpolate\w*|clamp|cancelAnimation|scheduleOnRN|Number|String)$/;

const sourceFiles = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter(path => /\.tsx?$/.test(path))
  .map(path => ({ path, code: readFileSync(join(SOURCE_DIRECTORY, path), 'utf8') }));

/** Lists the plain functions that worklets call. On the phone such a call throws on the UI thread. */
function findPlainCallsInWorklets(code: string): string[] {
  const workletNames = new Set<string>();
  const calledNames: string[] = [];

  function visitNode(node: ts.Node, isInHookArgument: boolean, isInWorklet: boolean): void {
    const calleeName =
      ts.isCallExpression(node) && ts.isIdentifier(node.expression) ? node.expression.text : '';
    if (isInWorklet && calleeName) calledNames.push(calleeName);
    const isFunction = ts.isFunctionLike(node) && 'body' in node;
    const hasDirective = isFunction && /^\{\s*'worklet'/.test(node.body?.getText() ?? '');
    if (hasDirective) workletNames.add(ts.getNameOfDeclaration(node)?.getText() ?? '');
    const startsWorklet = hasDirective || (isFunction && isInHookArgument);
    node.forEachChild(child =>
      visitNode(child, isInHookArgument || WORKLET_HOOKS.test(calleeName), isInWorklet || startsWorklet),
    );
  }

  visitNode(ts.createSourceFile('source.tsx', code, ts.ScriptTarget.Latest, true), false, false);
  return calledNames.filter(name => !workletNames.has(name) && !UI_THREAD_FUNCTIONS.test(name));
}

test('the worklet check reports a plain function', () => {
  expect(findPlainCallsInWorklets('useAnimatedStyle(() => ({ width: getWidth() }))')).toEqual(['getWidth']);
});

test('worklets call only other worklets', () => {
  const violations = sourceFiles
    .filter(({ code }) => /from 'react-native-(reanimated|gesture-handler)'/.test(code))
    .flatMap(({ path, code }) => findPlainCallsInWorklets(code).map(name => `${path}: ${name}`));

  expect(violations).toEqual([]);
});

test('every screen has the phone tests', () => {
  const testCode = sourceFiles
    .flatMap(({ path, code }) => (path.endsWith('.test.tsx') ? [code] : []))
    .join('\n');
  const screenNames = sourceFiles.flatMap(({ path }) =>
    /^screens\/.*Screen\.tsx$/.test(path) ? [basename(path, '.tsx')] : [],
  );

  expect(screenNames.filter(name => !new RegExp(`testOnPhone\\(\\s*${name}\\b`).test(testCode))).toEqual([]);
});
