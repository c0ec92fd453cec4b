import type { ActivityContent, ActivityState, PushTokenUpdate } from '../../src/platform';
import { createPreviewSetting } from '../previewSettings';

const MAX_ALERT_COUNT = 6;

export interface Activity extends ActivityContent {
  gameId: string;
  token: string;
  /** Set on an activity that has ended but stays on screen until then. */
  dismissalTimeMs?: number;
}

export interface Alert {
  collapseKey: string;
  title: string;
  body: string;
  path: string;
}

export const activities = createPreviewSetting<Activity[]>('activities', []);
export const alerts = createPreviewSetting<Alert[]>('alerts', []);
/** The path of an opened alert, until the app takes it. */
export const openedPath = createPreviewSetting<string | null>('openedPath', null);
export const tokenListeners = new Set<(update: PushTokenUpdate) => void>();

export function createToken(): string {
  return crypto.randomUUID().replace(/-/g, '');
}

export function listRunningActivities(): Activity[] {
  return activities.getValue().filter(activity => activity.dismissalTimeMs === undefined);
}

export function addActivity(gameId: string, content: ActivityContent): void {
  const token = createToken();
  activities.setValue([{ ...content, gameId, token }, ...activities.getValue()]);
  tokenListeners.forEach(listener => listener({ kind: 'activity', gameId, token }));
}

export function setActivityState(token: string, state: ActivityState, dismissalTimeMs?: number): void {
  activities.setValue(
    activities
      .getValue()
      .map(activity => (activity.token === token ? { ...activity, state, dismissalTimeMs } : activity)),
  );
}

export function removeActivity(token: string): void {
  activities.setValue(activities.getValue().filter(activity => activity.token !== token));
}

function listOtherAlerts({ collapseKey }: Alert): Alert[] {
  return alerts.getValue().filter(alert => alert.collapseKey !== collapseKey);
}

export function addAlert(alert: Alert): void {
  alerts.setValue([alert, ...listOtherAlerts(alert)].slice(0, MAX_ALERT_COUNT));
}

export function openAlert(alert: Alert): void {
  alerts.setValue(listOtherAlerts(alert));
  openedPath.setValue(alert.path);
}
