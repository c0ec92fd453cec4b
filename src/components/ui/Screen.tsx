import { useRef, type ReactNode, type RefObject } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomEdgeInsetContext } from '../../hooks/useBottomEdgeScroll';
import { useFocusedInputScroll } from '../../hooks/useFocusedInputScroll';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { createThemedStyles, mixColors, spacing, useTheme, type ColorToken } from '../../styles';
import { Gradient } from './Gradient';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ToastOutlet } from './ToastHost';

export interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Replaces the standard header. */
  header?: ReactNode;
  /** Stays at the foot of the screen, above the keyboard. */
  footer?: ReactNode;
  /** A hue that fades in from the top edge. */
  tint?: ColorToken;
  /** Drawn behind everything, under the status bar too. */
  backdrop?: ReactNode;
  /** Pass false when the content is a list that scrolls itself. */
  scrolls?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
  onRefresh?(): Promise<unknown>;
}

/** The root of every screen: safe areas, keyboard avoidance, header, gutters and the gap between blocks. */
export function Screen({
  children,
  header,
  footer,
  tint,
  backdrop,
  scrolls = true,
  scrollRef: providedScrollRef,
  onRefresh,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const { colors, fills, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  const ownScrollRef = useRef<ScrollView>(null);
  const scrollRef = providedScrollRef ?? ownScrollRef;
  useFocusedInputScroll(() => scrollRef.current);
  // The tab bar covers the home indicator.
  const bottomInset = headerProps.kind === 'tab' ? 0 : insets.bottom;
  const bottomEdgeInset = footer ? 0 : bottomInset;

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.screen}>
      {tint && (
        <View style={styles.tint}>
          <Gradient
            colors={[mixColors(colors.background, fills[tint], isDark ? 0.34 : 0.16), colors.background]}
          />
        </View>
      )}
      {backdrop}
      <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
        {header ?? <ScreenHeader {...headerProps} />}
        <View style={styles.fill}>
          {scrolls ? (
            <ScrollView
              ref={scrollRef}
              refreshControl={refreshControl}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              showsVerticalScrollIndicator={false}
              style={{ marginBottom: -bottomEdgeInset }}
              contentContainerStyle={[
                styles.content,
                styles.scrollContent,
                { paddingBottom: spacing.lg + bottomEdgeInset },
              ]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.fill]}>
              <BottomEdgeInsetContext value={bottomEdgeInset}>{children}</BottomEdgeInsetContext>
            </View>
          )}
          <View style={styles.toastArea}>
            <ToastOutlet />
          </View>
        </View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  tint: { position: 'absolute', top: 0, left: 0, right: 0, height: 380 },
  content: { paddingHorizontal: spacing.gutter, gap: spacing.md },
  scrollContent: { flexGrow: 1 },
  toastArea: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  footer: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm, gap: spacing.sm },
}));
