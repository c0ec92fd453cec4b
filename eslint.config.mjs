import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

const devImports = { group: ['**/dev/**'], message: 'Stand-ins are arguments of the dev entry point.' };
const nativeImports = { group: ['**/platform/native/**'], message: 'Only index.js imports native adapters.' };
const screenImports = { group: ['**/screens/**'], message: 'Only navigation imports screens.' };
const apiImports = {
  regex: '/api/(?!inputRules$)',
  allowTypeImports: true,
  message: 'Only hooks call the API.',
};
const iconPackageRoot = {
  name: 'phosphor-react-native',
  allowTypeImports: true,
  message: 'Import each icon from phosphor-react-native/src/icons; the package root adds 5.6 MB.',
};
const unstyledPrimitives = {
  name: 'react-native',
  importNames: ['Text', 'Pressable', 'TouchableOpacity', 'Modal', 'Alert', 'ActionSheetIOS'],
  message: 'Use components/ui, or the dialogs of usePlatform().',
};

function restrictImports(files, paths, patterns) {
  return {
    files,
    ignores: ['**/*.test.*', 'src/testing/**'],
    rules: { 'no-restricted-imports': ['error', { paths: [iconPackageRoot, ...paths], patterns }] },
  };
}

export default defineConfig(
  { ignores: ['build', 'ios', 'server', 'screenshots', 'test-results', 'src/api/schema.ts'] },
  js.configs.recommended,
  tseslint.configs.strict,
  { files: ['{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['*.js'],
    languageOptions: {
      globals: {
        module: 'writable',
        require: 'readonly',
        process: 'readonly',
        __dirname: 'readonly',
        jest: 'readonly',
      },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(['src/**'], [], [devImports, nativeImports]),
  restrictImports(['src/hooks/**'], [], [devImports, nativeImports, screenImports]),
  restrictImports(['src/screens/**'], [unstyledPrimitives], [devImports, nativeImports, apiImports]),
  restrictImports(
    ['src/components/**'],
    [unstyledPrimitives],
    [devImports, nativeImports, screenImports, apiImports],
  ),
  restrictImports(['src/components/ui/**'], [], [devImports, nativeImports, screenImports, apiImports]),
);
