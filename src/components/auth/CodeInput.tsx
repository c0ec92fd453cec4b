import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { createThemedStyles, radii, spacing, useTheme } from '../../styles';
import { Field, Text } from '../ui';

interface CodeInputProps {
  digitCount: number;
  value: string;
  onChange(value: string): void;
  error?: string;
}

export function CodeInput({ digitCount, value, onChange, error }: CodeInputProps) {
  const styles = useStyles();
  const { isDark } = useTheme();
  return (
    <Field label="Sign-in code" error={error}>
      <CodeField
        aria-label="Sign-in code"
        value={value}
        onChangeText={text => onChange(text.replace(/\D/g, ''))}
        cellCount={digitCount}
        autoFocus
        keyboardType="number-pad"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        textContentType="oneTimeCode"
        rootStyle={styles.cells}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            style={[styles.cell, isFocused && styles.focused, error !== undefined && styles.invalid]}
          >
            <Text variant="display">{symbol}</Text>
          </View>
        )}
      />
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cells: { gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
}));
