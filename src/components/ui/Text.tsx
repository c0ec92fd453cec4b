import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import {
  MAX_FONT_SIZE_MULTIPLIER,
  textVariants,
  useTheme,
  type ColorToken,
  type TextVariant,
} from '../../styles';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for numbers that change. */
  tabular?: boolean;
}

export function Text({ variant = 'body', color = 'text', align, tabular, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
      style={[
        textVariants[variant],
        { color: colors[color], textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
