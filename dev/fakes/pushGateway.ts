import type { PushGateway } from '../../src/platform';

export const fakePushGateway: PushGateway = {
  getPermission: async () => 'denied',
  registerDevice: async () => ({ deviceToken: null, pushToStartToken: null }),
  cacheCrests: async () => {},
  startActivity: async () => {},
  updateActivity: async () => {},
  endActivity: async () => {},
  subscribeToTokens: () => () => {},
  subscribeToOpenedNotifications: () => () => {},
};
