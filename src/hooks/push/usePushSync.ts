import { useDeviceSync } from './useDeviceRegistration';
import { useOpenedNotifications } from './useOpenedNotifications';
import { useTokenSync } from './useTokenSync';

/** Connects the signed-in session to push tokens and opened notifications. It never asks for permission. */
export function usePushSync(isSheetRoute: (name: string) => boolean): void {
  useDeviceSync();
  useTokenSync();
  useOpenedNotifications(isSheetRoute);
}
