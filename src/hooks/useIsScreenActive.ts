import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export function useIsInForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

/** True while this screen is on top and the app is in the foreground. Timers run only then. */
export function useIsScreenActive(): boolean {
  const isInForeground = useIsInForeground();
  return useIsFocused() && isInForeground;
}
