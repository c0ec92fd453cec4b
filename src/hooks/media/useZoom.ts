import { useEffect } from 'react';
import { usePanGesture, usePinchGesture, useTapGesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { Media } from '../../api/schema';
import { durations } from '../../styles';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const TIMING = { duration: durations.medium };

export interface ViewportSize {
  width: number;
  height: number;
}

/** Limits `offset` so that the edge of a zoomed photo never moves inside the viewport. */
function clampOffset(offset: number, photoLength: number, viewportLength: number): number {
  'worklet';
  const limit = Math.max(0, (photoLength - viewportLength) / 2);
  return clamp(offset, -limit, limit);
}

/** Pinch, double-tap and pan for a photo that is fitted into `viewport`. The zoom resets when `media` changes. */
export function useZoom(media: Media, viewport: ViewportSize) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const enabled = media.kind === 'photo';
  const fitRatio = Math.min(viewport.width / media.width, viewport.height / media.height);
  const fittedWidth = media.width * fitRatio;
  const fittedHeight = media.height * fitRatio;

  useEffect(() => {
    scale.set(1);
    offsetX.set(0);
    offsetY.set(0);
  }, [media.id, scale, offsetX, offsetY]);

  /** Returns the offset that keeps the photo's point under the focal point in place at `nextScale`. */
  function getAnchoredOffset(nextScale: number, focalX: number, focalY: number) {
    'worklet';
    const ratio = nextScale / scale.get();
    const x = offsetX.get() * ratio + (focalX - viewport.width / 2) * (1 - ratio);
    const y = offsetY.get() * ratio + (focalY - viewport.height / 2) * (1 - ratio);
    return {
      x: clampOffset(x, fittedWidth * nextScale, viewport.width),
      y: clampOffset(y, fittedHeight * nextScale, viewport.height),
    };
  }

  const pinchGesture = usePinchGesture({
    enabled,
    onUpdate: event => {
      'worklet';
      const nextScale = clamp(scale.get() * event.scaleChange, 1, MAX_SCALE);
      const offset = getAnchoredOffset(nextScale, event.focalX, event.focalY);
      scale.set(nextScale);
      offsetX.set(offset.x);
      offsetY.set(offset.y);
    },
  });

  const doubleTapGesture = useTapGesture({
    enabled,
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: event => {
      'worklet';
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const offset = getAnchoredOffset(nextScale, event.x, event.y);
      scale.set(withTiming(nextScale, TIMING));
      offsetX.set(withTiming(offset.x, TIMING));
      offsetY.set(withTiming(offset.y, TIMING));
    },
  });

  const panGesture = usePanGesture({
    enabled,
    onUpdate: event => {
      'worklet';
      offsetX.set(clampOffset(offsetX.get() + event.changeX, fittedWidth * scale.get(), viewport.width));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, fittedHeight * scale.get(), viewport.height));
    },
  });

  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return { gestures: [pinchGesture, doubleTapGesture, panGesture], scale, style };
}
