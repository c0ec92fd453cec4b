import Animated, { FadeIn } from 'react-native-reanimated';
import type { TriviaResult } from '../../api/schema';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { durations } from '../../styles';
import { Card, CoinAmount, Column, Row, Text } from '../ui';

function getVerdict({ voided, coinsAwarded }: TriviaResult): string {
  if (voided) return 'We threw this one out';
  return coinsAwarded > 0 ? "That's right" : 'Not this time';
}

export function AnswerFeedback({ result, onLayout }: { result: TriviaResult; onLayout(): void }) {
  const verdict = getVerdict(result);
  const isPaid = result.coinsAwarded > 0;
  useAnnouncement(verdict);

  return (
    <Animated.View entering={FadeIn.duration(durations.medium)} onLayout={onLayout}>
      <Card>
        <Column gap="xs">
          <Row justify="space-between">
            <Text variant="bodyStrong" color={isPaid ? 'success' : 'danger'}>
              {verdict}
            </Text>
            {isPaid && <CoinAmount amount={result.coinsAwarded} signed />}
          </Row>
          <Text variant="caption" color="muted">
            {result.voided
              ? 'The question had a mistake, so everyone who answered gets the coins.'
              : `${result.explanation} ${result.correctPercent}% of fans got this one.`}
          </Text>
        </Column>
      </Card>
    </Animated.View>
  );
}
