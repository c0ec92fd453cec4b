import { StatusBar, View } from 'react-native';
import type { Platform, SecureStorage } from '../platform';

export function createMemoryStorage(initialItems: Record<string, string> = {}): jest.Mocked<SecureStorage> {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: jest.fn(async key => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void items.set(key, value)),
    removeItem: jest.fn(async key => void items.delete(key)),
  };
}

/** Returns a platform of Jest mocks on which every request succeeds or is canceled. */
export function createTestPlatform(): Platform {
  const mockResult = <Value,>(value?: Value) => jest.fn().mockResolvedValue(value);
  const mockSubscription = () => jest.fn(() => () => {});
  return {
    apiBaseUrl: 'http://localhost',
    appIcon: { getIconId: mockResult('classic'), setIconId: mockResult() },
    appleSignIn: { requestCredential: mockResult(null) },
    billing: {
      getProducts: mockResult([]),
      purchase: mockResult({ status: 'canceled' }),
      restore: mockResult(null),
      entitlement: mockResult(null),
      finishTransaction: mockResult(),
      subscribeToTransactions: mockSubscription(),
    },
    connectivity: { subscribe: mockSubscription() },
    dialogs: { confirm: mockResult(true), showActionSheet: jest.fn() },
    mediaLibrary: {
      pickMedia: mockResult([]),
      createUploadBody: mockResult(new FormData()),
      saveToCameraRoll: mockResult('saved'),
    },
    pushGateway: {
      getPermission: mockResult('undetermined'),
      registerDevice: mockResult({ deviceToken: null, pushToStartToken: null }),
      cacheCrests: mockResult(),
      startActivity: mockResult(),
      updateActivity: mockResult(),
      endActivity: mockResult(),
      subscribeToTokens: mockSubscription(),
      subscribeToOpenedNotifications: mockSubscription(),
    },
    secureStorage: createMemoryStorage(),
    hideSplashScreen: jest.fn(),
    openSettings: mockResult(),
    setColorScheme: jest.fn(),
    shareText: mockResult(),
    triggerHaptic: jest.fn(),
    DatePicker: props => <View accessible {...props} />,
    LinearGradient: ({ style, children }) => <View style={style}>{children}</View>,
    StatusBar,
  };
}
