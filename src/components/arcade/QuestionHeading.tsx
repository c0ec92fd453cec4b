import { StyleSheet, View } from 'react-native';
import { applyOpacity, radii, spacing, useTheme } from '../../styles';
import { Column, Row, Text } from '../ui';

interface QuestionHeadingProps {
  /** Whether each question was answered correctly; undefined while unanswered. */
  verdicts: (boolean | undefined)[];
  questionIndex: number;
  category: string;
  text: string;
}

/** One bar per question, above the current question. */
export function QuestionHeading({ verdicts, questionIndex, category, text }: QuestionHeadingProps) {
  const { colors, fills } = useTheme();

  function getBarColor(isCorrect: boolean | undefined, index: number): string {
    if (isCorrect === undefined) return applyOpacity(colors.text, index === questionIndex ? 0.9 : 0.2);
    return isCorrect ? fills.success : fills.danger;
  }

  return (
    <Column gap="sm" style={styles.heading}>
      <Row gap="xs" style={styles.bars}>
        {verdicts.map((isCorrect, index) => (
          <View key={index} style={[styles.bar, { backgroundColor: getBarColor(isCorrect, index) }]} />
        ))}
      </Row>
      <Text variant="overline" style={styles.overline}>
        Question {questionIndex + 1} of {verdicts.length} · {category}
      </Text>
      <Text variant="title" role="heading">
        {text}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: spacing.sm },
  bars: { marginBottom: spacing.lg },
  bar: { flex: 1, height: 6, borderRadius: radii.round },
  overline: { opacity: 0.75 },
});
