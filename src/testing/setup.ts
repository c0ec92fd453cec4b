import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { format } from 'node:util';
import { currentToast } from '../services/toast';
import { TEST_TIME } from './fixtures';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

// Node has these APIs and Hermes does not, so code that uses one fails here as it would on the phone.
const missingInHermes: [object, string[]][] = [
  [Intl, ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [globalThis, ['crypto', 'structuredClone']],
];
missingInHermes.forEach(([owner, names]) => names.forEach(name => Reflect.deleteProperty(owner, name)));

let consoleMessages: string[] = [];

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(TEST_TIME) });
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  currentToast.setValue(null);
  await AsyncStorage.clear();
  consoleMessages = [];
  for (const level of ['error', 'warn'] as const) {
    jest.spyOn(console, level).mockImplementation((...parts) => consoleMessages.push(format(...parts)));
  }
});

afterEach(() => {
  if (consoleMessages.length > 0)
    throw new Error(`The test logged errors or warnings:\n${consoleMessages.join('\n')}`);
});
