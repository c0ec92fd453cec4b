export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface DeviceRegistration {
  /** The APNs token for alerts, or null when notification permission is denied. */
  deviceToken: string | null;
  /** The token that lets the server start a Live Activity, or null without device support or permission. */
  pushToStartToken: string | null;
}

/** The Live Activity's content state. The keys match the Swift struct and the server's APNs payload. */
export interface ActivityState {
  status: string;
  homeScore: number;
  awayScore: number;
  period?: string;
  clock?: string;
  down?: number;
  distance?: number;
  possession?: 'home' | 'away';
  broadcast?: string;
}

export interface ActivityTeam {
  name: string;
  abbreviation: string;
  color: string;
  crestUrl?: string;
  isUniversity: boolean;
}

/** What the system needs to draw a Live Activity before its first push. */
export interface ActivityContent {
  homeTeam: ActivityTeam;
  awayTeam: ActivityTeam;
  state: ActivityState;
}

export type PushTokenUpdate =
  { kind: 'pushToStart'; token: string } | { kind: 'activity'; gameId: string; token: string };

export interface PushGateway {
  getPermission(): Promise<NotificationPermission>;
  /** Asks for notification permission when it is undetermined. */
  registerDevice(): Promise<DeviceRegistration>;
  /** Downloads crest images to where the Live Activity, which has no network access, can read them. */
  cacheCrests(crestUrls: string[]): Promise<void>;
  /** Does nothing when the game already has an activity. Its token arrives through `subscribeToTokens`. */
  startActivity(gameId: string, content: ActivityContent): Promise<void>;
  updateActivity(token: string, state: ActivityState): Promise<void>;
  endActivity(token: string): Promise<void>;
  /** Reports the current tokens, then each rotation. Returns the unsubscribe function. */
  subscribeToTokens(listener: (update: PushTokenUpdate) => void): () => void;
  /** Reports the deep-link path of each opened notification, including the one that launched the app. */
  subscribeToOpenedNotifications(listener: (path: string) => void): () => void;
}
