import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { fixedColors, spacing } from '../../styles';
import { Column, DarkSurface } from '../ui';

/** A 16:9 box that is dark in every theme. */
export function VideoFrame({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  return (
    <DarkSurface>
      <View style={[styles.frame, style]}>{children}</View>
    </DarkSurface>
  );
}

/** Dims a `VideoFrame` and centers its children on it. */
export function VideoOverlay({ children }: { children: ReactNode }) {
  return (
    <Column align="center" justify="center" gap="sm" style={styles.overlay}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 16 / 9, backgroundColor: fixedColors.black, overflow: 'hidden' },
  overlay: { position: 'absolute', inset: 0, padding: spacing.lg, backgroundColor: fixedColors.scrim },
});
