import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useContext, useEffect, useId } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from '../../hooks/useStore';
import { currentToast, registerToastOutlet, toastOutletIds } from '../../services/toast';
import {
  applyOpacity,
  createThemedStyles,
  durations,
  fixedColors,
  mixColors,
  radii,
  spacing,
} from '../../styles';
import { DarkSurface } from './DarkSurface';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 3500;

function ToastMessage() {
  const styles = useStyles();
  const toast = useStore(currentToast);
  if (!toast) return null;
  const isError = toast.tone === 'error';
  return (
    <Animated.View role="alert" entering={FadeInDown.duration(durations.medium)} style={styles.toast}>
      <DarkSurface>
        <Icon
          source={isError ? WarningCircleIcon : CheckCircleIcon}
          color={isError ? 'danger' : 'success'}
          weight="fill"
        />
        <Text variant="bodyStrong" style={styles.message}>
          {toast.message}
        </Text>
      </DarkSurface>
    </Animated.View>
  );
}

function RouteToastOutlet() {
  const outletId = useId();
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? registerToastOutlet(outletId) : undefined), [isFocused, outletId]);
  return useStore(toastOutletIds).at(-1) === outletId ? <ToastMessage /> : null;
}

/** Draws the current toast while its `Screen` or `Sheet` is the topmost one. Outside a navigator, `ToastHost` does. */
export function ToastOutlet() {
  return useContext(NavigationContext) ? <RouteToastOutlet /> : null;
}

/** Announces and expires the current toast, and draws it when no `ToastOutlet` does. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useStore(currentToast);
  const hasOutlet = useStore(toastOutletIds).length > 0;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => currentToast.setValue(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast || hasOutlet) return null;
  return (
    <View style={[styles.overlay, { bottom: insets.bottom }]}>
      <ToastMessage />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  overlay: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    maxWidth: '92%',
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: mixColors(colors.raised, colors.text, isDark ? 0.25 : 0.7),
    backgroundColor: mixColors(colors.raised, colors.text, isDark ? 0.06 : 0.9),
    boxShadow: [{ offsetX: 0, offsetY: 4, blurRadius: 16, color: applyOpacity(fixedColors.black, 0.3) }],
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
}));
