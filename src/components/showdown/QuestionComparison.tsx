import type { ShowdownAnswer, ShowdownMatch } from '../../api/schema';
import { AnswerMark } from '../arcade/AnswerMark';
import { Card, Column, Divider, Row, SectionHeader, Text } from '../ui';
import { formatSeconds, getOpponentName } from './showdownText';

function FanAnswer({ name, answer, options }: { name: string; answer: ShowdownAnswer; options: string[] }) {
  const { optionIndex, isCorrect, timeMs } = answer;
  const detail =
    optionIndex === undefined
      ? 'No answer'
      : `${isCorrect ? '' : `${options[optionIndex]} · `}${formatSeconds(timeMs)}`;
  return (
    <Row
      fill
      gap="sm"
      align="flex-start"
      accessible
      aria-label={`${name}: ${isCorrect ? 'right' : 'wrong'}, ${detail}`}
    >
      <AnswerMark isCorrect={isCorrect} />
      <Column fill>
        <Text variant="captionStrong" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

export function QuestionComparison({ match }: { match: ShowdownMatch }) {
  const { summary, questions } = match;
  return (
    <>
      <SectionHeader title={summary.opponentScore ? 'Question by question' : 'Your answers'} />
      {questions.map(
        ({ category, text, options, result }, index) =>
          result && (
            <Card key={index}>
              <Column gap="md">
                <Column gap="xs" accessible>
                  <Text variant="overline" color="muted">
                    {index + 1} · {category}
                  </Text>
                  <Text variant="bodyStrong">{text}</Text>
                  <Text variant="caption" color="muted">
                    Answer: <Text variant="captionStrong">{options[result.correctOptionIndex]}</Text>
                  </Text>
                </Column>
                <Divider />
                <Row gap="md" align="flex-start">
                  <FanAnswer name="You" answer={result.ownAnswer} options={options} />
                  {result.opponentAnswer && (
                    <FanAnswer
                      name={getOpponentName(summary)}
                      answer={result.opponentAnswer}
                      options={options}
                    />
                  )}
                </Row>
              </Column>
            </Card>
          ),
      )}
    </>
  );
}
