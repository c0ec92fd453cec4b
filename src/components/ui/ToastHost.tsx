import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from '../../hooks/useStore';
import { currentToast } from '../../services/toast';
import { createThemedStyles, durations, mixColors, radii, spacing } from '../../styles';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 3500;

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useStore(currentToast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => currentToast.setValue(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  const isError = toast.tone === 'error';
  return (
    <View style={styles.overlay}>
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
        <Animated.View
          role="alert"
          entering={FadeInUp.duration(durations.medium)}
          style={[styles.toast, { marginTop: insets.top }]}
        >
          <Icon
            source={isError ? WarningCircleIcon : CheckCircleIcon}
            color={isError ? 'danger' : 'success'}
            weight="fill"
          />
          <Text variant="bodyStrong" style={styles.message}>
            {toast.message}
          </Text>
        </Animated.View>
      </FullWindowOverlay>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    maxWidth: '92%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: mixColors(colors.raised, colors.text, 0.25),
    backgroundColor: colors.raised,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
}));
