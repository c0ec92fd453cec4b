import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import type { Ref } from 'react';
import { ActivityIndicator, TextInput } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  createThemedStyles,
  fonts,
  MAX_FONT_SIZE_MULTIPLIER,
  sizes,
  spacing,
  textVariants,
  useTheme,
} from '../../styles';
import { findInputError, type InputRule } from '../../utils/validation';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { Row } from './Layout';

interface ComposerBarProps {
  placeholder: string;
  value: string;
  rule: InputRule;
  onChangeText(text: string): void;
  onSend(): void;
  busy?: boolean;
  ref?: Ref<TextInput>;
}

/** A growing text input with a send button, for a screen's footer. Sending is disabled while offline. */
export function ComposerBar({ placeholder, value, rule, onChangeText, onSend, busy, ref }: ComposerBarProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const hasText = value.trim() !== '';
  const error = hasText ? findInputError(value, rule) : undefined;
  const canSend = useIsOnline() && hasText && !error;
  return (
    <Field label={placeholder} hidesLabel error={error}>
      <Row gap="sm" align="flex-end">
        <TextInput
          ref={ref}
          aria-label={placeholder}
          placeholder={placeholder}
          maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          multiline
          value={value}
          onChangeText={onChangeText}
          style={styles.input}
        />
        {busy ? (
          <ActivityIndicator
            accessible
            accessibilityLabel="Sending"
            color={colors.text}
            style={styles.spinner}
          />
        ) : (
          <IconButton
            icon={ArrowUpIcon}
            label="Send"
            color="inverseText"
            fill={canSend ? 'text' : 'raised'}
            disabled={!canSend}
            onPress={onSend}
          />
        )}
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 120,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.raised,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: textVariants.option.fontSize,
  },
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
}));
