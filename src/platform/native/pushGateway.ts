import type { ActivityTeam, PushGateway } from '../PushGateway';
import NativePushGateway from './specs/NativePushGateway';

/** The JSON form of the Swift type of the same name. */
interface GameActivityAttributes {
  gameId: string;
  homeTeam: ActivityTeam;
  awayTeam: ActivityTeam;
}

export const pushGateway: PushGateway = {
  getPermission() {
    return NativePushGateway.getPermission();
  },

  async registerDevice() {
    const isGranted = await NativePushGateway.requestPermission();
    if (!isGranted) return { deviceToken: null, pushToStartToken: null };
    return {
      deviceToken: await NativePushGateway.getDeviceToken(),
      pushToStartToken: await NativePushGateway.getPushToStartToken(),
    };
  },

  async cacheCrests(crestUrls) {
    // A failed download is not an error: the activity draws the team's monogram instead.
    await Promise.allSettled(crestUrls.map(crestUrl => NativePushGateway.cacheCrest(crestUrl)));
  },

  async startActivity(gameId, { homeTeam, awayTeam, state }) {
    await pushGateway.cacheCrests([homeTeam, awayTeam].flatMap(team => team.crestUrl ?? []));
    const attributes: GameActivityAttributes = { gameId, homeTeam, awayTeam };
    await NativePushGateway.startActivity(JSON.stringify(attributes), JSON.stringify(state));
  },

  updateActivity(token, state) {
    return NativePushGateway.updateActivity(token, JSON.stringify(state));
  },

  endActivity(token) {
    return NativePushGateway.endActivity(token);
  },

  subscribeToTokens(listener) {
    const subscription = NativePushGateway.onToken(({ token, gameId }) =>
      listener(gameId ? { kind: 'activity', gameId, token } : { kind: 'pushToStart', token }),
    );
    NativePushGateway.observeTokens();
    return () => subscription.remove();
  },

  subscribeToOpenedNotifications(listener) {
    const subscription = NativePushGateway.onNotificationOpened(listener);
    NativePushGateway.observeOpenedNotifications();
    return () => subscription.remove();
  },
};
