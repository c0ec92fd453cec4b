import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MEASURE_INTERVAL_MS = 400;

/**
 * While `isEnabled`, calls `onOffScreen` when the center of the view with the returned ref has scrolled out of the window.
 * It polls, so that it works in any list without the list's cooperation.
 */
export function useOffScreenCallback(isEnabled: boolean, onOffScreen: () => void): RefObject<View | null> {
  const viewRef = useRef<View>(null);
  const frame = useSafeAreaFrame();
  const checkPosition = useEffectEvent((centerY: number) => {
    if (isEnabled && (centerY < frame.y || centerY > frame.y + frame.height)) onOffScreen();
  });

  useEffect(() => {
    if (!isEnabled) return;
    const interval = setInterval(
      () => viewRef.current?.measureInWindow((_x, y, _width, height) => checkPosition(y + height / 2)),
      MEASURE_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [isEnabled]);

  return viewRef;
}
