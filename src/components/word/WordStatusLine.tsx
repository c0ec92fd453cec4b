import { ActivityIndicator, View } from 'react-native';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { createThemedStyles, radii, spacing, useTheme } from '../../styles';
import { Text } from '../ui';

interface WordStatusLineProps {
  errorMessage: string | undefined;
  isSubmitting: boolean;
}

/** The line above the board: the goal, the reason that a guess was rejected, or a spinner for a slow request. */
export function WordStatusLine({ errorMessage, isSubmitting }: WordStatusLineProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isSlow = useDebouncedValue(isSubmitting) && isSubmitting;

  function renderStatus() {
    if (isSlow)
      return <ActivityIndicator accessible accessibilityLabel="Checking your guess" color={colors.text} />;
    if (!errorMessage)
      return (
        <Text variant="caption" align="center">
          Find today's sports word in six tries
        </Text>
      );
    return (
      <View style={styles.errorPill}>
        <Text variant="captionStrong" color="inverseText" align="center">
          {errorMessage}
        </Text>
      </View>
    );
  }

  return <View style={styles.line}>{renderStatus()}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { minHeight: 32, alignItems: 'center', justifyContent: 'center' },
  errorPill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
}));
