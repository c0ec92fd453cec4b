import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { applyOpacity, createThemedStyles, durations, radii, useTheme, type ColorToken } from '../../styles';

/** Grows from the left edge of its parent to `fraction` of its width. */
export function ProgressFill({ fraction, backgroundColor }: { fraction: number; backgroundColor: string }) {
  const percent = useSharedValue(0);
  useEffect(() => {
    percent.set(withTiming(Math.min(1, Math.max(0, fraction)) * 100, { duration: durations.long }));
  }, [fraction, percent]);
  const widthStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));
  return <Animated.View style={[useStyles().fill, { backgroundColor }, widthStyle]} />;
}

interface ProgressBarProps {
  fraction: number;
  /** What VoiceOver reads. */
  label: string;
  color?: ColorToken;
}

export function ProgressBar({ fraction, label, color = 'text' }: ProgressBarProps) {
  const { fills } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} style={useStyles().track}>
      <ProgressFill fraction={fraction} backgroundColor={fills[color]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 6,
    borderRadius: radii.round,
    backgroundColor: applyOpacity(colors.text, 0.14),
    overflow: 'hidden',
  },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0 },
}));
