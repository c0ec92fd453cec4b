import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  FadeIn,
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useFocusedInputScroll } from '../../hooks/useFocusedInputScroll';
import { createThemedStyles, durations, fixedColors, radii, spacing } from '../../styles';
import { Text } from './Text';

const DISMISS_DISTANCE = 80;

interface SheetProps {
  children: ReactNode;
  onClose(): void;
  title?: string;
  footer?: ReactNode;
  /** Drawn behind the sheet's content. */
  backdrop?: ReactNode;
}

/**
 * A bottom sheet. Render it after a `Screen`, as its sibling, or as the root of a `sheet` route.
 * It is an overlay instead of a native modal, because iOS drops a modal that opens while another is closing.
 */
export function Sheet({ children, onClose, title, footer, backdrop }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  useFocusedInputScroll(() => scrollRef.current);
  // KeyboardAvoidingView ignores a keyboard that was open before it mounted, which would cover the sheet.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = usePanGesture({
    onUpdate: event => {
      'worklet';
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: () => {
      'worklet';
      if (dragOffset.get() > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else dragOffset.set(withTiming(0, { duration: durations.short }));
    },
  });

  return (
    <View role="dialog" aria-modal onAccessibilityEscape={onClose} style={styles.overlay}>
      <Animated.View entering={FadeIn.duration(durations.medium)} style={styles.scrim} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          role="button"
          aria-label="Close sheet"
          onPress={() => onClose()}
          style={{ flex: 1, minHeight: insets.top + spacing.lg }}
        />
        <Animated.View entering={SlideInDown.duration(durations.long)} style={styles.shrinkable}>
          <Animated.View style={[styles.panel, { paddingBottom: insets.bottom + spacing.sm }, dragStyle]}>
            {backdrop}
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.grabber} />
                {title ? (
                  <Text variant="display" role="heading">
                    {title}
                  </Text>
                ) : null}
              </View>
            </GestureDetector>
            <ScrollView
              ref={scrollRef}
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: fixedColors.scrim },
  shrinkable: { flexShrink: 1 },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md, gap: spacing.md },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: radii.round,
    backgroundColor: colors.muted,
    opacity: 0.4,
  },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm, gap: spacing.md },
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, gap: spacing.sm },
}));
