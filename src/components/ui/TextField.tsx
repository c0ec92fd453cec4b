import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import {
  createThemedStyles,
  fonts,
  MAX_FONT_SIZE_MULTIPLIER,
  radii,
  sizes,
  spacing,
  textVariants,
  useTheme,
} from '../../styles';
import { countCharacters, formatNumber } from '../../utils/text';
import { Field, type FieldProps } from './Field';
import { Icon, type IconSource } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export interface TextFieldProps
  extends Omit<TextInputProps, 'children'>, Omit<FieldProps, 'children' | 'detail'> {
  value: string;
  icon?: IconSource;
  trailing?: ReactNode;
  /** Shows a counter. Longer text is flagged, never cut off. */
  characterLimit?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hidesLabel,
  hint,
  error,
  icon,
  trailing,
  characterLimit,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(inputProps.value);
  const counter = characterLimit !== undefined && (
    <Text variant="caption" color={characterCount > characterLimit ? 'danger' : 'muted'} tabular>
      {formatNumber(characterCount)} / {formatNumber(characterLimit)}
    </Text>
  );

  return (
    <Field label={label} hidesLabel={hidesLabel} detail={counter} hint={hint} error={error}>
      <Row gap="sm" style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}>
        {icon && <Icon source={icon} size={20} color="muted" />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {trailing}
      </Row>
    </Field>
  );
}

export function SearchField(props: TextFieldProps) {
  return (
    <TextField
      hidesLabel
      icon={MagnifyingGlassIcon}
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      returnKeyType="search"
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  box: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: isDark ? colors.raised : colors.surface,
  },
  focused: { borderColor: colors.muted },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget + spacing.xs,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: textVariants.option.fontSize,
  },
  multiline: { minHeight: 104, maxHeight: 240, paddingVertical: spacing.md },
}));
