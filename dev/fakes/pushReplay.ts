import type { ActivityState, ActivityTeam, DeviceRegistration } from '../../src/platform';
import { SECOND_MS } from '../../src/utils/time';
import { createPreviewSetting } from '../previewSettings';
import { addActivity, addAlert, removeActivity, setActivityState } from './lockScreen';

type ActivityEvent = { timestamp: number; 'content-state': ActivityState } & (
  | { event: 'start'; attributes: { gameId: string; homeTeam: ActivityTeam; awayTeam: ActivityTeam } }
  | { event: 'update' }
  | { event: 'end'; 'dismissal-date': number }
);

/** An item of `pushNotifications` in GET /dev/outbox. */
export type CapturedPush = { token: string } & (
  | {
      pushType: 'alert';
      collapseKey: string;
      payload: { aps: { alert: { title: string; body: string } }; path: string };
    }
  | { pushType: 'liveactivity'; payload: { aps: ActivityEvent } }
);

const replayedPushCount = createPreviewSetting('replayedPushCount', 0);

function replayPush(push: CapturedPush, { deviceToken, pushToStartToken }: DeviceRegistration): void {
  if (push.pushType === 'alert') {
    const { collapseKey, payload } = push;
    if (push.token === deviceToken) addAlert({ ...payload.aps.alert, collapseKey, path: payload.path });
    return;
  }
  const { aps } = push.payload;
  const state = aps['content-state'];
  if (aps.event === 'start') {
    if (push.token === pushToStartToken) addActivity(aps.attributes.gameId, { ...aps.attributes, state });
  } else if (aps.event === 'update') {
    setActivityState(push.token, state);
  } else if (aps['dismissal-date'] > aps.timestamp) {
    setActivityState(push.token, state, aps['dismissal-date'] * SECOND_MS);
  } else {
    removeActivity(push.token);
  }
}

/** Applies the new pushes that are addressed to this device, as iOS would. */
export function replayPushes(pushes: CapturedPush[], registration: DeviceRegistration): void {
  // A restarted server has a shorter outbox.
  const startIndex = pushes.length < replayedPushCount.getValue() ? 0 : replayedPushCount.getValue();
  replayedPushCount.setValue(pushes.length);
  pushes.slice(startIndex).forEach(push => replayPush(push, registration));
}
