import { useContext, useEffect, useLayoutEffect, useRef, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  FadeIn,
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useFocusedInputScroll } from '../../hooks/useFocusedInputScroll';
import { applyOpacity, createThemedStyles, durations, fixedColors, radii, spacing } from '../../styles';
import { IsSheetClosingContext, SHEET_EXIT_DURATION_MS } from './SheetTransition';
import { Text } from './Text';
import { ToastOutlet } from './ToastHost';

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
 * A bottom sheet. Render it in a `SheetPresence` that follows a `Screen`, or as the root of a `sheet` route.
 * It is an overlay instead of a native modal, because iOS drops a modal that opens while another is closing.
 */
export function Sheet({ children, onClose, title, footer, backdrop }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  useFocusedInputScroll(() => scrollRef.current);
  // KeyboardAvoidingView ignores a keyboard that was open before it mounted, which would cover the sheet.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  const isClosing = useContext(IsSheetClosingContext);
  const exitProgress = useSharedValue(0);
  useEffect(() => {
    if (isClosing) Keyboard.dismiss();
    exitProgress.set(
      withTiming(isClosing ? 1 : 0, { duration: SHEET_EXIT_DURATION_MS, easing: Easing.in(Easing.quad) }),
    );
  }, [isClosing, exitProgress]);

  const panelHeight = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - exitProgress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() + exitProgress.get() * panelHeight.get() }],
  }));
  const dragGesture = usePanGesture({
    onUpdate: event => {
      'worklet';
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: () => {
      'worklet';
      const isDismissal = dragOffset.get() > DISMISS_DISTANCE;
      if (isDismissal) scheduleOnRN(onClose);
      // onClose can keep the sheet open, so the panel returns once an exit would have ended.
      const delayMs = isDismissal ? SHEET_EXIT_DURATION_MS : 0;
      dragOffset.set(withDelay(delayMs, withTiming(0, { duration: durations.short })));
    },
  });

  return (
    <View
      role="dialog"
      // iOS ignores aria-modal on a View.
      accessibilityViewIsModal={!isClosing}
      aria-hidden={isClosing}
      onAccessibilityEscape={onClose}
      style={[styles.overlay, isClosing && styles.inert]}
    >
      <Animated.View entering={FadeIn.duration(durations.medium)} style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.scrim, scrimStyle]} />
      </Animated.View>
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
        <ToastOutlet />
        <Animated.View entering={SlideInDown.duration(durations.long)} style={styles.shrinkable}>
          <Animated.View
            onLayout={event => panelHeight.set(event.nativeEvent.layout.height)}
            style={[styles.panel, { paddingBottom: insets.bottom + spacing.sm }, panelStyle]}
          >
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

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  inert: { pointerEvents: 'box-only' },
  scrim: {
    position: 'absolute',
    inset: 0,
    backgroundColor: isDark ? fixedColors.scrim : applyOpacity(fixedColors.black, 0.35),
  },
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
