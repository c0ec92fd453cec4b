import type { DeviceRegistration, NotificationPermission, PushGateway } from '../../src/platform';
import { createStore } from '../../src/utils/createStore';
import { createPreviewSetting, deniesPermissions } from '../previewSettings';
import {
  addActivity,
  createToken,
  listRunningActivities,
  openedPath,
  removeActivity,
  setActivityState,
  tokenListeners,
} from './lockScreen';

const MAX_LOGGED_CALL_COUNT = 20;

export const allowsLiveActivities = createPreviewSetting('allowsLiveActivities', true);
/** The latest calls, newest first. */
export const gatewayCalls = createStore<string[]>([]);
/** Null until the app has asked for permission. */
const issuedTokens = createPreviewSetting<DeviceRegistration | null>('pushTokens', null);

function logCall(methodName: keyof PushGateway, ...values: string[]): void {
  const call = `${methodName}(${values.join(', ')})`;
  gatewayCalls.setValue([call, ...gatewayCalls.getValue()].slice(0, MAX_LOGGED_CALL_COUNT));
}

function getPermission(): NotificationPermission {
  if (deniesPermissions.getValue()) return 'denied';
  return issuedTokens.getValue() ? 'granted' : 'undetermined';
}

/** Returns the tokens that the preview's settings allow. */
export function getRegistration(): DeviceRegistration {
  const tokens = issuedTokens.getValue();
  if (!tokens || deniesPermissions.getValue()) return { deviceToken: null, pushToStartToken: null };
  return allowsLiveActivities.getValue() ? tokens : { ...tokens, pushToStartToken: null };
}

export const fakePushGateway: PushGateway = {
  getPermission: async () => getPermission(),

  async registerDevice() {
    logCall('registerDevice');
    if (getPermission() === 'undetermined') {
      issuedTokens.setValue({ deviceToken: createToken(), pushToStartToken: createToken() });
    }
    return getRegistration();
  },

  async cacheCrests(crestUrls) {
    logCall('cacheCrests', ...crestUrls);
  },

  async startActivity(gameId, content) {
    logCall('startActivity', gameId);
    if (!listRunningActivities().some(activity => activity.gameId === gameId)) addActivity(gameId, content);
  },

  async updateActivity(token, state) {
    logCall('updateActivity', token);
    setActivityState(token, state);
  },

  async endActivity(token) {
    logCall('endActivity', token);
    removeActivity(token);
  },

  subscribeToTokens(listener) {
    tokenListeners.add(listener);
    listRunningActivities().forEach(({ gameId, token }) => listener({ kind: 'activity', gameId, token }));
    return () => tokenListeners.delete(listener);
  },

  subscribeToOpenedNotifications(listener) {
    function reportOpenedPath(): void {
      const path = openedPath.getValue();
      if (path === null) return;
      openedPath.setValue(null);
      listener(path);
    }
    reportOpenedPath();
    return openedPath.subscribe(reportOpenedPath);
  },
};
