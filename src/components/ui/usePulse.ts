import { useEffect } from 'react';
import {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';

const PULSE_DURATION_MS = 800;

/** Returns a style whose opacity swings between `minOpacity` and 1. Under Reduce Motion it rests at 1. */
export function usePulse(minOpacity: number) {
  const opacity = useSharedValue(1);
  const reducesMotion = useReducedMotion();
  const isPulsing = useIsScreenActive() && !reducesMotion;
  useEffect(() => {
    if (!isPulsing) return;
    opacity.set(minOpacity);
    opacity.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true));
    return () => cancelAnimation(opacity);
  }, [isPulsing, minOpacity, opacity]);
  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}
