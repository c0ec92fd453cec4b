import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { StyleSheet } from 'react-native';
import type { RecentTriviaQuestion } from '../../api/schema';
import { useVoidQuestion } from '../../hooks/content/useRecentTrivia';
import { spacing } from '../../styles';
import { Badge, Button, Card, Column, Icon, Row, Text } from '../ui';

interface VoidableQuestionProps {
  gameId: string;
  questionIndex: number;
  question: RecentTriviaQuestion;
}

export function VoidableQuestion({ gameId, questionIndex, question }: VoidableQuestionProps) {
  const voidQuestion = useVoidQuestion(gameId, questionIndex);
  return (
    <Card style={styles.card}>
      <Row justify="space-between" gap="sm">
        <Badge label={`${questionIndex + 1} · ${question.category}`} color="violet" />
        {question.voided && <Badge label="Voided" color="warning" icon={ProhibitIcon} />}
      </Row>
      <Text variant="headline">{question.text}</Text>
      <Row gap="md" align="flex-end">
        <Column fill gap="xs">
          {question.options.map((option, index) => {
            const isCorrect = index === question.correctOptionIndex;
            return (
              <Row
                key={option}
                gap="sm"
                accessible
                aria-label={isCorrect ? `${option}, the right answer` : option}
              >
                <Icon
                  source={isCorrect ? CheckCircleIcon : CircleIcon}
                  size={16}
                  color={isCorrect ? 'success' : 'muted'}
                  weight={isCorrect ? 'fill' : 'regular'}
                />
                <Text color={isCorrect ? 'text' : 'muted'} style={styles.option}>
                  {option}
                </Text>
              </Row>
            );
          })}
        </Column>
        {!question.voided && (
          <Button
            label="Void"
            aria-label={`Void question ${questionIndex + 1}`}
            variant="danger"
            size="small"
            requiresNetwork
            busy={voidQuestion.isPending}
            onPress={voidQuestion.mutate}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  option: { flex: 1 },
});
