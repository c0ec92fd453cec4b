import { useEffect } from 'react';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { durations } from '../../styles';
import { WORD_LENGTH } from '../../utils/wordRules';

const FLIP_STAGGER_MS = durations.medium;
const BOUNCE_STAGGER_MS = 80;
const BOUNCE_HEIGHT = 18;
const POP_SCALE = 1.12;

export const ROW_FLIP_DURATION_MS = (WORD_LENGTH - 1) * FLIP_STAGGER_MS + durations.long;

interface TileStatus {
  columnIndex: number;
  hasLetter: boolean;
  isEvaluated: boolean;
  isBouncing: boolean;
}

/** A tile pops when typed, flips when evaluated and bounces on a win. One that mounts evaluated does not flip. */
export function useTileAnimation({ columnIndex, hasLetter, isEvaluated, isBouncing }: TileStatus) {
  const scale = useSharedValue(1);
  const flipProgress = useSharedValue(isEvaluated ? 1 : 0);
  const bounceProgress = useSharedValue(0);

  useEffect(() => {
    if (isEvaluated) {
      const flip = withTiming(1, { duration: durations.long, easing: Easing.linear });
      flipProgress.set(withDelay(columnIndex * FLIP_STAGGER_MS, flip));
    } else if (hasLetter) {
      const timing = { duration: durations.short / 2 };
      scale.set(withSequence(withTiming(POP_SCALE, timing), withTiming(1, timing)));
    }
  }, [columnIndex, flipProgress, hasLetter, isEvaluated, scale]);

  useEffect(() => {
    if (!isBouncing) return;
    bounceProgress.set(
      withDelay(columnIndex * BOUNCE_STAGGER_MS, withTiming(1, { duration: durations.long })),
    );
  }, [bounceProgress, columnIndex, isBouncing]);

  const tileStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -BOUNCE_HEIGHT * Math.sin(bounceProgress.get() * Math.PI) },
      { scale: scale.get() },
      { scaleY: Math.abs(Math.cos(flipProgress.get() * Math.PI)) },
    ],
  }));
  const backFaceStyle = useAnimatedStyle(() => ({ opacity: flipProgress.get() < 0.5 ? 0 : 1 }));
  const frontFaceStyle = useAnimatedStyle(() => ({ opacity: flipProgress.get() < 0.5 ? 1 : 0 }));
  return { tileStyle, frontFaceStyle, backFaceStyle };
}
