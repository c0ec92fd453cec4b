import { FlagCheckeredIcon } from 'phosphor-react-native/src/icons/FlagCheckered';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ManagedPrediction } from '../../api/schema';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatCount } from '../../utils/text';
import { formatDate } from '../../utils/time';
import { AnswerMark } from '../arcade/AnswerMark';
import { SportLabel } from '../pickem/SportLabel';
import { Badge, Button, Card, Column, Row, Text } from '../ui';

interface ManagedPredictionCardProps {
  item: ManagedPrediction;
  onResolve(): void;
}

export function ManagedPredictionCard({ item, onResolve }: ManagedPredictionCardProps) {
  const navigation = useAppNavigation();
  const { id, sportId, question, options, state, locksAt, correctOptionIndex } = item.prediction;
  const resolveLabel = state === 'resolved' ? 'Change result' : 'Resolve';

  return (
    <Card>
      <Column gap="sm">
        <Row gap="sm">
          <SportLabel sportId={sportId} />
          <Badge
            label={formatCount(item.answerCount, 'answer')}
            color={item.answerCount > 0 ? 'pink' : 'muted'}
          />
        </Row>
        <Text variant="headline">{question}</Text>
        {correctOptionIndex === undefined ? (
          <Text variant="caption" color="muted">
            {options.join(' · ')}
          </Text>
        ) : (
          <Row gap="xs">
            <AnswerMark isCorrect size={18} />
            <Column fill>
              <Text variant="captionStrong">Result: {options[correctOptionIndex]}</Text>
            </Column>
          </Row>
        )}
        <Row gap="sm">
          <Column fill>
            <Text variant="caption" color="muted">
              {state === 'open' ? 'Locks' : 'Locked'} {formatDate(locksAt, 'monthDayTime')}
            </Text>
          </Column>
          {item.isEditable && (
            <Button
              label="Edit"
              aria-label={`Edit: ${question}`}
              icon={PencilSimpleIcon}
              size="small"
              variant="secondary"
              onPress={() => navigation.navigate('PredictionEditor', { predictionId: id })}
            />
          )}
          <Button
            label={resolveLabel}
            aria-label={`${resolveLabel}: ${question}`}
            icon={FlagCheckeredIcon}
            size="small"
            variant={state === 'locked' ? 'primary' : 'secondary'}
            requiresNetwork
            onPress={onResolve}
          />
        </Row>
      </Column>
    </Card>
  );
}
