import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const SHAKE_OFFSETS = [-9, 9, -7, 7, -3, 0];
const STEP_DURATION_MS = 50;

export interface ShakeHandle {
  startShake(): void;
}

interface ShakeViewProps {
  ref?: Ref<ShakeHandle>;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Shakes horizontally to signal a wrong or rejected guess. */
export function ShakeView({ ref, style, children }: ShakeViewProps) {
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useImperativeHandle(ref, () => ({
    startShake() {
      const steps = SHAKE_OFFSETS.map(target => withTiming(target, { duration: STEP_DURATION_MS }));
      offset.set(withSequence(...steps));
    },
  }));
  return <Animated.View style={[style, shakeStyle]}>{children}</Animated.View>;
}
