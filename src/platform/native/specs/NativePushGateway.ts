import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** `gameId` is absent for the push-to-start token. */
type NativeTokenUpdate = { token: string; gameId?: string };

/** Attributes and content states cross as JSON, so they decode as they do from an APNs payload. */
export interface Spec extends TurboModule {
  getPermission(): Promise<'undetermined' | 'granted' | 'denied'>;
  /** Prompts only while the permission is undetermined. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  getDeviceToken(): Promise<string>;
  /** Resolves to null when Live Activities are turned off in Settings. */
  getPushToStartToken(): Promise<string | null>;
  cacheCrest(crestUrl: string): Promise<void>;
  startActivity(attributesJson: string, stateJson: string): Promise<void>;
  updateActivity(token: string, stateJson: string): Promise<void>;
  endActivity(token: string): Promise<void>;
  /** Makes `onToken` emit the current tokens, then each rotation. */
  observeTokens(): void;
  /** Makes `onNotificationOpened` emit the path of the notification that launched the app, then later ones. */
  observeOpenedNotifications(): void;
  readonly onToken: CodegenTypes.EventEmitter<NativeTokenUpdate>;
  readonly onNotificationOpened: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativePushGateway');
