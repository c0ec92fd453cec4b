import { useEffect } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durations } from '../../styles';

const DISMISS_DISTANCE = 140;
const VERTICAL_ACTIVATION_DISTANCE = 12;
/** A release counts as if the swipe continued at its velocity for this long. */
const PROJECTION_SECONDS = 0.15;
const PAGE_TURN_FRACTION = 0.3;
const OVERSCROLL_FRACTION = 0.15;
const TIMING = { duration: durations.medium, easing: Easing.out(Easing.cubic) };

interface SwipeOptions {
  index: number;
  pageCount: number;
  pageWidth: number;
  /** Swipes are ignored while this is above 1. */
  zoomScale: SharedValue<number>;
  onIndexChange(index: number): void;
  onDismiss(): void;
}

/** A horizontal swipe turns the page, and a downward one dismisses. `style` positions the row of pages. */
export function useSwipeNavigation({
  index,
  pageCount,
  pageWidth,
  zoomScale,
  onIndexChange,
  onDismiss,
}: SwipeOptions) {
  const axis = useSharedValue<'horizontal' | 'vertical' | null>(null);
  const pagePosition = useSharedValue(index);
  const dragY = useSharedValue(0);

  useEffect(() => {
    pagePosition.set(withTiming(index, TIMING));
  }, [index, pagePosition]);

  const gesture = usePanGesture({
    maxPointers: 1,
    // A single page leaves horizontal drags to a clip's seek slider.
    activeOffsetY: pageCount === 1 ? VERTICAL_ACTIVATION_DISTANCE : undefined,
    onActivate: () => {
      'worklet';
      axis.set(null);
    },
    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      if (zoomScale.get() > 1 || (translationX === 0 && translationY === 0)) return;
      axis.set(axis.get() ?? (Math.abs(translationX) > Math.abs(translationY) ? 'horizontal' : 'vertical'));
      if (axis.get() === 'vertical') {
        dragY.set(Math.max(0, translationY));
      } else {
        const position = index - translationX / pageWidth;
        pagePosition.set(clamp(position, -OVERSCROLL_FRACTION, pageCount - 1 + OVERSCROLL_FRACTION));
      }
    },
    onDeactivate: event => {
      'worklet';
      const finalAxis = event.canceled || zoomScale.get() > 1 ? null : axis.get();
      if (
        finalAxis === 'vertical' &&
        event.translationY + event.velocityY * PROJECTION_SECONDS > DISMISS_DISTANCE
      ) {
        scheduleOnRN(onDismiss);
        return;
      }
      const distanceX = event.translationX + event.velocityX * PROJECTION_SECONDS;
      const turnsPage = finalAxis === 'horizontal' && Math.abs(distanceX) > pageWidth * PAGE_TURN_FRACTION;
      const nextIndex = turnsPage ? clamp(index - Math.sign(distanceX), 0, pageCount - 1) : index;
      dragY.set(withTiming(0, TIMING));
      pagePosition.set(withTiming(nextIndex, TIMING));
      if (nextIndex !== index) scheduleOnRN(onIndexChange, nextIndex);
    },
  });

  const style = useAnimatedStyle(() => ({
    opacity: 1 - Math.min(0.6, dragY.get() / (4 * DISMISS_DISTANCE)),
    transform: [{ translateX: -pagePosition.get() * pageWidth }, { translateY: dragY.get() }],
  }));

  return { gesture, style };
}
