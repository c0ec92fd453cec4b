import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { durations } from '../../styles';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything tappable. It animates its own opacity and transform while pressed. */
export function Touchable({ role = 'button', style, ...props }: TouchableProps) {
  const pressProgress = useSharedValue(0);
  const pressedStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * 0.25,
    transform: [{ scale: 1 - pressProgress.get() * 0.025 }],
  }));
  return (
    <AnimatedPressable
      role={role}
      style={[style, pressedStyle]}
      onPressIn={() => pressProgress.set(1)}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: durations.short }))}
      {...props}
    />
  );
}
