import { useState } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, useSimultaneousGestures } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { Media } from '../../api/schema';
import { useSwipeNavigation } from '../../hooks/media/useSwipeNavigation';
import { useZoom, type ViewportSize } from '../../hooks/media/useZoom';
import { spacing } from '../../styles';
import { VideoPlayer } from '../video/VideoPlayer';
import { Photo } from './Photo';

const PAGING_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface MediaPagerProps {
  media: Media[];
  current: Media;
  onIndexChange(index: number): void;
  onDismiss(): void;
}

function FullPhoto({ photo }: { photo: Media }) {
  return <Photo uris={[photo.thumbnailUrl, photo.url]} resizeMode="contain" />;
}

/** Shows `current` across the screen's gutters, with its neighbors preloaded on either side. */
export function MediaPager({ media, current, onIndexChange, onDismiss }: MediaPagerProps) {
  const [viewport, setViewport] = useState<ViewportSize>({ width: 0, height: 0 });
  const index = media.indexOf(current);
  const zoom = useZoom(current, viewport);
  const swipe = useSwipeNavigation({
    index,
    pageCount: media.length,
    pageWidth: viewport.width,
    zoomScale: zoom.scale,
    onIndexChange,
    onDismiss,
  });
  const gesture = useSimultaneousGestures(swipe.gesture, ...zoom.gestures);

  function turnPage({ nativeEvent }: AccessibilityActionEvent) {
    const nextIndex = index + (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (media[nextIndex]) onIndexChange(nextIndex);
  }

  const isPhoto = current.kind === 'photo';
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        style={styles.viewport}
        {...(isPhoto && {
          accessible: true,
          accessibilityRole: 'adjustable',
          'aria-label': `Full-size photo ${index + 1} of ${media.length}`,
          accessibilityActions: PAGING_ACTIONS,
          onAccessibilityAction: turnPage,
        })}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoom.style]}>
          <Animated.View style={[StyleSheet.absoluteFill, swipe.style]}>
            {media.slice(Math.max(0, index - 1), index + 2).map(item => (
              <View
                key={item.id}
                style={[
                  styles.page,
                  isPhoto && styles.inert,
                  { left: media.indexOf(item) * viewport.width, width: viewport.width },
                ]}
              >
                {item.kind === 'photo' ? (
                  <FullPhoto photo={item} />
                ) : (
                  <VideoPlayer url={item.url} autoPlays style={styles.clip} />
                )}
              </View>
            ))}
          </Animated.View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, marginHorizontal: -spacing.gutter, overflow: 'hidden' },
  page: { position: 'absolute', top: 0, bottom: 0 },
  inert: { pointerEvents: 'none' },
  clip: { height: '100%', aspectRatio: 'auto' },
});
