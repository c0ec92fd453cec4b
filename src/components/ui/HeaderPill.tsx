import type { ReactNode } from 'react';
import { createThemedStyles, radii, sizes, spacing } from '../../styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

const PILL_HEIGHT = 32;

interface HeaderPillProps {
  icon: ReactNode;
  text: string;
  /** What VoiceOver reads. */
  label: string;
  onPress(): void;
}

export function HeaderPill({ icon, text, label, onPress }: HeaderPillProps) {
  return (
    <Touchable
      aria-label={label}
      hitSlop={(sizes.touchTarget - PILL_HEIGHT) / 2}
      onPress={() => onPress()}
      style={useStyles().pill}
    >
      {icon}
      <Text variant="captionStrong" maxFontSizeMultiplier={1.2} tabular>
        {text}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    minHeight: PILL_HEIGHT,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    backgroundColor: isDark ? colors.raised : colors.surface,
  },
}));
