import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { fixedColors, useTheme } from '../../styles';

const PIECE_COUNT = 30;
const BURST_DURATION_MS = 1100;
/** Successive multiples of this angle spread evenly around a circle. */
const GOLDEN_ANGLE = 2.39996;

function Piece({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const { colors } = useTheme();
  const radius = 0.45 + 0.55 * Math.sqrt(index / PIECE_COUNT);
  const x = Math.cos(index * GOLDEN_ANGLE) * radius * 180;
  const y = Math.sin(index * GOLDEN_ANGLE) * radius * 52;
  const burstStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { translateX: x * progress.get() },
      { translateY: y * progress.get() },
      { rotate: `${index * 47 * progress.get()}deg` },
    ],
  }));
  const backgroundColor = [fixedColors.gold, colors.accent, fixedColors.silver][index % 3];
  return (
    <Animated.View style={[styles.piece, { backgroundColor, height: index % 2 ? 6 : 11 }, burstStyle]} />
  );
}

/** Bursts from the center of its parent. Under Reduce Motion the pieces appear in place. */
export function Confetti() {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  return (
    <View aria-hidden style={styles.container}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <Piece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: '50%', left: '50%', pointerEvents: 'none' },
  piece: { position: 'absolute', top: -4, width: 6, borderRadius: 2 },
});
